import { expect, test } from 'vitest';
import { serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';

const { url } = await serverForTests();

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
