import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LifelineCallButton } from '@/components/crisis/LifelineCallButton';
import { LineDetailScreen } from '@/components/crisis/LineDetailScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useLine } from '@/hooks/useBundle';

export default function LineRoute() {
  const { t } = useTranslation();
  const line = useLine(useLocalSearchParams<{ id: string }>().id);
  if (line) return <LineDetailScreen line={line} />;

  return (
    <ScrollScreen accent="urgent" header={<ScreenHeader />}>
      <StatusView
        icon="phoneOutline"
        title={t('line.removedTitle')}
        description={t('line.removedDescription')}
      >
        <LifelineCallButton isFilled />
      </StatusView>
    </ScrollScreen>
  );
}
