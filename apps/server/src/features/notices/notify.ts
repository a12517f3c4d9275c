import type { NoticeKind } from '@lectern/core/contract/notices';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only, prepared } from '../../platform/database/queries.ts';
import { institutions } from '../institutions/tables.ts';
import { queueMessage, type NewMessage } from '../messages/queue.ts';
import { channelsFor } from './settings.ts';

export interface Notice extends Omit<NewMessage, 'kind' | 'channels' | 'authorId'> {
  kind: NoticeKind;
}

const findChannels = prepared<Pick<Notice, 'institutionId' | 'kind'>>()((db, notice) =>
  db
    .select({ channels: channelsFor(notice.kind) })
    .from(institutions)
    .where(eq(institutions.id, notice.institutionId)),
);

/** Queues a notice in the caller's transaction, on the channels that its institution has chosen. */
export async function notify(context: Context, notice: Notice): Promise<void> {
  const { channels } = only(await findChannels(context.db, notice));
  await queueMessage(context, { ...notice, channels });
}
