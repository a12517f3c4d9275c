import type { Page } from '@playwright/test';
import { setHomework } from '../apps/server/src/scenario/homework.ts';
import { button, heading, menuLink } from './support/controls.ts';
import { CARDS, expectEnrolled, row, shown } from './support/course-steps.ts';
import { expect, PASSWORD, publishCourse, test, type Person } from './support/fixtures.ts';
import { press, tabTo, textBox, typeIn } from './support/keys.ts';

const WIDE = { width: 1280, height: 800 };

async function signIn(page: Page, { member }: Person): Promise<void> {
  await page.goto('/sign-in');
  await typeIn(page, { 'E-mail': String(member.email), Password: PASSWORD });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  await expect(page).toHaveURL('/');
}

async function goTo(page: Page, name: string, title = name): Promise<void> {
  await press(menuLink(page, name));
  await expect(heading(page, title)).toBeFocused();
}

test('a course is built, bought, taken, graded and reported by keyboard alone', async ({
  page,
  browser,
  school,
}) => {
  await page.setViewportSize(WIDE);
  await signIn(page, school.admin);

  const id = await test.step('built and published', async () => {
    await goTo(page, 'Courses');
    await press(button(page, 'New course'));
    await typeIn(page, { Title: 'Data Analysis', Price: '49' });
    await page.keyboard.press('Enter');
    await press(button(page, 'Add session'));
    // Day and month are alike and the hour is before noon, to suit any browser's format.
    await typeIn(page, { Title: 'Rows and columns', Date: '04042027', 'Start time': '1000A' });
    await press(button(page, 'Save'));
    await press(button(page, 'Publish'));
    await expect(shown(page, 'Published')).toBeVisible();
    return String(new URL(page.url()).pathname.split('/')[2]);
  });
  await setHomework(school.admin, id);

  await test.step('bought, and the homework handed in', async () => {
    const phone = await browser.newPage();
    await signIn(phone, await school.invite('participant', { name: 'Mina Okafor' }));
    await goTo(phone, 'Catalogue');
    await press(row(phone, 'Data Analysis'));
    await press(button(phone, 'Buy'));
    await press(button(phone, 'Pay by card'));
    await typeIn(phone, { 'Card number': CARDS.succeeds, Expiry: '1230', 'Security code': '123' });
    await press(button(phone.getByRole('dialog'), /^Pay /));
    await expectEnrolled(phone, id);

    await press(row(phone, 'Read a table').first());
    await press(button(phone, 'Start'));
    await tabTo(phone.getByRole('textbox', { name: /answer/i }));
    await phone.keyboard.type('Sales rose.');
    await press(button(phone, 'Submit'));
    await press(button(phone, 'Hand in'));
    await expect(shown(phone, /^Received /)).toBeVisible();
    await phone.close();
  });

  await test.step('graded, and found in the report', async () => {
    await goTo(page, 'Grading');
    await press(button(page, 'Start grading'));
    await typeIn(page, { Points: '8' });
    await press(button(page, 'Save and next'));
    await expect(shown(page, 'All done')).toBeVisible();

    await goTo(page, 'Reports');
    await press(row(page, 'Data Analysis').first());
    await tabTo(page.getByRole('tab', { name: 'Overview' }));
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('ArrowRight');
    await expect(page.getByRole('tab', { name: 'Gradebook', selected: true })).toBeFocused();
    await expect(button(page, /^Mina Okafor, Read a table.*80%/)).toBeVisible();
  });
});

test('a sheet holds the focus, leads it to an error, and gives it back', async ({
  page,
  school,
  openAs,
}) => {
  const { id } = await publishCourse(school.admin);
  await openAs(school.admin, `/courses/${id}/edit`);
  await press(button(page, 'Add section'));
  const sheet = page.getByRole('dialog');
  await press(textBox(page, 'Title'), 'Backspace');
  await press(button(sheet, 'Save'));
  await expect(textBox(page, 'Title')).toBeFocused();
  await expect(sheet.getByRole('alert')).toBeVisible();

  await page.keyboard.type('Basics');
  await tabTo(button(sheet, 'Close'));
  await page.keyboard.press('Shift+Tab');
  await expect(button(sheet, 'Save')).toBeFocused();

  await page.keyboard.press('Escape');
  await press(button(page, 'Keep editing'));
  await expect(button(sheet, 'Save')).toBeFocused();
  await page.keyboard.press('Escape');
  await press(button(page, 'Discard'));
  await expect(button(page, 'Add section')).toBeFocused();
});

test('arrows choose, Space toggles, and the drawer and Back return the focus', async ({
  page,
  school,
  openAs,
}) => {
  await openAs(school.admin, '/courses');
  await press(button(page, 'New course'));
  const mode = (name: string) => page.getByRole('radio', { name, checked: true });
  await press(mode('Online'), 'ArrowLeft');
  await expect(mode('Blended')).toBeFocused();
  await page.keyboard.press('Home');
  await expect(mode('Online')).toBeFocused();
  await press(button(page, 'Back'));
  await expect(button(page, 'New course')).toBeFocused();

  await press(button(page, 'Open menu'));
  await expect(menuLink(page, 'Home')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(menuLink(page, 'Account')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Open menu')).toBeFocused();

  await page.goto('/settings?tab=payout');
  await press(page.getByRole('switch', { name: 'Test cards', checked: true }), 'Space');
  await expect(page.getByRole('switch', { name: 'Test cards' })).not.toBeChecked();
});
