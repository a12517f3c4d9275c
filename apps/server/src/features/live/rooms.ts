import { MAX_BROWSERS, type Peer, type ServerMessage } from '@lectern/core/contract/live';
import type { WebSocket } from 'ws';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { recordLeaving, type Visit } from './presence.ts';

const MAX_DEVICES = 4;
const MAX_UNSENT_BYTES = 1024 * 1024;

export interface Occupant extends Visit {
  socket: WebSocket;
  peer: Peer;
  /** The room's closing time, as this socket last saw it. */
  closesAt: Date;
}

/** Who is connected, by session. It is all rebuilt by reconnects after a restart. */
const rooms = new Map<string, Occupant[]>();

export function occupantsOf(sessionId: string): Occupant[] {
  return rooms.get(sessionId) ?? [];
}

export function send(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function putOut(socket: WebSocket, problem: Problem): void {
  send(socket, { type: 'out', problem: problem.document });
  socket.close();
}

export function announcePeers(sessionId: string): void {
  const occupants = occupantsOf(sessionId);
  const peers = occupants.map(({ peer }) => peer);
  for (const { socket } of occupants) send(socket, { type: 'peers', peers });
}

function devicesOf({ sessionId, caller }: Visit): Occupant[] {
  return occupantsOf(sessionId).filter((each) => each.caller.memberId === caller.memberId);
}

export function unseat(occupant: Occupant): void {
  const { sessionId } = occupant;
  const others = occupantsOf(sessionId).filter((each) => each !== occupant);
  if (others.length === occupantsOf(sessionId).length) return;
  if (others.length > 0) rooms.set(sessionId, others);
  else rooms.delete(sessionId);
  announcePeers(sessionId);
}

function disconnect(visit: Visit): void {
  const occupant = devicesOf(visit).find(({ visitId }) => visitId === visit.visitId);
  if (!occupant) return;
  unseat(occupant);
  occupant.socket.close();
}

export function assertPlaceFor(occupant: Occupant): void {
  const { sessionId, visitId, peer } = occupant;
  const devices = devicesOf(occupant);
  if (devices.some((each) => each.visitId === visitId)) return;
  if (devices.length >= MAX_DEVICES) throw new Problem('too_many_devices');
  const browsers = occupantsOf(sessionId).filter((each) => each.peer.carriesMedia).length;
  if (peer.carriesMedia && !peer.teaches && browsers >= MAX_BROWSERS) {
    throw new Problem('room_full');
  }
}

/** A reconnect takes the place of its earlier socket, which may not have been seen to drop. */
export function seat(occupant: Occupant): void {
  const { sessionId } = occupant;
  // Others may have come in while the entry was being written.
  assertPlaceFor(occupant);
  disconnect(occupant);
  rooms.set(sessionId, [...occupantsOf(sessionId), occupant]);
  announcePeers(sessionId);
}

/** A participant stays present while another of their devices is connected. */
export async function leaveRoom(context: Context, visit: Visit): Promise<void> {
  disconnect(visit);
  const isLast = devicesOf(visit).length === 0;
  if (isLast && visit.caller.role === 'participant') await recordLeaving(context, visit);
}
