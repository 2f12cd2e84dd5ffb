import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, sizes, typography } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputFrame } from './inputFrame';
import { inputTextStyle } from './TextField';

type Props = { value: string; onChangeText: (value: string) => void; placeholder: string };

export function SearchField({ value, onChangeText, placeholder }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        style={[inputTextStyle, styles.input]}
        value={value}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          size={18}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...inputFrame, backgroundColor: colors.cardBackground },
  focused: { borderColor: colors.action },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, fontSize: typography.body.fontSize },
});
