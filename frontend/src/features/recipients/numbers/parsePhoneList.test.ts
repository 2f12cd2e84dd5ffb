import { parsePhoneList } from './parsePhoneList';

it.each([
  ['line breaks', '010-2345-6789\r\n010-3456-7890\n'],
  ['commas', '010-2345-6789, 01034567890'],
  ['semicolons', '010-2345-6789;010-3456-7890'],
  ['tabs', '010-2345-6789\t010-3456-7890'],
  ['spaces', '01023456789 01034567890'],
  ['spaces that also group digits', '010 2345 6789 +82 10 3456 7890'],
])('splits a list at %s', (_, text) => {
  expect(parsePhoneList(text)).toEqual({ phones: ['+821023456789', '+821034567890'], invalidEntries: [] });
});

it.each([
  ['010 0101 2345', '+821001012345'],
  ['+82 010 2345 6789', '+821023456789'],
])('keeps %s as one number', (text, expected) => {
  expect(parsePhoneList(text)).toEqual({ phones: [expected], invalidEntries: [] });
});

it('returns invalid entries as typed', () => {
  expect(parsePhoneList('02-555-0100, 010-2345-6789, 010 2345 67')).toEqual({
    phones: ['+821023456789'],
    invalidEntries: ['02-555-0100', '010 2345 67'],
  });
});
