import type { RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { ParticipantAssessment, StaffAssessment } from '@lectern/core/contract/assessments';
import type { AnswerValue } from '@lectern/core/contract/questions';
import type { ParticipantSubmission, StaffSubmission } from '@lectern/core/contract/submissions';
import { only } from '../platform/database/queries.ts';
import { setExam, setHomework, type AssessmentFields } from '../scenario/homework.ts';
import type { Person } from '../scenario/people.ts';
import { enrol, foundSchool, publishCourse, type School } from '../scenario/school.ts';

interface HomeworkClass extends School {
  trainer: Person;
  courseId: string;
  ada: Person;
  ben: Person;
  /** Enrols so many more participants. */
  admit(count: number): Promise<Person[]>;
  homework(fields?: AssessmentFields): Promise<StaffAssessment>;
  exam(fields?: AssessmentFields): Promise<StaffAssessment>;
}

/** A new school with one course, its trainer and two participants. */
export async function foundClass(url: string): Promise<HomeworkClass> {
  const school = await foundSchool(url);
  const trainer = await school.invite('trainer', { name: 'Jonas' });
  const { id: courseId } = await publishCourse(trainer);
  async function seat(name: string): Promise<Person> {
    const participant = await school.invite('participant', { name });
    await enrol(participant, courseId);
    return participant;
  }
  return {
    ...school,
    trainer,
    courseId,
    ada: await seat('Ada'),
    ben: await seat('Ben'),
    admit: (count) => Promise.all(Array.from({ length: count }, (_, n) => seat(`Classmate ${n}`))),
    homework: (fields) => setHomework(trainer, courseId, fields),
    exam: (fields) => setExam(trainer, courseId, fields),
  };
}

type Save = RequestOf<Contract['submissions']['saveAnswer']>;

/** Autosaves an attempt's first answer, and gives what became of it. */
export async function save(
  { api }: Person,
  { id, questions }: ParticipantSubmission,
  value: AnswerValue,
  fields: Partial<Pick<Save, 'seq' | 'answeredAt'>> = {},
): Promise<string> {
  const questionId = only(questions).id;
  return (await api.submissions.saveAnswer({ id, questionId, value, seq: 1, ...fields })).state;
}

export async function ownView(owner: Person, id: string): Promise<ParticipantAssessment> {
  return (await owner.api.assessments.get({ id })) as ParticipantAssessment;
}

export async function ownAttempt(owner: Person, id: string): Promise<ParticipantSubmission> {
  return (await owner.api.submissions.get({ id })) as ParticipantSubmission;
}

export async function gradersCopy(grader: Person, id: string): Promise<StaffSubmission> {
  return (await grader.api.submissions.get({ id })) as StaffSubmission;
}

/** Each participant's standing and counting score, by name. */
export async function rosterOf({ api }: Person, id: string): Promise<Record<string, unknown[]>> {
  const { items } = await api.grading.roster({ id });
  return Object.fromEntries(items.map((entry) => [entry.name, [entry.standing, entry.scorePct]]));
}
