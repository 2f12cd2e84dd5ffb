import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../theme';
import { Touchable } from './Touchable';

type Props = { children: ReactNode; onPress?: () => void; style?: StyleProp<ViewStyle> };

export function Card({ children, onPress, style }: Props): ReactElement {
  const sharedProps = { children, style: [cardStyle, style] };
  return onPress ? <Touchable onPress={onPress} {...sharedProps} /> : <View {...sharedProps} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});

/** For a `Touchable` that needs more accessibility props than `Card` takes. */
export const cardStyle = styles.card;
