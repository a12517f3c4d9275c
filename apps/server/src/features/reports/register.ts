import type { SessionType } from '@lectern/core/contract/sessions';
import type { RegisterMark, Sitting } from '@lectern/core/rules/completion';
import { groupBy } from '@lectern/core/rules/lists';
import type { Focus } from '@lectern/core/rules/presence';
import { isCheckInTime } from '@lectern/core/rules/register';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { attendance } from '../attendance/tables.ts';
import { countsForAttendance, knownStart, sessions } from '../sessions/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { loadLiveFocus } from './live-focus.ts';
import { isAnyOf, isScopedMember, type Scope, type Seat } from './scope.ts';

export interface HeldSession {
  id: string;
  courseId: string;
  type: SessionType;
  title: string | null;
  startsAt: Date;
  hasBegun: boolean;
  hasRegister: boolean;
  isCheckingIn: boolean;
}

export type SeatSitting = Sitting & { session: HeldSession; focus?: Focus };

/** The live and in-person sessions that are not cancelled, in the order of time, and who was there. */
export interface Register {
  sessionsOf(courseId: string): HeldSession[];
  sittingsOf(seat: Seat): SeatSitting[];
}

export async function loadRegister(context: Context, scope: Scope): Promise<Register> {
  const { db } = context;
  const focusOf = await loadLiveFocus(context, scope);
  // One value a session, since a row for each mark costs several times as much to read.
  const marks = sql<Record<
    string,
    RegisterMark
  > | null>`json_object_agg(${attendance.memberId}, ${attendance.status})
    filter (where ${isScopedMember(scope, attendance.memberId) ?? sql`true`})`;
  const registers = db
    .select({
      sessionId: attendance.sessionId,
      // Excusing someone ahead of a session is not taking its register.
      isTaken: sql<boolean>`bool_or(${attendance.status} <> 'excused')`.as('is_taken'),
      marks: marks.as('marks'),
    })
    .from(attendance)
    .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
    .where(isAnyOf(sessions.courseId, scope.courses))
    .groupBy(attendance.sessionId)
    .as('registers');
  const rows = await db
    .select({
      id: sessions.id,
      courseId: sessions.courseId,
      type: sessions.type,
      title: sessions.title,
      startsAt: knownStart,
      durationMin: sessions.durationMin,
      status: sessions.status,
      hasRegister: sql<boolean>`coalesce(${registers.isTaken}, false)`,
      marks: registers.marks,
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .leftJoin(registers, eq(registers.sessionId, sessions.id))
    .where(
      and(
        isAnyOf(sessions.courseId, scope.courses),
        isKept,
        countsForAttendance,
        isNotNull(sessions.startsAt),
      ),
    )
    .orderBy(sessions.startsAt, sessions.id);

  const held = rows.map((row) => ({
    ...row,
    hasBegun: row.startsAt <= scope.asOf,
    isCheckingIn: isCheckInTime({ ...row, at: row.startsAt }, scope.asOf),
  }));
  const byCourse = groupBy(held, (session) => session.courseId);
  const sessionsOf = (courseId: string) => byCourse.get(courseId) ?? [];
  return {
    sessionsOf,
    sittingsOf: ({ courseId, memberId }) =>
      sessionsOf(courseId).map((session) => ({
        session,
        hasBegun: session.hasBegun,
        hasRegister: session.hasRegister,
        isCheckingIn: session.isCheckingIn,
        mark: session.marks?.[memberId],
        focus: focusOf(session.id, memberId),
      })),
  };
}

/** Someone with no mark in a register that was taken was absent. */
export function markOf({ mark, hasRegister }: Sitting): RegisterMark | null {
  return mark ?? (hasRegister ? 'absent' : null);
}
