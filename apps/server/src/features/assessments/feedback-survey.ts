import { questionFields } from '@lectern/core/contract/questions';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import type { CourseRow } from '../courses/tables.ts';
import { addItem } from '../syllabus/items.ts';
import { replaceQuestions } from './questions.ts';
import { assessments } from './tables.ts';

const STARTING_QUESTIONS = questionFields.array().parse([
  { type: 'rating', prompt: 'How would you rate the course overall?' },
  { type: 'rating', prompt: 'How clear was the teaching?' },
  { type: 'rating', prompt: 'How useful were the materials?' },
  { type: 'text', prompt: 'What should we keep, and what should we change?' },
]);

export async function addFeedbackSurvey(
  context: Context,
  caller: Caller,
  course: CourseRow,
): Promise<void> {
  const survey = only(
    await context.db
      .insert(assessments)
      .values({
        id: await addItem(context, course, 'assessment', {}),
        institutionId: course.institutionId,
        courseId: course.id,
        kind: 'survey',
        title: 'Course feedback',
        isDraft: false,
        isFeedback: true,
      })
      .returning(),
  );
  await replaceQuestions(context, caller, survey, STARTING_QUESTIONS);
}
