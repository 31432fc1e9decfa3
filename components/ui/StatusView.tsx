import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from './iconSet';
import { useAccent } from '@/hooks/useAccent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisplay } from '@/hooks/useDisplay';
import { getAccentTint } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, sizes, spacing } from '@/styles/layout';

const MIN_HEIGHT_WITH_ILLUSTRATION = 700;

interface StatusViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
}

/** An empty or error state. `children` are its next actions. */
export function StatusView({ icon, title, description, children }: StatusViewProps) {
  const accent = useAccent();
  const { isLargeText } = useDisplay();
  // The illustration is omitted when it would push the actions off the screen.
  const { height } = useWindowDimensions();
  const hasIllustration = !isLargeText && height >= MIN_HEIGHT_WITH_ILLUSTRATION;
  const circleStyle = [styles.circle, { backgroundColor: getAccentTint(accent, 'decoration') }];
  useAnnouncement(title);

  return (
    <View style={[commonStyles.stack, hasIllustration ? styles.container : styles.compactContainer]}>
      {hasIllustration && (
        <View style={circleStyle}>
          <View style={circleStyle}>
            <Icon name={icon} color={accent} size={sizes.iconHero} />
          </View>
        </View>
      )}
      <Text variant="section" color="heading" isHeading isCentered>
        {title}
      </Text>
      <Text isCentered>{description}</Text>
      <View style={[commonStyles.compactStack, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  compactContainer: { paddingVertical: spacing.md },
  circle: { alignSelf: 'center', padding: spacing.lg + spacing.xs, borderRadius: radii.full },
  actions: { marginTop: spacing.xs },
});
