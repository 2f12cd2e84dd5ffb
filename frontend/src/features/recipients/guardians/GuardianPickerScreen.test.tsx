import { screen } from '@testing-library/react-native';

import { getButton } from '../../../../dev/testing/actions';
import { buildGuardian, buildStudent } from '../../../../dev/testing/builders';
import { english, findCheckbox, math, renderPicker } from '../../../../dev/testing/guardianPicker';
import { getDraftRecipients, getRequestRecipients } from '../../../../dev/testing/recipients';
import type { StudentResponse } from '../../../api/generated/types.gen';
import { convertStudentsToRecipients, createContactRecipient } from '../draft/conversions';
import { useRecipientStore } from '../draft/recipientStore';

const SHARED_PHONE = '+821023456789';
const minjiMom = buildGuardian({ phone: SHARED_PHONE });
const minjunMom = buildGuardian({ phone: SHARED_PHONE });
const junhoMom = buildGuardian();
const junhoDad = buildGuardian({ name: 'Dad' });
const minji = buildStudent({ name: 'Minji', classIds: [math.id], guardians: [minjiMom] });
const minjun = buildStudent({ name: 'Minjun', classIds: [math.id], guardians: [minjunMom] });
const junho = buildStudent({ name: 'Junho', classIds: [math.id], guardians: [junhoMom, junhoDad] });
const seoyeon = buildStudent({ name: 'Seoyeon', classIds: [english.id] });

function addToDraft(students: StudentResponse[]) {
  useRecipientStore.getState().addRecipients(convertStudentsToRecipients(students));
}

describe('selection', () => {
  it('adds every guardian of the selected class', async () => {
    const { user } = await renderPicker([junho, minji, seoyeon]);

    await user.press(await findCheckbox('Math A'));
    await user.press(getButton('Add 3 guardians'));

    expect(getDraftRecipients().flatMap(({ guardianIds }) => guardianIds)).toEqual([
      junhoMom.id,
      junhoDad.id,
      minjiMom.id,
    ]);
  });

  it('counts a student in two classes once when all are selected', async () => {
    const { user } = await renderPicker([{ ...minji, classIds: [math.id, english.id] }, seoyeon]);
    await findCheckbox('Math A');

    await user.press(getButton('Select all'));

    expect(getButton('Add 2 guardians')).toBeEnabled();
  });

  it('marks a class as partly selected', async () => {
    const { user } = await renderPicker([minji, junho, seoyeon]);
    await user.press(await screen.findByRole('button', { name: 'Show students of Math A' }));

    await user.press(await findCheckbox('Minji'));

    expect(screen.getByRole('checkbox', { name: 'Math A, 1 of 2 students' })).toBePartiallyChecked();
  });

  it('leaves the draft unchanged when the user goes back', async () => {
    const { user } = await renderPicker([minji]);
    await user.press(await findCheckbox('Minji'));

    await user.press(getButton('Back'));

    expect(getDraftRecipients()).toEqual([]);
  });

  it('does not restore a guardian whose chip was removed', async () => {
    addToDraft([junho]);
    useRecipientStore.getState().removeRecipients([junhoMom.phone]);
    const { user } = await renderPicker([junho, minji]);

    await user.press(await findCheckbox('Minji'));
    await user.press(getButton('Add 1 guardian'));

    expect(getDraftRecipients().flatMap(({ guardianIds }) => guardianIds)).toEqual([
      junhoDad.id,
      minjiMom.id,
    ]);
  });

  it('keeps a contact with the same number when its student is deselected', async () => {
    useRecipientStore.getState().addRecipients([createContactRecipient(SHARED_PHONE, 'Mrs Kim')]);
    addToDraft([minji]);
    const { user } = await renderPicker([minji]);

    await user.press(await findCheckbox('Minji'));
    await user.press(getButton('Update recipients'));

    expect(getRequestRecipients()).toEqual([{ source: 'contact', phone: SHARED_PHONE, name: 'Mrs Kim' }]);
  });
});

describe('siblings with one number', () => {
  it('makes one recipient that names both when both are selected', async () => {
    const { user } = await renderPicker([minji, minjun]);

    await user.press(await findCheckbox('Math A'));
    await user.press(getButton('Add 1 guardian'));

    expect(getDraftRecipients()).toMatchObject([
      { guardianIds: [minjiMom.id, minjunMom.id], studentNames: ['Minji', 'Minjun'] },
    ]);
  });

  it('names only the selected sibling', async () => {
    const { user } = await renderPicker([minji, minjun]);

    await user.press(await findCheckbox('Minjun'));
    await user.press(getButton('Add 1 guardian'));

    expect(getDraftRecipients()).toMatchObject([{ guardianIds: [minjunMom.id], studentNames: ['Minjun'] }]);
  });

  it('keeps the other sibling when one is deselected', async () => {
    addToDraft([minji, minjun]);
    const { user } = await renderPicker([minji, minjun]);

    await user.press(await findCheckbox('Minji'));
    await user.press(getButton('Update recipients'));

    expect(getRequestRecipients()).toEqual([{ source: 'guardian', guardianId: minjunMom.id }]);
  });
});

describe('rows', () => {
  it('groups students without a class', async () => {
    await renderPicker([minji, buildStudent({ classIds: [] })]);

    expect(await screen.findByRole('checkbox', { name: 'No class, 1 student' })).toBeEnabled();
  });

  it('disables a student without a guardian and gives the reason', async () => {
    await renderPicker([minji, buildStudent({ name: 'Yuna', classIds: [math.id], guardians: [] })]);

    expect(await screen.findByRole('checkbox', { name: 'Yuna, No guardian number' })).toBeDisabled();
  });

  it('counts the students without a guardian on a collapsed class', async () => {
    await renderPicker([minji, seoyeon, buildStudent({ classIds: [math.id], guardians: [] })]);

    expect(await screen.findByText('1 without a guardian number')).toBeOnTheScreen();
  });

  it('shows the last four digits for students with the same name', async () => {
    await renderPicker([minji, { ...junho, name: 'Minji' }]);

    expect(await screen.findByRole('checkbox', { name: 'Minji, Mom (6789)' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['a student', 'jun', ['Math A', 'Junho']],
    ['a class', 'english', ['English B', 'Seoyeon']],
  ])('finds %s by name', async (_, query, expected) => {
    const { user } = await renderPicker([minji, junho, seoyeon]);

    await user.type(await screen.findByLabelText('Search students or classes'), query);

    expect(
      screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel.split(',')[0]),
    ).toEqual(expected);
  });

  it('selects only the matching students with "Select all"', async () => {
    const { user } = await renderPicker([minji, junho, seoyeon]);
    await user.type(await screen.findByLabelText('Search students or classes'), 'minji');

    await user.press(getButton('Select all'));

    expect(getButton('Add 1 guardian')).toBeEnabled();
  });

  it('restores the list from the no-results state', async () => {
    const { user } = await renderPicker([minji]);
    await user.type(await screen.findByLabelText('Search students or classes'), 'xyz');

    await user.press(screen.getByText('Clear search'));

    expect(await findCheckbox('Minji')).toBeOnTheScreen();
  });
});
