import { groupBy } from '@lectern/core/rules/lists';
import {
  DUE_SOON_HOURS,
  homeworkReminder,
  OVERDUE_NEWS_HOURS,
} from '@lectern/core/rules/reminders';
import { addHours } from 'date-fns/addHours';
import { and, between, eq, inArray, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { isReleased } from '../../platform/item-access.ts';
import { assessments } from '../assessments/tables.ts';
import { attemptOrder } from '../assessments/work.ts';
import { courses } from '../courses/tables.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { allowances } from '../grading/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { isSwitchedOn } from '../notices/settings.ts';
import { itemName, momentIn } from '../notices/words.ts';
import { submissions } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import type { Reminder } from './send.ts';

const wording = {
  homeworkDue: { title: 'Due soon', verb: 'is due on', ending: '.' },
  homeworkOverdue: { title: 'Overdue', verb: 'was due on', ending: ' and is not handed in.' },
};

/** Each person and homework with some date around now. The rule then picks among them. */
function listCandidates({ db }: Context, now: Date) {
  const isAroundNow = (date: SQLWrapper) =>
    between(date, addHours(now, -OVERDUE_NEWS_HOURS), addHours(now, DUE_SOON_HOURS));
  const extendedToNow = db
    .select({ id: allowances.assessmentId })
    .from(allowances)
    .where(or(isAroundNow(allowances.extendedTo), isAroundNow(allowances.redoBy)));
  const { id, institutionId, kind, title, opensAt, dueAt, closesAt, attemptsAllowed } = assessments;

  return db
    .select({
      assessment: { id, institutionId, kind, title, opensAt, dueAt, closesAt, attemptsAllowed },
      allowance: allowances,
      memberId: enrollments.memberId,
      enrolledAt: enrollments.createdAt,
      courseTitle: courses.title,
      timeZone: institutions.timeZone,
      isOn: {
        homeworkDue: isSwitchedOn('homeworkDue'),
        homeworkOverdue: isSwitchedOn('homeworkOverdue'),
      },
    })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .innerJoin(institutions, eq(institutions.id, institutionId))
    .innerJoin(enrollments, and(eq(enrollments.courseId, courses.id), isEnrolled))
    .leftJoin(
      allowances,
      and(eq(allowances.assessmentId, id), eq(allowances.memberId, enrollments.memberId)),
    )
    .where(
      and(
        eq(kind, 'homework'),
        or(isAroundNow(dueAt), isAroundNow(closesAt), inArray(id, extendedToNow)),
        ne(courses.status, 'archived'),
        isReleased(now),
      ),
    );
}

/** One for each homework and deadline, so that an extension is a new occasion. */
export async function listHomeworkReminders(context: Context): Promise<Reminder[]> {
  const now = context.clock.now();
  const candidates = await listCandidates(context, now);
  const ids = sql.param([...new Set(candidates.map(({ assessment }) => assessment.id))]);
  const attempts = await context.db
    .select()
    .from(submissions)
    .where(sql`${submissions.assessmentId} = any(${ids}::uuid[])`)
    .orderBy(...attemptOrder);
  const attemptsOf = groupBy(attempts, (each) => `${each.assessmentId}:${each.memberId}`);

  const owed = candidates.flatMap((work) => {
    const { assessment, memberId } = work;
    const own = attemptsOf.get(`${assessment.id}:${memberId}`) ?? [];
    const reminder = homeworkReminder({ ...work, attempts: own }, now);
    if (!reminder || !work.isOn[reminder.kind]) return [];
    const key = `${reminder.kind}:${assessment.id}:${reminder.deadline.toISOString()}`;
    return [{ ...work, ...reminder, key }];
  });

  return [...groupBy(owed, ({ key }) => key)].map(([key, people]) => {
    const { assessment, courseTitle, timeZone, kind, deadline } = only(people);
    const { title, verb, ending } = wording[kind];
    const name = itemName({ title: assessment.title, courseTitle });
    return {
      institutionId: assessment.institutionId,
      recipients: people.map(({ memberId }) => memberId),
      kind,
      key,
      title: `${title}: ${assessment.title}`,
      body: `${name} ${verb} ${momentIn(timeZone, deadline)}${ending}`,
      link: `/assessments/${assessment.id}`,
    };
  });
}
