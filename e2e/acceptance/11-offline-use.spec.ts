import { button, heading, menuLink } from '../support/controls.ts';
import { shown } from '../support/course-steps.ts';
import { expect, publishCourse, test } from '../support/fixtures.ts';
import { foundClass, startAttempt } from '../support/homework-steps.ts';
import { storedAddresses, workerScript } from '../support/service-worker.ts';

test.use({ serviceWorkers: 'allow' });

test('after a reload with no network, what was opened before is there, and Buy, Join and Submit are off', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const { trainer, ada, courseId, homework } = await foundClass(server.url);
  await trainer.api.materials.create({ id: courseId, title: 'Workbook', body: 'Exercises' });
  const paid = await publishCourse(trainer, { title: 'Spanish', priceMinor: 9000 });
  const { id: homeworkId } = await homework();
  server.clock.set('2027-03-09T18:05:00Z');

  const isCached = (text: string) =>
    page.waitForFunction((part) => localStorage.getItem('lectern.cache')?.includes(part), text);
  await openAs(ada, `/assessments/${homeworkId}`);
  const attemptId = await startAttempt(page);
  await isCached('submissions.get');
  await page.goto(`/courses/${courseId}`);
  await isCached('Workbook');
  await page.goto('/catalogue');
  await shown(page, 'Spanish').click();
  await expect(button(page, /^Buy/)).toBeEnabled();
  await isCached(`"courses.get",{"id":"${paid.id}"}`);
  await expect.poll(() => workerScript(page)).toBeDefined();

  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, /^Buy/)).toBeDisabled();
  await expect(shown(page, 'You are offline. Connect to take a seat.')).toBeVisible();

  await page.goto('/');
  await menuLink(page, 'Catalogue').click();
  await expect(shown(page, 'Spanish')).toBeVisible();
  await shown(page, 'Data Analysis').last().click();
  await expect(heading(page, 'Data Analysis').last()).toBeVisible();
  await expect(shown(page, 'Workbook').first()).toBeVisible();
  await expect(button(page, 'Join Rows and columns').last()).toBeDisabled();
  await expect(shown(page, 'You can join when you are back online.')).toBeVisible();

  await page.goto(`/submissions/${attemptId}`);
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(page.getByText('You can submit when you are back online.')).toBeVisible();

  const stored = await storedAddresses(page);
  const own = /^\/(_expo\/|assets\/|index\.html$|favicon\.ico$)/;
  expect(stored.filter((address) => !own.test(address) || address.includes('pdf-'))).toEqual([]);

  await context.setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
});
