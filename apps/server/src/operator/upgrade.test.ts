import { writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { personAt, visitorAt } from '../scenario/people.ts';
import { publishCourse } from '../scenario/school.ts';
import { createInstallation } from '../testing/installation.ts';
import { listSamples, readSample } from '../testing/upgrade/samples.ts';
import { fileHashes, repliesTo, rowCounts } from '../testing/upgrade/showing.ts';
import { restore } from './restore.ts';

/** A release may add up the same fractions in another order. */
function toNinePlaces(replies) {
  return JSON.parse(JSON.stringify(replies), (_key, value) =>
    typeof value === 'number' ? Math.round(value * 1e9) / 1e9 + 0 : value,
  );
}

// Later releases may add tables and fields. Where one changes a figure on purpose, adjust what is
// expected here, and leave the sample as it is.
test.for(listSamples())('data stored by %s opens whole', async (name) => {
  const { backup, shows } = readSample(name);
  const installation = await createInstallation(process.env.TEST_DATABASE_URL);
  onTestFinished(installation.remove);
  const file = installation.pathOf('sample.tar');
  await writeFile(file, backup);

  await restore(installation.config, file);
  const server = await installation.serve();
  server.clock.set(shows.now);

  expect(await rowCounts(server.context)).toMatchObject(shows.rows);
  expect(await fileHashes(server.context)).toEqual(shows.files);
  const stillSignedIn = visitorAt(server.url, shows.token);
  const replies = await repliesTo(stillSignedIn, Object.keys(shows.replies));
  expect(toNinePlaces(replies)).toMatchObject(toNinePlaces(shows.replies));

  const admin = personAt(server.url, await server.visitor.api.accounts.login(shows.credentials));
  expect(await publishCourse(admin)).toMatchObject({ status: 'published' });
  await server.runJobs();
});
