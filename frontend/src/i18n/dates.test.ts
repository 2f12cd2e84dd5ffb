import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDateFormatter, toAcademyDate, useToday } from './dates';

const SEOUL_OFFSET = '+09:00';
const MONDAY_0830_IN_SEOUL = '2027-01-10T23:30:00Z';

describe('createDateFormatter', () => {
  it.each([
    ['en', 'formatTime', '08:30'],
    ['en', 'formatLongDate', 'Monday, Jan 11'],
    ['en', 'formatDateTime', 'Mon, Jan 11 · 08:30'],
    ['en', 'formatWeekdayTime', 'Mon 08:30'],
    ['en', 'formatMonth', 'January 2027'],
    ['ko', 'formatLongDate', '1월 11일 월요일'],
    ['ko', 'formatDateTime', '1월 11일 (월) · 08:30'],
    ['ko', 'formatMonth', '2027년 1월'],
  ] as const)('in %s, %s returns "%s" at the academy offset', (language, method, expected) => {
    expect(createDateFormatter(language, SEOUL_OFFSET)[method](MONDAY_0830_IN_SEOUL)).toBe(expected);
  });

  it.each(['+09:00', '-08:00'])('keeps a calendar date on its day at offset %s', (utcOffset) => {
    expect(createDateFormatter('en', utcOffset).formatLongDate('2027-01-11')).toBe('Monday, Jan 11');
  });
});

describe('toAcademyDate', () => {
  it('returns the date at the academy offset, not in UTC', () => {
    expect(toAcademyDate(MONDAY_0830_IN_SEOUL, SEOUL_OFFSET)).toBe('2027-01-11');
  });
});

describe('useToday', () => {
  it('changes at midnight', () => {
    jest.setSystemTime(new Date('2027-01-11T23:57:30+09:00'));
    const { result } = renderHook(() => useToday(SEOUL_OFFSET));

    act(() => jest.advanceTimersByTime(150_000));

    expect(result.current).toBe('2027-01-12');
  });

  it('changes on a return to the foreground, before any timer fires', () => {
    const { result } = renderHook(() => useToday(SEOUL_OFFSET));
    const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    jest.setSystemTime(new Date('2027-01-12T08:00:00+09:00'));

    act(() => notifyAppState('active'));

    expect(result.current).toBe('2027-01-12');
  });
});
