import { expect, type Page } from '@playwright/test';
import { button, fill } from './controls.ts';

// The steps that several journeys take through the assessment editor.

export function newAssessmentAddress(courseId: string, kind = 'homework'): string {
  return `/courses/${courseId}/assessments/new?kind=${kind}`;
}

/** Unfolds the one question that new homework starts with: a file, worth 10 points. */
export function openHandInQuestion(page: Page): Promise<void> {
  return button(page, /Hand in your work/).click();
}

/** On an unfolded question. Each criterion has the levels 0 Not yet, 1 Partly and 2 Fully. */
export async function addRubric(page: Page, [first, second]: [string, string]): Promise<void> {
  await button(page, 'Write a rubric').click();
  await fill(page, { 'Criterion 1': first });
  await button(page, 'Add a criterion').click();
  await fill(page, { 'Criterion 2': second });
}

/** Presses the button that saves and leaves the editor. Gives the assessment's id. */
export async function saveAssessment(page: Page, label: string): Promise<string> {
  const saving = page.waitForResponse(
    (reply) => reply.url().includes('/assessments') && reply.request().method() !== 'GET',
  );
  await button(page, label).click();
  const { id } = (await (await saving).json()) as { id: string };
  await expect(page).not.toHaveURL(/\/assessments\/(new|.*\/edit)/);
  return id;
}

/**
 * At `newAssessmentAddress`. It asks for a file, marked on Accuracy and Clarity, and is due at
 * 23:59 on `dueOn`. Late work loses 10% a day if `penalty` is set. Gives the homework's id.
 */
export async function setHomeworkWithRubric(
  page: Page,
  { title = 'Clean a data set', dueOn = '2027-03-07', penalty = false, holdGrades = false } = {},
): Promise<string> {
  await fill(page, { Title: title, Instructions: 'Photograph **each** page.', Due: dueOn });
  await openHandInQuestion(page);
  await addRubric(page, ['Accuracy', 'Clarity']);
  if (penalty) {
    await button(page, /Late work/).click();
    await page.getByRole('switch', { name: /Take points off/ }).click();
  }
  if (holdGrades) {
    await button(page, /Attempts and results/).click();
    await page.getByRole('switch', { name: /Hold grades/ }).click();
  }
  return saveAssessment(page, 'Set homework');
}
