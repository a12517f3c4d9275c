import type { Contract } from '@lectern/core/contract';
import { setExam } from '../../../scenario/homework.ts';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';

function ofTheCourse({ trainer, course }: World): Attempt<{ courseId: string }> {
  return { owner: trainer, request: { courseId: course.id } };
}

function ofTheParticipant({ trainer, participant }: World): Attempt<{ id: string }> {
  return { owner: trainer, request: { id: participant.member.id } };
}

/** Without a course the sweep checks that a foreigner's report holds nothing of ours. */
function ofEverything({ admin }: World): Attempt<Record<string, never>> {
  return { owner: admin, request: {} };
}

export const reportCases: Cases<Contract['reports']> = {
  summary: ofEverything,
  attention: ofEverything,
  institution: ofEverything,
  enrollments: ofEverything,
  gradebook: ofTheCourse,
  attendance: ofTheCourse,
  assessments: ofTheCourse,
  outcomes: ofTheCourse,
  engagement: ofTheCourse,
  surveys: ofTheCourse,
  assessment: async ({ trainer, course }) => ({
    owner: trainer,
    request: { id: (await setExam(trainer, course.id)).id },
  }),
  item: async ({ trainer, course }) => ({
    owner: trainer,
    request: {
      id: (await trainer.api.materials.create({ id: course.id, title: 'Notes', body: 'Read me' }))
        .id,
    },
  }),
  member: ofTheParticipant,
  print: ofEverything,
  printMember: ofTheParticipant,
  myProgress: ({ participant }) => ({ owner: participant, request: {} }),
};
