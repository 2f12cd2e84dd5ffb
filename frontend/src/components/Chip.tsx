import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VERTICAL_SLOP = (sizes.touchTarget - sizes.chip) / 2;
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP };

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
};

export function Chip({
  label,
  icon,
  isSelected,

  onPress,
}: Props): ReactElement {
  const color = isSelected ? colors.textOnDark : colors.textSecondary;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} isTabular style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type RemovableChipProps = { label: string; onRemove: () => void };

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.removeItem', { label })}
      hitSlop={HIT_SLOP}
      onPress={onRemove}
      style={[styles.chip, styles.removable]}
    >
      {/* A middle ellipsis keeps the end of the label, which distinguishes equal names. */}
      <Text
        variant="captionStrong"
        color={colors.brand}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.label}
      >
        {label}
      </Text>
      <Icon name="x" size={14} color={colors.brand} />
    </Touchable>
  );
}

/** Scrolls horizontally to the screen's edges, so its parent must have the gutter as padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  removable: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -VERTICAL_SLOP },
  rowContent: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: VERTICAL_SLOP },
});
