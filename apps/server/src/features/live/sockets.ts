import type { IncomingMessage, Server } from 'node:http';
import { HEARTBEAT_MS, MAX_MESSAGE_BYTES, SOCKET_PATH } from '@lectern/core/contract/live';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { admit, assertStillAdmitted, type Occupant } from './admission.ts';
import { handleMessage } from './messages.ts';
import { send, startRelay, type Relay } from './relay.ts';
import { changeRoomFrom, dropSeat, leaveRoom } from './seats.ts';

/** Enough for a browser to greet a full room from several network interfaces. */
const MAX_MESSAGES_PER_HEARTBEAT = 500;

/** Serves one socket, a step at a time. It resolves once the socket has closed and all is written. */
function serve(
  context: Context,
  relay: Relay,
  socket: WebSocket,
  request: IncomingMessage,
): Promise<void> {
  let occupant: Occupant | undefined;
  let steps = Promise.resolve();
  let hasAnswered = true;
  let messages = 0;
  let unhandled = 0;

  async function enter(): Promise<void> {
    const admitted = await admit(context, request);
    occupant = admitted.occupant;
    send(socket, admitted.welcome);
    relay.attach(occupant, socket);
  }

  /** Whatever the socket still has to say is then ignored. */
  function release(): Occupant | undefined {
    const released = occupant;
    if (released) relay.detach(released);
    occupant = undefined;
    return released;
  }

  async function refuse(error: unknown): Promise<void> {
    if (!(error instanceof Problem)) throw error;
    send(socket, { type: 'out', problem: error.document });
    const seat = release();
    if (seat) await changeRoomFrom(context, seat, (inside) => leaveRoom(inside, seat));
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
    // A backlog counts against the next allowance, so that it cannot grow.
    messages = unhandled;
    socket.ping();
    // A page cannot see pings, and needs to notice a dead line too.
    send(socket, { type: 'heartbeat' });
    enqueue(() => occupant && assertStillAdmitted(context, request, occupant));
  }, HEARTBEAT_MS);

  enqueue(enter);
  socket.on('pong', () => (hasAnswered = true));
  // Such as a frame that is too large. `ws` closes the socket itself.
  socket.on('error', (error) => context.log.debug({ err: error }, 'A live room socket broke'));
  socket.on('message', (data: Buffer) => {
    messages += 1;
    if (messages > MAX_MESSAGES_PER_HEARTBEAT) return socket.terminate();
    unhandled += 1;
    enqueue(() => {
      unhandled -= 1;
      return occupant && handleMessage(context, occupant, data.toString());
    });
  });

  return new Promise((resolve) => {
    socket.on('close', () => {
      clearInterval(heartbeat);
      enqueue(() => {
        const seat = release();
        return seat && dropSeat(context, seat);
      });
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
  const relay = startRelay(context);
  const serving = new Set<Promise<void>>();

  // Callers are checked after the upgrade, since a browser is not told why one was refused.
  server.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const served = serve(context, relay, socket, request);
      serving.add(served);
      void served.then(() => serving.delete(served));
    });
  });

  return async () => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
    await Promise.all([relay.stop(), ...serving]);
  };
}
