import { formatSenderNumber } from './formatSenderNumber';

it.each([
  ['+8225550100', '02-555-0100'],
  ['+82255500100', '02-5550-0100'],
  ['+82315550100', '031-555-0100'],
  ['+821055500100', '010-5550-0100'],
  ['+8215880100', '1588-0100'],
  ['+12025550100', '+12025550100'],
])('formats %s as %s', (phone, expected) => {
  expect(formatSenderNumber(phone)).toBe(expected);
});
