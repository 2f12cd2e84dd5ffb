import { screen } from '@testing-library/react-native';

import { buildGuardian, buildStudent } from '../../../dev/testing/builders';
import { buildMathStudent, createAttendanceApi, renderHomeScreen } from '../../../dev/testing/home';

const students = [
  buildMathStudent('Minji', { status: 'absent', version: 1 }),
  buildMathStudent('Junho', { status: 'absent', version: 1 }),
  buildMathStudent('Yuna'),
];

async function renderHomeWithGuardians() {
  const api = createAttendanceApi(students);
  api
    .on('GET /students')
    .reply(
      students.map(({ studentId, name }) =>
        buildStudent({ id: studentId, name, guardians: [buildGuardian()] }),
      ),
    );
  return renderHomeScreen(api);
}

function getRecipientLabels() {
  return screen.getAllByRole('button', { name: /^Remove / }).map((chip) => chip.props.accessibilityLabel);
}

describe('Message guardians', () => {
  it('opens Compose with the guardians of the student in the sheet', async () => {
    const { pressButton } = await renderHomeWithGuardians();
    await pressButton('Minji, Absent');

    await pressButton('Message guardians');

    expect(getRecipientLabels()).toEqual(['Remove Minji’s Mom']);
  });

  it('opens Compose with the guardians of a filtered list', async () => {
    const { pressButton } = await renderHomeWithGuardians();
    await pressButton('Absent, 2');

    await pressButton('Message guardians of 2 absent students');

    expect(getRecipientLabels()).toEqual(['Remove Minji’s Mom', 'Remove Junho’s Mom']);
  });

  it('leaves out a listed student who no longer has the filtered status', async () => {
    const { pressButton, selectStatus } = await renderHomeWithGuardians();
    await pressButton('Absent, 2');
    await selectStatus('Minji', 'Not present');

    await pressButton('Message guardians of 1 absent student');

    expect(getRecipientLabels()).toEqual(['Remove Junho’s Mom']);
  });
});
