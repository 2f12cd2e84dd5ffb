import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { CSSProperties, ReactElement } from 'react';

import type { TimePickerProps, TimePickerService } from '../../src/services/timePicker';

function BrowserPicker(props: TimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, zone, onChange } = props;
  const formatInZone = (instant: Date, pattern: string): string =>
    format(new TZDate(instant, zone.utcOffset), pattern);
  const date = formatInZone(value, 'yyyy-MM-dd');
  const time = formatInZone(value, 'HH:mm');

  function changeValue(newDate: string, newTime: string): void {
    const instant = new Date(`${newDate}T${newTime}:00${zone.utcOffset}`);
    // An input reports an empty string while its value is incomplete.
    if (!Number.isNaN(instant.getTime())) onChange(instant);
  }

  return (
    <div style={rowStyle}>
      <input
        type="date"
        aria-label="Date"
        style={inputStyle}
        value={date}
        min={minimumDate && formatInZone(minimumDate, 'yyyy-MM-dd')}
        max={maximumDate && formatInZone(maximumDate, 'yyyy-MM-dd')}
        onChange={(event) => changeValue(event.target.value, time)}
      />
      {mode === 'datetime' && (
        <input
          type="time"
          aria-label="Time"
          style={inputStyle}
          value={time}
          onChange={(event) => changeValue(date, event.target.value)}
        />
      )}
    </div>
  );
}

/** Stands in for the native picker, which renders nothing in a browser, with the browser's inputs. */
export function createFakeTimePicker(): TimePickerService {
  return { Picker: BrowserPicker };
}

const rowStyle: CSSProperties = { display: 'flex', gap: 8 };
const inputStyle: CSSProperties = { flex: 1, minWidth: 0, height: 48 };
