import { button } from '../support/controls.ts';
import { shown } from '../support/course-steps.ts';
import { expect, test } from '../support/fixtures.ts';
import { foundClass, startAttempt, submitAttempt } from '../support/homework-steps.ts';

test('of 4 points, a right and a wrong pick earn 0, and one right pick earns 2', async ({
  page,
  server,
  openAs,
}) => {
  const { ada, exam } = await foundClass(server.url);
  const options = ['Mean', 'Median', 'Range', 'Variance'];
  const { id } = await exam({
    attemptsAllowed: 2,
    questions: [
      { type: 'multi', prompt: 'Which are averages?', options, correct: [0, 1], points: 4 },
    ],
  });
  await openAs(ada, `/assessments/${id}`);

  await startAttempt(page);
  await page.getByRole('checkbox', { name: 'Mean' }).click();
  await page.getByRole('checkbox', { name: 'Range' }).click();
  await submitAttempt(page);
  await expect(shown(page, '0 of 4 points')).toBeVisible();

  await button(page, 'Back').click();
  await startAttempt(page, 'Try again');
  await page.getByRole('checkbox', { name: 'Median' }).click();
  await submitAttempt(page);
  await expect(shown(page, '2 of 4 points')).toBeVisible();
});
