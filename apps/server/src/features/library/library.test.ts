import { describe, expect, test } from 'vitest';
import { draft, essay, setHomework, singleChoice } from '../../scenario/homework.ts';
import { saveRubric } from '../../scenario/library.ts';
import { foundSchool, publishCourse } from '../../scenario/school.ts';
import { upload } from '../../scenario/uploads.ts';
import { outcomesOf, refusal, serverForTests } from '../../testing/api-tests.ts';
import { foundClass } from '../../testing/homework-class.ts';
import { samplePng } from '../../testing/sample-files.ts';

const { url } = await serverForTests();

const titlesOf = ({ items }) => items.map(({ title }) => title);
const promptsOf = ({ items }) => items.map(({ question }) => question.prompt);
const ask = (prompt, outcomeTag = null) => ({ ...essay(), prompt, outcomeTag });

describe('rubrics', () => {
  test("colleagues find them by name, page by page, and other institutions don't", async () => {
    const { admin, invite } = await foundSchool(url);
    const { library } = (await invite('trainer')).api;
    for (const title of ['Talk', 'essay', '100% recall']) await saveRubric(admin, title);
    await saveRubric((await foundSchool(url)).admin, 'Essay');

    const first = await library.rubrics({ limit: 2 });
    expect(titlesOf(first)).toEqual(['100% recall', 'essay']);
    expect(titlesOf(await library.rubrics({ cursor: first.nextCursor }))).toEqual(['Talk']);
    expect(titlesOf(await library.rubrics({ search: '%' }))).toEqual(['100% recall']);
  });

  test('a name is used once, whatever its case, even by two at the same moment', async () => {
    const { admin } = await foundSchool(url);
    const saves = ['Essay', ' essay '].map((title) => saveRubric(admin, title));
    expect(await outcomesOf(saves)).toMatchObject({ rubric_name_taken: 1 });
    expect((await admin.api.library.rubrics({})).items).toHaveLength(1);
  });

  test('its author or an admin deletes one, and a question keeps its copy', async () => {
    const { admin, trainer, homework } = await foundClass(url);
    const admins = await saveRubric(admin, 'Talk');
    const { id, criteria } = await saveRubric(trainer, 'Essay');
    const set = await homework({ questions: [{ ...essay(), rubric: criteria }] });

    const refused = await refusal(trainer.api.library.removeRubric({ id: admins.id }));
    expect(refused.code).toBe('not_found');
    await admin.api.library.removeRubric({ id });
    expect((await trainer.api.library.rubrics({})).items).toMatchObject([
      { title: 'Talk', canDelete: false },
    ]);
    expect((await trainer.api.assessments.get({ id: set.id })).questions[0].rubric).toEqual(
      criteria,
    );
  });
});

describe('finding questions', () => {
  test("only today's questions of my own courses' kept assessments are found", async () => {
    const { admin, trainer, ada, homework } = await foundClass(url);
    const edited = await homework({ title: 'A', questions: [ask('Old')] });
    await draft(ada, edited.id);
    await trainer.api.assessments.update({ id: edited.id, questions: [ask('New')] });
    const deleted = await homework({ questions: [ask('Deleted')] });
    await trainer.api.syllabus.removeItem({ id: deleted.id });
    await setHomework(admin, (await publishCourse(admin)).id, { questions: [ask('Not mine')] });

    const { library } = trainer.api;
    expect(promptsOf(await library.questions({}))).toEqual(['New']);
    expect(promptsOf(await admin.api.library.questions({}))).toEqual(['New', 'Not mine']);
    expect(promptsOf(await library.questions({ exceptIn: edited.id }))).toEqual([]);
    expect(promptsOf(await library.questions({ inSurveys: true, search: 'CLEAR' }))).toEqual([
      'How clear was the teaching?',
    ]);
  });

  test('a search reads tags and titles, and pages keep the order', async () => {
    const { trainer, homework } = await foundClass(url);
    const prompts = Array.from({ length: 12 }, (_, index) => `Step ${index}`);
    await homework({ title: 'Joins', questions: prompts.map((prompt) => ask(prompt)) });
    await homework({ title: 'Charts', questions: [ask('Tagged', 'Outer joins'), ask('Other')] });

    const { library } = trainer.api;
    const first = await library.questions({ search: 'joins', limit: 5 });
    const rest = await library.questions({ search: 'joins', cursor: first.nextCursor });
    expect([...promptsOf(first), ...promptsOf(rest)]).toEqual(['Tagged', ...prompts]);
  });

  test("a found question goes into another assessment with its key and a colleague's image", async () => {
    const { admin, trainer, courseId, homework } = await foundClass(url);
    const imageAssetId = await upload(admin, samplePng);
    await setHomework(admin, courseId, { questions: [{ ...singleChoice(3), imageAssetId }] });

    const [{ question }] = (await trainer.api.library.questions({})).items;
    const { questions } = await homework({ questions: [{ ...question, id: undefined }] });
    expect(questions).toMatchObject([{ correct: [0], points: 3, imageAssetId }]);
  });

  test('tags in use are listed once each, the most used first', async () => {
    const { trainer, courseId, homework } = await foundClass(url);
    const tags = ['Charts', 'Joins', 'joins ', 'Joins', null];
    await homework({ questions: tags.map((tag) => ask('Why?', tag)) });
    const { items } = await trainer.api.library.outcomeTags({ id: courseId });
    expect(items).toEqual(['Joins', 'Charts']);
  });
});
