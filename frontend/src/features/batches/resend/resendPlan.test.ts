import { buildGuardian, buildRecipient, buildStudent } from '../../../../dev/testing/builders';
import type { FailReason, StudentResponse } from '../../../api/generated/types.gen';
import { createResendPlan } from './resendPlan';

function buildFailedRow(students: StudentResponse[], failReason: FailReason = 'invalidNumber') {
  return buildRecipient({
    status: 'failed',
    failReason,
    guardianIds: students.flatMap(({ guardians }) => guardians.map(({ id }) => id)),
    studentIds: students.map(({ id }) => id),
    studentNames: students.map(({ name }) => name),
  });
}

function buildStudentWithPhone(name: string, phone: string) {
  return buildStudent({ name, guardians: [buildGuardian({ phone })] });
}

it('uses the current number of a guardian', () => {
  const minji = buildStudentWithPhone('Minji', '+821055500111');
  const row = { ...buildFailedRow([minji]), phone: '+821055500177' };

  const { undelivered } = createResendPlan([row], [minji]);

  expect(undelivered).toMatchObject([{ phone: '+821055500111', studentNames: ['Minji'] }]);
});

it.each(['contact', 'manual'] as const)('keeps the number of a %s recipient', (source) => {
  const row = { ...buildFailedRow([]), source, phone: '+821055500142' };

  expect(createResendPlan([row], []).undelivered).toMatchObject([{ source, phone: '+821055500142' }]);
});

it.each(['outcomeUnknown', 'noDeliveryReport'] as const)(
  'separates a row that failed as %s',
  (failReason) => {
    const minji = buildStudent();

    const plan = createResendPlan([buildFailedRow([minji], failReason)], [minji]);

    expect(plan).toMatchObject({ undelivered: [], uncertain: [{ studentIds: [minji.id] }] });
  },
);

it('treats a number as uncertain when a corrected guardian shares it with an uncertain row', () => {
  const minji = buildStudentWithPhone('Minji', '+821055500111');
  const minjun = buildStudentWithPhone('Minjun', '+821055500111');
  const rows = [buildFailedRow([minji]), buildFailedRow([minjun], 'outcomeUnknown')];

  const plan = createResendPlan(rows, [minji, minjun]);

  expect(plan).toMatchObject({ undelivered: [], uncertain: [{ studentNames: ['Minji', 'Minjun'] }] });
});

it('reports a guardian who is no longer on the roster', () => {
  const row = buildFailedRow([buildStudent()]);

  expect(createResendPlan([row], [])).toEqual({
    undelivered: [],
    uncertain: [],
    resent: [],
    unlisted: [row],
  });
});

it('keeps a shared number for the sibling who is still on the roster', () => {
  const minji = buildStudent({ name: 'Minji' });
  const row = buildFailedRow([minji, buildStudent({ name: 'Minjun' })]);

  const plan = createResendPlan([row], [minji]);

  expect(plan).toMatchObject({ undelivered: [{ studentNames: ['Minji'] }], unlisted: [] });
});
