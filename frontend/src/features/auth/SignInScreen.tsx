import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo, Text } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { SignInForm } from './SignInForm';

// The space kept between the focused field and the keyboard, enough for the Sign in button.
const KEYBOARD_CLEARANCE = sizes.button + spacing.xxl + spacing.lg;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.topSpacer} />
        <Logo />
        <View style={styles.heading}>
          <Text variant="title">{t('auth.title')}</Text>
          <Text color={colors.textSecondary}>{t('auth.subtitle')}</Text>
        </View>
        <SignInForm />
        <Text variant="caption" color={colors.textTertiary}>
          {t('auth.footnote')}
        </Text>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  topSpacer: { flexGrow: 1, maxHeight: 56 },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
