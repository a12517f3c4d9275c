import type { ChannelName, OutsideChannel, Reach } from '@lectern/core/contract/messages';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only, type Bindable } from '../../platform/database/queries.ts';
import { members } from '../members/tables.ts';

// Whom a channel reaches. Each condition is for a query that has `members` in it.

/** Member ids, or a query that selects one column of them. Repeats do no harm. */
type Recipients = readonly string[] | SQLWrapper;

export interface Addressing {
  institutionId: string;
  channels: readonly ChannelName[];
  recipients: Recipients;
}

const isOn = { inApp: sql`true`, email: members.notifyEmail, sms: members.notifySms };
const address = { inApp: members.id, email: members.email, sms: members.phone };
const isPresent = sql`${members.active} and ${members.deletedAt} is null`;
/** Someone whom staff have only listed hears nothing until they are invited. */
const isInvited = sql`(${members.userId} is not null or ${members.invitedAt} is not null)`;

export function isAddressed({
  institutionId,
  recipients,
}: Bindable<Omit<Addressing, 'channels'>>): SQL {
  const ids =
    'getSQL' in recipients ? recipients : sql`select unnest(${sql.param(recipients)}::uuid[])`;
  return sql`${eq(members.institutionId, institutionId)} and ${isPresent} and ${members.id} in (${ids.getSQL()})`;
}

export function isReachable(channel: ChannelName): SQL {
  return sql`${isPresent} and ${isInvited} and ${isOn[channel]} and ${address[channel]} is not null`;
}

export function addressOn(channel: OutsideChannel): SQL<string | null> {
  return sql`case when ${isReachable(channel)} then ${address[channel]} end`;
}

function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})::int`;
}

export async function measureReach({ db }: Context, addressing: Addressing): Promise<Reach[]> {
  const reach: Reach[] = [];
  for (const channel of addressing.channels) {
    const counts = await db
      .select({
        reached: countWhere(isReachable(channel)),
        switchedOff: countWhere(sql`not ${isOn[channel]}`),
        noAddress: countWhere(sql`${isOn[channel]} and ${address[channel]} is null`),
        notInvited: countWhere(sql`not ${isInvited} and ${address[channel]} is not null`),
      })
      .from(members)
      .where(isAddressed(addressing));
    reach.push({ channel, ...only(counts) });
  }
  return reach;
}
