import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StudentResponse } from '../../../api/generated/types.gen';
import { CardRow, Checkbox, Icon, Text, Touchable } from '../../../components';
import { colors, spacing, tones } from '../../../theme';
import type { StudentGroup } from './guardianRows';
import type { SelectionState } from './guardianSelection';

type Props = {
  group: StudentGroup;
  state: SelectionState;
  selectedCount: number;
  isExpanded: boolean;
  onToggle: (students: readonly StudentResponse[]) => void;
  onExpandedChange: (groupId: string, isExpanded: boolean) => void;
};

export const GroupRow = memo(function GroupRow({
  group,
  state,
  selectedCount,
  isExpanded,
  onToggle,
  onExpandedChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, students } = group;
  const noNumberCount = students.filter(({ guardians }) => guardians.length === 0).length;
  const hasGuardians = noNumberCount < students.length;
  const description =
    selectedCount === 0
      ? t('recipients.guardianPicker.studentCount', { count: students.length })
      : t('recipients.guardianPicker.selectedCount', { count: students.length, selectedCount });

  return (
    <CardRow isFirst isLast={!isExpanded}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={state}
          aria-label={`${name}, ${description}`}
          disabled={!hasGuardians}
          feedback="dim"
          onPress={() => onToggle(students)}
          style={styles.checkbox}
        >
          <Checkbox state={state} disabled={!hasGuardians} />
        </Touchable>
        <Touchable
          aria-expanded={isExpanded}
          aria-label={t(`recipients.guardianPicker.${isExpanded ? 'collapse' : 'expand'}`, { name })}
          feedback="dim"
          onPress={() => onExpandedChange(id, !isExpanded)}
          style={styles.disclosure}
        >
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color={colors.textTertiary} isTabular>
              {description}
            </Text>
            {!isExpanded && noNumberCount > 0 && (
              <Text variant="caption" color={tones.warning.foreground}>
                {t('recipients.guardianPicker.noNumberCount', { studentCount: noNumberCount })}
              </Text>
            )}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textTertiary} />
        </Touchable>
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md },
  disclosure: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
