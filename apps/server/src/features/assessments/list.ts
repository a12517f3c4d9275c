import { groupBy } from '@lectern/core/rules/lists';
import {
  countingScore,
  datesOf,
  obstacleToStarting,
  standingOf,
} from '@lectern/core/rules/standing';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { openTo, type Viewer } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { packedRow, prepared, type Bindable } from '../../platform/database/queries.ts';
import { shownTo } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { allowances } from '../grading/tables.ts';
import { submissions, type SubmissionRow } from '../submissions/tables.ts';
import { itemColumns, readerFor, type Reader } from '../syllabus/reader.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { assessments } from './tables.ts';
import { asShownToOwner, attemptOrder, statusOf, termsColumns, withVerdict } from './work.ts';

function selectListed(db: Db, reader: Bindable<Reader>, which: SQL | undefined) {
  return db
    .select({
      ...termsColumns,
      ...itemColumns(reader, 'assessment'),
      courseTitle: courses.title,
      allowance: packedRow(
        getTableColumns(allowances),
        sql`from ${allowances} where ${allowances.assessmentId} = ${assessments.id}
          and ${allowances.memberId} = ${reader.memberId}::uuid`,
      ),
    })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(and(which, shownTo(reader)))
    .orderBy(syllabusItems.position);
}
type Listed = Awaited<ReturnType<typeof selectListed>>[number];

type Asker = { reader: Reader; caller: Viewer };
type AskerValues = Reader & { institutionId: string; callerId: string };

function valuesOf({ reader, caller }: Asker): AskerValues {
  return { ...reader, institutionId: caller.institutionId, callerId: caller.memberId };
}

function isOpenToAsker({ institutionId, callerId, role }: Bindable<AskerValues>): SQL {
  return openTo({ institutionId, memberId: callerId, role });
}

const findByCourse = prepared<Reader & { courseId: string }>()((db, values) =>
  selectListed(db, values, eq(assessments.courseId, values.courseId)),
);

const findById = prepared<AskerValues & { id: string }>()((db, values) =>
  selectListed(db, values, and(eq(assessments.id, values.id), isOpenToAsker(values))),
);

const findInRunningCourses = prepared<AskerValues>()((db, values) =>
  selectListed(db, values, and(isOpenToAsker(values), sql`${courses.status} <> 'archived'`)),
);

const attemptColumns = {
  id: submissions.id,
  assessmentId: submissions.assessmentId,
  attempt: submissions.attempt,
  edition: submissions.edition,
  status: submissions.status,
  source: submissions.source,
  startedAt: submissions.startedAt,
  submittedAt: submissions.submittedAt,
  lateSeconds: submissions.lateSeconds,
  returnedAt: submissions.returnedAt,
  releasedAt: submissions.releasedAt,
  scorePct: submissions.scorePct,
};
type OwnAttempt = Pick<SubmissionRow, keyof typeof attemptColumns>;

const findAttempts = prepared<{ memberId: string; assessmentIds: string[] }>()((db, values) =>
  db
    .select(attemptColumns)
    .from(submissions)
    .where(
      and(
        eq(submissions.memberId, values.memberId),
        sql`${submissions.assessmentId} = any(${values.assessmentIds})`,
      ),
    )
    .orderBy(...attemptOrder),
);

const describe = (row: Listed, own: OwnAttempt[], { memberId, hasAccess, now }: Reader) => {
  const attempts = asShownToOwner(own).map((attempt) => withVerdict(attempt, row.passPct));
  const work = { assessment: row, allowance: row.allowance, attempts };
  const dates = datesOf(work);
  // Added to the row, since copying one this wide would cost more than reading it.
  return Object.assign(row, dates, {
    attempts,
    status: statusOf({ isDraft: row.isDraft, closesAt: dates.closesAt }, now),
    standing: memberId && hasAccess ? standingOf(work, now) : null,
    obstacle: obstacleToStarting(work, now),
    scorePct: countingScore(work),
  });
};

/** An assessment with the reader's own dates, attempts and standing. */
export type AssessmentView = ReturnType<typeof describe>;

async function withOwnWork({ db }: Context, reader: Reader, rows: Listed[]) {
  const { memberId } = reader;
  const assessmentIds = rows.map(({ id }) => id);
  const own =
    memberId && rows.length > 0 ? await findAttempts(db, { memberId, assessmentIds }) : [];
  const byAssessment = groupBy(own, (attempt) => attempt.assessmentId);
  return rows.map((row) => describe(row, byAssessment.get(row.id) ?? [], reader));
}

export async function listAssessments(
  context: Context,
  reader: Reader,
  courseId: string,
): Promise<AssessmentView[]> {
  return withOwnWork(context, reader, await findByCourse(context.db, { ...reader, courseId }));
}

export async function findAssessment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<AssessmentView> {
  const reader = readerFor(context, caller);
  const rows = await findById(context.db, { ...valuesOf({ reader, caller }), id });
  return found(await withOwnWork(context, reader, rows));
}

export async function listMyWork(context: Context, caller: Viewer): Promise<AssessmentView[]> {
  const reader = readerFor(context, caller);
  const rows = await findInRunningCourses(context.db, valuesOf({ reader, caller }));
  const work = await withOwnWork(context, reader, rows);
  const endOf = ({ dueAt, closesAt }: AssessmentView) =>
    (dueAt ?? closesAt)?.getTime() ?? Number.MAX_VALUE;
  return work.sort((one, other) => endOf(one) - endOf(other));
}
