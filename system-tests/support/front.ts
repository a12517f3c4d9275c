import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

interface Front {
  url: string;
  close(): void;
}

/** A load balancer with no memory: each request goes to the next server. It names it in Served-By. */
export async function startFront(servers: () => string[]): Promise<Front> {
  let turn = 0;
  const front = createServer((incoming, outgoing) => {
    const server = servers()[turn++ % servers().length];
    const { method, headers } = incoming;
    const onward = request(`${server}${incoming.url}`, { method, headers }, (reply) => {
      outgoing.writeHead(Number(reply.statusCode), { ...reply.headers, 'served-by': server });
      pipeline(reply, outgoing, () => {});
    });
    pipeline(incoming, onward, () => {});
    onward.on('error', () => outgoing.destroy());
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(front.address() as AddressInfo).port}`,
    close: () => front.close().closeAllConnections(),
  };
}
