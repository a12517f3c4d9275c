import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { StartupError } from '../platform/startup-error.ts';
import { visitorAt } from '../scenario/people.ts';
import { createInstallation } from '../testing/installation.ts';
import { readSample } from '../testing/upgrade/samples.ts';
import { readArchive, writeArchive } from './archive.ts';
import { backUp } from './backup.ts';
import { resetAdminPassword } from './reset-password.ts';
import { restore } from './restore.ts';

const { backup, shows } = readSample('0.1.0-schema-0');
let target, sound;

beforeAll(async () => {
  target = await createInstallation(process.env.TEST_DATABASE_URL);
  sound = await saved('sound.tar', backup);
});
afterAll(() => target.remove());

async function saved(name, bytes) {
  await writeFile(target.pathOf(name), bytes);
  return target.pathOf(name);
}

/** The sample with its entries changed, and with checksums that agree. */
async function repacked(change) {
  const contents = new Map();
  await readArchive(sound, async (name, bytes) => void contents.set(name, await buffer(bytes)));
  change(contents);
  const entries = [...contents].map(([name, bytes]) => ({
    name,
    size: bytes.length,
    bytes: Readable.from(bytes),
  }));
  const output = createWriteStream(target.pathOf('repacked.tar'));
  await writeArchive(Readable.from(entries), output);
  await finished(output.end());
  return output.path;
}

function withManifest(change) {
  return repacked((contents) => {
    const manifest = JSON.parse(contents.get('manifest.json'));
    change(manifest);
    contents.set('manifest.json', Buffer.from(JSON.stringify(manifest)));
  });
}

function withFlippedBit(at) {
  const bytes = Buffer.from(backup);
  bytes[at] ^= 1;
  return saved('flipped.tar', bytes);
}

const withEntry = (name) => repacked((contents) => contents.set(name, Buffer.from('x')));
const cutAt = (length) => saved('cut.tar', backup.subarray(0, length));

describe('is refused before anything is touched:', () => {
  test.for([
    ['no file', async () => target.pathOf('absent.tar'), 'There is no file'],
    ['an empty file', () => cutAt(0), 'ends too soon'],
    ['some other file', () => saved('notes.txt', 'Dear diary. '.repeat(99)), 'no Lectern backup'],
    ['a cut inside an entry', () => cutAt(1_000_001), 'damaged'],
    ['a cut between entries', () => cutAt(backup.lastIndexOf('SHA256SUMS')), 'ends too soon'],
    ['a changed file', () => withFlippedBit(backup.indexOf('%PDF')), 'checksums'],
    ['a changed manifest', () => withFlippedBit(backup.indexOf('"lastValue"') + 14), 'checksums'],
    ['a missing table', () => repacked((all) => all.delete('tables/users.jsonl.gz')), 'missing'],
    ['a name that climbs', () => withEntry('files/../../outside'), 'unexpected entry'],
    ['an absolute name', () => withEntry(target.pathOf('outside')), 'unexpected entry'],
    ['a newer format', () => withManifest((manifest) => manifest.format++), 'newer version'],
    ['a newer schema', () => withManifest(({ migrations }) => migrations.push(9e12)), 'newer'],
  ])('%s', async ([, makeFile, words]) => {
    const refusal = await restore(target.config, await makeFile()).catch((error) => error);
    expect(refusal).toBeInstanceOf(StartupError);
    expect(refusal.message).toContain(words);
    expect(existsSync(target.config.DATA_DIR)).toBe(false);
  });
});

describe('one installation, step by step', { shuffle: false }, () => {
  const { email } = shows.credentials;
  const passwordIn = (text) => text.split(' ').at(-1);

  test('is refused while it is served, though nobody has registered', async () => {
    const server = await target.serve();
    // What such a visitor leaves behind must not block the restores below.
    await server.visitor.api.accounts.requestCode({ phone: '+4915123456701' });
    await expect(restore(target.config, sound)).rejects.toThrow('Stop it first');
    await server.close();
  });

  test('a restore that fails half-way leaves no rows, and a retry works', async () => {
    const obstacle = path.join(target.config.DATA_DIR, 'files', Object.keys(shows.files)[5]);
    await mkdir(obstacle);
    await expect(restore(target.config, sound)).rejects.toThrow('Nothing was restored');
    await rm(obstacle, { recursive: true });

    const files = Object.keys(shows.files).length;
    expect(await restore(target.config, sound)).toContain(`rows and ${files} files`);
  });

  test('is refused once it holds data, and backs up with the server stopped', async () => {
    await expect(restore(target.config, sound)).rejects.toThrow('holds data');
    const rows = Object.values(shows.rows).reduce((total, count) => total + count);
    expect(await backUp(target.config, target.pathOf('again.tar'))).toContain(
      `Saved ${rows.toLocaleString('en')} rows`,
    );
  });

  test("an admin's password is reset with the server stopped or running, and nobody else's", async () => {
    const first = passwordIn(await resetAdminPassword(target.config, email.toUpperCase()));
    const server = await target.serve();
    server.clock.set(shows.now);
    const signIn = (password) => server.visitor.api.accounts.login({ email, password });
    const listAs = (token) => visitorAt(server.url, token).api.courses.list();
    await expect(listAs(shows.token)).rejects.toMatchObject({ status: 401 });
    const { token } = await signIn(first);
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(shows.credentials.password)));
    await expect(signIn(first)).rejects.toMatchObject({ status: 429 });

    const second = passwordIn(await resetAdminPassword(target.config, email));
    await expect(listAs(token)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(first)).rejects.toMatchObject({ status: 401 });
    expect((await signIn(second)).member.role).toBe('admin');

    const reset = (address) => resetAdminPassword(target.config, address);
    await expect(reset('jonas@northside.example')).rejects.toThrow('not an active admin');
    await expect(reset('nobody@northside.example')).rejects.toThrow('No account');
    await expect(reset('deniz')).rejects.toThrow('not an e-mail address');
    await server.close();
  });

  test('once a newer version has migrated it, it is refused untouched', async () => {
    const ledger = 'drizzle.__drizzle_migrations';
    // In place of our latest, which therefore looks as if it were still to be applied.
    const changed = await target.query(`update ${ledger} set created_at = 9e12
      where id = (select max(id) from ${ledger}) returning id`);
    const refusal = await target.serve().catch((error) => error);
    expect(refusal).toBeInstanceOf(StartupError);
    expect(refusal.message).toContain('newer version of Lectern');
    expect(await target.query(`select max(id) as id from ${ledger}`)).toEqual(changed);
  });
});
