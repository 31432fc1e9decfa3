import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useClipboard } from '@/hooks/useClipboard';

export function CopyButton({ text }: { text: string }) {
  const { t } = useTranslation();
  const { isCopied, copyText } = useClipboard(text);
  return (
    <IconButton
      icon={isCopied ? 'check' : 'copy'}
      color={isCopied ? 'positive' : 'link'}
      accessibilityLabel={t('common.labelledValue', { label: t('common.copy'), value: text })}
      onPress={copyText}
    />
  );
}
