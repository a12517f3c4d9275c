import { button } from '../support/controls.ts';
import { shown } from '../support/course-steps.ts';
import { expect, test } from '../support/fixtures.ts';
import { foundClass, ownAttempt, startTimedAttempt, syncState } from '../support/homework-steps.ts';

test.beforeEach(async ({ page, server }) => {
  // The device's clock is 10 minutes fast.
  await page.clock.install({ time: server.clock.now().getTime() + 10 * 60_000 });
});

async function letPass(page, server, seconds: number) {
  server.clock.advance({ seconds });
  await page.clock.fastForward(seconds * 1000);
}

test('when its minute is up, an exam is handed in by itself and shows its score', async ({
  page,
  server,
  openAs,
}) => {
  const { ada, exam } = await foundClass(server.url);
  await openAs(ada, `/assessments/${(await exam({ timeLimitMin: 1 })).id}`);
  await expect(shown(page, 'This course measures screen activity')).toBeVisible();

  const id = await startTimedAttempt(page);
  await expect(page.getByRole('timer')).toContainText(/01:00|00:[3-5]\d/);
  await page.getByRole('radio', { name: 'The median' }).click();
  await expect(syncState(page, 'Saved')).toBeVisible();
  await letPass(page, server, 60);

  await expect(shown(page, 'Time ran out, so it was handed in for you.')).toBeVisible();
  await expect(shown(page, '100%')).toBeVisible();
  await expect.poll(async () => (await ownAttempt(ada, id)).focusedSeconds).toBeGreaterThan(45);
});

for (const { offlineSeconds, score, warnings } of [
  { offlineSeconds: 300, score: '100%', warnings: 0 },
  { offlineSeconds: 400, score: '0%', warnings: 1 },
]) {
  test(`an answer given offline in a 5-minute exam scores ${score} if it arrives after ${offlineSeconds} s`, async ({
    page,
    context,
    server,
    openAs,
  }) => {
    const { ada, exam } = await foundClass(server.url);
    await openAs(ada, `/assessments/${(await exam({ timeLimitMin: 5 })).id}`);
    await startTimedAttempt(page);

    await context.setOffline(true);
    await page.getByRole('radio', { name: 'The median' }).click();
    await expect(button(page, 'Submit')).toBeDisabled();
    await letPass(page, server, offlineSeconds);
    await expect(shown(page, 'Time is up')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'The mean' })).toBeDisabled();
    await context.setOffline(false);

    await expect(shown(page, score)).toBeVisible();
    await expect(shown(page, '1 answer arrived too late to count')).toHaveCount(warnings);
  });
}
