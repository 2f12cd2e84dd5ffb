import { listReceivedTexts } from './support/academy';
import { openReview, writeToClass } from './support/compose';
import { expect, getTab, submitSignInForm, test } from './support/fixtures';
import {
  createAcademyByCommand,
  disableAccount,
  importRoster,
  issueAccount,
  setDailyTimetable,
  signInToConsole,
} from './support/console';

// Invented names and numbers. The mother's number has lost its zero, as it does in Excel.
const ROSTER_CSV = [
  '1월 원생 명단',
  '성명,반,학생연락처,모 연락처',
  '한서윤,수학 A,010-5550-1900,1055501001',
].join('\r\n');
const TEACHER = { name: '박선생', username: 'teacher', password: 'teacher password' };

test('a new academy goes from the command to its first text, and disabling the account signs the app out', async ({
  page,
  secondPage: consolePage,
  request,
}) => {
  test.slow();
  const academy = await test.step('the operator creates the academy', createAcademyByCommand);

  await test.step('the administrator sets it up in the console', async () => {
    await signInToConsole(consolePage, academy);
    await importRoster(consolePage, ROSTER_CSV);
    await setDailyTimetable(consolePage, '수학 A', '15:30');
    await issueAccount(consolePage, TEACHER);
  });

  await test.step('the teacher signs in and sees the student under Class today', async () => {
    await page.goto('/');
    await submitSignInForm(page, { code: academy.code, password: TEACHER.password }, TEACHER.username);
    await expect(page.getByText('한서윤')).toBeVisible();
  });

  await test.step('the teacher texts the guardian', async () => {
    await writeToClass(page, '수학 A', '[Student] arrived safely.');
    await (await openReview(page)).click();
    await expect
      .poll(() => listReceivedTexts(request, academy))
      .toMatchObject([{ phone: '+821055501001', body: '한서윤 arrived safely.' }]);
  });

  await test.step('disabling the account signs the app out', async () => {
    await disableAccount(consolePage, TEACHER.name);
    await expect(page.getByRole('alert')).toContainText('Account disabled');
    await expect(getTab(page, 'Home')).toBeHidden();
  });
});
