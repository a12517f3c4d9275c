import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { handIn, setExam } from '../../apps/server/src/scenario/homework.ts';
import { button, heading } from '../support/controls.ts';
import { row, shown } from '../support/course-steps.ts';
import { enrol, expect, publishCourse, samplePng, test, upload } from '../support/fixtures.ts';
import { readPicture, scanCode, type Picture } from '../support/pictures.ts';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff Featherstonehaugh-Okonkwo';
const NAMES = ['ليلى حسن', '王小明', LONG_NAME];

async function shareAsImage(page: Page): Promise<Picture> {
  const download = page.waitForEvent('download');
  await button(page, 'Share as image').click();
  return readPicture(page, await readFile(await (await download).path()));
}

/** Where each line of the name stands on the screen, in shares of the paper's width. */
function linesOf(name: Locator): Promise<Record<'left' | 'right' | 'top' | 'bottom', number>[]> {
  return name.evaluate((element) => {
    const paper = element.closest('[data-testid="certificate"]')!.getBoundingClientRect();
    const text = document.createRange();
    text.selectNodeContents(element);
    const lines = [...text.getClientRects()].filter(({ width }) => width > paper.width / 20);
    return lines.map(({ left, right, top, bottom }) => ({
      left: (left - paper.left) / paper.width,
      right: (right - paper.left) / paper.width,
      top: (top - paper.top) / paper.width,
      bottom: (bottom - paper.top) / paper.width,
    }));
  });
}

/** The columns inside the frame that have dark pixels between two heights, in the same measure. */
function inkedColumns({ pixels, width }: Picture, top: number, bottom: number): number[] {
  const inked = [];
  for (let x = Math.round(0.07 * width); x < 0.93 * width; x++) {
    let isInked = false;
    for (let y = Math.round(top * width); y < bottom * width; y++) {
      isInked ||= pixels[4 * (y * width + x)]! < 100;
    }
    if (isInked) inked.push(x / width);
  }
  return inked;
}

async function expectNameDrawn(page: Page, picture: Picture, name: string): Promise<void> {
  const lines = await linesOf(page.getByTestId('certificate').getByText(name));
  expect(lines.length).toBeGreaterThan(0);
  for (const { left, right, top, bottom } of lines) {
    // The band must take in the baseline, along which Arabic letters join.
    const margin = (bottom - top) / 6;
    const inked = inkedColumns(picture, top + margin, bottom - margin);
    expect(inked[0]).toBeCloseTo(left, 1.4);
    expect(inked.at(-1)).toBeCloseTo(right, 1.4);
    // Letters fill most of a line, and leave gaps.
    const filled = inked.length / ((right - left) * picture.width);
    expect(filled).toBeGreaterThan(0.6);
    expect(filled).toBeLessThan(1);
  }
}

test('staff issue certificates, and each holder shares an image that can be checked', async ({
  page,
  school,
  openAs,
}) => {
  const { admin } = school;
  await admin.api.institutions.setLogo({ assetId: await upload(admin, samplePng) });
  const completionRule = { minAttendancePct: 80, minScorePct: 50 };
  const { id, sessions } = await publishCourse(admin, { completionRule }, '2027-02-23T18:00:00Z');
  const exam = await setExam(admin, id);
  const people = await Promise.all(NAMES.map((name) => school.invite('participant', { name })));
  for (const person of people) {
    await enrol(person, id);
    await handIn(person, exam.id, [[0]]);
  }
  const marks = people.map(({ member }) => ({ memberId: member.id, status: 'present' as const }));
  await admin.api.attendance.mark({ id: sessions[0]!.id, marks });

  await openAs(admin, '/certificates');
  await row(page, 'Data Analysis').click();
  const arabic = page.getByText(NAMES[0]!, { exact: true });
  await expect(arabic).toHaveCSS('text-align', 'left');
  await button(page, 'Issue 3 certificates').click();
  await expect(button(page, 'Nothing new to issue')).toBeDisabled();

  let checkUrl = '';
  for (const person of people) {
    const { name } = person.member;
    const { serial } = (await person.api.certificates.list({})).items[0]!;
    await openAs(person, `/courses/${id}`);
    await row(page, 'Completion certificate').click();
    await expect(page.getByTestId('certificate')).toContainText(`Serial ${serial}`);

    const picture = await shareAsImage(page);
    await expectNameDrawn(page, picture, name);
    checkUrl = String(scanCode(picture));
    await page.goto(checkUrl);
    await expect(heading(page, 'Valid')).toBeVisible();
    await expect(page.getByRole('main')).toContainText(name);
    await expect(page.getByRole('main')).toContainText(serial);
  }

  await openAs(admin, `/courses/${id}/certificates`);
  await row(page, LONG_NAME).click();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke certificate').click();
  await expect(page.getByTestId('certificate')).toContainText('Revoked');
  await expect(shown(page, 'Share as image')).toBeHidden();
  await page.goto(checkUrl);
  await expect(heading(page, 'Revoked')).toBeVisible();
});
