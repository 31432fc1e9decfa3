import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Screen, type ScreenProps } from './Screen';
import { commonStyles } from '@/styles/common';
import { contentColumn, spacing } from '@/styles/layout';

/** Leaves a focused field's label visible above it. */
const FOCUSED_FIELD_OFFSET = 40;

interface ScrollScreenProps extends ScreenProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A screen whose content scrolls, and keeps a focused field in view when the keyboard opens. */
export function ScrollScreen({ children, scrollRef: parentScrollRef, ...screenProps }: ScrollScreenProps) {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // React Native's type omits the null that this returns when no input has focus.
      const focusedInput = TextInput.State.currentlyFocusedInput() as View | null;
      if (contentRef.current === null) return;
      focusedInput?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - FOCUSED_FIELD_OFFSET), animated: false }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <Screen {...screenProps}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={[commonStyles.stack, styles.content]}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, paddingBottom: spacing.xl },
});
