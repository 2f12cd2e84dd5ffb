import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card. A virtualized list has no element around its rows, so each draws its own edges. */
export function CardRow({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.cardBackground,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
