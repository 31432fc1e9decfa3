import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';

export function ClearAllConfirmation({
  onConfirm,
  onCancel,
}: {
  onConfirm: () => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Notice
      isAlert
      icon="trash"
      title={t('saved.clearAllTitle')}
      description={t('saved.clearAllDescription')}
    >
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), onPress: onCancel },
          { label: t('saved.clearAllConfirm'), onPress: onConfirm, isFilled: true },
        ]}
      />
    </Notice>
  );
}
