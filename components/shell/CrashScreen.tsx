import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from './BrandHeader';
import { EmergencyBanner } from '@/components/crisis/EmergencyBanner';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();

  // A failure during launch would otherwise leave the splash screen over the crisis bar.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollScreen accent="about" header={<BrandHeader />}>
      <StatusView icon="warning" title={t('crash.title')} description={t('search.lifelineStillWorks')}>
        <Button isFilled icon="retry" label={t('crash.restart')} onPress={onRestart} />
      </StatusView>
      <EmergencyBanner reason="general" />
    </ScrollScreen>
  );
}
