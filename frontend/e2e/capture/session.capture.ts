import { createAcademy, revokeSessions } from '../support/academy';
import { pressButton } from '../support/buttons';
import { openTab, signIn, submitSignInForm } from '../support/fixtures';
import { closeSheet } from './support/actions';
import { test } from './support/fixtures';
import { describeAcademy, describeLongNameAcademy } from './support/samples';

test('splash', async ({ page, capture }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'fakes', {
      set(fakes: Window['fakes']) {
        fakes.tokenStorage.load = () => new Promise(() => undefined);
      },
    }),
  );
  await page.goto('/');
  await capture('splash', page.getByTestId('splash-screen'));
});

test('sign-in', async ({ page, request, t, capture }) => {
  const academy = await createAcademy(request, {});
  await page.goto('/');
  await capture('sign-in', t('auth.title'));
  await pressButton(page, t('auth.submit'));
  await capture('sign-in-blank-fields', t('auth.required.password'));
  await submitSignInForm(page, academy, 'disabled');
  await capture('sign-in-refused', t('errors.codes.accountDisabled'));
});

test('an ended session', async ({ page, request, t, capture }) => {
  const academy = await createAcademy(request, {});
  await signIn(page, academy);
  await revokeSessions(request, academy.staffIds.staff);
  await capture('sign-in-session-ended', t('errors.codes.unauthorized'));
});

test('settings', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)), 'admin');
  await openTab(page, 'Settings');
  await capture('settings', t('settings.academy.sendingWindow'));
  await page.getByRole('button', { name: t('settings.app.language') }).click();
  await capture('settings-language-sheet', t('settings.languages.system'));
  await closeSheet(page);
  await pressButton(page, t('settings.signOut.action'));
  await capture('settings-sign-out-dialog', t('settings.signOut.title'));
});

test('settings with long names, offline', async ({ page, context, request, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeLongNameAcademy(sample)));
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await capture('settings-long-names-offline', page.getByTestId('offline-banner'));
});

test('error boundary', async ({ page, pageErrors, request, t, capture }) => {
  await signIn(page, await createAcademy(request, {}));
  await page.evaluate(() => {
    window.fakes.timePicker.Picker = () => {
      throw new Error('Deliberate render error');
    };
  });
  await openTab(page, 'Compose');
  await pressButton(page, t('compose.notices.closure'));
  await capture('crash', t('errors.crash.message'));
  // React logs the deliberate error.
  pageErrors.length = 0;
});
