import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, tones, typography } from '../theme';
import { Icon, type IconName } from './Icon';
import { inputFrame } from './inputFrame';
import { Text } from './Text';

type Props = TextInputProps & {
  label: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  icon,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color={colors.textSecondary}>
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textTertiary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.inputText, styles.input, !trailing && styles.inputWithoutTrailing, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text
          role={error === undefined ? undefined : 'alert'}
          aria-live="polite"
          variant="caption"
          color={error === undefined ? colors.textTertiary : tones.danger.foreground}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { ...inputFrame, backgroundColor: colors.screenBackground },
  focused: { borderColor: colors.action, backgroundColor: colors.cardBackground },
  invalid: { borderColor: tones.danger.foreground },
  // No lineHeight: on iOS it moves a single-line input's text off centre.
  inputText: {
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  inputWithoutTrailing: { paddingRight: spacing.md },
});

export const inputTextStyle = styles.inputText;
