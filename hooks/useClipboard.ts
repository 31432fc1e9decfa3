import * as Clipboard from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage } from './useAnnouncement';
import { useShowFeedback } from './useFeedback';

const COPIED_DURATION_MS = 3000;

/** `isCopied` is true for a moment after `copyText` succeeds, so that the button can confirm it. */
export function useClipboard(text: string) {
  const { t } = useTranslation();
  const showFeedback = useShowFeedback();
  const [copiedText, setCopiedText] = useState<string | null>(null);

  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), COPIED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copiedText]);

  async function writeToClipboard(): Promise<void> {
    const isWritten = await Clipboard.setStringAsync(text).catch(() => false);
    if (!isWritten) {
      showFeedback({ kind: 'fallback', message: t('common.copyFailed'), copyableText: text });
      return;
    }
    setCopiedText(text);
    announceMessage(t('common.copied'));
  }

  return { isCopied: copiedText === text, copyText: () => void writeToClipboard() };
}
