import { require } from 'tsx/cjs/api';
import { shareCourse } from '../apps/server/src/scenario/storefront.ts';
import { measureWebBundle } from '../bench/web-bundle.ts';
import { enrol, expect, PASSWORD, publishCourse, test } from './support/fixtures.ts';

// When one of these fails, see "The web app's first download" in docs/architecture.md.

test('the first screens stay within their sizes', async ({ server, school }) => {
  const course = await publishCourse(school.admin, { description: 'Tables, **step by step**.' });
  await shareCourse(school.admin, course.id);
  const participant = await school.invite('participant');
  await enrol(participant, course.id);

  const signIn = { email: String(participant.member.email), password: PASSWORD };
  const downloads = await measureWebBundle(server.url, signIn, course.id);

  expect(downloads).toHaveLength(4);
  for (const { screen, kilobytes } of downloads) {
    expect(kilobytes, screen).toBeGreaterThan(0);
    expect(kilobytes, screen).toBeLessThanOrEqual(screen.startsWith('Public') ? 50 : 430);
  }
});

test('the first download uses no words that arrive later', async ({ request }) => {
  // The app's files are CommonJS to Node.
  const { en } = require('../apps/mobile/src/locales/en/index.ts', import.meta.url);
  const { wordsAtStart } = require('../apps/mobile/src/locales/en/at-start.web.ts', import.meta
    .url);
  const page = await (await request.get('/')).text();
  const code = await (await request.get(String(/[^"]*\/index-\w+\.js/.exec(page)))).text();
  const isUsed = (area: string, key: string) =>
    new RegExp(`["'\`]${area}\\.(${key.replace(/_(one|other)$/, '')}\\b|\\$)`).test(code);

  const used = Object.entries<object>(en)
    .filter(([area, words]) => Object.keys(words).some((key) => isUsed(area, key)))
    .map(([area]) => area);

  expect(used).toContain('home');
  expect(used.filter((area) => !(area in wordsAtStart))).toEqual([]);
});

test("an entity in a link's address is read as on the server", async ({ page, school, openAs }) => {
  const description = '[Notes](https://example.com/?a=1&amp;b=caf&eacute;&c=&unknown;)';
  const course = await publishCourse(school.admin, { description });
  await openAs(await school.invite('participant'), `/courses/${course.id}`);

  await expect(page.getByRole('link', { name: 'Notes' })).toHaveAttribute(
    'href',
    'https://example.com/?a=1&b=caf%C3%A9&c=&unknown;',
  );
});
