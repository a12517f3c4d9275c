import { newAssessmentAddress, setHomeworkWithRubric } from './support/assessment-steps.ts';
import { button, fill, heading } from './support/controls.ts';
import { row, shown } from './support/course-steps.ts';
import { expect, test } from './support/fixtures.ts';
import {
  attach,
  foundClass,
  photo,
  startAttempt,
  submitAttempt,
} from './support/homework-steps.ts';
import { countTaps, level } from './support/grading-steps.ts';

test('homework is set with a rubric, handed in late, graded, returned, redone and released', async ({
  page,
  server,
  openAs,
}) => {
  const { trainer, ada, courseId } = await foundClass(server.url);
  await openAs(trainer, newAssessmentAddress(courseId));
  const id = await setHomeworkWithRubric(page, {
    dueOn: '2027-03-07',
    penalty: true,
    holdGrades: true,
  });

  await test.step('handed in a morning late, as photos', async () => {
    server.clock.set('2027-03-08T07:12:00Z');
    await openAs(ada, `/assessments/${id}`);
    await startAttempt(page);
    await attach(page, 'Gallery', ['1.png', '2.png', '3.png'].map(photo));
    await expect(button(page, 'Page 3')).toBeVisible();
    await submitAttempt(page);
  });

  await test.step('graded in three taps', async () => {
    await openAs(trainer);
    await button(page, '1 hand-in to grade').click();
    await row(page, 'Ada').click();
    await expect(shown(page, '1 of 1 to grade')).toBeVisible();
    await expect(shown(page, '9 hours late')).toBeVisible();
    await expect(button(page, 'Page 3')).toBeInViewport();

    const taps = await countTaps(page);
    await expect(level(page, 'Clarity', 1)).toBeInViewport();
    await level(page, 'Accuracy', 2).click();
    await level(page, 'Clarity', 1).click();
    await expect(shown(page, '7.5 points, less 1 for lateness')).toBeVisible();
    await expect(shown(page, '6.5 / 10')).toBeVisible();
    await button(page, 'Save and next').click();
    await expect(shown(page, 'All done')).toBeVisible();
    expect(await taps()).toBe(3);
    expect((await trainer.api.grading.queue({ state: 'held' })).items).toMatchObject([
      { scorePct: 65 },
    ]);
  });

  await test.step('returned, with the penalty waived', async () => {
    await page.goto(`/assessments/${id}/roster`);
    await row(page, 'Ada').click();
    await button(page, 'More for this hand-in').click();
    await page.getByText('Waive the late penalty').click();
    await expect(shown(page, '7.5 / 10')).toBeVisible();
    await button(page, 'Return').click();
    await fill(page, { 'What should change?': 'Page 2 is cut off.' });
    await button(page, 'Return to Ada').click();
    await expect(shown(page, /^Returned Mon 8 Mar/)).toBeVisible();
  });

  await test.step('redone', async () => {
    await openAs(ada, `/assessments/${id}`);
    await expect(shown(page, 'Page 2 is cut off.')).toBeVisible();
    await startAttempt(page, 'Redo');
    await attach(page, 'Gallery', [photo('2 again.png')]);
    await expect(button(page, 'Page 4')).toBeVisible();
    await submitAttempt(page);
  });

  await test.step('graded again, and released', async () => {
    await openAs(trainer, `/assessments/${id}/roster`);
    await button(page, 'Start grading').click();
    await expect(heading(page, 'Other attempts')).toBeVisible();
    await level(page, 'Accuracy', 2).click();
    await level(page, 'Clarity', 2).click();
    await fill(page, { Feedback: 'Now it is all there.' });
    await expect(shown(page, '10 / 10')).toBeVisible();
    await button(page, 'Save and next').click();
    await button(page, 'Back to the list').click();

    expect((await ada.api.assessments.mine()).items[0]).toMatchObject({ id, scorePct: null });
    await button(page, 'Release all').click();
    await button(page, 'Release').click();
    await expect(shown(page, /released$/)).toBeVisible();
  });

  await openAs(ada, `/assessments/${id}`);
  await expect(row(page, 'Attempt 2')).toContainText('100%');
  await row(page, 'Attempt 2').click();
  await expect(shown(page, 'Now it is all there.')).toBeVisible();
});
