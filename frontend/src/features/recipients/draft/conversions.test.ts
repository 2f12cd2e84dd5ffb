import {
  convertHistoryRowsToRecipients,
  convertToRequestRecipients,
  createContactRecipient,
  createManualRecipient,
} from './conversions';

const PHONE = '+821023456789';

it.each([
  [createContactRecipient(PHONE, 'Bus driver'), { source: 'contact', phone: PHONE, name: 'Bus driver' }],
  [createContactRecipient(PHONE, ''), { source: 'contact', phone: PHONE }],
  [createManualRecipient(PHONE), { source: 'manual', phone: PHONE }],
])('converts $source named $name to a request recipient', (recipient, expected) => {
  expect(convertToRequestRecipients([recipient])).toStrictEqual([expected]);
});

it('requests every guardian of a sibling history row', () => {
  const recipients = convertHistoryRowsToRecipients([
    {
      source: 'guardian',
      phone: PHONE,
      name: 'Mom',
      guardianIds: ['minji-mom', 'minjun-mom'],
      studentIds: ['minji', 'minjun'],
      studentNames: ['Minji', 'Minjun'],
    },
  ]);

  expect(convertToRequestRecipients(recipients)).toEqual([
    { source: 'guardian', guardianId: 'minji-mom' },
    { source: 'guardian', guardianId: 'minjun-mom' },
  ]);
});

it('truncates a contact name to 200 code points', () => {
  expect(createContactRecipient(PHONE, '🚌'.repeat(201)).name).toBe('🚌'.repeat(200));
});
