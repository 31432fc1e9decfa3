import { act, renderHook } from '@testing-library/react-native';
import { useClipboard } from './useClipboard';
import { FeedbackProvider } from './useFeedback';
import '@/services/i18n';

// FlashList recycles a card by rendering it with another listing's props.
it("does not confirm one text's copy for another text", async () => {
  const { result, rerender } = renderHook(useClipboard, {
    initialProps: '(808) 555-0100',
    wrapper: FeedbackProvider,
  });
  await act(async () => result.current.copyText());
  expect(result.current.isCopied).toBe(true);

  rerender('(808) 555-0101');
  expect(result.current.isCopied).toBe(false);
});
