import ruleCases from '../../../../../contract/rule-cases.json';
import { buildManualRecipients } from '../../../../dev/testing/recipients';
import type { RecipientSource } from '../../../api/generated/types.gen';
import { convertStudentsToRecipients } from './conversions';
import { countExcessRecipients, mergeRecipients } from './mergeRecipients';

describe('mergeRecipients', () => {
  it.each(ruleCases.mergeRecipients)('follows the shared case: $name', ({ input, expected }) => {
    // The shared cases identify a student by name alone.
    const entries = input.map((entry) => ({
      ...entry,
      source: entry.source as RecipientSource,
      guardianIds: entry.studentNames,
      studentIds: entry.studentNames,
    }));

    expect(mergeRecipients(entries)).toMatchObject(expected);
  });

  it('names a student once when both guardians have the same number', () => {
    const guardians = [
      { id: 'mom', name: 'Mom', phone: '+821023456789' },
      { id: 'dad', name: 'Dad', phone: '+821023456789' },
    ];
    const entries = convertStudentsToRecipients([{ id: 'minji', name: 'Minji', classIds: [], guardians }]);

    expect(mergeRecipients(entries)).toMatchObject([{ guardianIds: ['mom'], studentNames: ['Minji'] }]);
  });
});

describe('countExcessRecipients', () => {
  it.each([
    [1000, 0],
    [1001, 1],
  ])('with %i numbers returns %i', (count, expected) => {
    expect(countExcessRecipients(buildManualRecipients(count))).toBe(expected);
  });

  it('applies the limit after merging', () => {
    expect(countExcessRecipients([...buildManualRecipients(1000), ...buildManualRecipients(1)])).toBe(0);
  });
});
