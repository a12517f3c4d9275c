import { MAX_BROWSERS, type Sending, type ServerMessage } from '@lectern/core/contract/live';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { publish } from '../../platform/database/notifications.ts';
import { only } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { Problem } from '../../platform/problem.ts';
import { recordLeaving, type Visit } from './presence.ts';
import { isHeld, roomMessages, roomSeats } from './tables.ts';

/** Carries the id of a session whose room has changed. */
export const ROOM_CHANNEL = 'lectern_rooms';
export const RENEW_SEATS_MS = 5000;
const HELD_UNTIL = sql`now() + interval '20 seconds'`;
const MAX_DEVICES = 4;

export interface Seat extends Visit {
  id: string;
  teaches: boolean;
  carriesMedia: boolean;
}

/**
 * Changes to one room take turns, in all processes, and each is announced to them. A course's
 * lock comes before this one, and a presence's after it.
 */
export function changeRoom<Result>(
  context: Context,
  sessionId: string,
  change: (context: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (inside) => {
    await inside.db.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${sessionId}::uuid::text, 0))`,
    );
    const result = await change(inside);
    await publish(inside, ROOM_CHANNEL, sessionId.toLowerCase());
    return result;
  });
}

export function inRoom(sessionId: string, seatId?: string): SQL | undefined {
  const which = seatId === undefined ? undefined : eq(roomSeats.id, seatId);
  return and(eq(roomSeats.sessionId, sessionId), isHeld, which);
}

function ofMember({ sessionId, caller }: Visit): SQL | undefined {
  return and(eq(roomSeats.sessionId, sessionId), eq(roomSeats.memberId, caller.memberId));
}

function countDevices({ db }: Context, visit: Visit): Promise<number> {
  return db.$count(roomSeats, and(ofMember(visit), isHeld));
}

/** Gives whether the visit held a seat. Its socket is closed by the process that has it. */
async function unseatVisit({ db }: Context, visit: Visit): Promise<boolean> {
  const [seat] = await db
    .delete(roomSeats)
    .where(and(ofMember(visit), eq(roomSeats.visitId, visit.visitId)))
    .returning({ wasHeld: sql<boolean>`${isHeld}` });
  return seat?.wasHeld ?? false;
}

async function assertPlaceFor(context: Context, wanted: Omit<Seat, 'id'>): Promise<void> {
  if ((await countDevices(context, wanted)) >= MAX_DEVICES) throw new Problem('too_many_devices');
  if (wanted.teaches || !wanted.carriesMedia) return;
  const browsers = and(inRoom(wanted.sessionId), roomSeats.carriesMedia);
  if ((await context.db.$count(roomSeats, browsers)) >= MAX_BROWSERS)
    throw new Problem('room_full');
}

/** A reconnect takes the place of its earlier socket, which may not have been seen to drop. */
export async function takeSeat(context: Context, wanted: Omit<Seat, 'id'>): Promise<Seat> {
  const isReconnect = await unseatVisit(context, wanted);
  if (!isReconnect) await assertPlaceFor(context, wanted);
  const { caller, ...seat } = wanted;
  const { institutionId, memberId } = caller;
  const taken = await context.db
    .insert(roomSeats)
    .values({
      ...seat,
      institutionId,
      memberId,
      takenAt: sql`clock_timestamp()`,
      heldUntil: HELD_UNTIL,
    })
    .returning({ id: roomSeats.id });
  return { ...wanted, ...only(taken) };
}

export async function isSeated({ db }: Context, { sessionId, id }: Seat): Promise<boolean> {
  return (await db.$count(roomSeats, inRoom(sessionId, id))) > 0;
}

/** A socket that was replaced or put out may not be closed yet, and changes nothing. */
export function changeRoomFrom(
  context: Context,
  seat: Seat,
  change: (context: Context) => Promise<void>,
): Promise<void> {
  return changeRoom(context, seat.sessionId, async (inside) => {
    if (await isSeated(inside, seat)) await change(inside);
  });
}

export async function setSending(
  { db }: Context,
  seats: SQL | undefined,
  sending: Partial<Sending>,
): Promise<void> {
  await db.update(roomSeats).set(sending).where(seats);
}

/** Whoever a message is for may just have left, and then it goes to nobody. */
export async function post(
  { db }: Context,
  seats: SQL | undefined,
  message: ServerMessage,
): Promise<void> {
  await db.execute(sql`insert into ${roomMessages} (seat_id, json)
    select ${roomSeats.id}, ${JSON.stringify(message)} from ${roomSeats} where ${seats}`);
}

/** A participant stays present while another of their devices is connected. */
export async function leaveRoom(context: Context, visit: Visit): Promise<void> {
  await unseatVisit(context, visit);
  const isLast = (await countDevices(context, visit)) === 0;
  if (isLast && visit.caller.role === 'participant') await recordLeaving(context, visit);
}

/** A drop is no leaving: a phone in the background loses its socket, and is still present. */
export function dropSeat(context: Context, { sessionId, id }: Seat): Promise<void> {
  return changeRoom(context, sessionId, async ({ db }) => {
    await db.delete(roomSeats).where(eq(roomSeats.id, id));
  });
}

/** A seat that has lapsed stays lapsed, since its place may have been given away. */
export async function renewSeats({ db }: Context, ids: string[]): Promise<void> {
  await db
    .update(roomSeats)
    .set({ heldUntil: HELD_UNTIL })
    .where(and(inArray(roomSeats.id, ids), isHeld));
}

export async function clearLapsedSeats({ db }: Context): Promise<void> {
  await db.delete(roomSeats).where(not(isHeld));
}
