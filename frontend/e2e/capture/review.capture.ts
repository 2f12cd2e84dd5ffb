import { addDays } from 'date-fns/addDays';
import { nextSaturday } from 'date-fns/nextSaturday';

import { createAcademy } from '../support/academy';
import { createBatch, getAcademyDate } from '../support/batches';
import { pressButton } from '../support/buttons';
import { signIn } from '../support/fixtures';
import { attachPhoto, enterNumbers, getSkeleton, writeToAllGuardians } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';
import { describeAcademy } from './support/samples';

test('a scheduled message', async ({ page, request, t, sample, capture }) => {
  const sendingHours = { sendWindowStart: '08:00', sendWindowEnd: '21:00', weekendSending: false };
  await signIn(page, await createAcademy(request, { ...describeAcademy(sample), ...sendingHours }));
  await writeToAllGuardians(page, t, sample.longBody);
  await enterNumbers(page, t, '010-5550-7001');
  await page.getByLabel(t('compose.titleLabel')).fill(sample.title);
  await attachPhoto(page, t);
  await pressButton(page, t('compose.schedule'));
  await capture('schedule-sheet', t('compose.scheduleSheet.title'));
  await page.getByLabel(t('compose.timePicker.date')).fill(getAcademyDate(-1));
  await pressButton(page, t('compose.scheduleSheet.confirm'));
  await capture('schedule-sheet-too-soon', t('compose.scheduleSheet.tooSoon'));
  const saturday = nextSaturday(addDays(new Date(), 1)).toLocaleDateString('sv-SE');
  await page.getByLabel(t('compose.timePicker.date')).fill(saturday);
  await page.getByLabel(t('compose.timePicker.time'), { exact: true }).fill('07:00');
  await pressButton(page, t('compose.scheduleSheet.confirm'));
  await capture('review-moved-blank-placeholder', t('compose.review.blankPlaceholder', { count: 1 }));
  await page.getByTestId('confirm-send').click();
  await capture('result-scheduled', t('compose.result.scheduledTitle'));
});

test('an immediate message', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await writeToAllGuardians(page, t, sample.shortBody);
  await pressButton(page, t('compose.sendNow'));
  await capture('review', page.getByTestId('confirm-send'));
  await failRequests(page, '/batches');
  await page.getByTestId('confirm-send').click();
  await capture('review-unconfirmed', t('compose.review.unconfirmed'));
  await page.unrouteAll();
  await page.getByTestId('confirm-send').click();
  await capture('result-partly-sent', t('compose.result.partlySentTitle'));
});

test('duplicates', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  await signIn(page, academy);
  await writeToAllGuardians(page, t, sample.shortBody);
  await pressButton(page, t('compose.sendNow'));
  await page.getByTestId('confirm-send').waitFor();
  await createBatch(request, academy, { body: sample.shortBody });
  await page.getByTestId('confirm-send').click();
  await capture('review-outdated-duplicates', t('compose.duplicates.include'));
});

test('an attendance notice that contradicts the marks', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await writeToAllGuardians(page, t, '');
  await pressButton(page, t('compose.notices.attendance'));
  await pressButton(page, t('common.status.arrived'));
  await pressButton(page, t('compose.notices.use'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, t('compose.sendNow'));
  await capture('review-notice-conflicts', t('compose.conflicts.leaveOut'));
});

test('loading and refusals', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  const guardianIds = academy.students[0].guardians.map(({ id }) => id);
  const refusals = [
    ['review-removed-guardian', 'compose.repair.guardiansTitle', 'guardianNotFound', { guardianIds }],
    ['review-expired-photo', 'compose.repair.imagesTitle', 'imageNotFound', {}],
    ['review-time-passed', 'compose.repair.timeTitle', 'leadTimeBelowMinimum', {}],
    ['review-error', 'common.loadError.title', 'internalError', {}],
  ] as const;
  await signIn(page, academy);
  await writeToAllGuardians(page, t, `${sample.shortBody} 😀`);
  await pressButton(page, t('compose.sendNow'));
  await capture('review-unsupported-characters', t('compose.repair.charactersAction'));
  for (const [name, textKey, code, details] of refusals) {
    await pressButton(page, t('common.back'));
    await failRequests(page, '/batches/preview', code, details);
    await pressButton(page, t('compose.sendNow'));
    await capture(name, t(textKey));
  }
  await pressButton(page, t('common.back'));
  await stallRequests(page, '/batches/preview');
  await pressButton(page, t('compose.sendNow'));
  await capture('review-loading', getSkeleton(page, t));
});
