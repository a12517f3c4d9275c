import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { markAttendance, readRegister } from './register.ts';

export const attendanceHandlers: Handlers<Contract['attendance']> = {
  get: (context, { caller, params }) => readRegister(context, caller, params.id),

  async mark(context, { caller, params, input, once }) {
    await once((inside) => markAttendance(inside, caller, params.id, input));
    return readRegister(context, caller, params.id);
  },
};
