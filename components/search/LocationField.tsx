import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LocationInput } from '@/hooks/useLocationInput';
import { commonStyles } from '@/styles/common';

interface LocationFieldProps {
  input: LocationInput;
  onFocusChange?: (isFocused: boolean) => void;
}

function getDeviceButtonKey({ isLocating, isDeviceLocation }: LocationInput) {
  if (isLocating) return 'location.locating';
  return isDeviceLocation ? 'location.usingDevice' : 'location.useDevice';
}

export function LocationField({ input, onFocusChange }: LocationFieldProps) {
  const { t } = useTranslation();
  const { locationQuery, suggestions, error } = input;
  useAnnouncement(
    suggestions.length > 0 ? t('location.suggestionCount', { total: suggestions.length }) : null,
  );

  return (
    <View style={commonStyles.compactStack}>
      {locationQuery === '' && (
        <Button
          icon={input.isDeviceLocation ? 'check' : 'mapPin'}
          label={t(getDeviceButtonKey(input))}
          isBusy={input.isLocating}
          onPress={input.locateDevice}
        />
      )}
      <Text variant="small" color="secondary">
        {t('location.label')}
      </Text>
      <TextField
        icon="search"
        accessibilityLabel={t('location.label')}
        placeholder={t('location.placeholder')}
        value={locationQuery}
        onChangeText={input.changeQuery}
        onSubmitEditing={input.confirmLocation}
        onFocusChange={onFocusChange}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
      >
        {locationQuery !== '' && (
          <IconButton
            icon="clear"
            color="body"
            accessibilityLabel={t('location.clear')}
            onPress={() => input.changeQuery('')}
          />
        )}
      </TextField>
      {error !== null && <FieldError message={t(`location.errors.${error}`)} />}
      {suggestions.map((suggestion) => (
        <NavigationRow
          key={suggestion.label}
          icon="mapPin"
          title={suggestion.label}
          onPress={() => input.selectLocation(suggestion)}
        />
      ))}
    </View>
  );
}
