import { Readable } from 'node:stream';
import type { AnswerValue, Question } from '@lectern/core/contract/questions';
import { fileIdsIn } from '@lectern/core/rules/answers';
import { groupBy } from '@lectern/core/rules/lists';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inBatches } from '../../platform/database/batches.ts';
import { listQuestions } from '../assessments/questions.ts';
import { assets } from '../assets/tables.ts';
import { members } from '../members/tables.ts';
import { listAnswers } from '../submissions/score.ts';
import { answerFiles, isHandedIn, submissions, type AnswerRow } from '../submissions/tables.ts';
import { folderNames, type ZipEntry } from './zip.ts';

/** How many hand-ins' answers are in memory at once. */
const BATCH = 25;

interface HandIn {
  id: string;
  edition: number;
  folder: string;
  modifiedAt: Date;
}

/** A folder per person, with one inside it per attempt if they made several. */
async function listHandIns({ db }: Context, assessmentId: string): Promise<HandIn[]> {
  const rows = await db
    .select({ attempt: submissions, name: members.name })
    .from(submissions)
    .innerJoin(members, eq(members.id, submissions.memberId))
    .where(
      and(
        eq(submissions.assessmentId, assessmentId),
        isHandedIn,
        ne(submissions.source, 'missing'),
      ),
    )
    .orderBy(sql`lower(${members.name})`, members.id, submissions.attempt);

  const names = folderNames();
  return [...groupBy(rows, ({ attempt }) => attempt.memberId).values()].flatMap((own) => {
    const folder = names.forFolder(own[0]?.name ?? '');
    return own.map(({ attempt: { id, edition, attempt, startedAt, submittedAt } }) => ({
      id,
      edition,
      folder: own.length > 1 ? `${folder}/Attempt ${attempt}` : folder,
      modifiedAt: submittedAt ?? startedAt,
    }));
  });
}

async function listFilenames({ db }: Context, ids: string[]): Promise<Map<string, string>> {
  const files = await db
    .select({ id: assets.id, filename: assets.filename })
    .from(answerFiles)
    .innerJoin(assets, eq(assets.id, answerFiles.assetId))
    .where(inArray(answerFiles.submissionId, ids));
  return new Map(files.map(({ id, filename }) => [id, filename]));
}

function asText(question: Question, value: AnswerValue, files: Map<string, string>): string {
  if (!Array.isArray(value)) return String(value ?? '');
  return value
    .map((pick) => (typeof pick === 'number' ? question.options[pick] : files.get(pick)))
    .join('\n');
}

function entriesOf(
  { adapters }: Context,
  { folder, modifiedAt }: HandIn,
  paper: { questions: Question[]; answers: AnswerRow[]; filenames: Map<string, string> },
): ZipEntry[] {
  const values = new Map(paper.answers.map(({ questionId, value }) => [questionId, value]));
  const names = folderNames();
  const sheetName = names.forFile('answers.txt');
  const fileIds = new Set(paper.questions.flatMap(({ id }) => fileIdsIn(values.get(id))));
  const files = new Map(
    [...fileIds].map((id) => [id, names.forFile(paper.filenames.get(id) ?? id)]),
  );
  const sheet = paper.questions.map((question, index) => {
    const answer = asText(question, values.get(question.id) ?? null, files);
    return `${index + 1}. ${question.prompt}\n\n${answer}\n`;
  });

  return [
    { path: `${folder}/${sheetName}`, modifiedAt, open: () => Readable.from(sheet.join('\n')) },
    ...[...files].map(([id, name]) => ({
      path: `${folder}/${name}`,
      modifiedAt,
      open: () => adapters.storage.stream(id),
    })),
  ];
}

/** Every hand-in's files, and its other answers as a text file. Drafts are left out. */
export async function* handInFiles(
  context: Context,
  assessmentId: string,
): AsyncGenerator<ZipEntry> {
  const handIns = await listHandIns(context, assessmentId);
  const editions = new Map<number, Question[]>();
  for (const edition of new Set(handIns.map((handIn) => handIn.edition))) {
    editions.set(edition, await listQuestions(context, assessmentId, edition));
  }

  for (const batch of inBatches(handIns, BATCH)) {
    const ids = batch.map(({ id }) => id);
    const answers = groupBy(await listAnswers(context, ids), (answer) => answer.submissionId);
    const filenames = await listFilenames(context, ids);
    for (const handIn of batch) {
      yield* entriesOf(context, handIn, {
        questions: editions.get(handIn.edition) ?? [],
        answers: answers.get(handIn.id) ?? [],
        filenames,
      });
    }
  }
}
