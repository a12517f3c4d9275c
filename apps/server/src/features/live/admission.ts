import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { socketQuery } from '@lectern/core/contract/live';
import { isStaff } from '@lectern/core/contract/route';
import { roomClosesAt } from '@lectern/core/rules/room';
import { and, eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { admitCaller } from '../../platform/http/caller.ts';
import { assertOwnOrigin } from '../../platform/http/tokens.ts';
import { found, Problem } from '../../platform/problem.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { findOpenRoom, joinSession } from '../sessions/join.ts';
import { recordEntry } from './presence.ts';
import { assertPlaceFor, occupantsOf, seat, send, type Occupant } from './rooms.ts';

export interface Connection {
  socket: WebSocket;
  request: IncomingMessage;
  query: URLSearchParams;
}

export async function admit(context: Context, connection: Connection): Promise<Occupant> {
  const { socket, request } = connection;
  const { db, config } = context;
  assertOwnOrigin(context, request);
  const caller = await admitCaller(context, request, 'member');
  const query = socketQuery.safeParse(Object.fromEntries(connection.query)).data;
  if (!query) throw new Problem('invalid_input');
  const { sessionId, visitId, memberId, carriesMedia } = query;
  if (memberId !== caller.memberId) throw new Problem('member_mismatch');

  const session = await inTransaction(context, (inside) => joinSession(inside, caller, sessionId));
  if (session.meetingUrl || !session.startsAt) throw new Problem('room_closed');
  const teaches = isStaff(caller.role);
  const { name } = found(
    await db.select({ name: members.name }).from(members).where(eq(members.id, memberId)),
  );
  const inClass = and(eq(enrollments.courseId, session.courseId), isEnrolled);
  const classSize = teaches ? await db.$count(enrollments, inClass) : null;

  const silent = { microphone: false, camera: false, recording: false };
  const peer = { ...silent, id: randomUUID(), name, teaches, carriesMedia };
  const closesAt = roomClosesAt(session.startsAt, session.durationMin);
  const occupant = { caller, sessionId, visitId, socket, peer, closesAt };
  assertPlaceFor(occupant);
  if (!teaches) await recordEntry(context, occupant, closesAt);

  send(socket, { type: 'welcome', selfId: peer.id, iceServers: config.ICE_SERVERS, classSize });
  seat(occupant);
  return occupant;
}

/** Refuses after a sign-out, a deactivation, a change of role, a refund or the room's close. */
export async function assertStillAdmitted(
  context: Context,
  request: IncomingMessage,
  occupant: Occupant,
): Promise<void> {
  const { sessionId, peer } = occupant;
  const caller = await admitCaller(context, request, peer.teaches ? 'staff' : 'participant');
  const { meetingUrl, startsAt, durationMin } = await findOpenRoom(context, caller, sessionId);
  if (meetingUrl || !startsAt) throw new Problem('room_closed');

  // A lesson that is made longer while it runs is measured to its new close.
  const closesAt = roomClosesAt(startsAt, durationMin);
  const hasMoved = closesAt.getTime() !== occupant.closesAt.getTime();
  if (!hasMoved || peer.teaches || !occupantsOf(sessionId).includes(occupant)) return;
  occupant.closesAt = closesAt;
  await recordEntry(context, occupant, closesAt);
}
