import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { endSession } from '../sessions/end.ts';
import { recordClosing, recordFocus } from './presence.ts';
import { leaveRoom, occupantsOf, putOut } from './rooms.ts';

export const liveHandlers: Handlers<Contract['live']> = {
  async leave(context, { caller, params, input, once }) {
    const visit = { caller, sessionId: params.id, visitId: input.visitId };
    await once(async (inside) => {
      await recordFocus(inside, visit, input.focusedSeconds);
      await leaveRoom(inside, visit);
    });
  },

  async end(context, { caller, params, once }) {
    await once(async (inside) => {
      await endSession(inside, caller, params.id);
      await recordClosing(inside, params.id);
    });
    for (const { socket } of occupantsOf(params.id)) putOut(socket, new Problem('lesson_ended'));
  },
};
