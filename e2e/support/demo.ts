import { test as base } from './fixtures.ts';
import { SIGN_INS } from '../../apps/server/src/demo/people.ts';
import { ensureSeeded } from '../../apps/server/src/demo/seed.ts';
import { PASSWORD, personAt, type Person } from '../../apps/server/src/scenario/people.ts';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server.ts';
import { findLandmarks, type Landmarks } from './landmarks.ts';

export type { Landmarks };

/** The graduate took last term's course, and holds a certificate. */
export const EMAILS = { ...SIGN_INS, graduate: 'jana.horvat@northside.example' };
export type Guest = keyof typeof EMAILS | 'stranger';

export interface Demo {
  server: TestServer;
  people: Record<keyof typeof EMAILS, Person>;
  landmarks: Landmarks;
}

async function seedDemo(server: TestServer): Promise<Demo> {
  await ensureSeeded(server.context);
  const signIn = async (email: string) =>
    personAt(server.url, await server.visitor.api.accounts.login({ email, password: PASSWORD }));
  const people = {
    admin: await signIn(EMAILS.admin),
    trainer: await signIn(EMAILS.trainer),
    participant: await signIn(EMAILS.participant),
    graduate: await signIn(EMAILS.graduate),
  };
  return { server, people, landmarks: await findLandmarks(server, people) };
}

/** Tests of the demo institution. A worker seeds it once, on a server of its own. */
export const test = base.extend<object, { demo: Demo }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
    async ({}, provide) => {
      const server = await startTestServer({ ticking: true });
      await provide(await seedDemo(server));
      await server.close();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  async baseURL({ demo }, provide) {
    await provide(demo.server.url);
  },
});
