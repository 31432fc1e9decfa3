import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

export function LanguageHelpLink() {
  const { t } = useTranslation();
  const { pushRoute } = useGuardedRouter();
  return (
    <NavigationRow
      icon="language"
      title={t('languageHelp.link')}
      onPress={() => pushRoute('/language-help')}
    />
  );
}
