import { dayInWords, standardWording } from '@lectern/core/rules/certificates';
import { eq } from 'drizzle-orm';
import express, { type Router } from 'express';
import { html } from 'hono/html';
import type { Context } from '../../platform/context.ts';
import { networkOf } from '../../platform/http/network.ts';
import { institutions } from '../institutions/tables.ts';
import { frame, type Html } from '../storefront/pages/layout.ts';
import { plainPage } from '../storefront/pages/refusals.ts';
import { sendPage, sendRefusal } from '../storefront/site.ts';
import { CHECK_PATH, serialOf } from './read.ts';
import { certificates, type CertificateRow } from './tables.ts';

const VERDICTS = {
  valid: { heading: 'Valid', lead: 'Compare these details with the certificate you were shown.' },
  revoked: { heading: 'Revoked', lead: 'This certificate was withdrawn, and is not valid.' },
  replaced: { heading: 'Replaced', lead: 'A newer certificate replaced this one. Ask for that.' },
};

/** A revoked page is red, whatever the institution's colour. */
const REVOKED_COLOR = '#B71C1C';

function checkPage(certificate: CertificateRow, brandColor: string): Html {
  const { heading, lead } = VERDICTS[certificate.status];
  const facts = Object.entries({
    Holder: certificate.name ?? 'Removed at the holder’s request',
    Document: standardWording[certificate.kind].title,
    Course: certificate.courseTitle,
    'Issued by': certificate.institutionName,
    'Issued on': dayInWords(certificate.issuedOn),
    Serial: serialOf(certificate),
  }).map(
    ([label, value]) =>
      html`<li>
        <span><small>${label}</small><bdi>${value}</bdi></span>
      </li>`,
  );
  return frame(
    html`<title>${heading} · Certificate check</title> <meta name="robots" content="noindex" />`,
    certificate.status === 'revoked' ? REVOKED_COLOR : brandColor,
    html`<main>
      <div class="hero">
        <div class="wrap">
          <p class="eyebrow">Certificate check</p>
          <h1>${heading}</h1>
          <p class="lead">${lead}</p>
        </div>
      </div>
      <div class="wrap">
        <section>
          <ul class="card rows">
            ${facts}
          </ul>
        </section>
      </div>
    </main>`,
  );
}

function unknownPage(): Html {
  return plainPage(
    'Certificate not found',
    html`<h1>There is no such certificate</h1>
      <p>Scan its code again, or ask the institution that is named on it.</p>`,
  );
}

/** Where a certificate's QR code leads. It needs no sign-in, and no public pages switched on. */
export function serveCertificateChecks({ db, limits }: Context): Router {
  return express.Router().use(
    CHECK_PATH,
    async (request: express.Request, response: express.Response) => {
      // A revocation has to show at once.
      response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
      await limits.signedOutReadsByAddress.spend(networkOf(request));
      const [match] = await db
        .select({ certificate: certificates, brandColor: institutions.primaryColor })
        .from(certificates)
        .innerJoin(institutions, eq(institutions.id, certificates.institutionId))
        .where(eq(certificates.checkKey, request.path.slice(1)));
      if (match) await sendPage(response, checkPage(match.certificate, match.brandColor));
      else await sendPage(response.status(404), unknownPage());
    },
    sendRefusal,
  );
}
