import { buildGuardian, buildStudent } from '../../../../dev/testing/builders';
import { getDraftRecipients, getRequestRecipients } from '../../../../dev/testing/recipients';
import {
  convertHistoryRowsToRecipients,
  convertStudentsToRecipients,
  createContactRecipient,
} from './conversions';
import { mergeRecipients } from './mergeRecipients';
import { useRecipientStore } from './recipientStore';

const SHARED_PHONE = '+821023456789';
const minjiMom = buildGuardian({ phone: SHARED_PHONE });
const minjiDad = buildGuardian({ name: 'Dad' });
const minjunMom = buildGuardian({ phone: SHARED_PHONE });
const siblingEntries = convertStudentsToRecipients([
  buildStudent({ name: 'Minji', guardians: [minjiMom, minjiDad] }),
  buildStudent({ name: 'Minjun', guardians: [minjunMom] }),
]);
const { addRecipients, removeGuardians, removeRecipients, replaceRecipients } = useRecipientStore.getState();

it('removes the guardian of both siblings with their shared number', () => {
  replaceRecipients(siblingEntries);

  removeRecipients([SHARED_PHONE]);

  expect(getRequestRecipients()).toEqual([{ source: 'guardian', guardianId: minjiDad.id }]);
});

it('removes a merged contact together with the guardian', () => {
  replaceRecipients(siblingEntries);
  addRecipients([createContactRecipient(SHARED_PHONE, 'Mrs Kim')]);

  removeRecipients([SHARED_PHONE]);

  expect(getDraftRecipients().map(({ phone }) => phone)).toEqual([minjiDad.phone]);
});

it('keeps the other sibling when one guardian of a history row is removed', () => {
  replaceRecipients(convertHistoryRowsToRecipients(mergeRecipients(siblingEntries)));

  removeGuardians([minjiMom.id, minjiDad.id]);

  expect(getDraftRecipients()).toMatchObject([{ guardianIds: [minjunMom.id], studentNames: ['Minjun'] }]);
});
