import { readFile } from 'node:fs/promises';
import { draft, essay, grade, handIn, singleChoice } from '../apps/server/src/scenario/homework.ts';
import { gradersCopy, rosterOf, save } from '../apps/server/src/testing/homework-class.ts';
import { samplePdf } from '../apps/server/src/testing/sample-files.ts';
import { button, fill } from './support/controls.ts';
import { openTab, row, shown } from './support/course-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { level } from './support/grading-steps.ts';
import { foundClass } from './support/homework-steps.ts';

const levels = [0, 1, 2].map((points) => ({ points }));
const rubric = ['Accuracy', 'Clarity'].map((title) => ({ title, levels }));

const feedbackBox = (page) => page.getByRole('textbox', { name: 'Feedback', exact: true });
const pointsBox = (page) => page.getByRole('textbox', { name: 'Points', exact: true });

async function choose(page, menu: string, action: string) {
  await button(page, menu).click();
  await page.getByRole('dialog').getByText(action, { exact: true }).click();
}

test('a class is graded from the keyboard, with one request a mark', async ({
  page,
  server,
  openAs,
}) => {
  const { trainer, ada, ben, homework } = await foundClass(server.url);
  const { id } = await homework({ questions: [{ ...essay(), rubric }] });
  const first = await handIn(ada, id, ['Sales rose.']);
  await handIn(ben, id, ['Sales fell.']);
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(trainer, '/grading');
  const preloaded = page.waitForResponse(
    (reply) => /submissions\/[^/]+$/.test(reply.url()) && !reply.url().includes(first.id),
  );
  await button(page, 'Start grading').click();
  await expect(shown(page, '1 of 2 to grade')).toBeVisible();
  await preloaded;
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));

  await page.keyboard.type('32f');
  await page.keyboard.type('Runs 1 risk');
  await expect(level(page, 'Clarity', 1)).toBeChecked();
  await button(page, 'Save as a comment').click();
  await expect(button(page, 'Insert “Runs 1 risk”')).toBeVisible();
  await page.keyboard.press('s');

  await expect(shown(page, 'Sales fell.')).toBeVisible();
  await expect(shown(page, '2 of 2 to grade')).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(first.id));
  await button(page, 'Insert “Runs 1 risk”').click();
  await expect(feedbackBox(page)).toHaveValue('Runs 1 risk');
  await page.keyboard.type('11s');
  await expect(shown(page, 'All done')).toBeVisible();
  expect(await rosterOf(trainer, id)).toEqual({ Ada: ['graded', 75], Ben: ['graded', 0] });
  expect(asked.filter((url) => url.includes('/grades/'))).toHaveLength(2);
  expect(asked.filter((url) => /queue|workload/.test(url))).toEqual([]);
});

test("marks outlast a reload, a lost network and a colleague's save", async ({
  page,
  server,
  openAs,
}) => {
  const { trainer, admin, ada, homework } = await foundClass(server.url);
  const work = await handIn(ada, (await homework()).id, ['Sales rose.']);
  await openAs(trainer, `/grading/${work.id}`);
  await fill(page, { Points: '11', Feedback: 'Say by how much.' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter points from 0 to 10.')).toBeVisible();
  await fill(page, { Points: '7,5' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  page.once('dialog', (dialog) => void dialog.accept());
  await page.reload();
  await expect(pointsBox(page)).toHaveValue('7,5');
  await button(page, 'Attach a file').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose a file/).click();
  await (
    await chooser
  ).setFiles({ name: 'notes.pdf', mimeType: samplePdf.type, buffer: samplePdf.bytes });
  await expect(button(page, /^Replace/)).toBeVisible();

  await grade(admin, work, [{ points: 6, feedback: 'Too short.' }]);
  await button(page, 'Save').click();
  await expect(shown(page, 'A colleague has given this 6 of 10')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Keep my mark').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(shown(page, '75%')).toBeVisible();
  expect(await gradersCopy(trainer, work.id)).toMatchObject({
    answers: [{ points: 7.5, feedback: 'Too short.\n\nSay by how much.' }],
    files: [{ filename: 'notes.pdf' }],
  });

  await choose(page, 'More for this hand-in', 'History');
  await expect(shown(page, '6 → 7.5')).toBeVisible();
});

test('the roster extends, excuses, records paper and gives zero', async ({
  page,
  server,
  openAs,
}) => {
  server.clock.set('2027-10-28T09:00:00Z');
  const { trainer, admin, homework, admit } = await foundClass(server.url);
  await admin.api.institutions.update({ timeZone: 'Europe/Helsinki' });
  await admit(3);
  const { id } = await homework({ dueAt: '2027-10-27T15:00:00Z' });
  await openAs(trainer, `/assessments/${id}/roster`);

  await choose(page, 'More for Ada', 'Extend the deadline');
  await button(page, '+7 days').click();
  await button(page, 'Extend').click();
  await expect(row(page, 'Ada')).toContainText('Extended to');
  await choose(page, 'More for Ben', 'Excuse');
  await expect(row(page, 'Ben')).toContainText('Excused');
  await choose(page, 'More for Classmate 0', 'Record work on paper');
  await button(page, 'Record and grade').click();
  await fill(page, { Points: '8' });
  await button(page, 'Save').click();
  await expect(shown(page, '80%')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Missing · 2');
  await choose(page, 'More for this assessment', 'Give zero to missing work');
  await expect(shown(page, 'Give zero to 2 people?')).toBeVisible();
  await button(page, 'Give zero').click();
  await expect(row(page, 'Classmate 2')).toContainText('Given zero');
  expect((await trainer.api.grading.roster({ id })).items).toMatchObject([
    { extendedTo: '2027-11-03T16:00:00.000Z', scorePct: null },
    { standing: 'excused' },
    ...[80, 0, 0].map((scorePct) => ({ scorePct })),
  ]);

  const download = page.waitForEvent('download');
  await choose(page, 'More for this assessment', 'Download all hand-ins');
  expect(await readFile(await (await download).path(), 'latin1')).toContain(
    'Classmate 0/answers.txt',
  );
});

test('one question is graded across the class, and a fixed key is regraded', async ({
  page,
  server,
  openAs,
}) => {
  const { trainer, ada, ben, exam } = await foundClass(server.url);
  const { id, questions } = await exam({ questions: [singleChoice(2), essay(4), essay(4)] });
  const adas = await handIn(ada, id, [[1], 'A first', 'A second']);
  const bens = await handIn(ben, id, [[2], 'B first', 'B second']);
  await openAs(trainer, `/assessments/${id}/roster`);
  await choose(page, 'By question', 'Question 3');
  for (const answer of ['A second', 'B second']) {
    await expect(shown(page, answer)).toBeVisible();
    await pointsBox(page).fill('4');
    await pointsBox(page).press('Enter');
  }
  await expect(shown(page, 'All done')).toBeVisible();

  for (const work of [adas, bens]) await grade(trainer, work, [undefined, 2]);
  await page.goto(`/grading/${bens.id}`);
  await button(page, 'Change the mark').click();
  await pointsBox(page).first().fill('1');
  await button(page, 'Save').click();
  await expect(shown(page, '70%')).toBeVisible();

  const fixed = questions.map((asked, index) => (index === 0 ? { ...asked, correct: [1] } : asked));
  await trainer.api.assessments.update({ id, questions: fixed });
  await page.goto(`/assessments/${id}/roster?regrade=1`);
  await expect(shown(page, '60% → 80%')).toBeVisible();
  expect((await rosterOf(trainer, id)).Ada).toEqual(['graded', 60]);
  await button(page, 'Change 1 score').click();
  await expect(row(page, 'Ada')).toContainText('80%');
});

test('the queue keeps its filters, and leads to comments and late answers', async ({
  page,
  server,
  openAs,
}) => {
  const { trainer, ada, ben, homework, exam } = await foundClass(server.url);
  await handIn(ada, (await homework({ dueAt: '2027-02-28T09:00:00Z' })).id, ['Late']);
  await handIn(ben, (await homework({ title: 'Draw a chart' })).id, ['In time']);
  const timed = await draft(ben, (await exam({ timeLimitMin: 5, holdGrades: true })).id);
  server.clock.advance({ minutes: 10 });
  await save(ben, timed, [0], { answeredAt: timed.startedAt });
  await ben.api.submissions.get({ id: timed.id });
  await ben.api.comments.add({ id: timed.id, body: 'My network went down.' });

  await openAs(trainer, '/grading');
  await page.getByRole('checkbox', { name: 'Late' }).click();
  await expect(page).toHaveURL(/late=true/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'To grade · 1' })).toBeVisible();
  await expect(row(page, 'Ada')).toBeVisible();
  await expect(row(page, 'Ben')).toBeHidden();

  await openTab(page, 'Comments · 1');
  await row(page, 'My network went down.').click();
  await button(page, 'Accept and score').click();
  await expect(shown(page, '100%')).toBeVisible();
  await button(page, 'Release this grade').click();
  await expect(shown(page, 'This grade is held')).toBeHidden();
  expect(await ben.api.submissions.get({ id: timed.id })).toMatchObject({ scorePct: 100 });

  await page.goto('/grading?tab=released');
  await expect(page.getByRole('tab', { name: /^To grade · / })).toBeAttached();
  await expect(page.getByRole('tab', { name: 'Released' })).toBeInViewport({ ratio: 0.9 });
});
