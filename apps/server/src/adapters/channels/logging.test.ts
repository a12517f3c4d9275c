import { expect, it } from 'vitest';
import { createRecordingLog } from '../../testing/recording-log.ts';
import { createLoggingChannel } from './logging.ts';

it('logs the message and does not call it sent', async () => {
  const { log, lines } = createRecordingLog();
  const message = { to: '+905551112233', sender: 'Academy', text: 'Your code is\n123456' };

  expect(await createLoggingChannel('sms', log).send(message)).toBe('logged');
  expect(lines).toMatchObject([{ channel: 'sms', message }]);
});
