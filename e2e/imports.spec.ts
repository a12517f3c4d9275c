import { button } from './support/controls.ts';
import { shown } from './support/course-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-steps.ts';

test('an admin pastes a list, and finds its people', async ({ page, school, openAs }) => {
  await openAs(school.admin, '/people');
  await importList(page, 'Vorname\tNachname\tE-Mail\nZoë\tMüller\tzoe@example.com\nBen\tOkri\t');
  await expect(page.getByText('Already here: 0. Left out: 1.')).toBeVisible();
  await page.getByRole('button', { name: 'Back to People' }).click();
  await expect(page.getByText('Zoë Müller')).toBeVisible();
});

test('a file is read in another encoding, remapped, and matched with a member', async ({
  page,
  school,
  openAs,
}) => {
  const { member } = await school.invite('participant', { name: 'Mina Okafor' });
  const savedOnMac = `Name;Kid;E-mail\rAna;Jos\x8E;jose@example.com\rAda;Mina;${member.email}`;
  await openAs(school.admin, '/people/import');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a CSV or XLSX file').click();
  const file = {
    name: 'class.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(savedOnMac, 'latin1'),
  };
  await (await choosing).setFiles(file);

  await button(page, /^Kid/).click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await expect(shown(page, /Are these spelt right/)).toBeVisible();
  await button(page, /^Encoding of the file/).click();
  await page.getByRole('radio', { name: /Mac/ }).click();
  await expect(shown(page, 'Are these spelt right? José')).toBeVisible();

  await expect(shown(page, '1 new · 1 left out')).toBeVisible();
  await page.getByRole('radio', { name: 'Same person' }).click();
  await button(page, 'Import 1 person').click();
  await expect(page.getByText('Already here: 1. Left out: 0.')).toBeVisible();
  const { items } = await school.admin.api.members.list({ group: 'participants' });
  expect(items.map(({ name }) => name)).toEqual(['José', 'Mina Okafor']);
});
