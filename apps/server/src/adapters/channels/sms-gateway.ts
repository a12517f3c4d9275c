import type { Channel, SmsMessage } from './channel.ts';

const timeoutMs = 10_000;

/** Posts `{ to, from, text }` as JSON to the operator's own gateway. */
export function createSmsGatewayChannel(url: string, token?: string): Channel<SmsMessage> {
  const headers = {
    'content-type': 'application/json',
    ...(token ? { authorization: `Bearer ${token}` } : {}),
  };

  return {
    async send({ to, sender, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, from: sender, text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: Error) => {
        throw new Error(`The SMS gateway could not be reached (${failureCode(error)}).`);
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered with status ${response.status}.`);
      return 'sent';
    },
  };
}

// Never the message, which can quote the URL or the token.
function failureCode(error: Error): string {
  return (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name;
}
