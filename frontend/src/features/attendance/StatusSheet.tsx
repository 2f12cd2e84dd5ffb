import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttendanceStatus } from '../../api/generated/types.gen';
import {
  Avatar,
  BottomSheet,
  Button,
  Icon,
  OptionRow,
  statusAppearance,
  StatusPill,
  Text,
  useIsStacked,
  type ModalController,
} from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, sizes, spacing } from '../../theme';
import { useOpenCompose } from '../compose/useOpenCompose';
import type { RosterStudent } from './roster';
import { useDisplayedState } from './status/displayedState';
import { markStudent, type DayContext } from './status/markActions';
import { STATUS_TRANSITIONS } from './status/statusRules';

type Props = { context: DayContext; student: RosterStudent; sheet: ModalController };

export function StatusSheet({ context, student, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter(useAcademy().utcOffset);
  const { openAttendanceNotice } = useOpenCompose();
  const isStacked = useIsStacked();
  const currentState = useDisplayedState(context.date, student.id);

  // The options stay as they were while the sheet slides out; otherwise its height would jump.
  const [visibleState, setVisibleState] = useState(currentState);
  if (sheet.props.isVisible && visibleState !== currentState) setVisibleState(currentState);
  const { status, changedAt, changedByName } = visibleState;

  const classLabel =
    student.sessions.length > 0
      ? student.sessions.map(({ className, startTime }) => `${className} · ${startTime}`).join('\n')
      : student.classNames.join(', ') || t('attendance.noClass');

  function selectStatus(nextStatus: AttendanceStatus): void {
    sheet.close();
    void markStudent(context, student, nextStatus);
  }

  function messageGuardians(): void {
    sheet.closeThen(() => openAttendanceNotice({ studentIds: [student.id], status, date: context.date }));
  }

  return (
    <BottomSheet {...sheet.props} testID="status-sheet">
      <View style={styles.header}>
        <Avatar name={student.name} tone={statusAppearance[status].tone} size={sizes.touchTarget} />
        <View style={styles.texts}>
          <Text variant="heading">{student.displayName}</Text>
          <Text variant="caption" color={colors.textTertiary} isTabular>
            {classLabel}
          </Text>
          {isStacked && <StatusPill status={status} />}
        </View>
        {!isStacked && <StatusPill status={status} />}
      </View>
      {changedAt !== null && (
        <View style={styles.lastChange}>
          <Icon name="user-check" size={15} />
          <Text variant="caption" color={colors.textSecondary} style={styles.texts}>
            {changedByName === null
              ? t('attendance.sheet.changedAt', { time: formatTime(changedAt) })
              : t('attendance.sheet.changedBy', { name: changedByName, time: formatTime(changedAt) })}
          </Text>
        </View>
      )}
      {STATUS_TRANSITIONS[status].map((nextStatus) => (
        <OptionRow
          key={nextStatus}
          label={t(`common.status.${nextStatus}`)}
          description={nextStatus === 'notPresent' ? t('attendance.sheet.correctionHint') : undefined}
          onPress={() => selectStatus(nextStatus)}
          {...statusAppearance[nextStatus]}
        />
      ))}
      <Button
        variant="secondary"
        icon="message-square"
        label={t('attendance.sheet.messageGuardians')}
        onPress={messageGuardians}
        style={styles.messageButton}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start' },
  lastChange: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    marginBottom: 2,
  },
  messageButton: { marginTop: spacing.xs },
});
