import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsMotionReduced } from './useIsMotionReduced';

/** Scrolls a list to a section of its header. Pass `recordSectionOffset` as the section's `onLayout`. */
export function useSectionScroll<Item>() {
  const isMotionReduced = useIsMotionReduced();
  const listRef = useRef<FlashListRef<Item>>(null);
  const sectionOffset = useRef(0);

  function recordSectionOffset(event: LayoutChangeEvent): void {
    sectionOffset.current = event.nativeEvent.layout.y;
  }

  function scrollToSection(): void {
    listRef.current?.scrollToOffset({ offset: sectionOffset.current, animated: !isMotionReduced });
  }

  return { listRef, recordSectionOffset, scrollToSection };
}
