import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceStatus } from '../../api/generated/types.gen';
import { Button } from '../../components';
import { useOpenCompose } from '../compose/useOpenCompose';

type Props = { date: string; status: AttendanceStatus; studentIds: string[] };

export function MessageGuardiansButton({ date, status, studentIds }: Props): ReactElement {
  const { t } = useTranslation();
  const { openAttendanceNotice, isLoadingGuardians } = useOpenCompose();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="message-square"
      label={t(`attendance.messageGuardians.${status}`, { count: studentIds.length })}
      isLoading={isLoadingGuardians}
      onPress={() => openAttendanceNotice({ studentIds, status, date })}
    />
  );
}
