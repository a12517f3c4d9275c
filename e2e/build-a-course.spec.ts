import type { Page } from '@playwright/test';
import { samplePdf } from '../apps/server/src/testing/sample-files.ts';
import { button, fill, heading } from './support/controls.ts';
import {
  CARDS,
  expectEnrolled,
  makeSeries,
  payWith,
  publish,
  row,
  shown,
} from './support/course-steps.ts';
import { expect, PASSWORD, test, uniqueEmail } from './support/fixtures.ts';

const MOST_TAPS = 25;

/** Counts in the page, so that no step can hide one. Entering a box to type in it counts too. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const seen = { presses: 0, boxes: new Set<EventTarget | null>() };
    addEventListener('pointerdown', () => seen.presses++, true);
    addEventListener('input', ({ target }) => seen.boxes.add(target), true);
    return seen;
  });
  return () => taps.evaluate(({ presses, boxes }) => presses + boxes.size);
}

async function addToWeekOne(page: Page, kind: string | RegExp) {
  await button(page, 'Add to Week 1').click();
  await button(page.getByRole('dialog'), kind).click();
}

test('a 12-week blended course is built on a phone, and sold from its link', async ({
  page,
  browser,
  school,
  openAs,
}) => {
  await openAs(school.admin);
  await expect(button(page, 'New course')).toBeVisible();
  const taps = await countTaps(page);

  await test.step('24 sessions are laid out', async () => {
    await button(page, 'New course').click();
    await fill(page, { Title: 'Data Analysis', Price: '490' });
    await page.getByRole('radio', { name: 'Blended' }).click();
    await button(page, 'Create course').click();
    await button(page, 'Weekly series').click();
    await makeSeries(page, ['Tuesday', 'Thursday'], {
      'Start time': '19:00',
      Weeks: '12',
      'Room or location': 'Room 4',
    });
  });

  await test.step('materials are added, and one is dragged to the top', async () => {
    const chooser = page.waitForEvent('filechooser');
    await addToWeekOne(page, /^Files/);
    const pdf = (name: string) => ({ name, mimeType: samplePdf.type, buffer: samplePdf.bytes });
    await (await chooser).setFiles([pdf('Slides.pdf'), pdf('Welcome.pdf')]);

    const handles = page.getByRole('button', { name: /^Options for (?!Week)/ });
    await expect(handles).toHaveCount(4);
    await button(page, 'Options for Welcome').hover();
    const first = (await handles.first().boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(first.x, first.y - 4, { steps: 10 });
    await expect(shown(page, 'Welcome'), 'a ghost follows the pointer').toHaveCount(2);
    await page.mouse.up();
    await expect(handles.first()).toHaveAccessibleName('Options for Welcome');
  });

  await publish(page);
  const tapsToPublish = await taps();
  test.info().annotations.push({ type: 'taps', description: String(tapsToPublish) });
  expect(tapsToPublish).toBeLessThanOrEqual(MOST_TAPS);

  const id = String(new URL(page.url()).pathname.split('/')[2]);
  const { sections, sessions } = await school.admin.api.courses.get({ id });
  expect(sections).toHaveLength(12);
  expect(sessions.map(({ type }) => type)).toEqual(Array(12).fill(['live', 'inPerson']).flat());
  // 19:00 in Berlin, before and after the clocks go forward.
  expect([sessions[0].startsAt, sessions[23].startsAt]).toEqual([
    '2027-03-09T18:00:00.000Z',
    '2027-05-27T17:00:00.000Z',
  ]);

  await button(page, 'Share').click();
  await button(page, 'Switch on public pages').click();
  const link = await shown(page, /\/c\/data-analysis-\w{8}$/).innerText();

  await test.step('a stranger buys it, and starts with what was dragged first', async () => {
    const stranger = await browser.newPage();
    await stranger.goto(link);
    await expect(stranger.getByRole('complementary')).toContainText(/€490\.00.*24 sessions/s);
    await expect(stranger.getByText('Week 12')).toBeVisible();
    await stranger.getByRole('link', { name: 'Buy' }).click();
    await fill(stranger, { 'Your name': 'Mina', 'E-mail': uniqueEmail(), Password: PASSWORD });
    await button(stranger, 'Continue to checkout').click();
    await payWith(stranger, CARDS.succeeds);
    await expectEnrolled(stranger, id);
    await expect(row(stranger, 'Slides')).toBeVisible();
    await button(stranger, 'Continue').click();
    await expect(heading(stranger, 'Welcome')).toBeVisible();
    await stranger.close();
  });
});
