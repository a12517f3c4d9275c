import { handIn, setHomework } from '../../apps/server/src/scenario/homework.ts';
import { CODE, uniquePhone } from '../../apps/server/src/testing/phones.ts';
import { button, fill, heading, menuLink } from '../support/controls.ts';
import { enrol, expect, PASSWORD, publishCourse, test, type Person } from '../support/fixtures.ts';

async function addPhone({ api }: Person): Promise<string> {
  const contact = { channel: 'sms', address: uniquePhone() } as const;
  await api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
  await api.accounts.proveContact({ ...contact, code: CODE });
  return contact.address;
}

test('with SMS off for one of two participants, SMS goes to one and e-mail to both', async ({
  page,
  server,
  school,
  openAs,
}) => {
  const mina = await school.invite('participant', { name: 'Mina Okafor' });
  const tomas = await school.invite('participant', { name: 'Tomas Lind' });
  const minasPhone = await addPhone(mina);
  await addPhone(tomas);
  await tomas.api.accounts.updateProfile({ notifySms: false });
  const body = 'Thursday is in Room 4.';

  await openAs(school.admin, '/announcements');
  await button(page, 'New announcement').click();
  await button(page, /^To/).click();
  await page.getByRole('radio', { name: 'All participants' }).click();
  await fill(page, { Title: 'Room change', Message: body });
  await page.getByRole('checkbox', { name: 'SMS' }).click();
  await expect(page.getByText('22 of 160 characters · 1 SMS part')).toBeVisible();
  await expect(page.getByText('Left out: 1 switched it off')).toBeVisible();
  await button(page, 'Send').click();

  // This server has no transport, so what it hands over is called logged.
  const rowOf = (name: string) => page.getByRole('group', { name });
  await expect(rowOf('Mina Okafor')).toContainText(/E-mail: logged.*SMS: logged/);
  await expect(rowOf('Tomas Lind')).toContainText('E-mail: logged');
  await expect(rowOf('Tomas Lind')).not.toContainText('SMS');
  const { mail, sms } = server.outbox;
  expect(sms.filter(({ text }) => text === body).map(({ to }) => to)).toEqual([minasPhone]);
  const mailed = mail.filter(({ subject }) => subject === 'Room change').map(({ to }) => to);
  expect(mailed.sort()).toEqual([mina.member.email, tomas.member.email].sort());
});

test('those missing a homework are messaged from its list, and read it from Home', async ({
  page,
  server,
  school,
  openAs,
}) => {
  const course = await publishCourse(school.admin);
  const mina = await school.invite('participant');
  await enrol(mina, course.id);
  const { id } = await setHomework(school.admin, course.id, { dueAt: '2027-03-02T18:00:00Z' });
  server.clock.advance({ days: 2 });

  await openAs(school.admin, `/assessments/${id}/roster?tab=missing`);
  await button(page, 'Message these people').click();
  await fill(page, { Title: 'Need more time?', Message: 'Tell me if you are stuck.' });
  await button(page, 'Send').click();
  await expect(page.getByText('In-app: 1 sent')).toBeVisible();

  await page.context().clearCookies();
  await page.evaluate(() => localStorage.clear());
  await openAs(mina);
  await expect(button(page, /Need more time\?/)).toContainText('New');
  await button(page, /Need more time\?/).click();
  await expect(heading(page, 'Inbox')).toBeVisible();
  await expect(button(page, /Tell me if you are stuck/)).not.toContainText('New');
  await menuLink(page, 'Home').click();
  await expect(button(page, /Need more time\?/)).not.toContainText('New');
});

test('those who need attention are messaged from the report, and nobody else', async ({
  page,
  server,
  school,
  openAs,
}) => {
  const course = await publishCourse(school.admin);
  const [behind, onTime] = [await school.invite('participant'), await school.invite('participant')];
  for (const participant of [behind, onTime]) await enrol(participant, course.id);
  const { id } = await setHomework(school.admin, course.id, { dueAt: '2027-03-02T18:00:00Z' });
  await handIn(onTime, id, ['Done']);
  server.clock.advance({ days: 2 });

  await openAs(school.admin, `/reports?course=${course.id}&tab=attention`);
  await button(page, 'Message these people').click();
  await fill(page, { Title: 'How is it going?', Message: 'Tell me if you are stuck.' });
  await button(page, 'Send').click();
  await expect(page.getByText('In-app: 1 sent')).toBeVisible();
  const inboxOf = async ({ api }) => JSON.stringify(await api.messages.inbox());
  expect(await inboxOf(behind)).toContain('How is it going?');
  expect(await inboxOf(onTime)).not.toContain('How is it going?');
});
