import { html } from 'hono/html';
import { frame, type Html } from './layout.ts';

export function plainPage(title: string, content: Html): Html {
  return frame(
    html`<title>${title}</title> <meta name="robots" content="noindex" />`,
    null,
    html`<main class="wrap missing">${content}</main>`,
  );
}

/** One page for every reason, so that it tells nothing of a draft or a private institution. */
export function notFoundPage(): Html {
  return plainPage(
    'Page not found',
    html`<h1>This page is not available</h1>
      <p>The course may no longer be on sale. Ask whoever sent you the link for a new one.</p>
      <a class="button more" href="/sign-in">Sign in</a>`,
  );
}

export function tooManyVisitsPage(): Html {
  return plainPage(
    'Try again soon',
    html`<h1>Try again in a minute</h1>
      <p>Too many pages were asked for from your network just now.</p>`,
  );
}
