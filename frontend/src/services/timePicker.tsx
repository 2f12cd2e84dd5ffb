import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Button, Platform, View } from 'react-native';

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
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant="light"
      timeZoneName={zone.timezone}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidPicker({ mode, zone, onChange, ...pickerProps }: TimePickerProps): ReactElement {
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
    <View>
      <Button title="date" onPress={() => openDialog('date')} />
      {mode === 'datetime' && <Button title="time" onPress={() => openDialog('time')} />}
    </View>
  );
}

export const deviceTimePicker: TimePickerService = {
  Picker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
};
