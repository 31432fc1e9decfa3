import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spellOutNumbers } from '@/utils/text';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(spellOutNumbers(message));
}

/** Announces `message` to the screen reader whenever it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);
}
