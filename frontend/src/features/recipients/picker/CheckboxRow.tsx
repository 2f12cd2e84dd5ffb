import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox, Text, Touchable } from '../../../components';
import { colors, spacing, tones } from '../../../theme';

type Props = {
  title: string;
  description: string;
  /** Explains why the row cannot be selected, and disables it. */
  disabledReason?: string;
  state: boolean | 'mixed';
  isIndented?: boolean;
  onPress: () => void;
};

export function CheckboxRow({
  title,
  description,
  disabledReason,
  state,
  isIndented = false,
  onPress,
}: Props): ReactElement {
  const isDisabled = disabledReason !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={state}
      aria-label={[title, description, disabledReason].filter(Boolean).join(', ')}
      disabled={isDisabled}
      feedback="dim"
      onPress={onPress}
      style={[styles.row, isIndented && styles.indented]}
    >
      <Checkbox state={state} disabled={isDisabled} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {description !== '' && (
          <Text variant="caption" color={colors.textTertiary}>
            {description}
          </Text>
        )}
        {isDisabled && (
          <Text variant="caption" color={tones.warning.foreground}>
            {disabledReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  indented: { paddingLeft: spacing.xxl },
  texts: { flex: 1 },
});
