import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  color = colors.textSecondary,
  size = 20,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      feedback="dim"
      style={[styles.button, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
