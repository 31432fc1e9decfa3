import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { NumberedList } from '@/components/ui/NumberedList';
import type { Situation } from '@/domain/enums';

const SUICIDE_STEP_KEYS = [
  'caregiver.suicide.ask',
  'caregiver.suicide.listen',
  'caregiver.suicide.keepSafe',
  'caregiver.suicide.connect',
  'caregiver.suicide.followUp',
] as const;

const DISTRESS_STEP_KEYS = [
  'caregiver.distress.listen',
  'caregiver.distress.ask',
  'caregiver.suicide.connect',
  'caregiver.suicide.followUp',
] as const;

export function CaregiverGuidance({ situation }: { situation: Situation }) {
  const { t } = useTranslation();
  const stepKeys =
    situation === 'suicidal' || situation === 'selfHarm' ? SUICIDE_STEP_KEYS : DISTRESS_STEP_KEYS;
  return (
    <Card isAccented>
      <CardTitle>{t('caregiver.title')}</CardTitle>
      <NumberedList items={stepKeys.map((key) => t(key))} />
      <Caption>{t('caregiver.source')}</Caption>
    </Card>
  );
}
