import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StudentResponse } from '../../../api/generated/types.gen';
import { IconButton } from '../../../components';
import { colors, spacing } from '../../../theme';
import { CardRow } from '../CardRow';
import { CheckboxRow } from '../CheckboxRow';
import type { StudentGroup } from './guardianRows';
import { listGuardianIds, type SelectionState } from './guardianSelection';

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
  const hasGuardians = listGuardianIds(students).length > 0;
  const description =
    selectedCount === 0
      ? t('recipients.guardianPicker.studentCount', { count: students.length })
      : t('recipients.guardianPicker.selectedCount', { count: students.length, selectedCount });

  return (
    <CardRow isFirst isLast={!isExpanded}>
      <View style={styles.row}>
        <View style={styles.checkbox}>
          <CheckboxRow
            title={name}
            description={description}
            disabledReason={hasGuardians ? undefined : t('recipients.guardianPicker.noNumber')}
            state={state}
            onPress={() => onToggle(students)}
          />
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(`recipients.guardianPicker.${isExpanded ? 'collapse' : 'expand'}`, { name })}
          color={colors.textTertiary}
          onPress={() => onExpandedChange(id, !isExpanded)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: { flex: 1 },
});
