import type { Contract } from '@lectern/core/contract';
import type { ReportFilter } from '@lectern/core/contract/report-parts';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { reportAssessment, reportAssessments } from './assessments.ts';
import { withCsv } from './csv.ts';
import { reportEngagement, reportItem } from './engagement.ts';
import { reportAttendance, reportGradebook } from './grids.ts';
import { reportInstitution } from './institution.ts';
import { reportOutcomes } from './outcomes.ts';
import { reportMember, reportOwnProgress } from './person.ts';
import { printCourses, printMember } from './print/printouts.ts';
import { sendPrintout } from './print/send.ts';
import { reportEnrollments } from './sales.ts';
import { openScope, type Scope } from './scope.ts';
import { reportAttention, reportSummary } from './summary.ts';
import { reportSurveys } from './surveys.ts';

function scoped<Input extends ReportFilter, Result>(
  report: (context: Context, scope: Scope, input: Input) => Promise<Result>,
) {
  return async (context: Context, { caller, input }: { caller: Caller; input: Input }) =>
    report(context, await openScope(context, caller, input), input);
}

async function scopeOfItem(context: Context, caller: Caller, itemId: string, filter: ReportFilter) {
  const thisItem = and(eq(syllabusItems.id, itemId), isKept);
  const { courseId } = found(await context.db.select().from(syllabusItems).where(thisItem));
  return openScope(context, caller, { ...filter, courseId });
}

export const reportHandlers: Handlers<Contract['reports']> = {
  summary: withCsv('summary', scoped(reportSummary)),
  institution: withCsv('institution', scoped(reportInstitution)),
  enrollments: withCsv('enrollments', scoped(reportEnrollments)),
  gradebook: withCsv('gradebook', scoped(reportGradebook)),
  attendance: withCsv('attendance', scoped(reportAttendance)),
  assessments: withCsv('assessments', scoped(reportAssessments)),
  outcomes: withCsv('outcomes', scoped(reportOutcomes)),
  engagement: withCsv('engagement', scoped(reportEngagement)),
  surveys: withCsv('surveys', scoped(reportSurveys)),
  attention: withCsv('attention', scoped(reportAttention)),

  assessment: withCsv('assessment', async (context, { caller, params, input }) => {
    const scope = await scopeOfItem(context, caller, params.id, input);
    return reportAssessment(context, scope, params.id, input);
  }),

  item: withCsv('item', async (context, { caller, params, input }) =>
    reportItem(context, await scopeOfItem(context, caller, params.id, input), params.id),
  ),

  member: withCsv('member', async (context, { caller, params, input }) =>
    reportMember(context, await openScope(context, caller, input), params.id),
  ),

  async print(context, { caller, input, response }) {
    const scope = await openScope(context, caller, input);
    await sendPrintout(context, caller, await printCourses(context, scope, input), response);
  },

  async printMember(context, { caller, params, input, response }) {
    const scope = await openScope(context, caller, input);
    const printout = await printMember(context, scope, input, params.id);
    await sendPrintout(context, caller, printout, response);
  },

  myProgress: async (context, { caller }) =>
    reportOwnProgress(context, await openScope(context, caller, {})),
};
