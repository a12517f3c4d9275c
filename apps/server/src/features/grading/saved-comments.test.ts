import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../scenario/people.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';
import { savedComments } from './tables.ts';

const { url, context } = await serverForTests();

const bodiesOf = async ({ api }) =>
  (await api.grading.savedComments()).items.map(({ body }) => body);

test("saved comments are each trainer's own, in the order saved, and never doubled", async () => {
  const { trainer, admin } = await foundClass(url);
  const { id } = await trainer.api.grading.saveComment({ body: 'Well argued' });
  await Promise.all(
    ['Show your steps', ' Show your steps '].map((body) =>
      trainer.api.grading.saveComment({ body }),
    ),
  );
  expect(await bodiesOf(trainer)).toEqual(['Well argued', 'Show your steps']);
  expect(await bodiesOf(admin)).toEqual([]);

  await trainer.api.grading.deleteSavedComment({ id });
  expect(await bodiesOf(trainer)).toEqual(['Show your steps']);
});

test('the 51st is refused', async () => {
  const { trainer } = await foundClass(url);
  for (let n = 1; n <= 50; n++) await trainer.api.grading.saveComment({ body: `Remark ${n}` });

  await expect(trainer.api.grading.saveComment({ body: 'One more' })).rejects.toMatchObject({
    status: 409,
  });
  expect(await bodiesOf(trainer)).toHaveLength(50);
});

test("they are deleted with their trainer's account", async () => {
  const { trainer, admin } = await foundClass(url);
  for (const { api } of [trainer, admin]) await api.grading.saveComment({ body: 'Well argued' });

  await trainer.api.accounts.deleteAccount({ currentPassword: PASSWORD });

  expect(
    await context.db.$count(savedComments, eq(savedComments.memberId, trainer.member.id)),
  ).toBe(0);
  expect(await bodiesOf(admin)).toEqual(['Well argued']);
});
