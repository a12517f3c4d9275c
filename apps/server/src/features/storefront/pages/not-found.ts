import { html } from 'hono/html';
import { frame, type Html } from './layout.ts';

/** One page for every reason, so that it tells nothing of a draft or a private institution. */
export function notFoundPage(): Html {
  return frame(
    html`<title>Page not found</title> <meta name="robots" content="noindex" />`,
    null,
    html`<main class="wrap missing">
      <h1>This page is not available</h1>
      <p>The course may no longer be on sale. Ask whoever sent you the link for a new one.</p>
      <a class="button more" href="/sign-in">Sign in</a>
    </main>`,
  );
}
