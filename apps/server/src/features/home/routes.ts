import type { Contract } from '@lectern/core/contract';
import { isStaff } from '@lectern/core/contract/route';
import type { Handlers } from '../../platform/http/router.ts';
import { readParticipantHome } from './participant-home.ts';
import { readStaffHome } from './staff-home.ts';

export const homeHandlers: Handlers<Contract['home']> = {
  get: (context, { caller }) =>
    isStaff(caller.role) ? readStaffHome(context, caller) : readParticipantHome(context, caller),
};
