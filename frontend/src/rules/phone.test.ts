import ruleCases from '../../../contract/rule-cases.json';
import { formatPhone, normalizePhone } from './phone';

describe('normalizePhone', () => {
  it.each(ruleCases.normalizePhone)('follows the shared case: $name', ({ input, expected }) => {
    expect(normalizePhone(input)).toBe(expected);
  });
});

describe('formatPhone', () => {
  it.each([
    ['+821023456789', '010-2345-6789'],
    ['+82102345678', '010-234-5678'],
  ])('formats %s as %s', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });
});
