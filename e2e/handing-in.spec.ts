import { essay, grade } from '../apps/server/src/scenario/homework.ts';
import { button, fill, heading, menuLink } from './support/controls.ts';
import { openTab, row, shown } from './support/course-steps.ts';
import { expect, test } from './support/fixtures.ts';
import {
  attach,
  foundClass,
  ownAttempt,
  photo,
  startAttempt,
  submitAttempt,
  syncState,
} from './support/homework-steps.ts';

const pages = { type: 'file', prompt: 'Photograph your work.', points: 10 } as const;

async function namesOfFiles(person, id: string) {
  const { answers, files } = await ownAttempt(person, id);
  const ids = answers.flatMap(({ value }) => (Array.isArray(value) ? value : []));
  return ids.map((fileId) => files.find((file) => file.id === fileId)?.filename);
}

test('photos are handed in late with a double tap, graded and talked over', async ({
  page,
  server,
  openAs,
}) => {
  const { ada, trainer, homework } = await foundClass(server.url);
  await homework({
    questions: [pages, essay()],
    dueAt: '2027-02-28T22:59:00Z',
    latePolicy: { percent: 10, per: 'day' },
    attemptsAllowed: 2,
  });
  await openAs(ada);
  await row(page, 'Read a table').click();
  const id = await startAttempt(page);
  await attach(page, 'Gallery', ['a.png', 'b.png', 'c.png'].map(photo));
  await expect(button(page, 'Page 3')).toBeVisible();
  await button(page, 'Remove page 2').click();

  await button(page, 'Submit').click();
  await expect(shown(page, 'Question 2 has no answer')).toBeVisible();
  await expect(shown(page, 'This will be handed in late')).toBeVisible();
  await button(page, 'Hand in').dblclick();
  await expect(shown(page, /^Received Mon 1 Mar, 10:0\d$/)).toBeVisible();
  expect(await namesOfFiles(ada, id)).toEqual(['a.jpeg', 'c.jpeg']);
  expect((await trainer.api.grading.queue()).items).toHaveLength(1);

  await fill(page, { 'Add a comment': 'Sorry, my bus was late.' });
  await button(page, 'Send').click();
  await expect(shown(page, 'You')).toBeVisible();
  await trainer.api.comments.add({ id, body: 'No harm done.' });
  await grade(trainer, await ownAttempt(ada, id), [{ points: 9, feedback: 'Neat work.' }, 0]);
  await page.goto('/');
  await menuLink(page, 'Homework').click();
  await openTab(page, 'Graded');
  await expect(row(page, 'Read a table')).toContainText('35%');
  await row(page, 'Read a table').click();
  await row(page, 'Attempt 1').click();
  await expect(shown(page, '9 points, less 2 for lateness')).toBeVisible();
  await expect(shown(page, 'Neat work.')).toBeVisible();
  await expect(shown(page, 'No harm done.')).toBeVisible();
});

test('work done offline survives a restart, syncs from Home and reaches another device', async ({
  page,
  context,
  browser,
  server,
  openAs,
}) => {
  const { ada, homework } = await foundClass(server.url);
  const { id: homeworkId } = await homework({ questions: [essay(), pages] });
  await openAs(ada, `/assessments/${homeworkId}`);
  const id = await startAttempt(page);
  const answer = 'Your answer to question 1';

  await context.setOffline(true);
  await fill(page, { [answer]: 'Sales rose in May.' });
  for (const name of ['one', 'two']) {
    await attach(page, 'Take a photo', [photo(`${name}.png`)]);
    await expect(shown(page, `${name}.jpeg`)).toBeVisible();
  }
  await expect(syncState(page, 'Saved on this device')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  // The browser needs the network for the app itself, so only the API stays out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByRole('textbox', { name: answer })).toHaveValue('Sales rose in May.');
  await expect(shown(page, 'two.jpeg')).toBeVisible();

  await page.goto('/');
  await page.unroute('**/api/**');
  await expect
    .poll(() => namesOfFiles(ada, id), { timeout: 30_000 })
    .toEqual(['one.jpeg', 'two.jpeg']);

  const laptop = await browser.newPage();
  await openAs(ada, '/', laptop);
  await expect(row(laptop, 'Read a table')).toContainText('Draft saved');
  await row(laptop, 'Read a table').click();
  await startAttempt(laptop, 'Continue');
  await expect(laptop.getByRole('textbox', { name: answer })).toHaveValue('Sales rose in May.');
  await fill(laptop, { [answer]: 'Sales rose in May, then fell.' });
  await expect(syncState(laptop, 'Saved')).toBeVisible();
  await laptop.close();

  await page.goto(`/submissions/${id}`);
  await expect(page.getByRole('textbox', { name: answer })).toHaveValue(/then fell/);
});

test('an upload that drops after chunk 2 of 3 gives no receipt until it has resumed', async ({
  page,
  server,
  openAs,
}) => {
  const { ada, homework } = await foundClass(server.url);
  await openAs(ada, `/assessments/${(await homework({ questions: [pages] })).id}`);
  const id = await startAttempt(page);
  const MB = 1024 * 1024;
  const bytes = Buffer.alloc(11 * MB, 'my essay ');
  const offsets: number[] = [];
  let isCut = true;
  await page.route('**/api/assets/*', (route) => {
    const offset = Number(route.request().headers()['upload-offset']);
    if (route.request().method() === 'PATCH') offsets.push(offset / MB);
    return isCut && offset === 10 * MB ? route.abort() : route.continue();
  });

  await attach(page, 'Files', [{ name: 'essay.txt', type: 'text/plain', bytes }]);
  await expect(syncState(page, 'Saved on this device')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(button(page, 'Hand in')).toBeDisabled();

  isCut = false;
  await button(page, 'Hand in').click();
  await expect(heading(page, 'Handed in')).toBeVisible();

  const [file] = (await ownAttempt(ada, id)).files;
  const stored = await (await page.request.get(`/api/assets/${file?.id}`)).body();
  expect(stored.equals(bytes)).toBe(true);
  expect(offsets.filter((offset) => offset < 10)).toEqual([0, 5]);
});

test('a survey says that it is anonymous, and has no comments', async ({
  page,
  server,
  openAs,
}) => {
  const { ada, homework } = await foundClass(server.url);
  const survey = await homework({
    kind: 'survey',
    questions: [{ type: 'rating', prompt: 'How was the pace?' }],
  });
  await openAs(ada, `/assessments/${survey.id}`);
  await expect(shown(page, /^Staff see your answers without your name/)).toBeVisible();

  const id = await startAttempt(page);
  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await submitAttempt(page);

  await expect(heading(page, 'Thank you for answering')).toBeVisible();
  await expect(heading(page, 'Comments')).toBeHidden();
  expect((await ownAttempt(ada, id)).answers).toMatchObject([{ value: 4 }]);
});
