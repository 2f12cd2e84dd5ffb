import { createAcademy } from '../support/academy';
import { pressButton } from '../support/buttons';
import { openTab, signIn } from '../support/fixtures';
import { attachPhoto, closeSheet, fillBody, writeToAllGuardians } from './support/actions';
import { test } from './support/fixtures';
import { failRequests } from './support/requests';
import { describeAcademy } from './support/samples';

const NOTICE_KINDS = ['attendance', 'closure', 'exam', 'announcement'] as const;

test('editor', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await writeToAllGuardians(page, t, sample.longBody);
  await page.getByLabel(t('compose.titleLabel')).fill(sample.title);
  await attachPhoto(page, t);
  await capture('compose', page.getByRole('img', { name: t('compose.photos.label', { number: 1 }) }));
  await failRequests(page, '/media');
  await attachPhoto(page, t);
  await capture('compose-upload-failed', t('compose.problems.uploadFailed'));
  await pressButton(page, t('common.clear'));
  await capture('compose-clear-dialog', page.getByTestId('confirm-dialog'));
  await page.getByTestId('confirm-dialog').getByRole('button').first().click();
  await page.evaluate(() => window.fakes.photos.setPermissionGranted(false));
  await pressButton(page, t('compose.photos.attach'));
  await capture('compose-photos-denied', t('compose.photos.permissionDenied'));
  await fillBody(page, t, sample.longBody.repeat(25));
  await capture('compose-too-long', t('compose.tooLong'));
});

test('empty draft and notices', async ({ page, context, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, { ...describeAcademy(sample), mmsEnabled: false }));
  await openTab(page, 'Compose');
  await capture('compose-empty-without-mms', t('compose.photos.mmsHint'));
  for (const kind of NOTICE_KINDS) {
    await pressButton(page, t(`compose.notices.${kind}`));
    await capture(`compose-notice-${kind}`, t('compose.notices.use'));
    await closeSheet(page);
  }
  await context.setOffline(true);
  await pressButton(page, t('compose.sendNow'));
  await capture('compose-offline', page.getByTestId('toast'));
});

test('replacing a draft', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await writeToAllGuardians(page, t, sample.shortBody);
  await openTab(page, 'Home');
  await page.getByRole('button', { name: sample.studentNames[0] }).click();
  await pressButton(page, t('attendance.sheet.messageGuardians'));
  await capture('compose-replace-dialog', page.getByTestId('confirm-dialog'));
});
