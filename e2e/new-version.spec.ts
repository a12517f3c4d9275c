import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startTestServer } from '../apps/server/src/testing/test-server.ts';
import { addServiceWorker } from '../scripts/service-worker.js';
import { expect, test } from './support/fixtures.ts';
import { storedAddresses, workerScript } from './support/service-worker.ts';

test.use({ serviceWorkers: 'allow' });

/** Turns a build into its successor, which is marked as such and lacks one of its files. */
async function upgrade(folder: string, dropped: string) {
  const page = path.join(folder, 'index.html');
  const html = (await readFile(page, 'utf8'))
    .replace(/<meta name="service-worker".*?>/, '')
    .replace('<body>', '<body data-version="next">');
  await writeFile(page, html);
  await rm(path.join(folder, dropped));
  await addServiceWorker(folder);
}

test('a new version is picked up at the next load, and a tab on the old one goes on working', async ({
  page: oldTab,
  context,
  server,
}, testInfo) => {
  const WEB_DIR = testInfo.outputPath('web');
  const isPlain = (file: string) => !/\.(br|gz)$/.test(file);
  await cp(server.context.config.WEB_DIR, WEB_DIR, { recursive: true, filter: isPlain });
  const site = await startTestServer({ settings: { WEB_DIR } });
  try {
    await oldTab.goto(site.url);
    const email = oldTab.getByRole('textbox', { name: 'E-mail' });
    await email.fill('ada@example.com');
    await expect.poll(() => workerScript(oldTab)).toBeDefined();
    const oldScript = await workerScript(oldTab);
    const oldScreen = (await storedAddresses(oldTab)).find((file) => file.includes('/checkout-'));

    await upgrade(WEB_DIR, oldScreen);
    const newTab = await context.newPage();
    await newTab.goto(site.url);
    await expect(newTab.locator('body')).toHaveAttribute('data-version', 'next');
    const script = await newTab.locator('meta[name="service-worker"]').getAttribute('content');
    const waitingScript = () =>
      newTab.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.scriptURL);
    await expect.poll(waitingScript).toBe(site.url + script);

    expect(await oldTab.evaluate(async (file) => (await fetch(file)).status, oldScreen)).toBe(200);
    await expect(email).toHaveValue('ada@example.com');
    expect(await workerScript(oldTab)).toBe(oldScript);

    await oldTab.close();
    await newTab.reload();
    await expect.poll(() => workerScript(newTab)).toBe(site.url + script);
    await expect.poll(() => storedAddresses(newTab)).not.toContain(oldScreen);
    await context.setOffline(true);
    await newTab.reload();
    await expect(newTab.locator('body')).toHaveAttribute('data-version', 'next');
  } finally {
    await site.close();
  }
});
