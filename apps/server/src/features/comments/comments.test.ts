import { expect, test } from 'vitest';
import { handIn } from '../../scenario/homework.ts';
import { PASSWORD } from '../../scenario/people.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';

const server = await serverForTests();

async function handedIn() {
  const group = await foundClass(server.url);
  const homework = await group.homework({ attemptsAllowed: 2 });
  const { id } = await handIn(group.ada, homework.id, ['Sales rose.']);
  return { ...group, assessmentId: homework.id, id };
}

async function waitingFor(staff, filters = {}) {
  const { items } = await staff.api.comments.unanswered(filters);
  return items.map((comment) => `${comment.authorName}: ${comment.body}`);
}

test('one thread runs through all attempts, newest first and page by page', async () => {
  const { ada, ben, trainer, assessmentId, id } = await handedIn();
  await ada.api.comments.add({ id, body: ' Is this enough? ' });
  await trainer.api.comments.add({ id, body: 'Add a chart.' });
  const second = await handIn(ada, assessmentId);
  await ada.api.comments.add({ id: second.id, body: 'Done.' });

  const first = await trainer.api.comments.list({ id, limit: 2 });
  const rest = await ada.api.comments.list({ id: second.id, cursor: first.nextCursor });

  expect([...first.items, ...rest.items]).toMatchObject([
    { authorName: 'Ada', body: 'Done.' },
    { authorName: 'Jonas', body: 'Add a chart.' },
    { authorName: 'Ada', body: 'Is this enough?', createdAt: '2027-03-01T09:00:00.000Z' },
  ]);
  const bens = await handIn(ben, assessmentId);
  expect((await ben.api.comments.list({ id: bens.id })).items).toEqual([]);
  expect((await refusal(ben.api.comments.list({ id }))).code).toBe('not_found');
});

test("a participant's last comment waits until their own trainers reply", async () => {
  const { ada, ben, trainer, invite, homework, assessmentId, id } = await handedIn();
  const other = await handIn(ben, (await homework()).id);
  await ada.api.comments.add({ id, body: 'Hello?' });
  await ada.api.comments.add({ id, body: 'Anyone?' });
  await ben.api.comments.add({ id: other.id, body: 'Which table?' });

  expect(await waitingFor(trainer)).toEqual(['Ada: Anyone?', 'Ben: Which table?']);
  expect(await waitingFor(trainer, { assessmentId })).toEqual(['Ada: Anyone?']);
  expect(await waitingFor(await invite('trainer'))).toEqual([]);

  await trainer.api.comments.add({ id, body: 'Here.' });

  expect(await waitingFor(trainer)).toEqual(['Ben: Which table?']);
});

test('dismissing a comment leaves a newer one waiting', async () => {
  const { ada, trainer, id } = await handedIn();
  const thanks = await ada.api.comments.add({ id, body: 'Thanks!' });
  const question = await ada.api.comments.add({ id, body: 'One more thing.' });

  await trainer.api.comments.dismiss({ id: thanks.id });
  expect(await waitingFor(trainer)).toEqual(['Ada: One more thing.']);

  await trainer.api.comments.dismiss({ id: question.id });
  expect(await waitingFor(trainer)).toEqual([]);
});

test('comments sent at once are all kept, and the thread waits once', async () => {
  const { ada, trainer, id } = await handedIn();

  const sent = ['One', 'Two', 'Three'].map((body) => ada.api.comments.add({ id, body }));

  expect(await outcomesOf(sent)).toEqual({ ok: 3 });
  const { items } = await ada.api.comments.list({ id });
  expect(items.map((comment) => comment.awaitsReply)).toEqual([true, false, false]);
  expect(await waitingFor(trainer)).toHaveLength(1);
});

test('a survey has no thread', async () => {
  const { ada, trainer, homework } = await foundClass(server.url);
  const { id } = await handIn(ada, (await homework({ kind: 'survey' })).id, ['Too fast.']);

  const tries = [ada, trainer].flatMap(({ api }) => [
    api.comments.add({ id, body: 'Hello' }),
    api.comments.list({ id }),
  ]);

  expect(await outcomesOf(tries)).toEqual({ not_found: 4 });
});

test("an archived course's threads can be read, but take nothing and wait for nobody", async () => {
  const { ada, trainer, courseId, id } = await handedIn();
  await ada.api.comments.add({ id, body: 'Hello?' });
  await trainer.api.courses.archive({ id: courseId });

  expect((await refusal(ada.api.comments.add({ id, body: 'Still?' }))).code).toBe(
    'course_archived',
  );
  expect((await ada.api.comments.list({ id })).items).toHaveLength(1);
  expect(await waitingFor(trainer)).toEqual([]);
});

test("deleting an account takes the person's comments, and the threads about them", async () => {
  const { ada, ben, admin, trainer, assessmentId, id } = await handedIn();
  const bens = await handIn(ben, assessmentId);
  await ada.api.comments.add({ id, body: 'I was in hospital.' });
  await admin.api.comments.add({ id, body: 'Get well, Ada.' });
  await trainer.api.comments.add({ id: bens.id, body: 'Call me at home.' });
  await ben.api.comments.add({ id: bens.id, body: 'I will.' });

  for (const { api } of [ada, trainer])
    await api.accounts.deleteAccount({ currentPassword: PASSWORD });

  expect((await admin.api.comments.list({ id })).items).toEqual([]);
  expect((await admin.api.comments.list({ id: bens.id })).items).toMatchObject([
    { body: 'I will.' },
  ]);
});
