import type { Contract } from '@lectern/core/contract';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';

const VIDEO = 'https://videos.example.com/lesson.mp4';

/** A classmate may make the same request, and reaches only their own progress by it. */
async function ownRecording({
  trainer,
  participant,
  course,
}: World): Promise<Attempt<{ id: string }>> {
  const recording = { id: course.id, type: 'archive', videoUrl: VIDEO } as const;
  const { id } = await trainer.api.sessions.create(recording);
  return { owner: participant, request: { id }, sharedWith: ['classmate'] };
}

export const progressCases: Cases<Contract['progress']> = {
  mine: ({ participant }) => ({ owner: participant, request: {} }),
  get: ownRecording,
  open: ownRecording,
  async watch(world) {
    const attempt = await ownRecording(world);
    const { id } = attempt.request;
    return {
      ...attempt,
      request: { id, source: VIDEO, durationSec: 60, positionSec: 9, played: [[0, 9]] },
    };
  },
};
