import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useModal } from '../../components';
import { useToday } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { AttendanceList } from './AttendanceList';
import { StatusSheet } from './StatusSheet';
import type { RosterStudent } from './roster';
import { useAttendanceEvents } from './status/dayQuery';

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const date = useToday(useAcademy().utcOffset);
  const context = useMemo(() => ({ queryClient, date }), [queryClient, date]);
  useAttendanceEvents(date);

  const sheet = useModal();
  const { open: openSheet } = sheet;
  const [sheetStudent, setSheetStudent] = useState<RosterStudent | null>(null);

  const openStudent = useCallback(
    (student: RosterStudent) => {
      setSheetStudent(student);
      openSheet();
    },
    [openSheet],
  );

  return (
    <>
      {/* The key clears the filter and the search when the day changes. */}
      <AttendanceList key={date} context={context} onOpenStudent={openStudent} />
      {sheetStudent && <StatusSheet context={context} student={sheetStudent} sheet={sheet} />}
    </>
  );
}
