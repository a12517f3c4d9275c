import type { Contract } from '@lectern/core/contract';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { prepared } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { submissions } from '../submissions/tables.ts';
import { listAttachments } from './files.ts';
import { findAssessment } from './list.ts';
import { asQuestions, listQuestions } from './questions.ts';
import { assessments } from './tables.ts';

const findStored = prepared<{ id: string }>()((db, { id }) =>
  db
    .select({ instructions: assessments.instructions, opensAt: assessments.opensAt })
    .from(assessments)
    .where(eq(assessments.id, id)),
);

async function readDetails(context: Context, caller: Caller, id: string) {
  const view = await findAssessment(context, caller, id);
  const stored = found(await findStored(context.db, { id }));
  return { view, stored, attachments: await listAttachments(context, caller, id) };
}

export async function readForStaff(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Contract['assessments']['update']>> {
  const { view, stored, attachments } = await readDetails(context, caller, id);
  return {
    ...view,
    attachments,
    instructions: stored.instructions,
    // As set, so that saving the form does not pin a feedback survey to today's last session.
    opensAt: stored.opensAt,
    questions: asQuestions(await listQuestions(context, id, view.edition)),
    attemptCount: await context.db.$count(submissions, eq(submissions.assessmentId, id)),
  };
}

export async function readForParticipant(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Contract['assessments']['get']>> {
  const { view, stored, attachments } = await readDetails(context, caller, id);
  const instructions = view.obstacle === 'not_open_yet' ? '' : stored.instructions;
  return { ...view, attachments, instructions };
}
