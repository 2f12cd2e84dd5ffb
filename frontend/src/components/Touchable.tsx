import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & {
  /** `scale` suits shapes with their own background; `dim` suits bare text, icons and rows. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ feedback = 'scale', style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  dim: { opacity: 0.55 },
});
