import type { Server } from 'node:http';
import { HEARTBEAT_MS, MAX_MESSAGE_BYTES, SOCKET_PATH } from '@lectern/core/contract/live';
import { WebSocketServer } from 'ws';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { admit, assertStillAdmitted, type Connection } from './admission.ts';
import { handleMessage } from './messages.ts';
import { leaveRoom, putOut, send, unseat, type Occupant } from './rooms.ts';

/** Enough for a browser to greet a full room from several network interfaces. */
const MAX_MESSAGES_PER_HEARTBEAT = 500;

/** Serves one socket, a step at a time. It resolves once the socket has closed and all is written. */
function serve(context: Context, connection: Connection): Promise<void> {
  const { socket, request } = connection;
  let occupant: Occupant | undefined;
  let steps = Promise.resolve();
  let hasAnswered = true;
  let messages = 0;

  async function refuse(error: unknown): Promise<void> {
    if (!(error instanceof Problem)) throw error;
    putOut(socket, error);
    if (occupant) await leaveRoom(context, occupant);
  }

  function fail(error: unknown): void {
    context.log.error({ err: error }, 'A live room socket failed');
    socket.terminate();
  }

  function enqueue(step: () => unknown): void {
    steps = steps
      .then(async () => void (await step()))
      .catch(refuse)
      .catch(fail);
  }

  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    messages = 0;
    socket.ping();
    // A page cannot see pings, and needs to notice a dead line too.
    send(socket, { type: 'heartbeat' });
    enqueue(() => occupant && assertStillAdmitted(context, request, occupant));
  }, HEARTBEAT_MS);

  enqueue(async () => (occupant = await admit(context, connection)));
  socket.on('pong', () => (hasAnswered = true));
  // Such as a frame that is too large. `ws` closes the socket itself.
  socket.on('error', (error) => context.log.debug({ err: error }, 'A live room socket broke'));
  socket.on('message', (data: Buffer) => {
    messages += 1;
    if (messages > MAX_MESSAGES_PER_HEARTBEAT) return socket.terminate();
    enqueue(() => occupant && handleMessage(context, occupant, data.toString()));
  });

  return new Promise((resolve) => {
    socket.on('close', () => {
      clearInterval(heartbeat);
      // A drop is no leaving: a phone in the background loses its socket, and is still present.
      enqueue(() => occupant && unseat(occupant));
      resolve(steps);
    });
  });
}

/** Takes the live rooms' sockets. Gives the function that closes them all. */
export function serveLiveRooms(context: Context, server: Server): () => Promise<void> {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const serving = new Set<Promise<void>>();

  // Callers are checked after the upgrade, since a browser is not told why one was refused.
  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const query = new URLSearchParams(request.url?.slice(SOCKET_PATH.length));
      const served = serve(context, { socket, request, query });
      serving.add(served);
      void served.then(() => serving.delete(served));
    });
  });

  return async () => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    await Promise.all(serving);
  };
}
