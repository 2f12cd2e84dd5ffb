import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassResponse, StudentResponse } from '../../../api/generated/types.gen';
import { BackHeader, Screen, TextButton } from '../../../components';
import { findDuplicates } from '../../../rules/findDuplicates';
import { SearchableList } from '../SearchableList';
import { useRecipientStore } from '../draft/recipientStore';
import { PickerFooter } from '../picker/PickerFooter';
import { GroupRow } from './GroupRow';
import { StudentRow } from './StudentRow';
import { buildGuardianRows, filterGroups, groupStudents, type GuardianRow } from './guardianRows';
import {
  convertSelectionToRecipients,
  countSelectedStudents,
  formatGuardianNames,
  getSelectionState,
  type GuardianSelection,
  toggleStudents,
} from './guardianSelection';

type Props = { students: StudentResponse[]; classes: ClassResponse[]; banner: ReactNode };

function readDraftSelection(): GuardianSelection {
  return new Set(useRecipientStore.getState().entries.flatMap(({ guardianIds }) => guardianIds));
}

export function GuardianPicker({ students, classes, banner }: Props): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(readDraftSelection);
  const [query, setQuery] = useState('');
  const [expansionByGroupId, setExpansionByGroupId] = useState<Record<string, boolean>>({});

  const duplicateNames = useMemo(() => findDuplicates(students.map(({ name }) => name)), [students]);
  const groups = useMemo(
    () => filterGroups(groupStudents(students, classes, t('recipients.guardianPicker.noClass')), query),
    [students, classes, query, t],
  );
  const isExpandedByDefault = query.trim() !== '' || groups.length === 1;
  const rows = useMemo(
    () => buildGuardianRows(groups, (groupId) => expansionByGroupId[groupId] ?? isExpandedByDefault),
    [groups, expansionByGroupId, isExpandedByDefault],
  );
  const matchingStudents = groups.flatMap((group) => group.students);
  const isAllSelected = getSelectionState(selection, matchingStudents) === true;

  const toggleSelection = useCallback((toggledStudents: readonly StudentResponse[]): void => {
    setSelection((current) => toggleStudents(current, toggledStudents));
  }, []);

  const setGroupExpanded = useCallback((groupId: string, isExpanded: boolean): void => {
    setExpansionByGroupId((current) => ({ ...current, [groupId]: isExpanded }));
  }, []);

  function changeQuery(value: string): void {
    setQuery(value);
    setExpansionByGroupId({});
  }

  function renderRow({ item }: { item: GuardianRow }): ReactElement {
    if (item.type === 'group') {
      return (
        <GroupRow
          group={item.group}
          state={getSelectionState(selection, item.group.students)}
          selectedCount={countSelectedStudents(selection, item.group.students)}
          isExpanded={item.isExpanded}
          onToggle={toggleSelection}
          onExpandedChange={setGroupExpanded}
        />
      );
    }
    return (
      <StudentRow
        student={item.student}
        guardianNames={formatGuardianNames(selection, item.student, duplicateNames.has(item.student.name))}
        state={getSelectionState(selection, [item.student])}
        isLast={item.isLast}
        onToggle={toggleSelection}
      />
    );
  }

  const selectAllButton = (
    <TextButton
      label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')}
      disabled={matchingStudents.length === 0}
      onPress={() => toggleSelection(matchingStudents)}
    />
  );

  return (
    <Screen
      banner={banner}
      header={<BackHeader title={t('recipients.guardianPicker.title')} action={selectAllButton} />}
      footer={
        <PickerFooter source="guardian" selectedEntries={convertSelectionToRecipients(selection, students)} />
      }
    >
      <SearchableList
        query={query}
        onQueryChange={changeQuery}
        placeholder={t('recipients.guardianPicker.search')}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
      />
    </Screen>
  );
}
