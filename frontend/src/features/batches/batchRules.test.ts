import { buildBatch, buildRecipient } from '../../../dev/testing/builders';
import {
  getFirstLine,
  getSummaryLine,
  getOriginalTime,
  groupBatchesByDate,
  isOutcomeUncertain,
} from './batchRules';

describe('groupBatchesByDate', () => {
  it.each([
    ['2027-01-31T14:59:00Z', '2027-01-31'],
    ['2027-01-31T15:00:00Z', '2027-02-01'],
  ])('groups %s under the academy date %s', (scheduledAt, expectedDate) => {
    const batchesByDate = groupBatchesByDate([buildBatch({ scheduledAt })], '+09:00');

    expect([...batchesByDate.keys()]).toEqual([expectedDate]);
  });
});

describe('getSummaryLine', () => {
  it.each([
    ['[Haneul] [Student] is late', '[Student] is late'],
    ['[Student] is late', '[Student] is late'],
  ])('summarizes "%s" as "%s"', (body, expectedLine) => {
    expect(getSummaryLine(buildBatch({ body }), 'Haneul')).toBe(expectedLine);
  });
});

describe('getFirstLine', () => {
  it('skips leading blank lines', () => {
    expect(getFirstLine(buildBatch({ body: '\n\nClosed today\nStay warm' }))).toBe('Closed today');
  });
});

describe('getOriginalTime', () => {
  it.each([
    ['an immediate send', null, null],
    ['the same instant in another offset', '2027-01-17T23:00:00Z', null],
    ['a moved send', '2027-01-16T07:00:00+09:00', '2027-01-16T07:00:00+09:00'],
  ])('handles %s', (_description, requestedAt, expectedTime) => {
    const batch = buildBatch({ requestedAt, scheduledAt: '2027-01-18T08:00:00+09:00' });

    expect(getOriginalTime(batch)).toBe(expectedTime);
  });
});

describe('isOutcomeUncertain', () => {
  it.each([
    ['outcomeUnknown', true],
    ['noDeliveryReport', true],
    ['gatewayUnavailable', false],
    ['invalidNumber', false],
  ] as const)('for failReason=%s is %s', (failReason, expected) => {
    expect(isOutcomeUncertain(buildRecipient({ status: 'failed', failReason }))).toBe(expected);
  });
});
