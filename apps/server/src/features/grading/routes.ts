import type { Contract } from '@lectern/core/contract';
import { toDate } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { withVerdict } from '../assessments/work.ts';
import { readForGrader } from '../submissions/read.ts';
import { returnWork, setAllowance } from './allowances.ts';
import { handInFiles } from './hand-in-files.ts';
import { listHistory } from './history.ts';
import { acceptLateAnswers, markAnswer, waivePenalty } from './mark.ts';
import { recordOnPaper, zeroMissing } from './on-behalf.ts';
import { listQueue, listWorkload } from './queue.ts';
import { regrade } from './regrade.ts';
import { releaseGrades } from './release.ts';
import { findGraded, listAttempts, readRoster } from './roster.ts';
import { deleteSavedComment, ensureSavedComment, listSavedComments } from './saved-comments.ts';
import { sendZip } from './zip.ts';

export const gradingHandlers: Handlers<Contract['grading']> = {
  queue: (context, { caller, input }) => listQueue(context, caller, input),

  workload: async (context, { caller }) => ({ items: await listWorkload(context, caller) }),

  roster: (context, { caller, params }) => readRoster(context, caller, params.id),

  async mark(context, { caller, params, input, once }) {
    await once((inside) => markAnswer(inside, caller, params, input));
    return readForGrader(context, caller, params.id);
  },

  async returnWork(context, { caller, params, input, once }) {
    await once((inside) => returnWork(inside, caller, params.id, input));
    return readForGrader(context, caller, params.id);
  },

  async waivePenalty(context, { caller, params, input, once }) {
    await once((inside) => waivePenalty(inside, caller, params.id, input.waived));
    return readForGrader(context, caller, params.id);
  },

  async acceptLateAnswers(context, { caller, params, once }) {
    await once((inside) => acceptLateAnswers(inside, caller, params.id));
    return readForGrader(context, caller, params.id);
  },

  async release(_context, { caller, params, input, once }) {
    return {
      count: await once((inside) => releaseGrades(inside, caller, params.id, input.submissionId)),
    };
  },

  setAllowance: (_context, { caller, params, input, once }) =>
    once((inside) => setAllowance(inside, caller, params, input)),

  async recordOnPaper(context, { caller, params, input, once }) {
    const id = await once((inside) =>
      recordOnPaper(inside, caller, params, toDate(input.submittedAt)),
    );
    return readForGrader(context, caller, id);
  },

  async history(context, { caller, params }) {
    const { id, passPct } = await findGraded(context, caller, params.id);
    const attempts = await listAttempts(context, id, params.memberId);
    return {
      items: await listHistory(context, id, params.memberId),
      attempts: attempts.map((attempt) => withVerdict(attempt, passPct)).reverse(),
    };
  },

  async zeroMissing(_context, { caller, params, once }) {
    return { count: await once((inside) => zeroMissing(inside, caller, params.id)) };
  },

  async regrade(context, { caller, params, input }) {
    const items = await inTransaction(context, (inside) =>
      regrade(inside, caller, params.id, input.dryRun),
    );
    return { items };
  },

  async downloadHandIns(context, { caller, params, response }) {
    const { id, title } = await findGraded(context, caller, params.id);
    await sendZip(response, title, handInFiles(context, id));
  },

  savedComments: async (context, { caller }) => ({
    items: await listSavedComments(context, caller),
  }),

  saveComment: (_context, { caller, input, once }) =>
    once((inside) => ensureSavedComment(inside, caller, input.body)),

  deleteSavedComment: (_context, { caller, params, once }) =>
    once((inside) => deleteSavedComment(inside, caller, params.id)),
};
