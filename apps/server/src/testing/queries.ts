import pg from 'pg';
import { vi } from 'vitest';

/** How many statements the server sends to its database while it answers `request`. */
export async function countQueries(request: () => Promise<unknown>): Promise<number> {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await request();
    // A new connection sets itself up, whichever request happens to open it.
    return query.mock.calls.filter(([statement]) => !String(statement).startsWith('set ')).length;
  } finally {
    query.mockRestore();
  }
}
