import type { Locator, Page } from '@playwright/test';
import { buildCourse } from '../apps/server/src/testing/built-course.ts';
import { button, fill, heading } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';

const handle = (page: Page, title: string) => button(page, `Options for ${title}`);
const section = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function expectRows(within: Locator, titles: string[]) {
  const handles = within.getByRole('button', { name: /^Options for (?!Week)/ });
  const labels = () => handles.evaluateAll((all) => all.map((one) => one.ariaLabel));
  await expect.poll(labels).toEqual(titles.map((title) => `Options for ${title}`));
}

async function centreOf(locator: Locator, down = 0) {
  await locator.hover({ trial: true });
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 + down };
}

async function dragWithMouse(page: Page, title: string, to: { x: number; y: number }) {
  await handle(page, title).hover();
  const mentions = page.getByText(title, { exact: true });
  const atRest = await mentions.count();
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await expect(mentions, 'a ghost follows the pointer').toHaveCount(atRest + 1);
  await page.mouse.up();
}

async function choose(page: Page, title: string, action: string | RegExp) {
  await handle(page, title).click();
  await button(page.getByRole('dialog'), action).click();
}

test('a mouse drags between sections, and a refused move goes back', async ({
  page,
  baseURL,
  openAs,
}) => {
  const { trainer, api, id, outline, week1 } = await buildCourse(String(baseURL));
  await page.setViewportSize({ width: 1280, height: 900 });
  await openAs(trainer, `/courses/${id}/edit`);

  await dragWithMouse(page, 'Rows', await centreOf(handle(page, 'Exam'), -25));
  await expectRows(section(page, 'Week 2'), ['Joins', 'Rows', 'Slides', 'Exam']);
  await expect
    .poll(() => outline())
    .toEqual(['Week 1: Essay', 'Week 2: Joins, Rows [Slides], Exam']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.route('**/api/items/*/place', async (route) => {
    await expectRows(section(page, 'Week 1'), ['Exam', 'Essay']);
    await api.syllabus.removeSection({ id: week1 });
    await route.continue();
  });
  await dragWithMouse(page, 'Exam', await centreOf(handle(page, 'Essay'), -25));
  await expect(page.getByText(/^It was not moved\. That place/)).toBeVisible();
  await expectRows(section(page, 'Week 2'), ['Joins', 'Rows', 'Slides', 'Exam']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger held at the edge scrolls on to a far section', async ({
    page,
    baseURL,
    openAs,
  }) => {
    const { trainer, api, id, outline } = await buildCourse(String(baseURL));
    for (const week of [3, 4, 5, 6])
      await api.syllabus.createSection({ id, title: `Week ${week}` });
    await openAs(trainer, `/courses/${id}/edit`);
    const from = await centreOf(handle(page, 'Essay'));
    const browser = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: from.x, y }] : [] });

    await touch('touchStart', from.y);
    for (let y = from.y; y < 800; y += 40) await touch('touchMove', y);
    await expect(button(page, /^Course feedback/)).toBeInViewport({ ratio: 1 });
    await touch('touchEnd');

    await expectRows(section(page, 'Week 6'), ['Essay']);
    await expect.poll(() => outline()).toContain('Week 6: Essay');
  });
});

test('a keyboard moves an item across sections, and keeps its place', async ({
  page,
  baseURL,
  openAs,
}) => {
  const { trainer, id, outline } = await buildCourse(String(baseURL));
  await openAs(trainer, `/courses/${id}/edit`);
  await handle(page, 'Essay').focus();

  for (const rows of [
    ['Essay', 'Joins', 'Exam'],
    ['Joins', 'Essay', 'Exam'],
  ]) {
    await page.keyboard.press('Enter');
    await button(page, 'Move down').press('Enter');
    await expectRows(section(page, 'Week 2'), rows);
    await expect(handle(page, 'Essay')).toBeFocused();
  }
  await choose(page, 'Slides', 'Move to…');
  await page.getByRole('radio', { name: /^Joins/ }).click();
  await expect
    .poll(() => outline())
    .toEqual(['Week 1: Rows', 'Week 2: Joins [Slides], Essay, Exam']);
});

test('a trainer adds a section, drops a file on it, duplicates, deletes and undoes', async ({
  page,
  baseURL,
  openAs,
}) => {
  const { trainer, api, id } = await buildCourse(String(baseURL));
  await openAs(trainer, `/courses/${id}/edit`);

  await button(page, 'Add section').click();
  await page.getByLabel('Release date', { exact: true }).fill('2027-03-29');
  await button(page, 'Save').click();
  const week3 = section(page, 'Week 3');
  await expect(week3).toContainText('From Mon 29 Mar · 0 items');
  expect((await api.courses.get({ id })).sections[2]?.releaseAt).toBe('2027-03-29T06:00:00.000Z');

  const dataTransfer = await page.evaluateHandle(() => {
    const files = new DataTransfer();
    files.items.add(new File(['%PDF-1.7'], 'Notes.pdf', { type: 'application/pdf' }));
    return files;
  });
  await week3.dispatchEvent('drop', { dataTransfer });
  await button(week3, /^Options for Notes/).click();
  await button(page, /^Offer as a free preview/).click();
  await expect(week3).toContainText('Preview');

  await choose(page, 'Essay', 'Duplicate');
  await expect(button(page, /^Essay \(copy\)/)).toContainText('Draft');
  await choose(page, 'Week 1', 'Delete with its items');
  await expect(section(page, 'Week 1')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expectRows(section(page, 'Week 1'), ['Rows', 'Slides', 'Essay', 'Essay (copy)']);
});

test('Run again shows the new dates, and makes a linked draft with them', async ({
  page,
  baseURL,
  openAs,
}) => {
  const { trainer, id } = await buildCourse(String(baseURL));
  await openAs(trainer, `/courses/${id}/edit`);
  await button(page, 'Course actions').click();
  await button(page, /^Run again/).click();

  await fill(page, { Title: 'Autumn group' });
  await page.getByLabel('First session on').fill('2027-10-26');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expect(page.getByText('2 sessions, Tue 26 Oct to Thu 28 Oct')).toBeVisible();
  await expect(
    page.getByLabel('Essay, Due: from Sun 14 Mar, 23:59 to Wed 27 Oct, 23:59'),
  ).toBeVisible();
  await button(page, 'Copy to the new dates').click();

  await expect(heading(page, 'Autumn group')).toBeVisible();
  await expect(button(page, /^Joins/)).toContainText('Thu 28 Oct, 19:00');
  await expect(button(page, /^Essay/)).toContainText('due Wed 27 Oct, 23:59');
  await expect(button(page, /^Data Analysis/)).toContainText('From Tue 9 Mar');
});
