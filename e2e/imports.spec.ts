import { expect, test } from './support/fixtures.ts';
import { importList } from './support/import-steps.ts';

test('an admin pastes a list, and finds its people', async ({ page, school, openAs }) => {
  await openAs(school.admin, '/people');
  await importList(page, 'Vorname\tNachname\tE-Mail\nZoë\tMüller\tzoe@example.com\nBen\tOkri\t');
  await expect(page.getByText('Already here: 0. Left out: 1.')).toBeVisible();
  await page.getByRole('button', { name: 'Back to People' }).click();
  await expect(page.getByText('Zoë Müller')).toBeVisible();
});
