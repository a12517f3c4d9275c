import { and, eq, inArray, type SQLWrapper, type SQL } from 'drizzle-orm';
import type { AssetUse, Caller, Context } from '../../platform/context.ts';
import { viewerNow } from '../../platform/item-access.ts';
import { isFeedbackOut, readableBy, selectAttempts } from './attempt.ts';
import { answerFiles, answers, submissions } from './tables.ts';

async function readsAny(context: Context, caller: Caller, ids: SQLWrapper, condition?: SQL) {
  const which = and(
    inArray(submissions.id, ids),
    readableBy(viewerNow(context, caller)),
    condition,
  );
  return (await selectAttempts(context.db, which).limit(1)).length > 0;
}

const answerFileUse: AssetUse = {
  column: answerFiles.assetId,
  isReadable(context, caller, assetId) {
    const ids = context.db.select({ id: answerFiles.submissionId }).from(answerFiles);
    return readsAny(context, caller, ids.where(eq(answerFiles.assetId, assetId)));
  },
};

const feedbackFileUse: AssetUse = {
  column: answers.feedbackAssetId,
  isReadable(context, caller, assetId) {
    const ids = context.db.select({ id: answers.submissionId }).from(answers);
    const isOut = caller.role === 'participant' ? isFeedbackOut : undefined;
    return readsAny(context, caller, ids.where(eq(answers.feedbackAssetId, assetId)), isOut);
  },
};

export const submissionFileUses = [answerFileUse, feedbackFileUse];
