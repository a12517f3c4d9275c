import { expect, type Page, type Request } from '@playwright/test';
import { button } from './controls.ts';
import { EMAILS, type Demo, type Guest } from './demo.ts';
import { PASSWORD } from './fixtures.ts';
import { fillIn, type Stop } from './tour.ts';

const underWay = new WeakMap<Page, Set<Request>>();
const signedInAs = new WeakMap<Page, Guest>();

/** No spinner turns, nothing slides, and the heading, fonts and pictures are there. */
async function isStill(): Promise<boolean> {
  await document.fonts.ready;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const shown = <Kind extends Element>(selector: string) =>
    [...document.querySelectorAll<Kind>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const sheets = shown('[aria-modal=true] h2');
  return (
    shown('h1').length > 0 &&
    shown('[role=progressbar]:not([aria-valuenow])').length === 0 &&
    shown<HTMLImageElement>('img:not([loading=lazy])').every((image) => image.complete) &&
    sheets.every((title) => !title.closest('[style*="opacity: 0"]')) &&
    document.getAnimations().every(({ playState }) => playState !== 'running')
  );
}

function callsOf(page: Page): Set<Request> {
  const known = underWay.get(page);
  if (known) return known;
  const calls = new Set<Request>();
  page.on('request', (request) => {
    if (['xhr', 'fetch'].includes(request.resourceType())) calls.add(request);
  });
  page.on('response', (response) => calls.delete(response.request()));
  page.on('requestfailed', (request) => calls.delete(request));
  underWay.set(page, calls);
  return calls;
}

/** Waits until the screen has its data and has drawn it. Use it after a resize or a tap, too. */
export async function settle(page: Page): Promise<void> {
  const calls = callsOf(page);
  const isQuiet = async () => calls.size === 0 && (await page.evaluate(isStill));
  // Twice, since one reply often leads to the next request.
  const hasLoaded = async () => (await isQuiet()) && (await isQuiet()) && calls.size === 0;
  await expect.poll(hasLoaded, { message: `${page.url()} loads`, intervals: [30] }).toBe(true);
}

async function signIn(page: Page, { server }: Demo, guest: Guest): Promise<void> {
  if (signedInAs.has(page)) {
    await page.goto(`${server.url}/api/health`);
    await page.evaluate('localStorage.clear()');
    await page.context().clearCookies();
  }
  signedInAs.set(page, guest);
  if (guest === 'stranger') return;
  const reply = await page.request.post(`${server.url}/api/auth/login`, {
    headers: { 'X-Token-Transport': 'cookie', Origin: server.url },
    data: { email: EMAILS[guest], password: PASSWORD },
  });
  await expect(reply).toBeOK();
}

/** Opens a stop as its guest and waits until it has loaded. Fails if it ends up elsewhere. */
export async function visit(page: Page, demo: Demo, stop: Omit<Stop, 'name'>): Promise<void> {
  if (signedInAs.get(page) !== stop.as) await signIn(page, demo, stop.as);
  const urlOf = (address: string) => new URL(fillIn(address, demo.landmarks), demo.server.url);
  const calls = callsOf(page);
  await page.goto(urlOf(stop.address).href, { waitUntil: 'commit' });
  // Calls that the last page left open are never answered.
  calls.clear();
  await page.waitForLoadState();
  const { pathname } = urlOf(stop.leadsTo ?? stop.address);
  await settle(page);
  for (const name of stop.presses ?? []) await button(page, name).first().click();
  await expect(page).toHaveURL((url) => url.pathname === pathname);
  if (stop.presses ?? stop.leadsTo) await settle(page);
}
