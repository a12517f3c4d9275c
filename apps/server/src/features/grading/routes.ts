import type { Contract } from '@lectern/core/contract';
import { toDate } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { readForGrader } from '../submissions/read.ts';
import { returnWork, setAllowance } from './allowances.ts';
import { listHistory } from './history.ts';
import { acceptLateAnswers, markAnswer, waivePenalty } from './mark.ts';
import { recordOnPaper, zeroMissing } from './on-behalf.ts';
import { listQueue, listWorkload } from './queue.ts';
import { regrade } from './regrade.ts';
import { releaseGrades } from './release.ts';
import { findGraded, readRoster } from './roster.ts';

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
    await findGraded(context, caller, params.id);
    return { items: await listHistory(context, params.id, params.memberId) };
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
};
