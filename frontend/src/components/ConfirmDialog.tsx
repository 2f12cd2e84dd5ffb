import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type DialogState = {
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Null until the user answers; the dialog is closing while it is not null. */
  isConfirmed: boolean | null;
};

const useDialogStore = create<DialogState>(() => ({ request: null, isConfirmed: null }));

/**
 * Resolves after the dialog has hidden, so the caller can open another modal.
 * A call while a dialog is open, as from a double tap, resolves to false.
 */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  if (useDialogStore.getState().request) return Promise.resolve(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}

function recordAnswer(isConfirmed: boolean): void {
  useDialogStore.setState((state) => ({ isConfirmed: state.isConfirmed ?? isConfirmed }));
}

function resolveRequest(): void {
  const { request, isConfirmed } = useDialogStore.getState();
  useDialogStore.setState({ request: null, isConfirmed: null });
  request?.resolve(isConfirmed ?? false);
}

export function ConfirmDialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { request, isConfirmed } = useDialogStore();

  useEffect(() => resolveRequest, []);

  if (!request) return null;
  return (
    <ModalFrame
      placement="center"
      isVisible={isConfirmed === null}
      onClose={() => recordAnswer(false)}
      onHidden={resolveRequest}
    >
      <View
        role="alertdialog"
        onAccessibilityEscape={() => recordAnswer(false)}
        style={styles.dialog}
        testID="confirm-dialog"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <Text variant="heading">{request.title}</Text>
          {request.message !== undefined && <Text color={colors.textSecondary}>{request.message}</Text>}
        </ScrollView>
        <Button
          variant={request.isDestructive ? 'destructive' : 'primary'}
          label={request.confirmLabel}
          onPress={() => recordAnswer(true)}
        />
        <Button
          variant="neutral"
          label={request.cancelLabel ?? t('common.cancel')}
          onPress={() => recordAnswer(false)}
        />
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
