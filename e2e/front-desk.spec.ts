import { listPerson } from '../apps/server/src/scenario/school.ts';
import { orderByTransfer, takeTransfers } from '../apps/server/src/scenario/transfers.ts';
import { button, fill } from './support/controls.ts';
import { shown } from './support/course-steps.ts';
import { download } from './support/csv.ts';
import { expect, PASSWORD, publishCourse, test, uniqueEmail } from './support/fixtures.ts';
import { importList } from './support/import-steps.ts';
import {
  buyByTransfer,
  confirmTransfer,
  openReceipt,
  refund,
  setUpTransfers,
} from './support/sales-steps.ts';

test('the desk enrols a list, takes a transfer and refunds it, and revenue agrees', async ({
  page,
  browser,
  baseURL,
  school,
  openAs,
}) => {
  const { admin } = school;
  const course = await publishCourse(admin, { priceMinor: 12_000 });
  const email = uniqueEmail();
  const guest = await browser.newPage({ baseURL });

  async function expectRevenue(amountMinor: number) {
    const { rows } = await admin.api.reports.enrollments();
    expect(rows.reduce((sum, { payment }) => sum + (payment?.amountMinor ?? 0), 0)).toBe(
      amountMinor,
    );
    await page.goto('/reports');
    await expect(shown(page, new RegExp(`€${amountMinor / 100}`)).first()).toBeVisible();
  }

  await test.step('import a list and enrol it', async () => {
    await openAs(admin, '/people');
    await importList(page, `Name\tE-mail\nAda Obi\t${email}\nBen Kaya\t${uniqueEmail()}`);
    await button(page, 'Enrol in a course').click();
    await button(page, 'Course').click();
    await page.getByRole('radio', { name: course.title }).click();
    await button(page, 'Enrol').click();
    await expect(shown(page, '2 enrolled')).toBeVisible();
    await expectRevenue(24_000);
  });

  await test.step('one of them claims their place', async () => {
    await guest.goto('/sign-in');
    await button(guest, 'Claim your place').click();
    await fill(guest, { 'E-mail': email });
    await button(guest, 'Send code').click();
    await guest.getByRole('textbox', { name: /code/i }).fill('000000');
    await button(guest, 'Find my place').click();
    await expect(shown(guest, 'Ada Obi at Northside Academy')).toBeVisible();
    await fill(guest, { 'New password': PASSWORD });
    await button(guest, 'Accept this place').click();
    await expect(shown(guest, new RegExp(course.title)).first()).toBeVisible();
  });

  await test.step('another buys by transfer, and is confirmed', async () => {
    await setUpTransfers(page);
    await openAs(await school.invite('participant', { name: 'Mina Okafor' }), '/', guest);
    await buyByTransfer(guest, course.id);
    await expectRevenue(24_000);
    await confirmTransfer(page, 'Mina Okafor');
    await expectRevenue(36_000);
    await expect(await openReceipt(guest)).toContainText('€120');
  });

  await test.step('and is refunded', async () => {
    await refund(page, 'Mina Okafor');
    await expectRevenue(24_000);
  });
  await guest.close();
});

test('a late joiner pays an agreed price and is cancelled, and Sales shows it', async ({
  page,
  school,
  openAs,
}) => {
  const { admin } = school;
  await takeTransfers(admin);
  const course = await publishCourse(admin, { priceMinor: 12_000 }, '2027-02-20T18:00:00.000Z');
  await orderByTransfer(await school.invite('participant', { name: 'Mina Okafor' }), course.id);
  await listPerson(admin, 'Ada Obi');

  await test.step('enrol, passing over an unpaid hold', async () => {
    await openAs(admin, '/people');
    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, 'Enrol 2').click();
    await button(page.getByRole('dialog'), 'Course').click();
    await page.getByRole('radio', { name: course.title }).click();
    await page.getByRole('radio', { name: 'Agreed price' }).click();
    await fill(page, { 'Price for each person (EUR)': '75,50' });
    await expect(page.getByRole('switch', { name: 'Excuse the earlier sessions' })).toBeChecked();
    await button(page, 'Enrol').click();
    await expect(page.getByRole('dialog')).toContainText(/1 of 2 enrolled.*Mina Okafor.*Holding/);
    const { marks } = await admin.api.attendance.get({ id: course.sessions[0].id });
    expect(marks).toMatchObject([{ status: 'excused' }]);
  });

  await test.step('cancel', async () => {
    await page.goto(`/courses/${course.id}/participants`);
    await button(page, 'Cancel the enrollment of Ada Obi').click();
    await button(page, 'Cancel enrollment').click();
    await expect(button(page, 'Cancel the enrollment of Ada Obi')).toBeHidden();
  });

  await test.step('search, filter and export Sales', async () => {
    await page.goto('/sales');
    const search = page.getByLabel('Name, course, reference or receipt');
    await search.fill('mina');
    await expect(button(page, 'Confirm the payment of Mina Okafor')).toBeVisible();
    await expect(button(page, 'Refund Ada Obi')).toBeHidden();
    await search.clear();
    await button(page, 'Status: Any status').click();
    await page.getByRole('radio', { name: 'Cancelled, not refunded' }).click();
    await expect(button(page, 'Refund Ada Obi')).toBeVisible();
    await expect(button(page, 'Confirm the payment of Mina Okafor')).toBeHidden();
    expect((await download(page, 'Export CSV')).rows).toMatchObject([
      { Name: 'Ada Obi', Amount: '75.50', Method: 'Cash', Status: 'Cancelled, not refunded' },
    ]);
  });
});
