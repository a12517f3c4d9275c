import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { StartupError } from '../startup-error.ts';
import { lockFolder } from './folder-lock.ts';

let folder: string;
beforeEach(() => {
  folder = fs.mkdtempSync(join(tmpdir(), 'lectern-lock-'));
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

function leaveLock(owner: { host: string; pid: number }, touchedAt: Date) {
  fs.writeFileSync(join(folder, `owner@${encodeURIComponent(owner.host)}@${owner.pid}`), '');
  fs.mkdirSync(join(folder, 'lock'));
  fs.utimesSync(join(folder, 'lock'), touchedAt, touchedAt);
}

async function expectLockAndUnlock() {
  const unlock = await lockFolder(folder);
  await unlock();
  expect(fs.readdirSync(folder)).toEqual([]);
}

it('refuses a second holder until the first lets go', async () => {
  const unlock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(StartupError);
  await unlock();
  await expectLockAndUnlock();
});

it('does not wait for the lock of a dead process to go stale', async () => {
  const { pid } = spawnSync(process.execPath, ['--version']);
  leaveLock({ host: hostname(), pid }, new Date(Date.now() + 3_600_000));
  await expectLockAndUnlock();
});

it('waits out the lock of an owner that it cannot look up', async () => {
  leaveLock({ host: 'an-old-container', pid: 1 }, new Date(Date.now() - 9500));
  await expectLockAndUnlock();
});
