import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CareFormScreen } from '@/components/search/CareFormScreen';
import { ConcernField } from '@/components/search/ConcernField';
import { Disclosure } from '@/components/ui/Disclosure';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { CareCriteria } from '@/domain/searchCriteria';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useSearchSession } from '@/hooks/useSearchSession';
import { joinParts } from '@/utils/text';

/** Edits a copy of the criteria, so that Back returns to the results unchanged. */
export default function EditSearchRoute() {
  const { t } = useTranslation();
  const { careCriteria, updateCareCriteria } = useSearchSession();
  const { goBack } = useGuardedRouter();
  const [draft, setDraft] = useState(careCriteria);
  if (careCriteria.location === null) return <Redirect href="/care" />;

  function updateDraft(changes: Partial<CareCriteria>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function applyCriteria(criteria: CareCriteria): void {
    updateCareCriteria(criteria);
    goBack();
  }

  const concernSummary = joinParts(draft.concerns.map((concern) => t(`concerns.${concern}`)));
  return (
    <CareFormScreen
      header={<ScreenHeader />}
      title={t('care.changeSearch')}
      criteria={draft}
      onChange={updateDraft}
      onSubmit={applyCriteria}
    >
      <Disclosure
        icon="heart"
        title={t('concern.title')}
        description={concernSummary || t('concern.subtitle')}
      >
        <ConcernField concerns={draft.concerns} onChange={(concerns) => updateDraft({ concerns })} />
      </Disclosure>
    </CareFormScreen>
  );
}
