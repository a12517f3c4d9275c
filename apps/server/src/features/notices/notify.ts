import type { NoticeKind } from '@lectern/core/contract/notices';
import type { Context } from '../../platform/context.ts';
import { queueMessage, type NewMessage } from '../messages/queue.ts';
import { listSettings } from './settings.ts';

export interface Notice extends Omit<NewMessage, 'kind' | 'channels' | 'authorId'> {
  kind: NoticeKind;
}

/** Queues a notice in the caller's transaction, on the channels that its institution has chosen. */
export async function notify(context: Context, notice: Notice): Promise<void> {
  const settings = await listSettings(context, notice.institutionId);
  const setting = settings.find(({ kind }) => kind === notice.kind);
  if (!setting?.isOn) return;
  await queueMessage(context, {
    ...notice,
    channels: setting.bySms ? ['inApp', 'email', 'sms'] : ['inApp', 'email'],
  });
}
