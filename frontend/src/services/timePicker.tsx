import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Row, RowGroup } from '../components';
import { useDateFormatter } from '../i18n/dates';
import { useLanguage } from '../i18n/language';

export type TimePickerProps = {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The zone in which the user reads and enters the value, whatever the device's zone. */
  zone: { timezone: string; utcOffset: string };
  onChange: (value: Date) => void;
};

/** `Picker` is controlled and renders inline, inside the caller's sheet. */
export type TimePickerService = { Picker: ComponentType<TimePickerProps> };

function IosPicker({ zone, onChange, ...pickerProps }: TimePickerProps): ReactElement {
  const language = useLanguage();

  return (
    <DateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'compact' : 'spinner'}
      style={pickerProps.mode === 'date' ? styles.compactPicker : styles.spinnerPicker}
      locale={language}
      themeVariant="light"
      timeZoneName={zone.timezone}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline picker and no combined mode, so each row opens its own system dialog. */
function AndroidPicker({ mode, zone, onChange, ...pickerProps }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormatter(zone.utcOffset);

  function openDialog(dialogMode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode: dialogMode,
      is24Hour: true,
      timeZoneName: zone.timezone,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <RowGroup>
      <Row
        icon="calendar"
        label={t('compose.timePicker.date')}
        value={formatShortDate(pickerProps.value)}
        onPress={() => openDialog('date')}
      />
      {mode === 'datetime' && (
        <Row
          icon="clock"
          label={t('compose.timePicker.time')}
          value={formatTime(pickerProps.value)}
          onPress={() => openDialog('time')}
        />
      )}
    </RowGroup>
  );
}

export const deviceTimePicker: TimePickerService = {
  Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
};

const styles = StyleSheet.create({
  compactPicker: { alignSelf: 'flex-start' },
  spinnerPicker: { alignSelf: 'center' },
});
