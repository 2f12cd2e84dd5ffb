import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Text } from './Text';

type Props = { title: string; detail?: string; action?: ReactNode };

export function SectionHeader({ title, detail, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={colors.textTertiary} isTabular>
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget - spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
