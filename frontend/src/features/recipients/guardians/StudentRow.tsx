import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentResponse } from '../../../api/generated/types.gen';
import { CardRow } from '../../../components';
import { CheckboxRow } from '../picker/CheckboxRow';
import type { SelectionState } from './guardianSelection';

type Props = {
  student: StudentResponse;
  /** A string, so that the memoized row is unaffected by the selection of other students. */
  guardianNames: string;
  state: SelectionState;
  isLast: boolean;
  onToggle: (students: readonly StudentResponse[]) => void;
};

export const StudentRow = memo(function StudentRow({
  student,
  guardianNames,
  state,
  isLast,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CardRow isFirst={false} isLast={isLast}>
      <CheckboxRow
        title={student.name}
        description={
          state === 'mixed'
            ? t('recipients.guardianPicker.partial', { guardians: guardianNames })
            : guardianNames
        }
        disabledReason={student.guardians.length === 0 ? t('recipients.guardianPicker.noNumber') : undefined}
        state={state}
        isIndented
        onPress={() => onToggle([student])}
      />
    </CardRow>
  );
});
