import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '../theme';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';
import type { ModalProps } from './useModal';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const RESTORE_DELAY_MS = 400;

type Props = ModalProps & { title?: string; children: ReactNode; testID?: string };

export function BottomSheet(props: Props): ReactElement {
  const { isVisible, onClose, onShown, onHidden } = props;
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame
      placement="bottom"
      isVisible={isVisible}
      onClose={onClose}
      onShown={onShown}
      onHidden={onHidden}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.gestureRoot}>
          <SheetPanel {...props} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </ModalFrame>
  );
}

/** Only the handle and the title can be dragged, so that lists and wheel pickers keep their gestures. */
function SheetPanel({ isVisible, onClose, title, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onClose);
      // A dismissed sheet unmounts before the delay ends, unless `onClose` leaves it open.
      dragOffset.set(withDelay(isDismissed ? RESTORE_DELAY_MS : 0, withSpring(0)));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { paddingBottom: insets.bottom }, !isVisible && styles.closing, dragStyle]}
      testID={testID}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={styles.handleArea}>
            <View style={styles.handle} />
          </Pressable>
          {title !== undefined && (
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
          )}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  gestureRoot: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  // The second tap of a double tap must not reach the content while the sheet slides out.
  closing: { pointerEvents: 'none' },
  handleArea: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
