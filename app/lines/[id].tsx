import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/components/crisis/CallButton';
import { LineDetailScreen } from '@/components/crisis/LineDetailScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusView } from '@/components/ui/StatusView';
import { LIFELINE } from '@/constants/hotlines';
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
        <CallButton isFilled target={{ phone: LIFELINE.number }} />
      </StatusView>
    </ScrollScreen>
  );
}
