import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { colors, typography, type TextVariant } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for counts and times. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = colors.textPrimary,
  align,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color, textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
