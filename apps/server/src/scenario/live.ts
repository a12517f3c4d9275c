import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import {
  serverMessage,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@lectern/core/contract/live';
import { WebSocket } from 'ws';
import type { Person } from './people.ts';

type Message<Type> = Extract<ServerMessage, { type: Type }>;

export interface RoomVisit {
  id: string;
  socket: WebSocket;
  send(message: ClientMessage): void;
  /** Skips to the next message of this type. */
  next<Type extends ServerMessage['type']>(type: Type): Promise<Message<Type>>;
  /** Loses the connection, without leaving. */
  drop(): Promise<void>;
}

interface Options {
  visitId?: string;
  carriesMedia?: boolean;
  headers?: Record<string, string>;
}

export function knock(
  url: string,
  { token, member }: Pick<Person, 'token' | 'member'>,
  sessionId: string,
  { visitId = randomUUID(), carriesMedia = false, headers }: Options = {},
): RoomVisit {
  const query = { sessionId, visitId, memberId: member.id, carriesMedia: String(carriesMedia) };
  const socket = new WebSocket(`${url}${SOCKET_PATH}?${new URLSearchParams(query).toString()}`, {
    headers: headers ?? { Authorization: `Bearer ${token}` },
  });
  const frames = on(socket, 'message', { close: ['close'] }) as AsyncIterator<[Buffer], undefined>;
  return {
    id: visitId,
    socket,
    send: (message) => socket.send(JSON.stringify(message)),
    async next<Type>(type: Type) {
      for (let frame = await frames.next(); !frame.done; frame = await frames.next()) {
        const message = serverMessage.parse(JSON.parse(frame.value[0].toString()));
        if (message.type === type) return message as Message<Type>;
      }
      throw new Error(`The socket closed before a message of type ${String(type)}.`);
    },
    async drop() {
      socket.terminate();
      await once(socket, 'close');
    },
  };
}

export async function enterRoom(
  ...visit: Parameters<typeof knock>
): Promise<RoomVisit & Omit<Message<'welcome'>, 'type'>> {
  const knocking = knock(...visit);
  return { ...knocking, ...(await knocking.next('welcome')) };
}
