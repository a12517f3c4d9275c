import { expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from '../../scenario/people.ts';
import { foundSchool } from '../../scenario/school.ts';
import { serverForTests } from '../../testing/api-tests.ts';

const { url } = await serverForTests();

test('a list finds a member by an e-mail that they proved, and not by one that they only typed', async () => {
  const { admin, invite } = await foundSchool(url);
  const [typed, proved] = [uniqueEmail(), uniqueEmail()];
  const squatter = await invite('participant', { email: typed });
  const owner = await invite('participant', { email: proved });
  const contact = { channel: 'email', address: proved } as const;
  await owner.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
  await owner.api.accounts.proveContact({ ...contact, code: '000000' });

  const data = `Name,E-mail\nAda,${typed}\nBen,${proved}`;
  const first = await admin.api.imports.run({}, { data });
  expect(first.added).toBe(1);
  expect(first.memberIds).toContain(owner.member.id);
  expect(first.memberIds).not.toContain(squatter.member.id);
  expect((await admin.api.imports.run({}, { data })).added).toBe(0);
});
