import { createAcademy, ONE_STUDENT, revokeSessions } from './support/academy';
import { API_URL } from './support/environment';
import { expect, getTab, openTab, signIn, submitSignInForm, test } from './support/fixtures';

test('acceptance check 1: a relaunch opens Home without the Sign-in screen', async ({
  page,
  context,
  request,
}) => {
  await signIn(page, await createAcademy(request, ONE_STUDENT));
  await page.close();

  const relaunchedPage = await context.newPage();
  await relaunchedPage.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('input[type=password]')) {
        throw new Error('The Sign-in screen was displayed');
      }
    }).observe(document, { childList: true, subtree: true });
  });
  await relaunchedPage.goto('/');

  await expect(relaunchedPage.getByText('Minji')).toBeVisible();
});

for (const { expected, username, overrides } of [
  { expected: 'Wrong credentials', username: 'staff', overrides: { password: 'incorrect' } },
  { expected: 'Account disabled', username: 'disabled', overrides: {} },
  { expected: 'Academy not registered', username: 'staff', overrides: { code: 'unknown' } },
]) {
  test(`Sign-in shows "${expected}"`, async ({ page, request }) => {
    const academy = await createAcademy(request, {});
    await page.goto('/');

    await submitSignInForm(page, { ...academy, ...overrides }, username);

    await expect(page.getByRole('alert')).toContainText(expected);
  });
}

test('Sign-in says how long to wait after repeated failures', async ({ page, request }) => {
  const academy = await createAcademy(request, {});
  const data = { academyCode: academy.code, username: 'staff', password: 'incorrect' };
  await expect
    .poll(async () => (await request.post(`${API_URL}/auth/sign-in`, { data })).status(), { intervals: [0] })
    .toBe(429);
  await page.goto('/');

  await submitSignInForm(page, academy, 'staff');

  await expect(page.getByRole('alert')).toHaveText(/^Too many attempts\. Try again in \d+ minutes\.$/);
});

test('an account disabled mid-session returns to Sign-in without a tap', async ({ page, request }) => {
  const academy = await createAcademy(request, ONE_STUDENT);
  await signIn(page, academy);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await revokeSessions(request, academy.staffIds.staff, { disable: true });

  await expect(page.getByRole('alert')).toContainText('Account disabled');
});

for (const { username, expectedDraft } of [
  { username: 'staff', expectedDraft: 'Closed tomorrow' },
  { username: 'staff2', expectedDraft: '' },
]) {
  test(`after the session of staff expires, ${username} finds the draft "${expectedDraft}"`, async ({
    page,
    request,
  }) => {
    const academy = await createAcademy(request, {});
    const messageInput = page.getByRole('textbox', { name: 'Message' });
    await signIn(page, academy, 'staff');
    await openTab(page, 'Compose');
    await messageInput.fill('Closed tomorrow');

    await revokeSessions(request, academy.staffIds.staff);
    await submitSignInForm(page, academy, username);
    await openTab(page, 'Compose');

    await expect(messageInput).toHaveValue(expectedDraft);
  });
}

test('a launch with an unreachable server opens Home from the cache, and recovers', async ({
  page,
  request,
}) => {
  await signIn(page, await createAcademy(request, ONE_STUDENT));
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('Minji'));
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByText('Minji')).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('a sign-out while offline leaves no account data on the phone', async ({ page, context, request }) => {
  await signIn(page, await createAcademy(request, ONE_STUDENT));
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('Minji'));
  await openTab(page, 'Settings');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in to Kkachi')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean, and Settings switches it to English', async ({ page, request }) => {
    await signIn(page, await createAcademy(request, {}));
    await openTab(page, 'Settings');

    await page.getByRole('button', { name: '언어' }).click();
    await page.getByRole('radio', { name: 'English' }).click();

    await expect(getTab(page, 'Settings')).toContainText('Settings');
  });
});
