import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { endSession } from '../sessions/end.ts';
import { recordClosing, recordFocus } from './presence.ts';
import { changeRoom, inRoom, leaveRoom, post } from './seats.ts';

export const liveHandlers: Handlers<Contract['live']> = {
  async leave(_context, { caller, params, input, once }) {
    const visit = { caller, sessionId: params.id, visitId: input.visitId };
    await once((inside) =>
      changeRoom(inside, params.id, async () => {
        await recordFocus(inside, visit, input.focusedSeconds);
        await leaveRoom(inside, visit);
      }),
    );
  },

  async end(_context, { caller, params, once }) {
    const problem = new Problem('lesson_ended').document;
    await once(async (inside) => {
      await endSession(inside, caller, params.id);
      await changeRoom(inside, params.id, async () => {
        await recordClosing(inside, params.id);
        await post(inside, inRoom(params.id), { type: 'out', problem });
      });
    });
  },
};
