import { groupBy } from '@lectern/core/rules/lists';
import {
  bucketOf,
  bucketsOver,
  daysBefore,
  isWithin,
  periodOf,
  stepFor,
  type Bucket,
  type Period,
} from '@lectern/core/rules/periods';
import { isEnrolled as isStanding } from '@lectern/core/rules/sales';
import { sum } from '@lectern/core/rules/scoring';
import { toWallClock } from '@lectern/core/rules/time';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { activityIn } from './activity.ts';
import type { Report } from './reply.ts';
import { listSales, type Sale } from './sales.ts';
import { isInGroup, isInPeriod, type Scope } from './scope.ts';
import { compareCourses } from './summary.ts';
import { reportTrainers } from './trainers.ts';

type Trend = Report<'institution'>['enrollments'];

interface Timeline {
  current: Period;
  previous: Period | null;
  buckets: Bucket[];
}

function timelineOf({ period, asOf, timeZone, courses }: Scope) {
  const opening = min([asOf, ...courses.map((course) => course.createdAt)]);
  const first = period.start ?? opening;
  const last = period.end ? new Date(period.end.getTime() - 1) : asOf;
  const [from, to] = [toWallClock(first, timeZone).day, toWallClock(last, timeZone).day];
  const step = stepFor(from, to);
  return {
    step,
    current: period,
    previous: period.start && from <= to ? periodOf(daysBefore(from, to), timeZone) : null,
    // Empty months before the first course would only crowd the chart.
    buckets: bucketsOver(step === 'month' ? max([first, opening]) : first, asOf, step, timeZone),
  };
}

function trendOf(
  { current, previous, buckets }: Timeline,
  sales: Sale[],
  amountOf: (sale: Sale) => number,
): Trend {
  const totalOf = (some: Sale[] = []) => sum(some.map(amountOf));
  const salesIn = (period: Period) =>
    sales.filter(({ enrolledAt }) => isWithin(period, enrolledAt));
  const byBucket = groupBy(salesIn(current), ({ enrolledAt }) => bucketOf(buckets, enrolledAt));
  return {
    current: totalOf(salesIn(current)),
    previous: previous && totalOf(salesIn(previous)),
    series: buckets.map((bucket) => totalOf(byBucket.get(bucket))),
  };
}

const amountPaid = ({ payment }: Sale) => payment?.amountMinor ?? 0;

function amountsByCourse(sales: Sale[]): Record<string, number> {
  const byCourse = [...groupBy(sales, ({ courseId }) => courseId)];
  return Object.fromEntries(byCourse.map(([id, own]) => [id, sum(own.map(amountPaid))]));
}

/** A person counts once in a period, however many courses they are active in. */
async function countActive(
  { db }: Context,
  scope: Scope,
  { current, previous, buckets }: Timeline,
): Promise<Trend> {
  const starts = sql.param(buckets.map(({ start }) => start));
  const isCurrent = isInPeriod(current, sql`at`) ?? sql`true`;
  const { rows } = await db.execute<{
    is_current: boolean;
    bucket: number | null;
    people: number;
  }>(sql`
    select is_current, bucket, count(distinct member_id)::int as people
    from (
      select course_id, member_id, ${isCurrent} as is_current,
        width_bucket(at, ${starts}::timestamptz[]) as bucket
      from ${activityIn(scope)} activity
      where ${isInPeriod({ ...current, start: previous?.start ?? current.start }, sql`at`) ?? sql`true`}
      group by 1, 2, 3, 4
    ) active
    where exists (
      select from ${enrollments} join ${members} on ${members.id} = ${enrollments.memberId}
      where ${enrollments.courseId} = active.course_id and ${enrollments.memberId} = active.member_id
        and ${and(isEnrolled, isInGroup(scope))}
    )
    group by is_current, rollup (bucket)`);

  const people = (isNow: boolean, bucket: number | null) =>
    rows.find((row) => row.is_current === isNow && row.bucket === bucket)?.people ?? 0;
  return {
    current: people(true, null),
    previous: previous && people(false, null),
    series: buckets.map((_bucket, index) => people(true, index + 1)),
  };
}

export async function reportInstitution(
  context: Context,
  scope: Scope,
): Promise<Report<'institution'>> {
  const timeline = timelineOf(scope);
  const { current, previous, step, buckets } = timeline;
  const sales = await listSales(context, scope, {
    ...current,
    start: previous?.start ?? current.start,
  });
  const paid = groupBy(sales, ({ payment }) => payment && `${payment.isTest} ${payment.currency}`);
  const revenue = [...paid.values()].flatMap((same) => {
    const payment = same[0]?.payment;
    if (!payment) return [];
    const byCourse = amountsByCourse(
      same.filter(({ enrolledAt }) => isWithin(current, enrolledAt)),
    );
    return [{ ...payment, ...trendOf(timeline, same, amountPaid), byCourse }];
  });

  const [activeParticipants, courses, trainers] = await Promise.all([
    countActive(context, scope, timeline),
    compareCourses(context, scope),
    reportTrainers(context, scope),
  ]);
  return {
    step,
    days: buckets.map(({ day }) => day),
    activeParticipants,
    enrollments: trendOf(timeline, sales.filter(isStanding), () => 1),
    revenue: revenue.sort(
      (one, other) =>
        Number(one.isTest) - Number(other.isTest) || one.currency.localeCompare(other.currency),
    ),
    courses,
    trainers,
  };
}
