import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';

import { colors, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const VISIBLE_DURATION_MS = 3500;
const VISIBLE_DURATION_WITH_ACTION_MS = 6000;

const KIND_ICONS = {
  success: { name: 'check-circle', color: colors.successOnDark },
  error: { name: 'alert-circle', color: colors.dangerOnDark },
  offline: { name: 'wifi-off', color: colors.warningOnDark },
  info: { name: 'info', color: colors.actionOnDark },
} as const;

export type ToastOptions = {
  message: string;
  kind?: keyof typeof KIND_ICONS;
  action?: { label: string; onPress: () => void };
};

/** The keyboard covers the tab bar or the safe area (`barHeight`), and lifts the footer. */
type ToastInsets = { barHeight: number; footerHeight: number };

const useInsetStore = create<ToastInsets>(() => ({ barHeight: 0, footerHeight: 0 }));

/** `insets` describe the bottom of the focused screen, which a toast must not cover. */
export function setToastInsets(insets: ToastInsets): void {
  useInsetStore.setState(insets);
}

/** Replaces the visible toast, if there is one. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  ToastMessage.show({
    type: 'app',
    props: options,
    visibilityTime: options.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS,
  });
}

export function hideToast(): void {
  ToastMessage.hide();
}

function Toast({ message, kind = 'info', action }: ToastOptions): ReactElement {
  const { barHeight, footerHeight } = useInsetStore();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // The library reads `bottomOffset` only in `show`, and avoids the keyboard only on iOS.
  const marginBottom = Math.max(barHeight, keyboardHeight) + footerHeight;
  return (
    <View style={[styles.toast, { marginBottom }]} testID="toast">
      <Icon size={18} {...KIND_ICONS[kind]} />
      <Text variant="label" color={colors.textOnDark} maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color={colors.actionOnDark}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => isVisible && <Toast {...props} />,
};

export function ToastHost(): ReactElement {
  return (
    <ToastMessage
      config={TOAST_CONFIG}
      type="app"
      position="bottom"
      bottomOffset={spacing.md}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.darkBackground,
  },
  message: { flex: 1 },
});
