import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CareFormScreen } from '@/components/search/CareFormScreen';
import { StepHeader } from '@/components/ui/StepHeader';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useSearchSession } from '@/hooks/useSearchSession';

export default function PreferencesRoute() {
  const { t } = useTranslation();
  const { careCriteria, updateCareCriteria } = useSearchSession();
  const { replaceRoute } = useGuardedRouter();
  if (careCriteria.concerns.length === 0) return <Redirect href="/care" />;

  return (
    <CareFormScreen
      header={<StepHeader step={2} />}
      title={t('preferences.title')}
      criteria={careCriteria}
      onChange={updateCareCriteria}
      onSubmit={() => replaceRoute('/care/results')}
    />
  );
}
