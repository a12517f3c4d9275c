import { describe, expect, test } from 'vitest';
import { draft, essay, grade, handIn } from '../../scenario/homework.ts';
import type { Person } from '../../scenario/people.ts';
import { sendChunk, startUpload, upload } from '../../scenario/uploads.ts';
import { refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass, gradersCopy, ownView, save } from '../../testing/homework-class.ts';
import { samplePng } from '../../testing/sample-files.ts';

const { url, clock, runJobs } = await serverForTests();

const questions = [{ type: 'file', prompt: 'Hand in your essay.', points: 10 }];

function pdf(words: string) {
  return { name: 'essay.pdf', type: 'application/pdf', bytes: Buffer.from(`%PDF-1.4 ${words}`) };
}

async function download({ http }: Person, assetId: string) {
  return (await http.get(`/assets/${assetId}`, { responseType: 'arraybuffer' })).data;
}

async function readersOf(assetId: string, people: Record<string, Person>) {
  const readers = [];
  for (const [name, { http }] of Object.entries(people)) {
    const { status } = await http.get(`/assets/${assetId}`, { validateStatus: null });
    expect([200, 404]).toContain(status);
    if (status === 200) readers.push(name);
  }
  return readers;
}

describe('files in an answer', () => {
  test('the grader gets the file that replaced one of the same name', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const { id } = await homework({ questions });
    await draft(ada, id, [[await upload(ada, pdf('First'))]]);
    const work = await handIn(ada, id, [[await upload(ada, pdf('Second'))]]);

    const { files, answers } = await gradersCopy(trainer, work.id);
    expect(files).toMatchObject([{ id: answers[0].value[0], filename: 'essay.pdf' }]);
    expect(await download(trainer, files[0].id)).toEqual(pdf('Second').bytes);
  });

  test('an upload that drops after chunk 2 of 3 is no answer until it is resumed', async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const { id } = await homework({ questions });
    const { bytes, ...file } = pdf('x'.repeat(291));
    const assetId = await startUpload(ada, file, 300);
    const send = (from: number) => sendChunk(ada, assetId, from, bytes.subarray(from, from + 100));
    await send(0);
    await send(100);
    expect((await refusal(handIn(ada, id, [[assetId]]))).code).toBe('upload_unfinished');
    expect((await ownView(ada, id)).attempts).toMatchObject([{ submittedAt: null }]);

    await send(200);
    expect(await handIn(ada, id, [[assetId]])).toMatchObject({ attempt: 1, status: 'submitted' });
    expect(await download(trainer, assetId)).toEqual(bytes);
  });

  test("they are for their owner and the course's staff, and nobody else attaches them", async () => {
    const { admin, trainer, ada, ben, invite, homework } = await foundClass(url);
    const { id } = await homework({ questions });
    const assetId = await upload(ada, pdf('Mine'));
    await handIn(ada, id, [[assetId]]);
    const people = { admin, trainer, ada, ben, otherTrainer: await invite('trainer') };
    expect(await readersOf(assetId, people)).toEqual(['admin', 'trainer', 'ada']);
    expect((await refusal(save(ben, await draft(ben, id), [assetId]))).status).toBe(404);
  });
});

describe('files from the trainer', () => {
  test('an attachment is readable once the work opens, and only in the course', async () => {
    const { admin, trainer, ada, invite, homework } = await foundClass(url);
    const assetId = await upload(trainer, pdf('Brief'));
    const { id } = await homework({ attachmentIds: [assetId], opensAt: '2027-03-02T09:00:00Z' });
    const people = { admin, ada, outsider: await invite('participant') };
    expect(await readersOf(assetId, people)).toEqual(['admin']);
    expect((await ownView(ada, id)).attachments).toEqual([]);

    clock.advance({ days: 1 });
    expect(await readersOf(assetId, people)).toEqual(['admin', 'ada']);
    expect((await ownView(ada, id)).attachments).toMatchObject([{ id: assetId }]);
  });

  test("a timed exam's paper and images are readable only once its clock runs", async () => {
    const { trainer, ada, ben, exam } = await foundClass(url);
    const paper = await upload(trainer, pdf('Paper'));
    const imageAssetId = await upload(trainer, samplePng);
    const { id } = await exam({
      timeLimitMin: 30,
      attachmentIds: [paper],
      questions: [{ ...essay(), imageAssetId }],
    });
    await draft(ada, id);
    expect(await readersOf(paper, { ada, ben })).toEqual(['ada']);
    expect(await readersOf(imageAssetId, { ada, ben })).toEqual(['ada']);
  });

  test("a question's image must be an image that the trainer may read", async () => {
    const { trainer, ada, homework } = await foundClass(url);
    const withImage = (imageAssetId: string) =>
      refusal(homework({ questions: [{ ...essay(), imageAssetId }] }));
    expect((await withImage(await upload(trainer, pdf('Text')))).code).toBe('not_an_image');
    expect((await withImage(await upload(ada, samplePng))).code).toBe('not_found');
  });

  test('a feedback file reaches its one participant when the grade does', async () => {
    const { trainer, ada, ben, homework } = await foundClass(url);
    const { id } = await homework({ holdGrades: true });
    const feedbackAssetId = await upload(trainer, pdf('Notes'));
    await grade(trainer, await handIn(ada, id, ['Done']), [{ points: 7, feedbackAssetId }]);
    expect(await readersOf(feedbackAssetId, { ada, ben })).toEqual([]);
    await trainer.api.grading.release({ id });
    expect(await readersOf(feedbackAssetId, { ada, ben })).toEqual(['ada']);
  });
});

test('what a draft refers to is never cleared, even an image that has been edited out', async () => {
  const { trainer, ada, ben, homework } = await foundClass(url);
  const imageAssetId = await upload(trainer, samplePng);
  const { id } = await homework({ questions: [{ ...questions[0], imageAssetId }] });
  const page = await upload(ada, pdf('Page 1'));
  await draft(ada, id, [[page]]);
  await trainer.api.assessments.update({ id, questions });
  await draft(ben, id);

  clock.advance({ days: 5 });
  await runJobs();
  expect(await readersOf(page, { ada })).toEqual(['ada']);
  expect(await readersOf(imageAssetId, { ada, ben })).toEqual(['ada']);
});
