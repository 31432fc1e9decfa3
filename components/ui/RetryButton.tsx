import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';

export function RetryButton(props: Pick<ButtonProps, 'onPress' | 'isFilled'>) {
  const { t } = useTranslation();
  return <Button {...props} icon="retry" label={t('common.retry')} />;
}
