import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Adds the native `onShow` and `onDismiss` events, which the preset's mock never emits. */
export function MockModal(props: ModalProps) {
  const wasVisible = useRef(false);
  const emitEvent = useEffectEvent((isVisible: boolean) => {
    if (isVisible) props.onShow?.();
    else if (wasVisible.current && Platform.OS === 'ios') props.onDismiss?.();
    wasVisible.current = isVisible;
  });

  useEffect(() => emitEvent(props.visible ?? true), [props.visible]);

  return <PresetModal {...props} />;
}
