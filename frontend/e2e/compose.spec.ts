import { createAcademy, listReceivedTexts } from './support/academy';
import { selectStatus } from './support/attendance';
import { pressButton } from './support/buttons';
import { getBodyField, openReview, waitUntilSent, writeToClass } from './support/compose';
import { expect, openTab, signIn, test } from './support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const SATURDAY = 6;
const classes = [{ name: 'Math A' }];
const MINJI = { name: 'Minji', classes: ['Math A'] };

/** Returns a Saturday at least a week ahead, as midnight UTC of its calendar date. */
function findLaterSaturday() {
  const today = new Date(new Date().toISOString().slice(0, 10));
  return new Date(today.getTime() + (7 + SATURDAY - today.getUTCDay()) * DAY_MS);
}

function formatDay(date: Date) {
  return date.toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

test('staff sign in, mark a student arrived and text each parent of a class', async ({ page, request }) => {
  const academy = await createAcademy(request, {
    classes: [...classes, { name: 'English B' }],
    students: [MINJI, { name: 'Junho', classes: ['Math A'] }, { name: 'Seoyeon', classes: ['English B'] }],
  });
  const getPhone = (name: string) =>
    academy.students.find((student) => student.name === name)?.guardians[0]?.phone;
  await signIn(page, academy);

  await selectStatus(page, 'Minji, Not present', 'Arrived');
  await expect(page.getByRole('button', { name: 'Minji, Arrived' })).toBeVisible();

  await writeToClass(page, 'Math A', 'Hello [Student] parent');
  await openReview(page);
  await pressButton(page, 'Send to 2 recipients');

  await waitUntilSent(page);
  await expect(page.getByLabel('Sent, 2', { exact: true })).toBeVisible();
  const texts = await listReceivedTexts(request, academy);
  expect(texts.map(({ phone, body }) => [body, phone]).sort()).toEqual([
    ['Hello Junho parent', getPhone('Junho')],
    ['Hello Minji parent', getPhone('Minji')],
  ]);
});

test('acceptance check 5: the preview replaces [Student] with the student’s name', async ({
  page,
  request,
}) => {
  await signIn(page, await createAcademy(request, { classes, students: [MINJI] }));
  await writeToClass(page, 'Math A', 'Hello [Student] parent');

  await openReview(page);

  await expect(page.getByTestId('message-bubble')).toHaveText('Hello Minji parent');
});

test('acceptance check 6: a body of 120 Korean characters shows the LMS badge', async ({ page, request }) => {
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'Compose');

  await getBodyField(page).fill('가'.repeat(120));

  await expect(page.getByTestId('message-type')).toHaveText('LMS');
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance check 7: a send scheduled for Saturday 07:00 moves to Monday 08:00', async ({
    page,
    request,
  }) => {
    const sendingWindow = { sendWindowStart: '08:00', sendWindowEnd: '21:00', weekendSending: false };
    const saturday = findLaterSaturday();
    const monday = formatDay(new Date(saturday.getTime() + 2 * DAY_MS));
    await signIn(page, await createAcademy(request, { ...sendingWindow, classes, students: [MINJI] }));
    await writeToClass(page, 'Math A', 'Closed next week');

    await pressButton(page, 'Schedule');
    await page.getByLabel('Date', { exact: true }).fill(saturday.toISOString().slice(0, 10));
    await page.getByLabel('Time', { exact: true }).fill('07:00');
    await pressButton(page, 'Continue');

    await expect(page.getByText(`You chose ${formatDay(saturday)} · 07:00`)).toBeVisible();
    await pressButton(page, `Schedule for ${monday} · 08:00`);
    await expect(page.getByText(`It goes out on ${monday} · 08:00.`)).toBeVisible();
  });
});

test('[Student] is inserted at the cursor, and typing continues after it', async ({ page, request }) => {
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'Compose');
  await getBodyField(page).pressSequentially('Hi !');
  await page.keyboard.press('ArrowLeft');

  await pressButton(page, 'Insert [Student]');
  await page.keyboard.type(' parent');

  await expect(getBodyField(page)).toHaveValue('Hi [Student] parent!');
});

test('an emoji is named and removed before a parent can get it', async ({ page, request }) => {
  const academy = await createAcademy(request, { classes, students: [MINJI] });
  await signIn(page, academy);
  await writeToClass(page, 'Math A', '휴원😊 — ☎\ufe0f 문의');

  await pressButton(page, 'Send now');
  await expect(page.getByText('Texts can’t carry 😊')).toBeVisible();
  await pressButton(page, 'Remove them');
  await pressButton(page, 'Send to 1 recipient');

  await expect.poll(() => listReceivedTexts(request, academy)).toMatchObject([{ body: '휴원 - ☎ 문의' }]);
});
