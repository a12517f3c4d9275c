import { timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import { html } from 'hono/html';
import type { Context } from '../../platform/context.ts';
import { found, Problem } from '../../platform/problem.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { setNotifications } from '../members/update.ts';
import { unsubscribeSignature } from '../messages/mail.ts';
import { frame, toDocument } from '../storefront/pages/layout.ts';

interface Link {
  memberId: string;
  signature: string;
}

function assertSigned(context: Context, { memberId, signature }: Link): void {
  const given = Buffer.from(signature);
  const expected = Buffer.from(unsubscribeSignature(context, memberId));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new Problem('not_found');
  }
}

export async function unsubscribe(context: Context, link: Link): Promise<void> {
  assertSigned(context, link);
  await setNotifications(context, link, { notifyEmail: false });
}

/** Mail scanners open every link, so the page changes nothing until its button is pressed. */
export async function sendUnsubscribePage(
  context: Context,
  link: Link,
  response: Response,
): Promise<void> {
  assertSigned(context, link);
  const { name, color, isOn } = found(
    await context.db
      .select({
        name: institutions.name,
        color: institutions.primaryColor,
        isOn: members.notifyEmail,
      })
      .from(members)
      .innerJoin(institutions, eq(institutions.id, members.institutionId))
      .where(eq(members.id, link.memberId)),
  );
  const content = isOn
    ? html`<h1>Stop e-mail from ${name}?</h1>
        <p>You will get no more announcements or reminders by e-mail.</p>
        <form method="post" style="margin-top:20px">
          <button class="button" style="width:100%;font-size:16px">Stop e-mail</button>
        </form>`
    : html`<h1>E-mail from ${name} is off</h1>
        <p>You can switch it on again in your profile.</p>
        <a class="button more" href="/profile">Open your profile</a>`;
  const head = html`<title>E-mail · ${name}</title> <meta name="robots" content="noindex" />`;
  const page = frame(head, color, html`<main class="wrap missing">${content}</main>`);
  response.type('html').send(await toDocument(page));
}
