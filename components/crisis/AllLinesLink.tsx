import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

export function AllLinesLink() {
  const { t } = useTranslation();
  const { pushRoute } = useGuardedRouter();
  return <NavigationRow icon="list" title={t('line.allTitle')} onPress={() => pushRoute('/lines')} />;
}
