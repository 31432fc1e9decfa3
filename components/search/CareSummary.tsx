import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { PROVIDER_TYPES } from '@/domain/enums';
import type { CareCriteria } from '@/domain/searchCriteria';
import { useDisplay } from '@/hooks/useDisplay';
import { useListingLabels } from '@/hooks/useListingLabels';
import { commonStyles } from '@/styles/common';
import { isolateLtr, joinParts } from '@/utils/text';

const TRAILING_ZIP_PATTERN = / \d{5}$/;

export function CareSummary({ criteria }: { criteria: CareCriteria }) {
  const { t } = useTranslation();
  const { isRtl } = useDisplay();
  const { formatLanguage } = useListingLabels();
  const { location, concerns, radiusMi, providerTypes, payments, language, isForMinor } = criteria;

  const cityLabel = location?.label?.replace(TRAILING_ZIP_PATTERN, '');
  const title = cityLabel
    ? t('care.titleNearLocation', { location: isRtl ? isolateLtr(cityLabel) : cityLabel })
    : t('care.titleNearDevice');
  const summary = joinParts([
    ...concerns.map((concern) => t(`concerns.${concern}`)),
    t('care.withinMiles', { miles: radiusMi }),
    ...(providerTypes.length < PROVIDER_TYPES.length ? providerTypes.map((type) => t(`kinds.${type}`)) : []),
    ...payments.map((payment) => t(`payments.${payment}`)),
    language !== '' && formatLanguage(language),
    isForMinor && t('preferences.minor'),
  ]);

  return (
    <View style={commonStyles.compactStack}>
      <ScreenTitle title={title} />
      <Text variant="small">{summary}</Text>
    </View>
  );
}
