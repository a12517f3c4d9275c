import { afterAll, expect, it } from 'vitest';
import { createPasswords } from './passwords.ts';

const passwords = createPasswords();
afterAll(() => passwords.close());

it('matches only the password that was hashed', async () => {
  const hash = await passwords.hash('correct horse');
  expect(hash).toMatch(/^\$2b\$10\$/);
  expect(await passwords.matches('correct horse', hash)).toBe(true);
  expect(await passwords.matches('Correct horse', hash)).toBe(false);
});

it('salts each hash', async () => {
  expect(await passwords.hash('same')).not.toBe(await passwords.hash('same'));
});

it('does the work of a hash, off the event loop, even when there is none to match', async () => {
  await passwords.hash('start a thread');
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  for (const password of ['', 'a', 'b'])
    expect(await passwords.matches(password, null)).toBe(false);
  clearInterval(timer);
  expect(ticks).toBeGreaterThan(10);
});

it('closes without ever having been used', async () => {
  await expect(createPasswords().close()).resolves.toBeUndefined();
});
