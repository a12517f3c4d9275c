import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { members } from '../members/tables.ts';
import { isReachable } from '../messages/reach.ts';
import { deliveries } from '../messages/tables.ts';
import { notify, type Notice } from '../notices/notify.ts';

export interface Reminder extends Notice {
  key: string;
  recipients: string[];
}

/** A reminder stays current for hours. One query finds the few that someone has yet to get. */
export async function sendReminders(context: Context, current: Reminder[]): Promise<void> {
  const owed = JSON.stringify(current.map(({ key, recipients }) => ({ key, recipients })));
  const { rows } = await context.db.execute<{ key: string }>(sql`
    select owed.key from json_to_recordset(${owed}::json) as owed (key text, recipients uuid[])
    where exists (
      select from ${members}
      where ${members.id} = any(owed.recipients) and ${isReachable('inApp')} and not exists (
        select from ${deliveries}
        where ${deliveries.key} = owed.key and ${deliveries.memberId} = ${members.id}
      )
    )`);
  const unsent = new Set(rows.map(({ key }) => key));
  for (const reminder of current) {
    if (unsent.has(reminder.key)) await notify(context, reminder);
  }
}
