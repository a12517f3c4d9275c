import type { IncomingMessage } from 'node:http';
import { SOCKET_PATH, socketQuery, type ServerMessage } from '@lectern/core/contract/live';
import { isStaff } from '@lectern/core/contract/route';
import { roomClosesAt } from '@lectern/core/rules/room';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { admitCaller } from '../../platform/http/caller.ts';
import { assertOwnOrigin } from '../../platform/http/tokens.ts';
import { Problem } from '../../platform/problem.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { findOpenRoom, joinSession } from '../sessions/join.ts';
import type { SessionView } from '../sessions/read.ts';
import { recordEntry } from './presence.ts';
import { changeRoom, changeRoomFrom, takeSeat, type Seat } from './seats.ts';

export interface Occupant extends Seat {
  /** The room's closing time, as this socket last saw it. */
  closesAt: Date;
}

function closingTimeOf({ meetingUrl, startsAt, durationMin }: SessionView): Date {
  if (meetingUrl || !startsAt) throw new Problem('room_closed');
  return roomClosesAt(startsAt, durationMin);
}

export async function admit(
  context: Context,
  request: IncomingMessage,
): Promise<{ occupant: Occupant; welcome: ServerMessage }> {
  assertOwnOrigin(context, request);
  const caller = await admitCaller(context, request, 'member');
  const search = new URLSearchParams(request.url?.slice(SOCKET_PATH.length));
  const query = socketQuery.safeParse(Object.fromEntries(search)).data;
  if (!query) throw new Problem('invalid_input');
  const { visitId, memberId, carriesMedia } = query;
  if (memberId !== caller.memberId) throw new Problem('member_mismatch');
  const teaches = isStaff(caller.role);

  // One transaction, so that whoever is turned away is not marked present.
  return inTransaction(context, async (inside) => {
    const session = await joinSession(inside, caller, query.sessionId);
    const closesAt = closingTimeOf(session);
    const wanted = { caller, sessionId: session.id, visitId, teaches, carriesMedia };
    const seat = await changeRoom(inside, session.id, () => takeSeat(inside, wanted));
    if (!teaches) await recordEntry(inside, seat, closesAt);

    const inClass = and(eq(enrollments.courseId, session.courseId), isEnrolled);
    const classSize = teaches ? await inside.db.$count(enrollments, inClass) : null;
    const iceServers = context.config.ICE_SERVERS;
    return {
      occupant: { ...seat, closesAt },
      welcome: { type: 'welcome', selfId: seat.id, iceServers, classSize },
    };
  });
}

/** Refuses after a sign-out, a deactivation, a change of role, a refund or the room's close. */
export async function assertStillAdmitted(
  context: Context,
  request: IncomingMessage,
  occupant: Occupant,
): Promise<void> {
  const { sessionId, teaches } = occupant;
  const caller = await admitCaller(context, request, teaches ? 'staff' : 'participant');
  const closesAt = closingTimeOf(await findOpenRoom(context, caller, sessionId));

  // A lesson that is made longer while it runs is measured to its new close.
  if (teaches || closesAt.getTime() === occupant.closesAt.getTime()) return;
  occupant.closesAt = closesAt;
  await changeRoomFrom(context, occupant, (inside) => recordEntry(inside, occupant, closesAt));
}
