import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

import { colors, spacing } from '../theme';
import type { ModalProps } from './useModal';

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;
// react-native-animatable treats a duration of 0 as unset and uses 1000 ms.
const REDUCED_MOTION_DURATION_MS = 1;

type Props = ModalProps & { placement: 'bottom' | 'center'; children: ReactNode };

// iOS discards a presentation while another modal is presented, so a second modal waits for the first.
const usePresentationStore = create<{ presentedId: string | null }>(() => ({ presentedId: null }));

function releasePresentation(modalId: string): void {
  if (usePresentationStore.getState().presentedId === modalId) {
    usePresentationStore.setState({ presentedId: null });
  }
}

/** The backdrop, motion and dismissal that `BottomSheet` and `ConfirmDialogHost` share. */
export function ModalFrame({
  isVisible,
  onClose,
  onShown,
  onHidden,
  placement,
  children,
}: Props): ReactElement {
  const modalId = useId();
  const isBlocked = usePresentationStore(
    ({ presentedId }) => presentedId !== null && presentedId !== modalId,
  );
  const isMotionReduced = useReducedMotion();
  const enterDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : ENTER_DURATION_MS;
  const exitDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : EXIT_DURATION_MS;
  const isSheet = placement === 'bottom';

  useEffect(() => () => releasePresentation(modalId), [modalId]);

  function handleHidden(): void {
    releasePresentation(modalId);
    onHidden?.();
  }

  // `onModalHide` precedes the native dismissal, which only iOS reports.
  const hiddenProps = Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };

  return (
    <Modal
      isVisible={isVisible && !isBlocked}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={enterDuration}
      animationOutTiming={exitDuration}
      backdropOpacity={0.45}
      backdropTransitionInTiming={enterDuration}
      backdropTransitionOutTiming={exitDuration}
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onShow={() => usePresentationStore.setState({ presentedId: modalId })}
      onModalShow={() => onShown?.()}
      {...hiddenProps}
      statusBarTranslucent
      style={styles[placement]}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.darkBackground },
  bottom: { margin: 0, justifyContent: 'flex-end' },
  center: { margin: spacing.xl, alignItems: 'center' },
});
