import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { IsPressIgnoredContext, Touchable } from './Touchable';

const ACTION_WIDTH = 84;

type Props = {
  label: string;
  icon: IconName;
  color: string;
  onAction: () => void;
  /** `reveal` displays a button to tap; `trigger` acts when the swipe is released. */
  mode?: 'reveal' | 'trigger';
  isEnabled?: boolean;
  children: ReactNode;
};

/** Screen readers cannot swipe, so the child must offer the same action in another way. */
export function SwipeAction({
  label,
  icon,
  color,
  onAction,
  mode = 'reveal',
  isEnabled = true,
  children,
}: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function runAction(): void {
    swipeable.current?.close();
    onAction();
  }

  function renderAction(): ReactElement {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={runAction}
        style={[styles.action, { backgroundColor: color }]}
        testID="swipe-action"
      >
        <Icon name={icon} color={colors.textOnDark} />
        <Text variant="pill" color={colors.textOnDark} align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootFriction={8}
      rightThreshold={mode === 'trigger' ? ACTION_WIDTH : undefined}
      renderRightActions={renderAction}
      onSwipeableWillOpen={mode === 'trigger' ? runAction : undefined}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <IsPressIgnoredContext value={isSwiped}>{children}</IsPressIgnoredContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});
