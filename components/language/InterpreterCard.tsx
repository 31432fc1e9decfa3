import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton } from '@/components/crisis/CallButton';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { Dropdown } from '@/components/ui/Dropdown';
import { Text } from '@/components/ui/Text';
import { LIFELINE } from '@/constants/hotlines';
import { INTERPRETER_PHRASES, type InterpreterLocale } from '@/constants/languages';
import { LOCALES } from '@/domain/enums';
import { isInterpreterLocale } from '@/domain/locale';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocaleOptions } from '@/hooks/useLocaleOptions';
import { commonStyles } from '@/styles/common';

/** Shows the English phrase that asks for an interpreter. In English and Spanish, the user chooses its language. */
export function InterpreterCard() {
  const { t } = useTranslation();
  const { locale } = useDisplay();
  const options = useLocaleOptions(LOCALES.filter(isInterpreterLocale));
  const [phraseLocale, setPhraseLocale] = useState<InterpreterLocale>(
    isInterpreterLocale(locale) ? locale : 'zh-Hans',
  );

  return (
    <Card isAccented style={commonStyles.stack}>
      <CardTitle>{t('languageHelp.interpreterTitle')}</CardTitle>
      {!isInterpreterLocale(locale) && (
        <Dropdown
          icon="language"
          title={t('languageHelp.chooseLanguage')}
          options={options}
          selectedValue={phraseLocale}
          onChange={setPhraseLocale}
        />
      )}
      <Text variant="small">{t('languageHelp.interpreterDescription')}</Text>
      {INTERPRETER_PHRASES[phraseLocale].map(({ phrase, pronunciation }) => (
        <View key={phrase} style={[commonStyles.notice, commonStyles.compactStack]}>
          <View accessible accessibilityLanguage="en-US">
            <Text variant="section" color="heading" isCentered isLtr>
              {`“${phrase}”`}
            </Text>
          </View>
          <Text isCentered>{t('languageHelp.pronunciation', { pronunciation })}</Text>
        </View>
      ))}
      <CallButton isFilled target={{ phone: LIFELINE.number }} />
    </Card>
  );
}
