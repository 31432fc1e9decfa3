import { useTranslation } from 'react-i18next';
import { NavigationTile } from '@/components/ui/NavigationTile';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StepHeader } from '@/components/ui/StepHeader';
import type { IconName } from '@/components/ui/iconSet';
import { SITUATIONS, type Situation } from '@/domain/enums';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useClearSessionOnUnmount, useSearchSession } from '@/hooks/useSearchSession';

const SITUATION_ICONS: Record<Situation, IconName> = {
  suicidal: 'heart',
  selfHarm: 'hand',
  overdose: 'warning',
  panic: 'bolt',
  cantCope: 'cloud',
};

export default function SituationRoute() {
  const { t } = useTranslation();
  const { updateUrgentCriteria } = useSearchSession();
  const { pushRoute } = useGuardedRouter();
  useClearSessionOnUnmount();

  function selectSituation(situation: Situation): void {
    updateUrgentCriteria({ situation });
    pushRoute('/urgent/who');
  }

  return (
    <ScrollScreen accent="urgent" header={<StepHeader step={1} />}>
      <ScreenTitle title={t('situation.title')} subtitle={t('situation.subtitle')} />
      {SITUATIONS.map((situation) => (
        <NavigationTile
          key={situation}
          size="medium"
          accent="urgent"
          icon={SITUATION_ICONS[situation]}
          title={t(`situation.${situation}.title`)}
          description={t(`situation.${situation}.description`)}
          onPress={() => selectSituation(situation)}
        />
      ))}
    </ScrollScreen>
  );
}
