import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/layout';

/** Equal columns. A cell whose content needs more width takes it, and later cells wrap. */
export function Grid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  const minWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
});
