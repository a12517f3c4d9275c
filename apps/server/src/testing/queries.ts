import pg from 'pg';
import { vi } from 'vitest';

/** A connection's set-up, the listener's probe and a batch of rate-limit counts fall to any request. */
function isIncidental(statement: string | pg.QueryConfig): boolean {
  if (typeof statement === 'string') return /^(set|listen) /i.test(statement);
  return statement.text.includes('"rate_limits"');
}

/** How many statements the server sends to its database while it answers `request`. */
export async function countQueries(request: () => Promise<unknown>): Promise<number> {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await request();
    return query.mock.calls.filter(([statement]) => !isIncidental(statement)).length;
  } finally {
    query.mockRestore();
  }
}
