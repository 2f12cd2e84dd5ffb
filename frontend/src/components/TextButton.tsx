import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VERTICAL_PADDING = (sizes.touchTarget - typography.label.lineHeight) / 2;

type Props = {
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export function TextButton({
  label,
  color = colors.action,
  accessibilityLabel = label,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} feedback="dim" style={styles.button} {...touchableProps}>
      <Text
        variant="label"
        color={touchableProps.disabled ? colors.textTertiary : color}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding, so the label aligns like plain text inside a 48 pt target.
  button: {
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: spacing.md,
    marginHorizontal: -spacing.md,
  },
});
