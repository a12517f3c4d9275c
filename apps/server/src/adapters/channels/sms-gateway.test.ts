import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createSmsGatewayChannel } from './sms-gateway.ts';

const sms = { to: '+905551112233', sender: 'North\n"Academy"', text: 'Ders başlıyor' };

afterEach(() => vi.restoreAllMocks());

async function startGateway(answer: (response: ServerResponse) => void) {
  const received: unknown[] = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    received.push({ method, authorization: headers.authorization, body: await json(request) });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/send?key=secret-key`, received };
}

it.each([
  ['secret-token', 'Bearer secret-token'],
  [undefined, undefined],
])('posts the message as JSON, with the token %s', async (token, authorization) => {
  const { url, received } = await startGateway((response) => response.writeHead(202).end());

  expect(await createSmsGatewayChannel(url, token).send(sms)).toBe('sent');
  expect(received).toEqual([
    { method: 'POST', authorization, body: { to: sms.to, from: sms.sender, text: sms.text } },
  ]);
});

it.each([
  ['a refusal', 'status 500', (response) => response.writeHead(500).end('secret-token is bad')],
  ['a redirect', 'status 307', (response) => response.writeHead(307, { location: '/b' }).end()],
  ['a hang-up', 'could not be reached', (response) => response.destroy()],
])('throws on %s, giving away neither URL nor token', async (_case, reason, answer) => {
  const { url, received } = await startGateway(answer);

  const error = await createSmsGatewayChannel(url, 'secret-token')
    .send(sms)
    .catch((thrown) => thrown);

  expect(error.message).toContain(reason);
  expect(inspect(error)).not.toMatch(/secret|127\.0\.0\.1/);
  expect(received).toHaveLength(1);
});

it('gives up on a gateway that never answers', async () => {
  const { url } = await startGateway(() => {});
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.timeout(50));

  await expect(createSmsGatewayChannel(url).send(sms)).rejects.toThrow('TimeoutError');
});
