import type { Contract } from '@lectern/core/contract';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

function firstSession({ course }: World): string {
  return course.sessions[0]?.id ?? '';
}

export const attendanceCases: Cases<Contract['attendance']> = {
  get: (world) => ({ owner: world.trainer, request: { id: firstSession(world) } }),
  mark: (world) => ({
    owner: world.trainer,
    request: {
      id: firstSession(world),
      marks: [{ memberId: world.participant.member.id, status: 'late' }],
    },
  }),
};
