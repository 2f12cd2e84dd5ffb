import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsStacked } from './useScaledWidth';

const VARIANT_COLORS = {
  primary: { foreground: colors.textOnDark, background: colors.action },
  secondary: tones.action,
  destructive: { foreground: colors.textOnDark, background: colors.destructive },
  destructiveTint: tones.danger,
  neutral: { foreground: colors.textPrimary, background: colors.fill },
};

const DISABLED_COLORS = { foreground: colors.textTertiary, background: tones.neutral.background };

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  style,
  testID,
}: Props): ReactElement {
  const { foreground, background } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  const isIconVisible = !useIsStacked() && !isLoading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isLarge ? undefined : spacing.xs}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor: background }, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {isIconVisible && icon && <Icon name={icon} size={isLarge ? 18 : 16} color={foreground} />}
      <Text
        variant={isLarge ? 'button' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out at equal widths and heights. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => isValidElement<Props>(child) && cloneElement(child, { style: styles.cell }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  small: { minHeight: 44, gap: 6, paddingHorizontal: spacing.sm, borderRadius: radii.input },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
