import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { combineDateAndTime, toAcademyDate, useDateFormatter } from '../../src/i18n/dates';
import type { TimePickerProps, TimePickerService } from '../../src/services/timePicker';
import { colors, fonts, radii, sizes, spacing, typography } from '../../src/theme';

function BrowserPicker(props: TimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, zone, onChange } = props;
  const { t } = useTranslation();
  const date = toAcademyDate(value, zone.utcOffset);
  const time = useDateFormatter(zone.utcOffset).formatTime(value);

  function changeValue(newDate: string, newTime: string): void {
    const instant = combineDateAndTime(newDate, newTime, zone.utcOffset);
    // An input reports an empty string while its value is incomplete.
    if (!Number.isNaN(instant.getTime())) onChange(instant);
  }

  return (
    <div style={rowStyle}>
      <input
        type="date"
        aria-label={t('compose.timePicker.date')}
        style={inputStyle}
        value={date}
        min={minimumDate && toAcademyDate(minimumDate, zone.utcOffset)}
        max={maximumDate && toAcademyDate(maximumDate, zone.utcOffset)}
        onChange={(event) => changeValue(event.target.value, time)}
      />
      {mode === 'datetime' && (
        <input
          type="time"
          aria-label={t('compose.timePicker.time')}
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

const rowStyle: CSSProperties = { display: 'flex', flexWrap: 'wrap', gap: spacing.sm };
const inputStyle: CSSProperties = {
  flex: 1,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.input,
  outlineColor: colors.action,
  background: colors.screenBackground,
  color: colors.textPrimary,
  fontFamily: fonts.regular,
  fontSize: typography.input.fontSize,
  minHeight: sizes.touchTarget,
};
