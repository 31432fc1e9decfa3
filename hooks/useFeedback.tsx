import { createContext, use, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { announceMessage } from './useAnnouncement';
import { useRequiredContext } from './useRequiredContext';

const CONFIRMATION_DURATION_MS = 4000;

/** A confirmation without an action closes by itself. Any other feedback stays until it is closed or replaced. */
export type Feedback =
  | { kind: 'confirmation' | 'error'; message: string; action?: { label: string; onPress: () => void } }
  | { kind: 'fallback'; message: string; copyableText: string };

type ShowFeedback = (feedback: Feedback | null) => void;

const FeedbackContext = createContext<Feedback | null>(null);
const ShowFeedbackContext = createContext<ShowFeedback | null>(null);

export function FeedbackProvider({ children }: PropsWithChildren) {
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  const showFeedback = useCallback<ShowFeedback>((nextFeedback) => {
    setFeedback(nextFeedback);
    if (nextFeedback !== null) announceMessage(nextFeedback.message);
  }, []);

  useEffect(() => {
    if (feedback?.kind !== 'confirmation' || feedback.action) return;
    const timer = setTimeout(() => setFeedback(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  return (
    <ShowFeedbackContext value={showFeedback}>
      <FeedbackContext value={feedback}>{children}</FeedbackContext>
    </ShowFeedbackContext>
  );
}

export function useCurrentFeedback(): Feedback | null {
  return use(FeedbackContext);
}

/** Returns a function that shows feedback above the crisis bar, or closes it when given null. */
export function useShowFeedback(): ShowFeedback {
  return useRequiredContext(ShowFeedbackContext, 'FeedbackProvider');
}
