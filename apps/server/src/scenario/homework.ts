import type { RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { StaffAssessment } from '@lectern/core/contract/assessments';
import type { AnswerValue } from '@lectern/core/contract/questions';
import type { ParticipantSubmission, StaffSubmission } from '@lectern/core/contract/submissions';
import type { Person } from './people.ts';

export type AssessmentFields = Partial<Omit<RequestOf<Contract['assessments']['create']>, 'id'>>;
export type WrittenQuestion = NonNullable<AssessmentFields['questions']>[number];

/** Points, or everything that a mark can hold. */
export type GivenMark = number | Omit<RequestOf<Contract['grading']['mark']>, 'id' | 'questionId'>;

export function essay(points = 10): WrittenQuestion {
  return { type: 'text', prompt: 'What does the table show?', points };
}

/** Its first option is the right one. */
export function singleChoice(points = 1): WrittenQuestion {
  const options = ['The median', 'The mean', 'The range'];
  return { type: 'single', prompt: 'Which resists outliers?', options, correct: [0], points };
}

/** Open at once. Unless the fields say otherwise, it asks for one essay worth 10 points. */
export function setHomework(
  { api }: Person,
  courseId: string,
  fields: AssessmentFields = {},
): Promise<StaffAssessment> {
  return api.assessments.create({
    id: courseId,
    kind: 'homework',
    title: 'Read a table',
    status: 'open',
    questions: [essay()],
    ...fields,
  });
}

/** Open at once. Unless the fields say otherwise, it asks one `singleChoice`. */
export function setExam(
  trainer: Person,
  courseId: string,
  fields: AssessmentFields = {},
): Promise<StaffAssessment> {
  const exam = { title: 'Mid-course exam', questions: [singleChoice()] };
  return setHomework(trainer, courseId, { kind: 'exam', ...exam, ...fields });
}

/** Starts or resumes an attempt and answers its questions in order. Gives it as it was started. */
export async function draft(
  { api }: Person,
  assessmentId: string,
  values: (AnswerValue | undefined)[] = [],
): Promise<ParticipantSubmission> {
  const attempt = await api.submissions.start({ id: assessmentId });
  const seq = Math.max(0, ...attempt.answers.map((answer) => answer.seq)) + 1;
  for (const [index, { id: questionId }] of attempt.questions.entries()) {
    const value = values[index];
    if (value === undefined) continue;
    await api.submissions.saveAnswer({ id: attempt.id, questionId, value, seq });
  }
  return attempt;
}

export async function handIn(
  participant: Person,
  assessmentId: string,
  values: (AnswerValue | undefined)[] = [],
): Promise<ParticipantSubmission> {
  const { id } = await draft(participant, assessmentId, values);
  return participant.api.submissions.submit({ id });
}

/** Marks a hand-in's answers in order, passing over those that are given no mark. */
export async function grade(
  { api }: Person,
  { id, questions }: { id: string; questions: { id: string }[] },
  marks: (GivenMark | undefined)[],
): Promise<StaffSubmission> {
  let graded: StaffSubmission | undefined;
  for (const [index, { id: questionId }] of questions.entries()) {
    const mark = marks[index];
    if (mark === undefined) continue;
    const fields = typeof mark === 'number' ? { points: mark } : mark;
    graded = await api.grading.mark({ id, questionId, ...fields });
  }
  if (!graded) throw new Error('Give at least one mark.');
  return graded;
}
