import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { Visitor } from '../../scenario/people.ts';

// What an installation shows of its data, for comparing it before and after a move.

const OVERALL_REPORTS = ['', '/institution', '/enrollments', '/attention'];
const COURSE_REPORTS = ['', '/gradebook', '/attendance', '/assessments', '/engagement', '/surveys'];

export async function reportPaths({ api }: Visitor): Promise<string[]> {
  const paths = OVERALL_REPORTS.map((report) => `/reports${report}`);
  for (const { id: courseId } of (await api.courses.list()).items) {
    paths.push(...COURSE_REPORTS.map((report) => `/reports${report}?courseId=${courseId}`));
    const { rows } = await api.reports.assessments({ courseId });
    paths.push(...rows.map(({ id }) => `/reports/assessments/${id}`));
  }
  return paths;
}

export async function repliesTo(
  { http }: Visitor,
  paths: string[],
): Promise<Record<string, unknown>> {
  const replies: Record<string, unknown> = {};
  for (const path of paths) replies[path] = (await http.get(path)).data;
  return replies;
}

/** Of every finished file, by its id. */
export async function fileHashes({ db, adapters }: Context): Promise<Record<string, string>> {
  const finished = sql`select id from assets where finished_at is not null`;
  const hashes: Record<string, string> = {};
  for (const { id } of (await db.execute<{ id: string }>(finished)).rows) {
    const bytes = await adapters.storage.read(id);
    hashes[id] = createHash('sha256').update(bytes).digest('hex');
  }
  return hashes;
}

export async function rowCounts({ db }: Context): Promise<Record<string, number>> {
  const tables = sql`select tablename as name from pg_tables where schemaname = 'public'`;
  const counts: Record<string, number> = {};
  for (const { name } of (await db.execute<{ name: string }>(tables)).rows) {
    counts[name] = await db.$count(sql`${sql.identifier(name)}`);
  }
  return counts;
}
