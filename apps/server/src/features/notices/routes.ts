import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { listSettings, updateSetting } from './settings.ts';

export const noticeHandlers: Handlers<Contract['notices']> = {
  async settings(context, { caller }) {
    return { items: await listSettings(context, caller.institutionId) };
  },

  async update(context, { caller, input }) {
    await updateSetting(context, caller, input);
    return { items: await listSettings(context, caller.institutionId) };
  },
};
