import type { InboxEntry } from '@lectern/core/contract/messages';
import { api } from '@/platform/api';
import { useAction } from '@/platform/actions';
import { useFormat } from '@/platform/format';
import { isOnline } from '@/platform/network';
import { joinDetails } from '@/ui/join-details';

export function useEntry(entry: InboxEntry): { byline: string; markRead: () => void } {
  const format = useFormat();
  const { run } = useAction(api.messages.markRead);
  return {
    byline: joinDetails(entry.authorName, format.dateTime(entry.createdAt)),
    markRead() {
      if (!entry.isRead && isOnline()) void run({ id: entry.id });
    },
  };
}
