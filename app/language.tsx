import { useTranslation } from 'react-i18next';
import { LanguageHelpLink } from '@/components/language/LanguageHelpLink';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { LOCALES } from '@/domain/enums';
import { useChangeLocale } from '@/hooks/useChangeLocale';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocaleOptions } from '@/hooks/useLocaleOptions';

export default function LanguageRoute() {
  const { t } = useTranslation();
  const { locale } = useDisplay();
  const options = useLocaleOptions(LOCALES);
  const changeLocale = useChangeLocale();
  return (
    <ScrollScreen accent="language" header={<ScreenHeader />}>
      <ScreenTitle title={t('language.title')} />
      <LanguageHelpLink />
      <RadioGroup
        accessibilityLabel={t('language.title')}
        options={options}
        selectedValue={locale}
        onChange={changeLocale}
      />
    </ScrollScreen>
  );
}
