import { randomBytes } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { draft, essay, handIn, singleChoice } from '../../scenario/homework.ts';
import { enrol } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';
import { samplePdf, samplePng } from '../../testing/sample-files.ts';

const { url } = await serverForTests();

const pages = { type: 'file', prompt: 'Attach your work.' } as const;

async function download({ http }, id) {
  const reply = await http.get(`/assessments/${id}/hand-ins.zip`, { responseType: 'arraybuffer' });
  return { headers: reply.headers, files: unzipSync(new Uint8Array(reply.data)) };
}

test('the ZIP holds a folder per person, with their files and answers, and no drafts', async () => {
  const { trainer, ada, ben, homework } = await foundClass(url);
  const { id } = await homework({ title: 'Ödev 1', questions: [pages, essay(), singleChoice()] });
  const large = { name: 'data.bin', type: 'application/octet-stream', bytes: randomBytes(900_000) };
  const named = { ...samplePdf, name: "Şule'nin ödevi 作业.pdf" };
  await handIn(ada, id, [
    [await upload(ada, named), await upload(ada, large)],
    'Satış arttı.',
    [1],
  ]);
  await draft(ben, id, [[await upload(ben, samplePng)], 'Not yet']);

  const { headers, files } = await download(trainer, id);

  expect(headers['content-disposition']).toContain("UTF-8''%C3%96dev%201.zip");
  expect(Object.keys(files)).toEqual(['Ada/answers.txt', `Ada/${named.name}`, 'Ada/data.bin']);
  expect(named.bytes.equals(files[`Ada/${named.name}`])).toBe(true);
  expect(large.bytes.equals(files['Ada/data.bin'])).toBe(true);
  expect(strFromU8(files['Ada/answers.txt'])).toBe(
    `1. Attach your work.\n\n${named.name}\ndata.bin\n\n` +
      '2. What does the table show?\n\nSatış arttı.\n\n' +
      '3. Which resists outliers?\n\nThe mean\n',
  );
});

test('names are made safe and unique, and each attempt has its folder', async () => {
  const { trainer, ada, homework, invite, courseId } = await foundClass(url);
  const { id } = await homework({ questions: [pages], attemptsAllowed: 2 });
  for (const name of ['../Kim', '../Kim', 'CON']) {
    const person = await invite('participant', { name });
    await enrol(person, courseId);
    await handIn(person, id);
  }
  const fileIds = [];
  for (const name of [
    'Page.png',
    'page.png',
    'answers.txt',
    'a:b?.png',
    `${'作'.repeat(80)}.png`,
  ]) {
    fileIds.push(await upload(ada, { ...samplePng, name }));
  }
  await handIn(ada, id, [fileIds]);
  await handIn(ada, id, [[]]);

  expect(Object.keys((await download(trainer, id)).files).sort()).toEqual([
    '.._Kim (2)/answers.txt',
    '.._Kim/answers.txt',
    'Ada/Attempt 1/Page.png',
    'Ada/Attempt 1/a_b_.png',
    'Ada/Attempt 1/answers (2).txt',
    'Ada/Attempt 1/answers.txt',
    'Ada/Attempt 1/page (2).png',
    `Ada/Attempt 1/${'作'.repeat(55)}.png`,
    'Ada/Attempt 2/answers.txt',
    '_/answers.txt',
  ]);
});

test('a class larger than one batch is complete', async () => {
  const { trainer, homework, admit } = await foundClass(url);
  const { id } = await homework({ attemptsAllowed: 5 });
  for (const person of await admit(6)) {
    for (const round of [1, 2, 3, 4, 5])
      await handIn(person, id, [`${person.member.name}/${round}`]);
  }

  const { files } = await download(trainer, id);

  expect(Object.keys(files)).toHaveLength(30);
  expect(strFromU8(files['Classmate 5/Attempt 5/answers.txt'])).toContain('Classmate 5/5');
});

test("a survey's answers cannot be downloaded by person", async () => {
  const { trainer, ada, homework } = await foundClass(url);
  const { id } = await homework({ kind: 'survey' });
  await handIn(ada, id, ['Too fast.']);

  await expect(download(trainer, id)).rejects.toMatchObject({ status: 404 });
});
