import { createAcademy } from '../support/academy';
import { pressButton } from '../support/buttons';
import { openTab, signIn } from '../support/fixtures';
import { enterNumbers, getSkeleton, writeToAllGuardians } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';
import { describeAcademy, describeLongNameAcademy } from './support/samples';

test('guardian picker', async ({ page, context, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await openTab(page, 'Compose');
  await pressButton(page, t('recipients.guardianPicker.title'));
  await capture('guardians', t('recipients.guardianPicker.prompt'));
  await pressButton(page, t('recipients.guardianPicker.expand', { name: sample.classNames[0] }));
  await page.getByRole('checkbox', { name: sample.studentNames[0] }).click();
  await capture('guardians-selected', t('recipients.guardianPicker.add', { count: 2 }));
  await page.getByRole('searchbox').fill('xyz');
  await context.setOffline(true);
  await capture('guardians-no-results-offline', t('common.noResults.title'));
});

test('guardian picker without a roster', async ({ page, context, request, t, capture }) => {
  await stallRequests(page, '/students');
  await signIn(page, await createAcademy(request, {}));
  async function openPicker() {
    await page.reload();
    await openTab(page, 'Compose');
    await pressButton(page, t('recipients.guardianPicker.title'));
  }
  await openPicker();
  await capture('guardians-loading', getSkeleton(page, t));
  await failRequests(page, '/students');
  await openPicker();
  await capture('guardians-error', t('common.loadError.title'));
  await context.setOffline(true);
  await capture('guardians-offline', t('common.loadError.offlineTitle'));
  await page.unrouteAll();
  await context.setOffline(false);
  await capture('guardians-empty', t('recipients.guardianPicker.emptyMessage'));
});

const CONTACT_PICKER_STATES = [
  ['contacts', 'notMobile', () => window.fakes.contacts.setPromptAnswer('granted')],
  ['contacts-limited', 'limited', () => window.fakes.contacts.setPromptAnswer('limited')],
  ['contacts-empty', 'emptyTitle', () => window.fakes.contacts.setContacts([])],
  ['contacts-denied', 'deniedTitle', () => window.fakes.contacts.setPromptAnswer('denied')],
  ['contacts-error', 'readFailed', () => window.fakes.contacts.setReadFailure(true)],
] as const;

test('contact picker', async ({ page, request, t, capture }) => {
  await signIn(page, await createAcademy(request, {}));
  for (const [name, textKey, configureContacts] of CONTACT_PICKER_STATES) {
    await page.reload();
    await openTab(page, 'Compose');
    await page.evaluate(configureContacts);
    await pressButton(page, t('recipients.contactPicker.title'));
    await capture(name, t(`recipients.contactPicker.${textKey}`));
  }
});

test('number sheet and recipient list', async ({ page, request, t, capture }) => {
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'Compose');
  await pressButton(page, t('recipients.number.button'));
  await capture('number-sheet', t('recipients.number.hint'));
  await page.getByLabel(t('recipients.number.label')).fill('010-5550-7001, 02-555');
  await pressButton(page, t('recipients.number.add'));
  await capture('number-sheet-invalid', t('recipients.number.invalid'));
  await page.getByLabel(t('recipients.number.label')).fill('010-5550-7001');
  await pressButton(page, t('recipients.number.add'));
  await pressButton(page, t('recipients.bar.seeAll'));
  await pressButton(page, t('common.removeItem', { label: '010-5550-7001' }));
  await capture('recipient-list-empty', t('recipients.list.emptyTitle'));
});

test('too many recipients', async ({ page, request, t, capture }) => {
  const numbers = Array.from({ length: 1001 }, (_, index) => `010${55_500_000 + index}`);
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'Compose');
  await enterNumbers(page, t, numbers.join(', '));
  await capture('number-sheet-over-limit', t('recipients.overLimit', { limit: 1000, excessCount: 1 }));
});

test('long names', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeLongNameAcademy(sample)));
  await writeToAllGuardians(page, t, sample.longBody);
  await enterNumbers(page, t, '010-5550-7001');
  await capture('compose-long-names', t('recipients.bar.title', { count: 3 }));
  await pressButton(page, t('recipients.guardianPicker.title'));
  await capture('guardians-long-names', t('common.deselectAll'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('compose.sendNow'));
  await capture('review-long-names', page.getByTestId('confirm-send'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('recipients.bar.seeAll'));
  await capture('recipient-list', t('recipients.list.removeAll'));
  await pressButton(page, t('recipients.list.removeAll'));
  await capture('recipient-list-remove-dialog', page.getByTestId('confirm-dialog'));
});
