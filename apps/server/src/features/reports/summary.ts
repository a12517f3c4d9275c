import type { CourseFigures, ReportFilter } from '@lectern/core/contract/report-parts';
import { gravityOf } from '@lectern/core/rules/attention';
import { tallyAttendance } from '@lectern/core/rules/completion';
import { groupBy } from '@lectern/core/rules/lists';
import { bucketOf, bucketsOver, isWithin } from '@lectern/core/rules/periods';
import { percentOf } from '@lectern/core/rules/scoring';
import { isInSegment, type Segment } from '@lectern/core/rules/segments';
import { bandOf, distributionOf, mean } from '@lectern/core/rules/statistics';
import { subDays } from 'date-fns/subDays';
import { subWeeks } from 'date-fns/subWeeks';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { courses } from '../courses/tables.ts';
import { scoresIn } from './coursework.ts';
import { figuresOf, loadCohort, type Learner } from './figures.ts';
import type { Report } from './reply.ts';
import { listCourses, type Scope } from './scope.ts';
import { loadRatings } from './surveys.ts';

const MAX_WEEKS = 104;
/** How long after its last session a course's people stay on the attention list. */
const AFTERMATH_DAYS = 14;

type CourseRow = Omit<CourseFigures, 'startsAt'> & { startsAt: Date | null };

export async function compareCourses(context: Context, scope: Scope): Promise<CourseRow[]> {
  const { learners, register } = await loadCohort(context, scope);
  const ratingsOf = await loadRatings(context, scope);
  const learnersOf = groupBy(learners, (learner) => learner.courseId);
  return scope.courses.map(({ id, title, capacity }) => {
    const figures = figuresOf(learnersOf.get(id) ?? []);
    return {
      ...figures,
      courseId: id,
      title,
      startsAt: register.sessionsOf(id)[0]?.startsAt ?? null,
      fillPct: percentOf(figures.participants, capacity ?? 0),
      rating: mean(ratingsOf(id)),
    };
  });
}

async function compareRuns(context: Context, scope: Scope): Promise<CourseRow[]> {
  const [course, ...others] = scope.courses;
  if (!course || others.length > 0) return [];
  const runs = await listCourses(context, scope.caller, eq(courses.seriesId, course.seriesId));
  if (runs.length < 2) return [];

  const wholeTime = { period: { start: null, end: null }, asOf: context.clock.now() };
  const rows = await compareCourses(context, { ...scope, ...wholeTime, courses: runs });
  const startOf = ({ startsAt }: CourseRow) => startsAt?.getTime() ?? Number.MAX_VALUE;
  return rows.sort((one, other) => startOf(one) - startOf(other));
}

function weeklyTrend({ timeZone, asOf }: Scope, learners: Learner[]): Report<'summary'>['weeks'] {
  const weeks = bucketsOver(subWeeks(asOf, MAX_WEEKS), asOf, 'week', timeZone);
  const sittings = learners
    .flatMap((learner) => learner.sittings)
    .filter(({ hasBegun }) => hasBegun);
  const sittingsIn = groupBy(sittings, ({ session }) => bucketOf(weeks, session.startsAt));
  const piecesIn = groupBy(
    learners.flatMap((learner) => learner.pieces),
    ({ counting }) => (counting?.submittedAt ? bucketOf(weeks, counting.submittedAt) : undefined),
  );

  const rows = weeks.map((week) => {
    const { attended, held } = tallyAttendance(sittingsIn.get(week) ?? []);
    return {
      day: week.day,
      attendancePct: percentOf(attended, held),
      averageScorePct: mean(scoresIn(piecesIn.get(week) ?? [])),
    };
  });
  const hasFigures = (row: (typeof rows)[number]) =>
    (row.attendancePct ?? row.averageScorePct) !== null;
  return rows.some(hasFigures)
    ? rows.slice(rows.findIndex(hasFigures), rows.findLastIndex(hasFigures) + 1)
    : [];
}

interface Narrowing extends ReportFilter {
  segment?: Segment;
  band?: number;
}

function narrow(learners: Learner[], { segment, band }: Narrowing): Learner[] {
  const isInBand = ({ averageScorePct }: Learner) =>
    band === undefined || (averageScorePct !== null && bandOf(averageScorePct) === band);
  return learners.filter(isInBand).filter((learner) => !segment || isInSegment[segment](learner));
}

export async function reportSummary(
  context: Context,
  scope: Scope,
  narrowing: Narrowing = {},
): Promise<Report<'summary'>> {
  const { learners, register } = await loadCohort(context, scope);
  const ratingsOf = await loadRatings(context, scope);
  return {
    ...figuresOf(learners),
    surveyAverage: mean(scope.courses.flatMap(({ id }) => ratingsOf(id))),
    distribution: distributionOf(learners.flatMap((learner) => learner.averageScorePct ?? [])),
    weeks: weeklyTrend(scope, learners),
    unmarkedSessions: scope.courses
      .flatMap(({ id }) => register.sessionsOf(id))
      .filter(
        ({ hasBegun, hasRegister, startsAt }) =>
          hasBegun && !hasRegister && isWithin(scope.period, startsAt),
      ),
    runs: await compareRuns(context, scope),
    people: narrow(learners, narrowing),
  };
}

export async function reportAttention(
  context: Context,
  scope: Scope,
  { courseId, limit }: ReportFilter & { limit?: number },
): Promise<Report<'attention'>> {
  const unarchived = scope.courses.filter(({ status }) => courseId ?? status !== 'archived');
  const { learners, register } = await loadCohort(context, { ...scope, courses: unarchived });
  const isRunning = (id: string) => {
    const last = register.sessionsOf(id).at(-1);
    return !last || last.startsAt > subDays(scope.asOf, AFTERMATH_DAYS);
  };
  const people = learners
    .filter((learner) => learner.concerns.length > 0 && (courseId ?? isRunning(learner.courseId)))
    .sort((one, other) => gravityOf(other.concerns) - gravityOf(one.concerns));
  return { total: people.length, people: people.slice(0, limit) };
}
