import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from './TextButton';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

/** The Back button at the start edge. `children` are the screen's action or progress at the end edge. */
export function ScreenHeader({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { goBack } = useGuardedRouter();
  return (
    <>
      <TextButton icon="back" label={t('common.back')} onPress={goBack} />
      {children}
    </>
  );
}
