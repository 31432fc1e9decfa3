import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmergencyBanner } from '@/components/crisis/EmergencyBanner';
import { Button } from '@/components/ui/Button';
import { CheckboxGroup } from '@/components/ui/CheckboxGroup';
import { InlineNote } from '@/components/ui/InlineNote';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { StepHeader } from '@/components/ui/StepHeader';
import { AUDIENCE_FLAGS, FOR_WHOM_VALUES } from '@/domain/enums';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useSearchSession } from '@/hooks/useSearchSession';

export default function WhoRoute() {
  const { t } = useTranslation();
  const { urgentCriteria, updateUrgentCriteria } = useSearchSession();
  const { replaceRoute } = useGuardedRouter();
  if (urgentCriteria.situation === null) return <Redirect href="/urgent" />;

  return (
    <ScrollScreen
      accent="urgent"
      header={<StepHeader step={2} />}
      footer={<Button isFilled label={t('common.next')} onPress={() => replaceRoute('/urgent/results')} />}
    >
      <ScreenTitle title={t('who.title')} />
      {urgentCriteria.situation === 'overdose' && <EmergencyBanner reason="overdose" />}
      <RadioGroup
        accessibilityLabel={t('who.title')}
        options={FOR_WHOM_VALUES.map((value) => ({ value, label: t(`who.${value}`) }))}
        selectedValue={urgentCriteria.forWhom}
        onChange={(forWhom) => updateUrgentCriteria({ forWhom })}
      />
      <Section title={t('who.flagsTitle')} description={t('who.flagsDescription')}>
        <CheckboxGroup
          options={AUDIENCE_FLAGS.map((value) => ({ value, label: t(`who.${value}`) }))}
          selectedValues={urgentCriteria.flags}
          onChange={(flags) => updateUrgentCriteria({ flags })}
        />
      </Section>
      <InlineNote icon="lock" message={t('common.neverStored')} />
    </ScrollScreen>
  );
}
