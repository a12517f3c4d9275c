import type { Peer, ServerMessage } from '@lectern/core/contract/live';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { createBackground } from '../../platform/background.ts';
import type { Context } from '../../platform/context.ts';
import { subscribe } from '../../platform/database/notifications.ts';
import { jsonRows } from '../../platform/database/queries.ts';
import { members } from '../members/tables.ts';
import { inRoom, RENEW_SEATS_MS, renewSeats, ROOM_CHANNEL, type Seat } from './seats.ts';
import { roomMessages, roomSeats } from './tables.ts';

const MAX_UNSENT_BYTES = 1024 * 1024;

interface Line {
  seat: Seat;
  socket: WebSocket;
  /** The list of people that this socket was last sent, as JSON. */
  knownPeers?: string;
}

/** Rooms live in the database. This passes what happens in them on to this process's sockets. */
export interface Relay {
  attach(seat: Seat, socket: WebSocket): void;
  detach(seat: Seat): void;
  stop(): Promise<void>;
}

export function send(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
  socket.send(JSON.stringify(message));
  if (message.type === 'out') socket.close();
}

/** Reads in one query, so that the people and the messages are of the same moment. */
async function collect(
  { db }: Context,
  sessionId: string,
  seatIds: string[],
): Promise<{ peer: Peer; messages: ServerMessage[] }[]> {
  const { id, teaches, carriesMedia, microphone, camera, recording } = roomSeats;
  const waiting = and(inArray(id, seatIds), eq(roomMessages.seatId, id));
  const seats = await db
    .select({
      peer: { id, name: members.name, teaches, carriesMedia, microphone, camera, recording },
      mail: jsonRows(
        { id: roomMessages.id, json: roomMessages.json },
        sql`from ${roomMessages} where ${waiting}`,
        roomMessages.id,
      ),
    })
    .from(roomSeats)
    .innerJoin(members, eq(members.id, roomSeats.memberId))
    .where(inRoom(sessionId))
    .orderBy(roomSeats.takenAt, id);

  const taken = seats.flatMap(({ mail }) => mail.map((message) => message.id));
  if (taken.length > 0) await db.delete(roomMessages).where(inArray(roomMessages.id, taken));
  return seats.map(({ peer, mail }) => ({
    peer,
    messages: mail.map(({ json }) => JSON.parse(json) as ServerMessage),
  }));
}

async function deliver(context: Context, sessionId: string, lines: Line[]): Promise<void> {
  if (lines.length === 0) return;
  const seatIds = lines.map(({ seat }) => seat.id);
  const seats = await collect(context, sessionId, seatIds);
  const messagesBySeat = new Map(seats.map(({ peer, messages }) => [peer.id, messages]));
  const peers = seats.map(({ peer }) => peer);
  const peersJson = JSON.stringify(peers);

  for (const line of lines) {
    const messages = messagesBySeat.get(line.seat.id);
    if (!messages) {
      line.socket.close();
      continue;
    }
    // A browser takes signals only from people it knows of, so the list goes before them.
    const inOrder: ServerMessage[] = [
      ...messages.filter(({ type }) => type !== 'signal'),
      ...(line.knownPeers === peersJson ? [] : [{ type: 'peers', peers } as const]),
      ...messages.filter(({ type }) => type === 'signal'),
    ];
    line.knownPeers = peersJson;
    for (const message of inOrder) send(line.socket, message);
  }
}

export function startRelay(context: Context): Relay {
  const rooms = new Map<string, Map<string, Line>>();
  const work = createBackground(context.log);
  const stopping = new AbortController();

  function refresh(sessionId: string): void {
    if (!rooms.has(sessionId)) return;
    // The lines are taken before the query, which may not see a seat that is taken after it starts.
    work.start(sessionId, () =>
      deliver(context, sessionId, [...(rooms.get(sessionId)?.values() ?? [])]),
    );
  }

  function refreshAll(): void {
    for (const sessionId of rooms.keys()) refresh(sessionId);
  }

  async function renew(): Promise<void> {
    const seatIds = [...rooms.values()].flatMap((lines) => [...lines.keys()]);
    if (seatIds.length > 0) await renewSeats(context, seatIds);
    // Nobody announces that a killed process's seats have lapsed.
    refreshAll();
  }

  const renewals = setInterval(() => work.start('renew-seats', renew), RENEW_SEATS_MS);
  const subscriber = { hear: refresh, catchUp: refreshAll };
  const subscription = subscribe(context, ROOM_CHANNEL, subscriber, stopping.signal);

  return {
    attach(seat, socket) {
      const lines = rooms.get(seat.sessionId) ?? new Map<string, Line>();
      rooms.set(seat.sessionId, lines.set(seat.id, { seat, socket }));
      refresh(seat.sessionId);
    },
    detach({ sessionId, id }) {
      const lines = rooms.get(sessionId);
      lines?.delete(id);
      if (lines?.size === 0) rooms.delete(sessionId);
    },
    async stop() {
      clearInterval(renewals);
      stopping.abort();
      await Promise.all([work.stop(), subscription]);
    },
  };
}
