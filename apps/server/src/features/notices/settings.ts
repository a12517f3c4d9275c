import { noticeKinds, type NoticeKind, type NoticeSetting } from '@lectern/core/contract/notices';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { hasChanges, prepared } from '../../platform/database/queries.ts';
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

/** For a query that has `institutions` in it. */
export function isSwitchedOn(kind: NoticeKind): SQL<boolean> {
  const stored = sql`select ${noticeSettings.isOn} from ${noticeSettings}
    where ${noticeSettings.institutionId} = ${institutions.id} and ${noticeSettings.kind} = ${kind}`;
  return sql`coalesce((${stored}), ${DEFAULTS.isOn})`;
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
