import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ensureFresh } from './freshness.js';
import { isInstalled } from './install.js';

let root;
const at = (file) => path.join(root, file);

function write(file, content) {
  mkdirSync(path.dirname(at(file)), { recursive: true });
  writeFileSync(at(file), content);
}

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'lectern-freshness-'));
});
afterEach(() => rmSync(root, { recursive: true }));

describe('a build', () => {
  const succeed = async () => write('dist/main.js', 'built');

  async function rebuilds(outcome = succeed) {
    const build = vi.fn(outcome);
    await ensureFresh({ root, sources: ['src'], output: at('dist'), build });
    return build.mock.calls.length > 0;
  }

  beforeEach(async () => {
    write('src/main.ts', 'first');
    await rebuilds();
  });

  test('is kept when only timestamps and tests change', async () => {
    utimesSync(at('src/main.ts'), new Date('2040-01-01'), new Date('2040-01-01'));
    write('src/main.test.ts', 'a test');
    write('src/testing/fixture.ts', 'a fixture');
    expect(await rebuilds()).toBe(false);
  });

  test.each([
    ['a source is edited', () => write('src/main.ts', 'second')],
    ['a source is added', () => write('src/(staff)/[id].tsx', '')],
    ['a source is renamed', () => renameSync(at('src/main.ts'), at('src/other.ts'))],
    ['the output is deleted', () => rmSync(at('dist'), { recursive: true })],
  ])('is made again, once, when %s', async (_name, change) => {
    change();
    expect(await rebuilds()).toBe(true);
    expect(await rebuilds()).toBe(false);
  });

  test('is made again after a failure, even if the edit is undone', async () => {
    write('src/main.ts', 'broken');
    await expect(rebuilds(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
    write('src/main.ts', 'first');
    expect(await rebuilds()).toBe(true);
  });
});

describe('an install', () => {
  const writeLockfile = (file, packages) => write(file, JSON.stringify({ packages }));

  beforeEach(() => {
    writeLockfile('package-lock.json', {
      '': { version: '0.1.0' },
      'node_modules/zod': { version: '4.0.0' },
      'node_modules/fsevents': { version: '2.0.0', optional: true },
    });
  });

  test('is missing on a fresh clone', () => {
    expect(isInstalled(root)).toBe(false);
  });

  test.each([
    ['4.0.0', true],
    ['3.0.0', false],
  ])('with version %s of a package locked at 4.0.0 is current: %s', (version, expected) => {
    writeLockfile('node_modules/.package-lock.json', { 'node_modules/zod': { version } });
    expect(isInstalled(root)).toBe(expected);
  });
});
