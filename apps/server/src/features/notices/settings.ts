import type { ChannelName } from '@lectern/core/contract/messages';
import { noticeKinds, type NoticeKind, type NoticeSetting } from '@lectern/core/contract/notices';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { hasChanges, prepared, scalar } from '../../platform/database/queries.ts';
import { institutions } from '../institutions/tables.ts';
import { noticeSettings } from './tables.ts';

/** Each SMS costs the institution money, so none goes out until an admin asks for it. */
const DEFAULTS = { isOn: true, bySms: false };

const findChanged = prepared<{ institutionId: string }>()((db, { institutionId }) =>
  db.select().from(noticeSettings).where(eq(noticeSettings.institutionId, institutionId)),
);

export async function listSettings(
  { db }: Context,
  institutionId: string,
): Promise<NoticeSetting[]> {
  const changed = await findChanged(db, { institutionId });
  return noticeKinds.map(
    (kind) => changed.find((setting) => setting.kind === kind) ?? { kind, ...DEFAULTS },
  );
}

function chosen(setting: keyof typeof DEFAULTS, kind: NoticeKind | Placeholder): SQL<boolean> {
  const stored = sql`select ${noticeSettings[setting]} from ${noticeSettings}
    where ${noticeSettings.institutionId} = ${institutions.id} and ${noticeSettings.kind} = ${kind}`;
  return sql`coalesce((${stored}), ${DEFAULTS[setting]})`;
}

/** For a query that has `institutions` in it. */
export function isSwitchedOn(kind: NoticeKind): SQL<boolean> {
  return chosen('isOn', kind);
}

/** The channels that a kind of notice takes, for a query that has `institutions` in it. */
export function channelsFor(kind: Placeholder): SQL<ChannelName[]> {
  return scalar(sql`case when not ${chosen('isOn', kind)} then json_build_array()
    when ${chosen('bySms', kind)} then '["inApp", "email", "sms"]'
    else '["inApp", "email"]' end`);
}

export async function updateSetting(
  { db }: Context,
  { institutionId }: Caller,
  { kind, ...changes }: Partial<NoticeSetting> & { kind: NoticeKind },
): Promise<void> {
  if (!hasChanges(changes)) return;
  await db
    .insert(noticeSettings)
    .values({ institutionId, kind, ...DEFAULTS, ...changes })
    .onConflictDoUpdate({
      target: [noticeSettings.institutionId, noticeSettings.kind],
      set: changes,
    });
}
