import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConcernField } from '@/components/search/ConcernField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { InlineNote } from '@/components/ui/InlineNote';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StepHeader } from '@/components/ui/StepHeader';
import type { Concern } from '@/domain/enums';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useClearSessionOnUnmount, useSearchSession } from '@/hooks/useSearchSession';

export default function ConcernRoute() {
  const { t } = useTranslation();
  const { careCriteria, updateCareCriteria } = useSearchSession();
  const { pushRoute } = useGuardedRouter();
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const total = careCriteria.concerns.length;
  useClearSessionOnUnmount();

  function changeConcerns(concerns: Concern[]): void {
    setIsErrorVisible(false);
    updateCareCriteria({ concerns });
  }

  const footer = (
    <>
      {isErrorVisible && <FieldError message={t('concern.required')} />}
      <Button
        isFilled
        label={total > 0 ? t('concern.nextWithCount', { total }) : t('common.next')}
        onPress={() => (total > 0 ? pushRoute('/care/preferences') : setIsErrorVisible(true))}
      />
    </>
  );

  return (
    <ScrollScreen accent="care" header={<StepHeader step={1} />} footer={footer}>
      <ScreenTitle title={t('concern.title')} subtitle={t('concern.subtitle')} />
      <ConcernField concerns={careCriteria.concerns} onChange={changeConcerns} />
      <InlineNote icon="lock" message={t('common.neverStored')} />
    </ScrollScreen>
  );
}
