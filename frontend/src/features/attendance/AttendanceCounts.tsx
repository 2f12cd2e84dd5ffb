import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceStatus } from '../../api/generated/types.gen';
import { CountBox, CountBoxRow, statusAppearance } from '../../components';
import type { RosterStudent } from './roster';
import { useDisplayedStatuses } from './status/displayedState';
import { ATTENDANCE_STATUSES } from './status/statusRules';

type Props = {
  date: string;
  /** Undefined until the day has loaded. */
  students: RosterStudent[] | undefined;
  selectedStatus: AttendanceStatus | null;
  onSelect: (status: AttendanceStatus | null) => void;
};

export function AttendanceCounts({ date, students, selectedStatus, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const statuses = useDisplayedStatuses(date);
  return (
    <CountBoxRow isContentSized>
      {ATTENDANCE_STATUSES.map((status) => (
        <CountBox
          key={status}
          count={students?.filter(({ id }) => statuses.get(id) === status).length}
          label={t(`common.status.${status}`)}
          tone={statusAppearance[status].tone}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status === selectedStatus ? null : status)}
          testID={`count-${status}`}
        />
      ))}
    </CountBoxRow>
  );
}
