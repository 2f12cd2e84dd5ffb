import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type ModalProps = {
  isVisible: boolean;
  onClose: () => void;
  /** Focus a field here: on Android `autoFocus` runs before the modal's window can open the keyboard. */
  onShown?: () => void;
  onHidden?: () => void;
};

export type ModalController = {
  open: () => void;
  close: () => void;
  /** Runs `action` after the modal has hidden: iOS cannot present a modal while another is closing. */
  closeThen: (action: () => void) => void;
  props: ModalProps;
};

/** The returned functions keep their identity across renders. */
export function useModal(): ModalController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);

  const { onHidden, ...actions } = useMemo(
    () => ({
      open: (): void => {
        Keyboard.dismiss();
        pendingAction.current = null;
        setIsVisible(true);
      },
      close: (): void => setIsVisible(false),
      closeThen: (action: () => void): void => {
        pendingAction.current = action;
        setIsVisible(false);
      },
      onHidden: (): void => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    }),
    [],
  );

  return { ...actions, props: { isVisible, onClose: actions.close, onHidden } };
}
