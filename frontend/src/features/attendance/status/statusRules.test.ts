import ruleCases from '../../../../../contract/rule-cases.json';
import { getLikelyNextStatus, STATUS_TRANSITIONS } from './statusRules';

describe('status rules', () => {
  it('allows exactly the transitions of the shared rule cases', () => {
    expect(STATUS_TRANSITIONS).toEqual(ruleCases.statusTransitions);
  });

  it.each([
    ['notPresent', 'arrived'],
    ['arrived', 'left'],
    ['late', 'left'],
    ['left', null],
    ['absent', null],
  ] as const)('returns the likely next status after %s: %s', (status, expected) => {
    expect(getLikelyNextStatus(status)).toBe(expected);
  });
});
