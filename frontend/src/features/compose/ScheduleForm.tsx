import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Notice, Text } from '../../components';
import { combineDateAndTime, toAcademyDate } from '../../i18n/dates';
import { useServices } from '../../services';
import { useAcademy } from '../../session/account';
import { colors, spacing } from '../../theme';
import { getLeadTimeError, hasSendingRestriction, MAX_LEAD_DAYS } from './sendTimeRules';

const TOMORROW_PRESET_TIMES = ['09:00', '14:00'];

type Props = {
  /** An ISO timestamp, or null to start at one hour from now. */
  initialRequestedAt: string | null;
  onSubmit: (requestedAt: string) => void;
  onSendNow?: () => void;
};

export function ScheduleForm({ initialRequestedAt, onSubmit, onSendNow }: Props): ReactElement {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const academy = useAcademy();
  const [openedAt] = useState(() => new Date());
  const inOneHour = roundToNearestMinutes(addHours(openedAt, 1), { nearestTo: 5 });
  const [time, setTime] = useState(initialRequestedAt ? new Date(initialRequestedAt) : inOneHour);
  const [errorMessage, setErrorMessage] = useState<string>();

  const tomorrow = toAcademyDate(addDays(openedAt, 1), academy.utcOffset);
  const presets = [
    { label: t('compose.scheduleSheet.inOneHour'), time: inOneHour },
    ...TOMORROW_PRESET_TIMES.map((clockTime) => ({
      label: t('compose.scheduleSheet.tomorrowAt', { time: clockTime }),
      time: combineDateAndTime(tomorrow, clockTime, academy.utcOffset),
    })),
  ];

  function changeTime(newTime: Date): void {
    setTime(startOfMinute(newTime));
    setErrorMessage(undefined);
  }

  function submitTime(): void {
    const error = getLeadTimeError(time, new Date(), t);
    if (error) setErrorMessage(error);
    else onSubmit(time.toISOString());
  }

  return (
    <View style={styles.form}>
      <View style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.time.getTime() === time.getTime()}
            onPress={() => changeTime(preset.time)}
          />
        ))}
      </View>
      <timePicker.Picker
        mode="datetime"
        value={time}
        minimumDate={openedAt}
        maximumDate={addDays(openedAt, MAX_LEAD_DAYS)}
        zone={academy}
        onChange={changeTime}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {hasSendingRestriction(academy) && (
        <Text variant="caption" color={colors.textTertiary}>
          {t(`compose.scheduleSheet.${academy.weekendSending ? 'window' : 'weekdayWindow'}`, {
            start: academy.sendWindowStart,
            end: academy.sendWindowEnd,
          })}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button label={t('compose.scheduleSheet.confirm')} onPress={submitTime} />
        {onSendNow && (
          <Button variant="secondary" label={t('compose.scheduleSheet.sendNowInstead')} onPress={onSendNow} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { gap: spacing.sm },
});
