import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { serveLiveRooms } from './features/live/sockets.ts';
import type { Context } from './platform/context.ts';
import { StartupError } from './platform/startup-error.ts';

const DRAIN_MS = 10_000;

interface Listener {
  url: string;
  server: Server;
  /** Takes no new requests, and gives those under way time to finish. */
  close(): Promise<void>;
}

export async function listen(app: Express, context: Context): Promise<Listener> {
  const { HOST, PORT } = context.config;
  const server = app.listen(PORT, HOST);
  // Longer than the idle time of proxies and phones, so that they close first and lose no request.
  server.keepAliveTimeout = 75_000;
  // Node's five minutes would cut an upload's chunk on a slow line. A silent client still goes soon.
  server.requestTimeout = 60 * 60_000;
  server.timeout = 120_000;
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on ${HOST}:${PORT}. Set PORT or HOST. ${error.message}`);
  });

  const closeLiveRooms = serveLiveRooms(context, server);

  const { port } = server.address() as AddressInfo;
  const host = ['127.0.0.1', '0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    server,
    async close() {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await Promise.all([closeLiveRooms(), new Promise((resolve) => server.close(resolve))]);
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}
