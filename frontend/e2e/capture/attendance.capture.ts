import type { APIRequestContext } from '@playwright/test';

import { createAcademy, signInToApi, type TestAcademy } from '../support/academy';
import { getAcademyDate } from '../support/batches';
import { pressButton } from '../support/buttons';
import { API_URL } from '../support/environment';
import { signIn } from '../support/fixtures';
import { closeSheet, getSkeleton } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, stallRequests } from './support/requests';
import { describeAcademy, describeLongNameAcademy } from './support/samples';

/** Gives the academy's first students `statuses`, in order. */
async function markStudents(request: APIRequestContext, academy: TestAcademy, statuses: string[]) {
  const headers = await signInToApi(request, academy, 'staff2');
  for (const [index, status] of statuses.entries()) {
    await request.put(`${API_URL}/attendance/${academy.students[index].id}`, {
      headers,
      data: { status, date: getAcademyDate() },
      failOnStatusCode: true,
    });
  }
}

test('list, filters and search', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  await markStudents(request, academy, ['arrived', 'late', 'arrived', 'absent']);
  await signIn(page, academy);
  await capture('home', page.getByTestId('student-card'));
  await page.getByTestId('count-absent').click();
  await capture('home-filtered', t('attendance.messageGuardians.absent', { count: 1 }));
  await page.getByTestId('count-left').click();
  await capture('home-filter-empty', t('attendance.empty.filter.left'));
  await pressButton(page, t('attendance.empty.clearFilter'));
  await page.getByRole('searchbox').fill('xyz');
  await capture('home-no-results', t('common.noResults.title'));
  await page.getByRole('searchbox').fill(sample.studentNames[6]);
  await capture('home-other-matches', t('attendance.empty.otherMatchesTitle'));
  await page.getByRole('searchbox').clear();
  await page.getByRole('radio', { name: t('attendance.scope.all') }).click();
  await capture('home-all-students', sample.studentNames[6]);
});

test('marking', async ({ page, context, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  const [arrivedName, unmarkedName] = sample.studentNames;
  const className = sample.classNames[0];
  await markStudents(request, academy, ['arrived']);
  await signIn(page, academy);
  await page.getByRole('button', { name: arrivedName }).click();
  await capture('home-sheet-arrived', page.getByTestId('status-sheet'));
  await closeSheet(page);
  await page.getByRole('button', { name: unmarkedName }).click();
  await capture('home-sheet-unmarked', page.getByTestId('status-sheet'));
  await page.getByTestId('status-sheet').getByText(t('common.status.late')).click();
  await capture('home-undo-toast', page.getByTestId('toast'));
  await pressButton(
    page,
    t('attendance.section.actionLabel', { action: t('attendance.section.left'), className }),
  );
  await capture('home-mark-left-dialog', page.getByTestId('confirm-dialog'));
  await failRequests(page, '/attendance/bulk');
  await pressButton(page, t('attendance.confirmLeft.confirm'));
  await capture('home-save-failed', t('attendance.saveGroupFailed', { count: 2 }));
  await context.setOffline(true);
  await capture('home-offline', page.getByTestId('offline-banner'));
});

test('long names', async ({ page, request, sample, capture }) => {
  const academy = await createAcademy(request, describeLongNameAcademy(sample));
  await markStudents(request, academy, ['arrived']);
  await signIn(page, academy);
  await capture('home-long-names', page.getByTestId('student-card'));
  await page.getByTestId('student-card').last().click();
  await capture('home-long-names-sheet', page.getByTestId('status-sheet'));
});

test('no class today', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, { students: [{ name: sample.studentNames[0] }] }));
  await capture('home-no-class', t('attendance.empty.noClassTitle'));
});

test('loading, error and empty', async ({ page, request, t, capture }) => {
  await stallRequests(page, '/attendance?*');
  await signIn(page, await createAcademy(request, {}));
  await capture('home-loading', getSkeleton(page, t));
  await failRequests(page, '/attendance?*');
  await page.reload();
  await capture('home-error', t('common.loadError.title'));
  await page.unrouteAll();
  await page.reload();
  await capture('home-no-students', t('attendance.empty.noStudentsTitle'));
});
