import { createContext, use, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** True inside a swiped row, where releasing the swipe must not also press the row. */
export const IsPressIgnoredContext = createContext(false);

type Props = Omit<PressableProps, 'style'> & {
  /** `scale` suits shapes with their own background; `dim` suits bare text, icons and rows. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ feedback = 'scale', style, onPress, ...pressableProps }: Props): ReactElement {
  const isPressIgnored = use(IsPressIgnoredContext);
  return (
    <Pressable
      role="button"
      onPress={isPressIgnored ? undefined : onPress}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  dim: { opacity: 0.55 },
});
