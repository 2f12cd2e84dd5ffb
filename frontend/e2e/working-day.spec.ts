import type { APIRequestContext, Page } from '@playwright/test';

import { createAcademy, listReceivedTexts, type TestAcademy } from './support/academy';
import { saveStatus } from './support/attendance';
import { createBatch } from './support/batches';
import { getButton, pressButton } from './support/buttons';
import { openReview, waitUntilSent, writeToClass } from './support/compose';
import { signInToConsole } from './support/console';
import { API_URL } from './support/environment';
import { expect, openTab, signIn, test } from './support/fixtures';

const SHARED_GUARDIANS = [{ name: 'Mom', phone: '+821055503001' }];
const SIBLINGS = {
  classes: [{ name: 'Math A', startTime: '00:00' }],
  students: ['Minji', 'Minjun'].map((name) => ({ name, classes: ['Math A'], guardians: SHARED_GUARDIANS })),
};

async function sendDraft(page: Page) {
  await (await openReview(page)).click();
  await waitUntilSent(page);
  await pressButton(page, 'Done');
}

async function listReceivedBodies(request: APIRequestContext, academy: TestAcademy) {
  return (await listReceivedTexts(request, academy)).map(({ body }) => body);
}

async function openConsolePage(page: Page, academy: TestAcademy, path: string) {
  await signInToConsole(page, academy);
  await expect(page.getByRole('navigation', { name: 'Sections' })).toBeVisible();
  await page.goto(`${API_URL}/admin/${path}`);
}

test.describe('with a colleague', () => {
  test('a review left open does not repeat a text that was sent meanwhile', async ({ page, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await writeToClass(page, 'Math A', 'Closed on Friday');
    const confirmButton = await openReview(page);
    await createBatch(request, academy, { body: 'Closed on Friday' });

    await confirmButton.click();

    await expect(confirmButton).toHaveText('No one left to send to');
    await expect.poll(() => listReceivedBodies(request, academy)).toEqual(['Closed on Friday']);
  });

  test('a notice leaves out the sibling who arrives during its review', async ({
    page,
    secondPage,
    request,
  }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy, 'staff');
    await signIn(secondPage, academy, 'staff2');
    await pressButton(page, 'Not present, 2');
    await pressButton(page, 'Message guardians of 2 students not present');
    const confirmButton = await openReview(page);
    await saveStatus(secondPage, 'Minji, Not present', 'Arrived');

    await confirmButton.click();
    await pressButton(page, 'Leave them out');
    await confirmButton.click();

    await expect
      .poll(() => listReceivedBodies(request, academy))
      .toEqual([expect.stringMatching(/\] Minjun did not arrive/)]);
  });
});

test('a notice about two siblings is not repeated for one of them', async ({ page, request }) => {
  await signIn(page, await createAcademy(request, SIBLINGS));
  await pressButton(page, 'Mark all arrived, Math A');
  await expect(page.getByText('2 students marked arrived')).toBeVisible();
  await pressButton(page, 'Arrived, 2');
  await pressButton(page, 'Message guardians of 2 arrived students');
  await sendDraft(page);
  await openTab(page, 'Home');
  await saveStatus(page, 'Minji, Arrived', 'Left');

  await pressButton(page, 'Message guardians of 1 arrived student');

  await expect(await openReview(page)).toHaveText('No one left to send to');
});

test.describe('an administrator’s change', () => {
  test('of a student reaches the open Home', async ({ page, secondPage, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await expect(page.getByTestId('live-pill')).toBeVisible();
    await openConsolePage(secondPage, academy, `students/${academy.students[0]?.id}`);

    await secondPage.getByLabel('Student name').fill('Minseo');
    await pressButton(secondPage, 'Save');

    await expect(getButton(page, 'Minseo, Not present')).toBeVisible();
  });

  test('of the MMS subscription reaches the open Compose', async ({ page, secondPage, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await expect(page.getByTestId('live-pill')).toBeVisible();
    await openTab(page, 'Compose');
    await openConsolePage(secondPage, academy, 'settings');

    await secondPage.getByLabel('The academy subscribes to MMS').uncheck();
    await pressButton(secondPage, 'Save');

    await expect(getButton(page, 'Attach image')).toBeDisabled();
  });

  test('of a guardian’s number applies to a draft in review', async ({ page, secondPage, request }) => {
    const academy = await createAcademy(request, { ...SIBLINGS, students: SIBLINGS.students.slice(0, 1) });
    await signIn(page, academy);
    await writeToClass(page, 'Math A', 'Closed on Friday');
    const confirmButton = await openReview(page);
    await openConsolePage(secondPage, academy, `students/${academy.students[0]?.id}`);
    await secondPage.getByLabel('Mobile number 1').fill('010-5550-3002');
    await pressButton(secondPage, 'Save');
    await expect(secondPage.getByText('Saved Minji.')).toBeVisible();

    await confirmButton.click();
    await expect(page.getByText(/^Not sent yet/)).toBeVisible();
    await confirmButton.click();

    await expect.poll(() => listReceivedTexts(request, academy)).toMatchObject([{ phone: '+821055503002' }]);
  });
});

test('a send that the connection interrupts goes out once when it returns', async ({
  page,
  context,
  request,
}) => {
  const academy = await createAcademy(request, SIBLINGS);
  await signIn(page, academy);
  await writeToClass(page, 'Math A', 'Closed on Friday');
  const confirmButton = await openReview(page);
  await page.route(`${API_URL}/batches`, (route) => context.setOffline(true).then(() => route.abort()), {
    times: 1,
  });
  await confirmButton.click();
  await expect(page.getByText(/safe to try again/)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
  await confirmButton.click();

  await waitUntilSent(page);
  expect(await listReceivedBodies(request, academy)).toEqual(['Closed on Friday']);
});

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' });

  test('an absence goes from Home to the guardian in Korean', async ({ page, request }) => {
    const academy = await createAcademy(request, {
      name: '하늘학원',
      classes: [{ name: '수학 A' }],
      students: [{ name: '김민지', classes: ['수학 A'] }],
    });
    await signIn(page, academy);
    await saveStatus(page, '김민지, 미등원', '결석');

    await pressButton(page, '김민지, 결석');
    await pressButton(page, '보호자에게 문자 보내기');
    await pressButton(page, '지금 보내기');
    await page.getByTestId('confirm-send').click();

    await expect
      .poll(() => listReceivedBodies(request, academy))
      .toEqual([
        expect.stringMatching(/^\[하늘학원\] 김민지 학생이 \d+월 \d+일 \(.\) 수업에 결석했습니다\.$/),
      ]);
  });
});
