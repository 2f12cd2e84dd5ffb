import { countBytes, MAX_SMS_BYTES, renderBody } from '../../../rules/message';
import { buildNotice, NOTICE_STATUSES, type NoticeInput } from './buildNotice';

const academy = { name: '하늘학원', utcOffset: '+09:00' };
// In UTC this is still January 21.
const FRIDAY = new Date('2027-01-22T07:30:00+09:00');
const MONDAY = new Date('2027-01-25T07:30:00+09:00');

const DATED_INPUTS: NoticeInput[] = [
  ...NOTICE_STATUSES.map((status) => ({ kind: 'attendance' as const, status, date: FRIDAY })),
  { kind: 'closure', startDate: FRIDAY, endDate: null },
  { kind: 'closure', startDate: FRIDAY, endDate: MONDAY },
  { kind: 'exam', startsAt: FRIDAY },
];

describe.each([
  ['en', 'Fri, Jan 22'],
  ['ko', '1월 22일 (금)'],
] as const)('in %s', (language, expectedDate) => {
  it.each([...DATED_INPUTS, { kind: 'announcement', details: 'Bring a pencil.' } as const])(
    'starts the $kind notice with the academy’s name',
    (input) => {
      expect(buildNotice(input, { academy, language }).body).toMatch(/^\[하늘학원\] /);
    },
  );

  it.each(DATED_INPUTS)('gives the academy’s date in the $kind notice', (input) => {
    expect(buildNotice(input, { academy, language }).body).toContain(expectedDate);
  });

  it.each(DATED_INPUTS)('fits the $kind notice in an SMS', (input) => {
    const { body } = buildNotice(input, { academy, language });

    expect(countBytes(renderBody(body, ['김민지']))).toBeLessThanOrEqual(MAX_SMS_BYTES);
  });
});

it('names both ends of a closure of several days', () => {
  const { body } = buildNotice(
    { kind: 'closure', startDate: FRIDAY, endDate: MONDAY },
    { academy, language: 'en' },
  );

  expect(body).toBe('[하늘학원] We are closed from Fri, Jan 22 to Mon, Jan 25.');
});
