import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/layout';
import { spellOutNumbers } from '@/utils/text';

/** Longer than the stack's transition, during which a screen reader ignores focus requests. */
const FOCUS_DELAY_MS = 450;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  isLtr?: boolean;
}

/** Takes the screen reader's focus each time its screen appears. */
export function ScreenTitle({ title, subtitle, isLtr }: ScreenTitleProps) {
  const { moveAccessibilityFocus } = useServices();
  const titleRef = useRef<View>(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        if (titleRef.current) moveAccessibilityFocus(titleRef.current);
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [moveAccessibilityFocus]),
  );

  return (
    <View style={styles.container}>
      <View ref={titleRef} accessible role="heading" aria-label={spellOutNumbers(title)}>
        <Text variant="title" color="heading" isLtr={isLtr}>
          {title}
        </Text>
      </View>
      {subtitle !== undefined && <Text>{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
