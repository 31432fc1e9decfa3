import { useTranslation } from 'react-i18next';
import { EmergencyBanner } from '@/components/crisis/EmergencyBanner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const { goHome } = useGuardedRouter();
  return (
    <ScrollScreen accent="about" header={<ScreenHeader />}>
      <StatusView icon="question" title={t('notFound.title')} description={t('notFound.description')}>
        <Button isFilled icon="home" label={t('notFound.goHome')} onPress={goHome} />
      </StatusView>
      <EmergencyBanner reason="general" />
    </ScrollScreen>
  );
}
