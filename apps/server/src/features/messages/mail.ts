import { announcements } from '@lectern/core/contract/announcements';
import { fillPath } from '@lectern/core/contract/route';
import { brandColors } from '@lectern/core/rules/brand';
import { html } from 'hono/html';
import type { MailMessage } from '../../adapters/channels/channel.ts';
import type { Context } from '../../platform/context.ts';
import { keyedHash } from '../../platform/secret.ts';
import type { Claimed } from './claim.ts';

export function unsubscribeSignature({ secret }: Context, memberId: string): string {
  return keyedHash(secret, 'unsubscribe', memberId);
}

export async function writeMail(
  context: Context,
  delivery: Claimed,
  to: string,
): Promise<MailMessage> {
  const { memberId, message, institution } = delivery;
  const { PUBLIC_URL, PORT } = context.config;
  const origin = PUBLIC_URL ?? `http://localhost:${PORT}`;
  const openUrl = origin + (message.link ?? '/');
  const signature = unsubscribeSignature(context, memberId);
  const unsubscribeUrl = `${origin}/api${fillPath(announcements.unsubscribe, (name) => (name === 'memberId' ? memberId : signature))}`;
  const stop = `Stop e-mail from ${institution.name}`;
  const { primary, onPrimary, primaryText } = brandColors(institution.primaryColor);

  // Mail programs drop style sheets, so each element carries its own.
  const page = await html`<!doctype html>
    <html lang="en">
      <body style="max-width:560px;margin:0 auto;padding:20px;font:16px/1.45 sans-serif">
        <p style="padding:20px;border-radius:12px;background:${primary};color:${onPrimary}">
          <b>${institution.name}</b>
        </p>
        <h1 style="font-size:22px">${message.title}</h1>
        <p>${message.body.split('\n').map((line) => html`${line}<br />`)}</p>
        <p><a href="${openUrl}" style="color:${primaryText};font-weight:bold">Open</a></p>
        <p><a href="${unsubscribeUrl}" style="color:#666666;font-size:13px">${stop}</a></p>
      </body>
    </html>`;

  return {
    id: delivery.id,
    to,
    fromName: institution.name,
    subject: message.title,
    text: `${message.body}\n\nOpen: ${openUrl}\n\n${stop}: ${unsubscribeUrl}\n`,
    html: String(page),
    unsubscribeUrl,
  };
}
