import type { AnswerValue } from '@lectern/core/contract/questions';
import { RATINGS } from '@lectern/core/rules/answers';
import { groupBy } from '@lectern/core/rules/lists';
import { isBlank, percentOf } from '@lectern/core/rules/scoring';
import { mean, standardDeviation } from '@lectern/core/rules/statistics';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { jsonRows } from '../../platform/database/queries.ts';
import { assessments, type QuestionRow } from '../assessments/tables.ts';
import { members } from '../members/tables.ts';
import { answers, isHandedIn, submissions } from '../submissions/tables.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { countPicks, loadEditions } from './editions.ts';
import type { Report } from './reply.ts';
import { isAnyOf, isInGroup, isInPeriod, listSeats, type Scope } from './scope.ts';

/** Fewer than this, picked out by a group or a date, could be told apart. */
const MIN_FILTERED_RESPONSES = 5;

/** Those whom a filter leaves out are picked out too: take its result from a wider one. */
function singlesOut(all: { inGroup: boolean; inPeriod: boolean }[], chosen: number): boolean {
  const wider = [all, all.filter((row) => row.inGroup), all.filter((row) => row.inPeriod)];
  const leftOut = wider.map(({ length }) => length - chosen).filter((count) => count > 0);
  return Math.min(chosen, ...leftOut) < MIN_FILTERED_RESPONSES;
}

interface Response {
  edition: number;
  given: { questionId: string; value: AnswerValue }[];
}

interface Survey {
  id: string;
  courseId: string;
  title: string;
  edition: number;
  withheld: boolean;
  /** Each person's latest, with nothing to say whose it is. */
  responses: Response[];
}

async function loadSurveys({ db }: Context, scope: Scope): Promise<Survey[]> {
  const surveys = await db
    .select({
      id: assessments.id,
      courseId: assessments.courseId,
      title: assessments.title,
      edition: assessments.edition,
    })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .where(
      and(
        isAnyOf(assessments.courseId, scope.courses),
        eq(assessments.kind, 'survey'),
        eq(assessments.isDraft, false),
        isKept,
      ),
    )
    .orderBy(syllabusItems.position);

  const rows = await db
    .selectDistinctOn([submissions.assessmentId, submissions.memberId], {
      assessmentId: submissions.assessmentId,
      edition: submissions.edition,
      inGroup: sql<boolean>`coalesce(${isInGroup(scope) ?? sql`true`}, false)`,
      inPeriod: sql<boolean>`${isInPeriod(scope.period, submissions.submittedAt) ?? sql`true`}`,
      given: jsonRows(
        { questionId: answers.questionId, value: answers.value },
        sql`from ${answers} where ${eq(answers.submissionId, submissions.id)}`,
        answers.questionId,
      ),
    })
    .from(submissions)
    .innerJoin(members, eq(members.id, submissions.memberId))
    .where(and(isAnyOf(submissions.assessmentId, surveys), isHandedIn))
    .orderBy(submissions.assessmentId, submissions.memberId, desc(submissions.attempt));

  const responsesOf = groupBy(rows, (row) => row.assessmentId);
  const isFiltered = Boolean(scope.group ?? scope.period.start ?? scope.period.end);
  return surveys.map((survey) => {
    const all = responsesOf.get(survey.id) ?? [];
    const responses = all.filter(({ inGroup, inPeriod }) => inGroup && inPeriod);
    const withheld = isFiltered && singlesOut(all, responses.length);
    return { ...survey, withheld, responses: withheld ? [] : responses };
  });
}

function ratingsIn(values: AnswerValue[]): number[] {
  return values.filter((value) => typeof value === 'number');
}

/** Every rating given in each course's surveys. */
export async function loadRatings(
  context: Context,
  scope: Scope,
): Promise<(courseId: string) => number[]> {
  const byCourse = groupBy(await loadSurveys(context, scope), (survey) => survey.courseId);
  return (courseId) => {
    const responses = (byCourse.get(courseId) ?? []).flatMap((survey) => survey.responses);
    return ratingsIn(responses.flatMap(({ given }) => given.map(({ value }) => value)));
  };
}

function describeQuestion(
  question: QuestionRow,
  given: { asked: QuestionRow | undefined; value: AnswerValue }[],
) {
  const values = given
    .filter(({ asked }) => asked?.type === question.type)
    .map(({ value }) => value);
  const ratings = ratingsIn(values);
  const byRating = RATINGS.map((rating) => ({
    label: String(rating),
    count: ratings.filter((value) => value === rating).length,
  }));
  const byOption = countPicks(question, given).map(({ text, picks }) => ({
    label: text,
    count: picks,
  }));
  return {
    ...question,
    average: mean(ratings),
    deviation: standardDeviation(ratings),
    spread: question.type === 'rating' ? byRating : byOption,
    comments: values
      .filter((value) => typeof value === 'string')
      .filter((text) => !isBlank(text))
      .sort(),
  };
}

export async function reportSurveys(context: Context, scope: Scope): Promise<Report<'surveys'>> {
  const surveys = await loadSurveys(context, scope);
  const editions = await loadEditions(context, surveys);
  const invited = (await listSeats(context, scope)).length;

  return {
    surveys: surveys.map(({ responses, ...survey }) => {
      const given = responses.flatMap(({ edition, given: own }) =>
        own.map(({ questionId, value }) => ({
          questionId,
          value,
          asked: editions.asked(survey.id, edition, questionId),
        })),
      );
      const givenTo = groupBy(given, (answer) => answer.questionId);
      const described = editions
        .of(survey.id, survey.edition)
        .map((question) => describeQuestion(question, givenTo.get(question.id) ?? []));
      return {
        ...survey,
        responses: survey.withheld ? null : responses.length,
        // Those who answered and have since left still count as asked.
        responsePct:
          responses.length === 0
            ? null
            : percentOf(responses.length, Math.max(invited, responses.length)),
        questions: survey.withheld ? [] : described,
      };
    }),
  };
}
