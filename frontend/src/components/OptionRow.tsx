import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type Tone } from '../theme';
import { cardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
};

export function OptionRow({ label, onPress, description, icon, tone, isSelected }: Props): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[cardStyle, styles.row, isSelected && styles.selected]}
    >
      {icon && <IconBadge icon={icon} tone={tone} shape="square" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color={colors.textTertiary}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" color={colors.action} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    padding: spacing.md,
  },
  selected: { borderColor: colors.action },
  texts: { flex: 1 },
});
