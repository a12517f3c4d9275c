import type { NoticeKind } from '@lectern/core/contract/notices';
import type { Person } from '../scenario/people.ts';

/** The words and the link of each notice of one kind in a person's inbox, in no set order. */
export async function noticesOf({ api }: Person, kind: NoticeKind): Promise<(string | null)[][]> {
  const { items } = await api.messages.inbox({});
  return items.filter((entry) => entry.kind === kind).map(({ body, link }) => [body, link]);
}
