import type { Logger } from 'pino';
import type { Channel } from './channel.ts';

/** Writes each message to the log, codes and all, so that a server with no transport is usable. */
export function createLoggingChannel<M>(kind: 'mail' | 'sms', log: Logger): Channel<M> {
  return {
    async send(message) {
      log.info({ channel: kind, message }, 'Message logged, not sent: no transport is set up');
      return 'logged';
    },
  };
}
