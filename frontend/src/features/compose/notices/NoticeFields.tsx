import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, SegmentedControl, Text, TextField } from '../../../components';
import { useToday } from '../../../i18n/dates';
import { useServices } from '../../../services';
import type { TimePickerProps } from '../../../services/timePicker';
import { useAcademy } from '../../../session/account';
import { colors, spacing } from '../../../theme';
import { NOTICE_STATUSES, type NoticeInput } from './buildNotice';

type Props<Input = NoticeInput> = { input: Input; onChange: (input: NoticeInput) => void };
type InputOf<Kind> = Extract<NoticeInput, { kind: Kind }>;

function DateField({
  label,
  ...pickerProps
}: Omit<TimePickerProps, 'zone'> & { label: string }): ReactElement {
  const { timePicker } = useServices();
  const academy = useAcademy();

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="captionStrong" color={colors.textSecondary}>
        {label}
      </Text>
      <timePicker.Picker {...pickerProps} zone={academy} />
    </View>
  );
}

function AttendanceFields({ input, onChange }: Props<InputOf<'attendance'>>): ReactElement {
  const { t } = useTranslation();
  const { utcOffset } = useAcademy();
  const today = useToday(utcOffset);

  return (
    <>
      <View style={styles.statusChips}>
        {NOTICE_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`common.status.${status}`)}
            isSelected={status === input.status}
            onPress={() => onChange({ ...input, status })}
          />
        ))}
      </View>
      <DateField
        label={t('compose.notices.date')}
        mode="date"
        value={input.date}
        maximumDate={new Date(`${today}T23:59:59${utcOffset}`)}
        onChange={(date) => onChange({ ...input, date })}
      />
    </>
  );
}

function ClosureFields({ input, onChange }: Props<InputOf<'closure'>>): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate } = input;

  function changeRange(newStartDate: Date, newEndDate: Date | null): void {
    onChange({ ...input, startDate: newStartDate, endDate: newEndDate && max([newStartDate, newEndDate]) });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'oneDay', label: t('compose.notices.oneDay') },
          { value: 'severalDays', label: t('compose.notices.severalDays') },
        ]}
        value={endDate ? 'severalDays' : 'oneDay'}
        onChange={(length) => changeRange(startDate, length === 'oneDay' ? null : addDays(startDate, 1))}
      />
      <DateField
        label={t(endDate ? 'compose.notices.firstDay' : 'compose.notices.date')}
        mode="date"
        value={startDate}
        onChange={(date) => changeRange(date, endDate)}
      />
      {endDate && (
        <DateField
          label={t('compose.notices.lastDay')}
          mode="date"
          value={endDate}
          minimumDate={startDate}
          onChange={(date) => changeRange(startDate, date)}
        />
      )}
    </>
  );
}

export function NoticeFields({ input, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  switch (input.kind) {
    case 'attendance':
      return <AttendanceFields input={input} onChange={onChange} />;
    case 'closure':
      return <ClosureFields input={input} onChange={onChange} />;
    case 'exam':
      return (
        <DateField
          label={t('compose.notices.examTime')}
          mode="datetime"
          value={input.startsAt}
          onChange={(startsAt) => onChange({ ...input, startsAt })}
        />
      );
    case 'announcement':
      return (
        <TextField
          multiline
          style={styles.detailsInput}
          label={t('compose.notices.details')}
          value={input.details}
          onChangeText={(details) => onChange({ ...input, details })}
        />
      );
  }
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  detailsInput: { minHeight: 96, textAlignVertical: 'top' },
  statusChips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
