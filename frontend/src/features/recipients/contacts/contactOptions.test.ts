import { buildContactOptions } from './contactOptions';

function listDisplayNumbers(numbers: string[]) {
  return buildContactOptions([{ id: '1', name: 'Bus driver', numbers }]).map(
    ({ displayNumber }) => displayNumber,
  );
}

it('lists a number once when it is stored in two formats', () => {
  expect(listDisplayNumbers(['01023456789', '+82 10-2345-6789'])).toEqual(['010-2345-6789']);
});

it('lists the mobile numbers of a contact before its other numbers', () => {
  expect(listDisplayNumbers(['02-555-0100', '01023456789'])).toEqual(['010-2345-6789', '02-555-0100']);
});

it('omits a contact without numbers', () => {
  expect(listDisplayNumbers([])).toEqual([]);
});

it('sorts by name regardless of case, with unnamed contacts last', () => {
  const contacts = ['이준호', '', 'Zoe', '김민지', 'amy'].map((name) => ({
    id: name,
    name,
    numbers: ['01023456789'],
  }));

  expect(buildContactOptions(contacts).map(({ name }) => name)).toEqual([
    'amy',
    'Zoe',
    '김민지',
    '이준호',
    '',
  ]);
});
