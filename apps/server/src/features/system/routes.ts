import type { Contract } from '@lectern/core/contract';
import { sql } from 'drizzle-orm';
import type { Handlers } from '../../platform/http/router.ts';
import { describeApi } from './openapi.ts';

let description: string | undefined;

export const systemHandlers: Handlers<Contract['system']> = {
  async health({ db }) {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  },

  async openApi(_context, { response }) {
    description ??= JSON.stringify(describeApi());
    response.type('json').send(description);
  },
};
