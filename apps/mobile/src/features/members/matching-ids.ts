import type { RequestOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import { api } from '@/platform/api';

export type MemberSearch = RequestOf<Contract['members']['list']>;

/** Everyone whom a search finds, including those not yet scrolled to. */
export async function listMatchingIds(search: MemberSearch): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.members.list({ ...search, cursor, limit: 1000 });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}
