import { test as base, expect, type Page } from '@playwright/test';
import { PASSWORD, type Person } from '../../apps/server/src/scenario/people.ts';
import { foundSchool, type School } from '../../apps/server/src/scenario/school.ts';
import {
  startTestServer,
  TEST_START,
  type TestServer,
} from '../../apps/server/src/testing/test-server.ts';

export { expect };
export { PASSWORD, uniqueEmail, type Person } from '../../apps/server/src/scenario/people.ts';
export { enrol, FIRST_SESSION, publishCourse } from '../../apps/server/src/scenario/school.ts';
export { upload } from '../../apps/server/src/scenario/uploads.ts';
export { samplePng } from '../../apps/server/src/testing/sample-files.ts';

interface Fixtures {
  /** A new institution, set up through the API. */
  school: School;
  /** Signs the page in as someone, without the form, and opens an address. */
  openAs(person: Person, address?: string, onPage?: Page): Promise<void>;
}

/** Each worker runs the real server in its own process, so that tests can move its clock. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
    async ({}, provide) => {
      const server = await startTestServer({ ticking: true, background: true });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async baseURL({ server }, provide) {
    server.clock.set(TEST_START);
    await provide(server.url);
  },

  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  async school({ baseURL }, provide) {
    await provide(await foundSchool(String(baseURL)));
  },

  async openAs({ page, server }, provide) {
    await provide(async ({ member }, address = '/', onPage = page) => {
      const reply = await onPage.request.post(`${server.url}/api/auth/login`, {
        headers: { 'X-Token-Transport': 'cookie', Origin: server.url },
        data: { email: member.email, password: PASSWORD },
      });
      await expect(reply).toBeOK();
      await onPage.goto(server.url + address);
    });
  },
});
