import { groupBy } from '@lectern/core/rules/lists';
import { isWithin } from '@lectern/core/rules/periods';
import { progressOf } from '@lectern/core/rules/progress';
import { percentOf } from '@lectern/core/rules/scoring';
import { isHandIn } from '@lectern/core/rules/standing';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { isReleased } from '../../platform/item-access.ts';
import { findParticipant } from '../members/profile.ts';
import { isDoneBy } from '../progress/done.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { focusIn, loadCohort, type Learner } from './figures.ts';
import { loadOutcomeResults, masteryOf } from './outcomes.ts';
import { markOf } from './register.ts';
import type { Report } from './reply.ts';
import { isAnyOf, type Scope } from './scope.ts';

async function loadProgress(context: Context, scope: Scope, memberId: string) {
  const { learners } = await loadCohort(context, { ...scope, memberId });
  const resultsOf = await loadOutcomeResults(
    context,
    learners.flatMap((learner) => learner.pieces),
  );
  const items = await context.db
    .select({ courseId: syllabusItems.courseId, done: isDoneBy(sql`${memberId}::uuid`) })
    .from(syllabusItems)
    .where(
      and(
        isAnyOf(
          syllabusItems.courseId,
          learners.map(({ course }) => course),
        ),
        isReleased(context.clock.now()),
      ),
    );
  const itemsOf = groupBy(items, (item) => item.courseId);

  return learners.map((learner) => {
    const own = itemsOf.get(learner.courseId) ?? [];
    return {
      ...learner,
      completionRule: learner.course,
      progressPct: progressOf(own.map(({ done }) => done)).progressPct,
      examsToTake: learner.examsToTake.filter((exam) => exam.isReleased),
      mastery: masteryOf(resultsOf(learner.pieces)),
    };
  });
}

export async function reportOwnProgress(
  context: Context,
  scope: Scope,
): Promise<Report<'myProgress'>> {
  return { courses: await loadProgress(context, scope, scope.caller.memberId) };
}

type Entry = Report<'member'>['timeline'][number] & { at: Date };

function timelineOf(learner: Learner): Entry[] {
  const { courseId, courseTitle } = learner;
  const course = { courseId, courseTitle };
  const sessions = learner.sittings.flatMap((sitting): Entry[] => {
    const { startsAt: at, title } = sitting.session;
    const mark = markOf(sitting);
    const focusPct = sitting.focus && percentOf(sitting.focus.focused, sitting.focus.present);
    const facts = { at, title, mark, focusPct };
    return sitting.hasBegun && mark ? [{ ...course, ...facts, kind: 'session' }] : [];
  });
  const handIns = learner.pieces.flatMap(({ assessment: { title }, attempts }) =>
    attempts.filter(isHandIn).flatMap((attempt): Entry[] => {
      const { id: submissionId, submittedAt: at, scorePct, lateSeconds } = attempt;
      const { focused, present } = focusIn([attempt]);
      const facts = {
        title,
        submissionId,
        scorePct,
        late: lateSeconds > 0,
        focusPct: percentOf(focused, present),
      };
      return at ? [{ ...course, ...facts, kind: 'submission', at }] : [];
    }),
  );
  return [
    { ...course, kind: 'enrolled', at: learner.enrolledAt, title: null },
    ...sessions,
    ...handIns,
  ];
}

export async function reportMember(
  context: Context,
  scope: Scope,
  memberId: string,
): Promise<Report<'member'>> {
  const member = await findParticipant(context, scope.caller, memberId);
  const courses = await loadProgress(context, scope, memberId);
  const timeline = courses
    .flatMap(timelineOf)
    .filter(({ at }) => isWithin(scope.period, at))
    .sort((one, other) => other.at.getTime() - one.at.getTime());
  return { ...member, memberId, courses, timeline };
}
