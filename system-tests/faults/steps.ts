import assert from 'node:assert/strict';
import { testCards, type EnrollmentDetail } from '@lectern/core/contract/enrollments';
import type { AnswerValue } from '@lectern/core/contract/questions';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import { only } from '../../apps/server/src/platform/database/queries.ts';
import { setHomework, type AssessmentFields } from '../../apps/server/src/scenario/homework.ts';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import { pay, publishCourse } from '../../apps/server/src/scenario/school.ts';
import type { Ledger } from './ledger.ts';
import { problemCode } from './traffic.ts';

// What people do, each step entered in the ledger under the key that stored.ts reads back.

export const PRICE_MINOR = 4900;
export const SEATS = 4;
const MONTH_MS = 30 * 86_400_000;

export async function offerCourse(ledger: Ledger, admin: Person, title: string): Promise<string> {
  const fields = { title, priceMinor: PRICE_MINOR, capacity: SEATS };
  const startsAt = new Date(Date.now() + MONTH_MS).toISOString();
  const course = await ledger.write({ key: `course ${title}`, value: 'published' }, () =>
    publishCourse(admin, fields, startsAt),
  );
  return course.id;
}

export async function setWork(
  ledger: Ledger,
  admin: Person,
  courseId: string,
  fields: AssessmentFields & { kind: 'exam' | 'homework' },
): Promise<string> {
  // With attempts to spare, a start that ran twice could show as a second one.
  const work = await ledger.write({ key: `work ${courseId} ${fields.kind}`, value: 'set' }, () =>
    setHomework(admin, courseId, { attemptsAllowed: 3, ...fields }),
  );
  return work.id;
}

export function holdSeat(
  ledger: Ledger,
  { api, member }: Person,
  courseId: string,
): Promise<EnrollmentDetail> {
  return ledger.write({ key: `seat ${courseId} ${member.id}`, value: 'taken' }, () =>
    api.enrollments.enrol({ id: courseId }),
  );
}

export async function payByCard(
  ledger: Ledger,
  buyer: Person,
  id: string,
  cardNumber: string = testCards.succeeds,
): Promise<void> {
  const fact = { key: `payment ${id}`, value: `card ${PRICE_MINOR}` };
  await ledger.write(fact, () => pay(buyer, id, cardNumber));
}

export async function haveCardDeclined(ledger: Ledger, buyer: Person, id: string): Promise<void> {
  try {
    await payByCard(ledger, buyer, id, testCards.declined);
  } catch (error) {
    if (problemCode(error) === 'card_declined') return;
    throw error;
  }
  assert.fail('A bad card was accepted.');
}

export async function confirmTransfer(ledger: Ledger, { api }: Person, id: string): Promise<void> {
  const sale = await ledger.write({ key: `payment ${id}`, value: `transfer ${PRICE_MINOR}` }, () =>
    api.sales.confirm({ id, method: 'transfer' }),
  );
  ledger.witness({ key: `receipt ${id}`, value: String(sale.receiptNumber) });
}

export function startAttempt(
  ledger: Ledger,
  { api, member }: Person,
  workId: string,
): Promise<ParticipantSubmission> {
  return ledger.write({ key: `attempt ${workId} ${member.id}`, value: '1' }, () =>
    api.submissions.start({ id: workId }),
  );
}

/** Saves the values to the attempt's questions, in order. */
export async function autosave(
  ledger: Ledger,
  { api }: Person,
  { id, questions }: ParticipantSubmission,
  { values, seq }: { values: AnswerValue[]; seq: number },
): Promise<void> {
  for (const [index, value] of values.entries()) {
    const questionId = only(questions.slice(index)).id;
    const fact = { key: `answer ${id} ${questionId}`, value: JSON.stringify(value) };
    const { state } = await ledger.write(fact, () =>
      api.submissions.saveAnswer({ id, questionId, value, seq }),
    );
    assert.equal(state, 'saved');
  }
}

export async function submit(ledger: Ledger, { api }: Person, id: string): Promise<void> {
  await ledger.write({ key: `hand-in ${id}`, value: 'in' }, () => api.submissions.submit({ id }));
}

export async function mark(
  ledger: Ledger,
  { api }: Person,
  given: { id: string; questionId: string; points: number },
): Promise<void> {
  const fact = { key: `mark ${given.id} ${given.questionId}`, value: String(given.points) };
  await ledger.write(fact, () => api.grading.mark(given));
}
