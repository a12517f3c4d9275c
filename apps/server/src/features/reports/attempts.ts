import { and, lte, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { asShownToOwner, attemptOrder } from '../assessments/work.ts';
import { isRunning, submissions, type SubmissionRow } from '../submissions/tables.ts';
import { isScopedMember, type Scope, type Seat } from './scope.ts';

export type PastWork = Pick<
  SubmissionRow,
  | 'id'
  | 'assessmentId'
  | 'status'
  | 'source'
  | 'lateSeconds'
  | 'scorePct'
  | 'focusedSeconds'
  | 'submittedAt'
  | 'returnedAt'
> & { secondsTaken: number | null; releasedAt: number | null };

// A large course has ten thousand attempts, and reading them as rows would cost more than all the
// rest of a report. So each travels as a line of words and numbers, none of them typed by anyone.

const inMs = (instant: SQLWrapper) => sql`(date_part('epoch', ${instant}) * 1000)::int8`;
const orBlank = (value: SQLWrapper) => sql`coalesce(${value}::text, '')`;

const asLine = sql`concat_ws(',',
  ${submissions.id}, listed.place, ${submissions.status}, ${submissions.source},
  ${submissions.lateSeconds}, ${orBlank(submissions.scorePct)}, ${orBlank(submissions.focusedSeconds)},
  ${inMs(submissions.startedAt)}, ${orBlank(inMs(submissions.submittedAt))},
  ${orBlank(inMs(submissions.returnedAt))}, ${orBlank(inMs(submissions.releasedAt))})`;

const asNumber = (text?: string) => (text ? Number(text) : null);
const asDate = (ms?: string) => (ms ? new Date(Number(ms)) : null);

function fromLine(line: string, set: { id: string }[]): PastWork {
  const [
    id = '',
    place,
    status,
    source,
    late,
    score,
    focused,
    started,
    submitted,
    returned,
    released,
  ] = line.split(',');
  const submittedAt = asDate(submitted);
  return {
    id,
    assessmentId: set[Number(place) - 1]?.id ?? '',
    status: status as PastWork['status'],
    source: source as PastWork['source'],
    lateSeconds: Number(late),
    scorePct: asNumber(score),
    focusedSeconds: asNumber(focused),
    submittedAt,
    returnedAt: asDate(returned),
    releasedAt: asNumber(released),
    secondsTaken: submittedAt && (submittedAt.getTime() - Number(started)) / 1000,
  };
}

/** Gives one person's attempts in one course, as they stood at the period's end. */
export async function loadAttempts(
  { db }: Context,
  scope: Scope,
  set: { id: string; courseId: string }[],
): Promise<(seat: Seat) => PastWork[]> {
  const ids = sql.param(set.map(({ id }) => id));
  const courseIds = sql.param(set.map(({ courseId }) => courseId));
  const which = and(
    isScopedMember(scope, submissions.memberId),
    or(
      lte(submissions.submittedAt, scope.asOf),
      and(isRunning, lte(submissions.startedAt, scope.asOf)),
    ),
  );
  const { rows } = await db.execute<{ seat: string; lines: string }>(sql`
    select concat(listed.course_id, ${submissions.memberId}) as seat,
      string_agg(${asLine}, ';' order by ${sql.join(attemptOrder, sql`, `)}) as lines
    from unnest(${ids}::uuid[], ${courseIds}::uuid[]) with ordinality as listed (id, course_id, place)
    join ${submissions} on ${submissions.assessmentId} = listed.id
    where ${which}
    group by ${submissions.memberId}, listed.course_id`);

  const linesOf = new Map(rows.map(({ seat, lines }) => [seat, lines]));
  return ({ courseId, memberId }) => {
    const lines = linesOf.get(courseId + memberId)?.split(';') ?? [];
    const attempts = lines.map((line) => fromLine(line, set));
    return scope.caller.role === 'participant' ? asShownToOwner(attempts) : attempts;
  };
}
