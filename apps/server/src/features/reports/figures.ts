import type { GroupFigures, PersonFigures } from '@lectern/core/contract/report-parts';
import { concernsAbout } from '@lectern/core/rules/attention';
import { judgeCompletion, tallyAttendance } from '@lectern/core/rules/completion';
import { groupBy } from '@lectern/core/rules/lists';
import { isWithin } from '@lectern/core/rules/periods';
import { percentOf, sum } from '@lectern/core/rules/scoring';
import { isInSegment } from '@lectern/core/rules/segments';
import { isHandIn } from '@lectern/core/rules/standing';
import { mean } from '@lectern/core/rules/statistics';
import { differenceInDays } from 'date-fns/differenceInDays';
import { max } from 'date-fns/max';
import type { Context } from '../../platform/context.ts';
import { loadLastActivity } from './activity.ts';
import { isPending, loadCoursework, scoresIn, type Coursework, type Piece } from './coursework.ts';
import { loadRegister, type Register, type SeatSitting } from './register.ts';
import { listSeats, type ReportedCourse, type Scope, type Seat } from './scope.ts';

// Every figure about a person in a course is worked out here, for screens, exports and certificates.

export interface Learner extends Omit<PersonFigures, 'lastActiveAt'>, Seat {
  lastActiveAt: Date | null;
  course: ReportedCourse;
  /** Within the period. */
  sittings: SeatSitting[];
  pieces: Piece[];
  scores: number[];
  focus: { focused: number; present: number };
  examsToTake: Piece['assessment'][];
  /** Every session is still to come, and no exam has a grade. */
  isTooEarly: boolean;
}

interface Records {
  sittings: SeatSitting[];
  pieces: Piece[];
  lastActiveAt: Date | null;
}

function examsOf(scope: Scope, { examIds }: ReportedCourse, pieces: Piece[]) {
  const exams = pieces.filter(
    ({ assessment }) => assessment.kind === 'exam' && (examIds?.includes(assessment.id) ?? true),
  );
  const scores = exams.flatMap(({ counting }) => counting?.scorePct ?? []);
  const toTake = exams.filter((exam) => isPending(exam, scope)).map((exam) => exam.assessment);
  return {
    bestPct: scores.length > 0 ? Math.max(...scores) : null,
    toTake,
    anyToTake: toTake.length > 0,
  };
}

export function focusIn(attempts: Piece['attempts']): Learner['focus'] {
  const counted = attempts.filter(
    (attempt) => attempt.focusedSeconds !== null && attempt.secondsTaken,
  );
  return {
    focused: sum(
      counted.map((attempt) => Math.min(attempt.focusedSeconds ?? 0, attempt.secondsTaken ?? 0)),
    ),
    present: sum(counted.map((attempt) => attempt.secondsTaken ?? 0)),
  };
}

/** A course runs from its first session to its last; one without dates runs until it is archived. */
function daysInactive({ asOf }: Scope, course: ReportedCourse, seat: Seat, records: Records) {
  const [first, last] = [records.sittings[0], records.sittings.at(-1)];
  if (course.status === 'archived' || (first && !first.hasBegun) || last?.hasBegun) return null;
  const since = [seat.enrolledAt, first?.session.startsAt, records.lastActiveAt];
  return differenceInDays(asOf, max(since.filter((date) => date instanceof Date)));
}

function describeLearner(
  scope: Scope,
  course: ReportedCourse,
  seat: Seat,
  records: Records,
): Learner {
  const { period } = scope;
  const { lastActiveAt } = records;
  const overall = tallyAttendance(records.sittings);
  const exams = examsOf(scope, course, records.pieces);
  const completion = judgeCompletion(course, overall, exams);

  const sittings = records.sittings.filter(({ session }) => isWithin(period, session.startsAt));
  const { attended, held } = tallyAttendance(sittings);
  const pieces = records.pieces.filter((piece) => piece.inPeriod);
  const scores = scoresIn(pieces);
  const homework = pieces.filter(
    ({ assessment, standing }) =>
      assessment.kind === 'homework' && !['excused', 'upcoming'].includes(standing),
  );
  const attempts = records.pieces.flatMap((piece) => piece.attempts);
  const focus = focusIn(
    attempts.filter(({ submittedAt }) => submittedAt && isWithin(period, submittedAt)),
  );
  for (const { focus: live } of sittings) {
    focus.focused += live?.focused ?? 0;
    focus.present += live?.present ?? 0;
  }
  const missingWork = pieces.filter((piece) => piece.standing === 'missing').length;
  const averageScorePct = mean(scores);

  return {
    course,
    courseTitle: course.title,
    sittings,
    pieces,
    scores,
    focus,
    examsToTake: exams.toTake,
    isTooEarly: overall.held === 0 && overall.toCome > 0 && exams.bestPct === null,
    attended,
    held,
    attendancePct: percentOf(attended, held),
    sessionsToCome: overall.toCome,
    homeworkDone: homework.filter((piece) => piece.attempts.some(isHandIn)).length,
    homeworkSet: homework.length,
    missingWork,
    averageScorePct,
    bestExamPct: exams.bestPct,
    focusPct: percentOf(focus.focused, focus.present),
    lastActiveAt,
    activeInPeriod: lastActiveAt !== null && isWithin(period, lastActiveAt),
    concerns: concernsAbout({
      rule: course,
      // With nothing to measure it is the course that needs attention, not the person.
      attendanceOutOfReach: completion.verdict === 'atRisk' && overall.held > 0,
      missedInARow: overall.missedInARow,
      missingWork,
      attendancePct: percentOf(overall.attended, overall.held),
      bestExamPct: exams.bestPct,
      averageScorePct,
      daysInactive: daysInactive(scope, course, seat, records),
    }),
    // Last, because V8 builds an object that starts with a spread many times more slowly.
    ...seat,
    ...completion,
  };
}

interface Cohort {
  learners: Learner[];
  register: Register;
  coursework: Coursework;
}

/** A handful of queries, however many courses and people. */
export async function loadCohort(context: Context, scope: Scope): Promise<Cohort> {
  const [seats, register, coursework, lastActivityOf] = await Promise.all([
    listSeats(context, scope),
    loadRegister(context, scope),
    loadCoursework(context, scope),
    loadLastActivity(context, scope),
  ]);
  const seatsOf = groupBy(seats, (seat) => seat.courseId);

  const learners = scope.courses.flatMap((course) =>
    (seatsOf.get(course.id) ?? []).map((seat) =>
      describeLearner(scope, course, seat, {
        sittings: register.sittingsOf(seat),
        pieces: coursework.piecesOf(seat),
        lastActiveAt: lastActivityOf(seat),
      }),
    ),
  );
  return { learners, register, coursework };
}

export function figuresOf(learners: Learner[]): GroupFigures {
  const total = (valueOf: (learner: Learner) => number) => sum(learners.map(valueOf));
  const count = (test: (learner: Learner) => boolean) => learners.filter(test).length;
  const completed = count(isInSegment.completed);
  const onCourse = count(isInSegment.onCourse);
  const isTooEarly = completed === 0 && learners.every((learner) => learner.isTooEarly);
  return {
    participants: learners.length,
    started: count(isInSegment.started),
    completed,
    onCourse,
    attendancePct: percentOf(
      total(({ attended }) => attended),
      total(({ held }) => held),
    ),
    completionPct: isTooEarly ? null : percentOf(completed, learners.length),
    onCoursePct: isTooEarly ? null : percentOf(onCourse, learners.length),
    averageScorePct: mean(learners.flatMap(({ scores }) => scores)),
    focusPct: percentOf(
      total(({ focus }) => focus.focused),
      total(({ focus }) => focus.present),
    ),
  };
}
