import { assetUrl } from '@lectern/core/contract/assets';
import { eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { jsonRow, jsonRows, scalar, type Bindable } from '../../platform/database/queries.ts';
import { seatsLeft, seatsTaken } from '../enrollments/seats.ts';
import { enrollments, payments, takesSeat } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { sessions } from '../sessions/tables.ts';
import type { Reader } from '../syllabus/reader.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { courses, courseTrainers } from './tables.ts';

type Looking = Bindable<Omit<Reader, 'hasAccess'>>;

// Not a join, which would be set up anew for each course and could not stop at the first session.
export const heldSessions = sql`from ${sessions}
  where ${eq(sessions.courseId, courses.id)} and ${sessions.status} <> 'cancelled'
    and (select ${isKept} from ${syllabusItems} where ${eq(syllabusItems.id, sessions.id)})`;

const trainers = jsonRows(
  { id: members.id, name: members.name },
  sql`from ${courseTrainers} join ${members} on ${eq(members.id, courseTrainers.memberId)}
    where ${eq(courseTrainers.courseId, courses.id)}
      and ${members.active} and ${members.role} <> 'participant'`,
  members.name,
);

function ownSeat(memberId: Looking['memberId'], now: Date | Placeholder) {
  return jsonRow(
    { ...getTableColumns(enrollments), paymentId: sql<string | null>`${payments.id}` },
    sql`from ${enrollments} left join ${payments} on ${eq(payments.enrollmentId, enrollments.id)}
      where ${eq(enrollments.courseId, courses.id)} and ${enrollments.memberId} = ${memberId}
        and ${takesSeat(now)}`,
  );
}

const columnsFor = ({ memberId, role, now }: Looking) => ({
  id: courses.id,
  institutionId: courses.institutionId,
  seriesId: courses.seriesId,
  title: courses.title,
  coverUrl: sql<string | null>`${assetUrl('')}::text || ${courses.coverAssetId}`,
  mode: courses.mode,
  priceMinor: courses.priceMinor,
  currency: courses.currency,
  capacity: courses.capacity,
  status: courses.status,
  salesCloseAt: courses.salesCloseAt,
  seatsLeft: seatsLeft(now),
  seatsTaken: scalar<number | null>(
    sql`case when ${role} <> 'participant' then ${seatsTaken(now)} end`,
  ),
  startsAt: scalar<string | null>(sql`select min(${sessions.startsAt}) ${heldSessions}`),
  sessionCount: scalar<number>(sql`select count(*)::int ${heldSessions}`),
  trainers,
  enrollment: ownSeat(memberId, now),
});

type SummaryColumns = ReturnType<typeof columnsFor>;
export type SummaryRow = SelectResultFields<SummaryColumns>;

/** What a list shows of a course, for a query on `courses`. */
export function summaryColumns(viewer: Looking): SummaryColumns {
  return columnsFor(viewer);
}
