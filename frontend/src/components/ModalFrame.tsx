import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, spacing } from '../theme';
import type { ModalProps } from './useModal';

const ENTER_DURATION_MS = 220;
const EXIT_DURATION_MS = 160;
// react-native-animatable treats a duration of 0 as unset and uses 1000 ms.
const REDUCED_MOTION_DURATION_MS = 1;

type Props = ModalProps & { placement: 'bottom' | 'center'; children: ReactNode };

/** The backdrop, motion and dismissal that `BottomSheet` and `ConfirmDialogHost` share. */
export function ModalFrame({ isVisible, onClose, onHidden, placement, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const enterDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : ENTER_DURATION_MS;
  const exitDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : EXIT_DURATION_MS;
  const isSheet = placement === 'bottom';

  return (
    <Modal
      isVisible={isVisible}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={enterDuration}
      animationOutTiming={exitDuration}
      backdropOpacity={0.45}
      backdropTransitionInTiming={enterDuration}
      backdropTransitionOutTiming={exitDuration}
      customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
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
