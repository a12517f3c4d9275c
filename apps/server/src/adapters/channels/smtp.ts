import { createTransport } from 'nodemailer';
import type { Channel, MailMessage } from './channel.ts';

export function createSmtpChannel(smtpUrl: string, fromAddress: string): Channel<MailMessage> {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });

  return {
    async send({ id, to, fromName, subject, text, html, unsubscribeUrl }) {
      // Addresses go as objects: a string would be parsed, and could name more recipients.
      await transport.sendMail({
        from: { name: fromName, address: fromAddress },
        to: { name: '', address: to },
        messageId: id && `<${id}@${fromAddress.split('@').at(-1)}>`,
        subject,
        text,
        html,
        ...(unsubscribeUrl && {
          list: { unsubscribe: unsubscribeUrl },
          headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
        }),
      });
      return 'sent';
    },
  };
}
