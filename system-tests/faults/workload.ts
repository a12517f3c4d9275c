import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import { isAxiosError } from 'axios';
import { chance } from '../../apps/server/src/demo/chance.ts';
import { essay, singleChoice } from '../../apps/server/src/scenario/homework.ts';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import { foundSchool, type School } from '../../apps/server/src/scenario/school.ts';
import { takeTransfers } from '../../apps/server/src/scenario/transfers.ts';
import { startUpload, type SampleFile } from '../../apps/server/src/scenario/uploads.ts';
import { finishUpload, makeFile } from './files.ts';
import type { Ledger } from './ledger.ts';
import * as steps from './steps.ts';
import { isOutage, problemCode, type Traffic } from './traffic.ts';

const BUYERS = steps.SEATS + 2;
const EXAM_QUESTIONS = 5;
export const HAND_IN_BYTES = 200_000;

export interface Centre extends School {
  paidBy: 'card' | 'transfer';
  buyers: Person[];
}

export interface Workload {
  /** Files whose upload was acknowledged, and courses, that no audit has looked at yet. */
  unchecked: {
    files: { uploader: Person; assetId: string; file: SampleFile }[];
    courses: { admin: Person; id: string }[];
  };
  /** Refusals and wrong replies that no fault excuses. */
  surprises: string[];
  start(): void;
  /** Lets everyone finish what they have begun. */
  pause(): Promise<void>;
}

export async function foundCentre(url: string, paidBy: Centre['paidBy']): Promise<Centre> {
  const school = await foundSchool(url, { name: `Academy of the ${paidBy}` });
  if (paidBy === 'transfer') await takeTransfers(school.admin);
  const buyers = await Promise.all(
    Array.from({ length: BUYERS }, () => school.invite('participant')),
  );
  return { ...school, paidBy, buyers };
}

/** In each centre, over and over: six people race for four seats, and those who get one study. */
export function createWorkload(
  centres: Centre[],
  { seed, ledger, traffic }: { seed: number; ledger: Ledger; traffic: Traffic },
): Workload {
  const unchecked: Workload['unchecked'] = { files: [], courses: [] };
  const surprises: string[] = [];
  const roll = (sides: number, ...about: (string | number)[]) =>
    Math.floor(chance(seed, ...about) * sides);
  let running: Promise<unknown> | undefined;
  let isPaused = true;
  let courseCount = 0;

  async function buy(story: string, centre: Centre, buyer: Person, admin: Person, course: string) {
    const { id } = await steps.holdSeat(ledger, buyer, course);
    if (centre.paidBy === 'transfer') {
      await buyer.api.enrollments.chooseTransfer({ id });
      return steps.confirmTransfer(ledger, admin, id);
    }
    if (roll(4, story, 'declined') === 0) await steps.haveCardDeclined(ledger, buyer, id);
    return steps.payByCard(ledger, buyer, id);
  }

  async function sitExam(story: string, student: Person, examId: string): Promise<void> {
    const attempt = await steps.startAttempt(ledger, student, examId);
    const values = attempt.questions.map((_question, index) => [roll(3, story, index)]);
    await steps.autosave(ledger, student, attempt, { values, seq: 1 });

    // Read back now, as a second save would hide the loss of the first.
    const { answers } = await student.api.submissions.get({ id: attempt.id });
    const saved = new Map(answers.map(({ questionId, value }) => [questionId, value]));
    assert.deepEqual(
      attempt.questions.map(({ id }) => saved.get(id)),
      values,
    );
    await steps.autosave(ledger, student, attempt, { values: [[0], [0]], seq: 2 });
    await steps.submit(ledger, student, attempt.id);
  }

  async function doHomework(story: string, student: Person, admin: Person, homeworkId: string) {
    const attempt = await steps.startAttempt(ledger, student, homeworkId);
    const file = makeFile(`${story}.pdf`, HAND_IN_BYTES);
    const assetId = await startUpload(student, file, HAND_IN_BYTES);
    await finishUpload(student, assetId, file);
    unchecked.files.push({ uploader: traffic.patient(student), assetId, file });

    await steps.autosave(ledger, student, attempt, { values: [story, [assetId]], seq: 1 });
    await steps.submit(ledger, student, attempt.id);
    for (const { id: questionId, order } of attempt.questions) {
      const points = roll(11, story, 'mark', order);
      await steps.mark(ledger, admin, { id: attempt.id, questionId, points });
    }
  }

  function noteSurprise(error: unknown): void {
    if (!isAxiosError(error)) return void surprises.push(String(error));
    const { config, response, message } = error;
    surprises.push(`${config?.method} ${config?.url}: ${inspect(response?.data ?? message)}`);
  }

  async function runCourse(centre: Centre): Promise<void> {
    const title = `Course ${++courseCount}`;
    const admin = traffic.patient(centre.admin);
    const id = await steps.offerCourse(ledger, admin, title);
    unchecked.courses.push({ admin, id });
    const examId = await steps.setWork(ledger, admin, id, {
      kind: 'exam',
      timeLimitMin: 120,
      questions: Array.from({ length: EXAM_QUESTIONS }, () => singleChoice()),
    });
    const homeworkId = await steps.setWork(ledger, admin, id, {
      kind: 'homework',
      questions: [essay(), { type: 'file', prompt: 'Add your table.', points: 10 }],
    });

    const stories = centre.buyers.map(async (buyer, place) => {
      const story = `${title} buyer ${place}`;
      const isHasty = roll(2, story, 'hasty') === 0;
      const connect = isHasty ? traffic.hasty : traffic.patient;
      const [student, staff] = [connect(buyer), connect(centre.admin)];
      try {
        await buy(story, centre, student, staff, id);
        // In either order, so that every kind of request is under way at any moment.
        const tasks = [
          () => sitExam(story, student, examId),
          () => doHomework(story, student, staff, homeworkId),
        ];
        for (const task of place % 2 ? tasks : tasks.reverse()) await task();
      } catch (error) {
        const isExcused = problemCode(error) === 'course_full' || (isHasty && isOutage(error));
        if (!isExcused) noteSurprise(error);
      }
    });
    await Promise.all(stories);
  }

  async function runCourses(centre: Centre): Promise<void> {
    while (!isPaused) await runCourse(centre);
  }

  return {
    unchecked,
    surprises,
    start() {
      isPaused = false;
      running ??= Promise.all(centres.map((centre) => runCourses(centre).catch(noteSurprise)));
    },
    async pause() {
      isPaused = true;
      await running;
      running = undefined;
    },
  };
}
