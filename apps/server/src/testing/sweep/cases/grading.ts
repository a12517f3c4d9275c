import type { Contract } from '@lectern/core/contract';
import { only } from '../../../platform/database/queries.ts';
import { grade, handIn, type AssessmentFields } from '../../../scenario/homework.ts';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';
import { newHomework } from './assessments.ts';

export async function newHandIn(
  world: World,
  fields?: AssessmentFields,
): ReturnType<typeof handIn> {
  return handIn(world.participant, await newHomework(world, fields), ['Sales rose.']);
}

async function acrossCourses(world: World): Promise<Attempt<Record<string, never>>> {
  await newHandIn(world);
  return { owner: world.trainer, request: {} };
}

async function onHandIn(world: World): Promise<Attempt<{ id: string }>> {
  return { owner: world.trainer, request: { id: (await newHandIn(world)).id } };
}

async function onOverdueHomework(world: World): Promise<Attempt<{ id: string }>> {
  const { assessmentId } = await newHandIn(world, { dueAt: '2027-01-01T12:00:00Z' });
  return { owner: world.trainer, request: { id: assessmentId } };
}

async function onParticipant(world: World): Promise<Attempt<{ id: string; memberId: string }>> {
  const request = { id: await newHomework(world), memberId: world.participant.member.id };
  return { owner: world.trainer, request };
}

export const gradingCases: Cases<Contract['grading']> = {
  queue: acrossCourses,
  workload: acrossCourses,
  roster: onOverdueHomework,
  async mark(world) {
    const { id, questions } = await newHandIn(world);
    return { owner: world.trainer, request: { id, questionId: only(questions).id, points: 7 } };
  },
  returnWork: onHandIn,
  async waivePenalty(world) {
    const { owner, request } = await onHandIn(world);
    return { owner, request: { ...request, waived: true } };
  },
  acceptLateAnswers: onHandIn,
  async release(world) {
    const work = await newHandIn(world, { holdGrades: true });
    await grade(world.trainer, work, [7]);
    return { owner: world.trainer, request: { id: work.assessmentId } };
  },
  async setAllowance(world) {
    const { owner, request } = await onParticipant(world);
    return { owner, request: { ...request, excused: true } };
  },
  recordOnPaper: onParticipant,
  history: onParticipant,
  zeroMissing: onOverdueHomework,
  regrade: onOverdueHomework,
  downloadHandIns: onOverdueHomework,
  savedComments: ({ trainer }) => ({ owner: trainer, request: {} }),
  saveComment: ({ trainer }) => ({ owner: trainer, request: { body: 'Well argued.' } }),
  async deleteSavedComment({ trainer }) {
    const { id } = await trainer.api.grading.saveComment({ body: 'Show your steps.' });
    return { owner: trainer, request: { id } };
  },
};
