import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { Icon } from './Icon';

type Props = { state: boolean | 'mixed'; disabled?: boolean };

/** Not interactive: the enclosing row handles the press, the `checkbox` role and `aria-checked`. */
export function Checkbox({ state, disabled = false }: Props): ReactElement {
  return (
    <View style={[styles.box, state !== false && styles.checked, disabled && styles.disabled]}>
      {state !== false && (
        <Icon name={state === 'mixed' ? 'minus' : 'check'} size={16} color={colors.textOnDark} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outlineStrong,
    borderRadius: radii.checkbox,
    backgroundColor: colors.cardBackground,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  disabled: { opacity: 0.35 },
});
