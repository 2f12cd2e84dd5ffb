import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { colors, typography, type TextVariant } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for counts and times. */
  isTabular?: boolean;
  'aria-live'?: 'polite';
};

export function Text({
  variant = 'body',
  color = colors.textPrimary,
  align,
  isTabular = false,
  style,
  'aria-live': liveRegion,
  ...textProps
}: Props): ReactElement {
  const alertMessage = textProps.role === 'alert' ? textProps.children : undefined;

  useEffect(() => {
    // iOS has no live regions, so VoiceOver would not read an error that appears.
    if (Platform.OS === 'ios' && typeof alertMessage === 'string') {
      AccessibilityInfo.announceForAccessibility(alertMessage);
    }
  }, [alertMessage]);

  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      // Unlike View, React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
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
