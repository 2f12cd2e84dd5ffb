import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../i18n';
import { deviceTimePicker, type TimePickerProps } from './timePicker';

// The Android module requires these native dialogs on import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const SATURDAY_MORNING = new Date('2027-01-16T07:00:00+09:00');
const MONDAY_MORNING = new Date('2027-01-18T08:00:00+09:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: MONDAY_MORNING.getTime(), utcOffset: 540 } };

function renderPicker(mode: TimePickerProps['mode'] = 'datetime') {
  const onChange = jest.fn();
  const zone = { timezone: 'Asia/Seoul', utcOffset: '+09:00' };
  render(<deviceTimePicker.Picker mode={mode} value={SATURDAY_MORNING} zone={zone} onChange={onChange} />);
  return { onChange };
}

if (Platform.OS === 'ios') {
  it('renders the native picker in the academy’s zone', () => {
    renderPicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'datetime',
      value: SATURDAY_MORNING,
      timeZoneName: 'Asia/Seoul',
    });
  });

  it('reports the instant of a native change event', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.root, 'change', CHANGE_EVENT);

    expect(onChange).toHaveBeenCalledWith(MONDAY_MORNING);
  });
} else {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();

  it('shows the date and time in the academy’s zone', () => {
    renderPicker();

    expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen();
    expect(screen.getByText('07:00')).toBeOnTheScreen();
  });

  it('shows no time in date mode', () => {
    renderPicker('date');

    expect(screen.queryByText('07:00')).toBeNull();
  });

  it.each([
    ['Date', 'date'],
    ['Time', 'time'],
  ])('opens the system dialog for the %s row in the academy’s zone', (label, mode) => {
    renderPicker();

    fireEvent.press(screen.getByText(label));

    expect(openDialog).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode, value: SATURDAY_MORNING, timeZoneName: 'Asia/Seoul' }),
    );
  });

  it('reports the instant that the dialog returns', () => {
    const { onChange } = renderPicker();
    openDialog.mockImplementationOnce((options) => options.onValueChange?.(CHANGE_EVENT, MONDAY_MORNING));

    fireEvent.press(screen.getByText('Date'));

    expect(onChange).toHaveBeenCalledWith(MONDAY_MORNING);
  });
}
