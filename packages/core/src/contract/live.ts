import * as z from 'zod';
import { id, wholeNumber } from './fields.ts';
import type { Problems, Routes } from './route.ts';
import { problemDocument } from './system.ts';

/** A WebSocket. Its query is `socketQuery`, and its frames are the JSON messages below. */
export const SOCKET_PATH = '/api/live';
export const MAX_MESSAGE_BYTES = 32 * 1024;
export const HEARTBEAT_MS = 10_000;

/** Every browser sends its picture to every other. docs/live-lessons.md has the measurements. */
export const COMFORTABLE_BROWSERS = 6;
export const MAX_BROWSERS = 12;

export const socketQuery = z.object({
  sessionId: id,
  /** Whom the client believes it is. A browser cannot say so in a header. */
  memberId: id,
  /** One opening of the room on one device. It stays the same over reconnects. */
  visitId: z.string().regex(/^[\w-]{1,64}$/),
  carriesMedia: z.stringbool(),
});

export const iceServer = z.object({
  urls: z.string().regex(/^(stun|turn)s?:/),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.output<typeof iceServer>;

const sending = z.object({ microphone: z.boolean(), camera: z.boolean(), recording: z.boolean() });
export type Sending = z.output<typeof sending>;

/** One connection to a room. */
const peer = sending.extend({
  id,
  name: z.string(),
  teaches: z.boolean(),
  carriesMedia: z.boolean(),
});
export type Peer = z.output<typeof peer>;

const signal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
  }),
]);
export type Signal = z.output<typeof signal>;

/** The visit's running total of seconds in the foreground. */
const focusedSeconds = wholeNumber(0, 2 * 86_400);

export const clientMessage = z.discriminatedUnion('type', [
  sending.extend({ type: z.literal('sending') }),
  z.object({ type: z.literal('signal'), to: id, signal }),
  z.object({ type: z.literal('mute'), peerId: id }),
  z.object({
    type: z.literal('focus'),
    focusedSeconds,
    /** If given, it must be the socket's own session. */
    sessionId: id.optional(),
    /** Not counted: the server measures presence itself. */
    presentSeconds: z.number().optional(),
  }),
  z.object({ type: z.literal('leave') }),
]);
export type ClientMessage = z.output<typeof clientMessage>;

export const serverMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('welcome'),
    selfId: id,
    iceServers: z.array(iceServer),
    /** How many are enrolled. Null for a participant. */
    classSize: z.int().nullable(),
  }),
  z.object({ type: z.literal('peers'), peers: z.array(peer) }),
  z.object({ type: z.literal('signal'), from: id, signal }),
  z.object({ type: z.literal('muted') }),
  z.object({ type: z.literal('heartbeat') }),
  /** The last message on its socket. Reconnecting would not help. */
  z.object({ type: z.literal('out'), problem: problemDocument }),
]);
export type ServerMessage = z.output<typeof serverMessage>;

export const liveProblems = {
  lesson_ended: [409, 'The trainer has ended the lesson.'],
  room_full: [409, 'The room is full. Ask the trainer for a meeting link.'],
  too_many_devices: [409, 'You are in this room on too many devices. Leave it on one of them.'],
} as const satisfies Problems;

export const live = {
  leave: {
    method: 'POST',
    path: '/sessions/:id/leave',
    summary: "Leave a live room, with the visit's last count of seconds in the foreground",
    access: 'participant',
    input: z.object({ visitId: socketQuery.shape.visitId, focusedSeconds }),
  },
  end: {
    method: 'POST',
    path: '/sessions/:id/end',
    summary: 'End a live lesson for everyone, and close its room',
    access: 'staff',
  },
} as const satisfies Routes;
