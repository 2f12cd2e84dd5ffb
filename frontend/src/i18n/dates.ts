import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { Language } from '.';
import { useLanguage } from './language';

/** An instant (Date, ISO timestamp or epoch milliseconds), or a calendar date as YYYY-MM-DD. */
type DateInput = Date | string | number;

type DateFormatter = {
  formatTime: (date: DateInput) => string;
  formatLongDate: (date: DateInput) => string;
  formatShortDate: (date: DateInput) => string;
  formatDateTime: (date: DateInput) => string;
  formatWeekdayTime: (date: DateInput) => string;
  formatWeekday: (date: DateInput) => string;
  formatMonth: (date: DateInput) => string;
  /** Abbreviated, from Sunday. */
  weekdayLabels: string[];
};

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MINUTE_MS = 60_000;

const FORMATS = {
  en: { locale: enUS, longDate: 'EEEE, MMM d', shortDate: 'EEE, MMM d', month: 'MMMM yyyy' },
  ko: { locale: ko, longDate: 'M월 d일 EEEE', shortDate: 'M월 d일 (EEE)', month: 'yyyy년 M월' },
};

/** `date` is YYYY-MM-DD and `time` is HH:mm, both at `utcOffset`. */
export function combineDateAndTime(date: string, time: string, utcOffset: string): Date {
  return new Date(`${date}T${time}:00${utcOffset}`);
}

/** A calendar date becomes midnight of that day at `utcOffset`. */
export function toInstant(date: DateInput, utcOffset: string): Date {
  const isCalendarDate = typeof date === 'string' && CALENDAR_DATE_PATTERN.test(date);
  return isCalendarDate ? combineDateAndTime(date, '00:00', utcOffset) : new Date(date);
}

/** Returns the time at `utcOffset` as YYYY-MM-DDTHH:mm. */
function toLocalTimestamp(date: DateInput, utcOffset: string): string {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return new Date(toInstant(date, utcOffset).getTime() + offsetMs).toISOString().slice(0, 16);
}

export function toAcademyDate(date: DateInput, utcOffset: string): string {
  return toLocalTimestamp(date, utcOffset).slice(0, 10);
}

export function createDateFormatter(language: Language, utcOffset: string): DateFormatter {
  const { locale, longDate, shortDate, month } = FORMATS[language];

  // date-fns formats in the phone's zone, where noon exists on every day, daylight saving or not.
  function bindPattern(pattern: string): (date: DateInput) => string {
    return (date) => format(parseISO(`${toAcademyDate(date, utcOffset)}T12:00`), pattern, { locale });
  }

  function formatTime(date: DateInput): string {
    return toLocalTimestamp(date, utcOffset).slice(11);
  }

  const formatShortDate = bindPattern(shortDate);
  const formatShortWeekday = bindPattern('EEE');

  return {
    formatTime,
    formatLongDate: bindPattern(longDate),
    formatShortDate,
    formatDateTime: (date) => `${formatShortDate(date)} · ${formatTime(date)}`,
    formatWeekdayTime: (date) => `${formatShortWeekday(date)} ${formatTime(date)}`,
    formatWeekday: bindPattern('EEEE'),
    formatMonth: bindPattern(month),
    weekdayLabels: ([0, 1, 2, 3, 4, 5, 6] as const).map((day) =>
      locale.localize.day(day, { width: 'abbreviated' }),
    ),
  };
}

export function useDateFormatter(utcOffset: string): DateFormatter {
  const language = useLanguage();
  return useMemo(() => createDateFormatter(language, utcOffset), [language, utcOffset]);
}

/** Returns the academy's date as YYYY-MM-DD, and re-renders when it changes. */
export function useToday(utcOffset: string): string {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    // A check at the start of each minute, unlike one timer until midnight, also follows a clock change.
    function scheduleCheck(): void {
      clearTimeout(timer);
      timer = setTimeout(checkDate, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function checkDate(): void {
      if (toAcademyDate(Date.now(), utcOffset) !== toAcademyDate(now, utcOffset)) setNow(Date.now());
      scheduleCheck();
    }

    scheduleCheck();
    const subscription = AppState.addEventListener('change', checkDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, utcOffset]);

  return useMemo(() => toAcademyDate(now, utcOffset), [now, utcOffset]);
}
