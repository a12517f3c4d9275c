import type { CourseFigures, PersonFigures } from '@lectern/core/contract/report-parts';
import type { Concern } from '@lectern/core/rules/attention';
import type { Verdict } from '@lectern/core/rules/completion';
import { priceText } from '@lectern/core/rules/money';
import { shownPercent } from '@lectern/core/rules/scoring';
import {
  figureSheet,
  pct,
  rounded,
  sheetOf,
  when,
  who,
  type Column,
  type Reply,
  type Sheet,
  type SheetOptions,
} from './sheet-parts.ts';

const verdictWords: Record<Verdict, string> = {
  complete: 'Complete',
  onCourse: 'On course',
  examToTake: 'Exam to take',
  behind: 'Behind',
  atRisk: 'At risk',
};

const concernWords: Record<Concern['kind'], (figure: number) => string> = {
  cannotComplete: (threshold) => `Cannot reach ${threshold}% attendance`,
  absences: (count) => `Missed ${count} sessions in a row`,
  missingWork: (count) => `Missing work: ${count}`,
  inactive: (days) => `Inactive for ${days} days`,
  lowAttendance: (percent) => `Attendance ${shownPercent(percent)}%`,
  lowExam: (best) => `Best exam ${shownPercent(best)}%`,
  lowScores: (average) => `Average score ${shownPercent(average)}%`,
};

export function peopleSheet(
  { people }: { people: PersonFigures[] },
  { timeZone }: SheetOptions,
): Sheet {
  return sheetOf(people, [
    ...who,
    ['Course', (row) => row.courseTitle],
    ['Attended', (row) => row.attended],
    ['Sessions held', (row) => row.held],
    ['Attendance %', (row) => pct(row.attendancePct)],
    ['Homework handed in', (row) => row.homeworkDone],
    ['Homework set', (row) => row.homeworkSet],
    ['Average score %', (row) => pct(row.averageScorePct)],
    ['Best exam %', (row) => pct(row.bestExamPct)],
    ['Focus %', (row) => pct(row.focusPct)],
    ['Status', (row) => verdictWords[row.verdict]],
    ['Last active', (row) => when(row.lastActiveAt, timeZone)],
    [
      'Needs attention',
      (row) => row.concerns.map(({ kind, figure }) => concernWords[kind](figure)).join('; '),
    ],
  ]);
}

function moneyTitle({ currency, isTest }: { currency: string; isTest: boolean }): string {
  return `${isTest ? 'Test payments' : 'Revenue'} ${currency}`;
}

export function institutionSheet(
  report: Reply<'institution'>,
  { table, timeZone }: SheetOptions,
): Sheet {
  if (table === 'trainers') {
    return sheetOf(report.trainers, [
      ['Trainer', (row) => row.name],
      ['Waiting', (row) => row.waiting],
      ['Graded', (row) => row.graded],
      ['Median turnaround (hours)', (row) => rounded(row.turnaroundHours, 1)],
    ]);
  }
  if (table === 'trends') {
    const revenue = report.revenue.map(({ currency, isTest, series }): Column<number> => [
      moneyTitle({ currency, isTest }),
      (index) => priceText(series[index] ?? 0, currency),
    ]);
    return sheetOf(
      [...report.days.keys()],
      [
        ['From', (index) => report.days[index] ?? null],
        ['Active participants', (index) => report.activeParticipants.series[index] ?? 0],
        ['Enrollments', (index) => report.enrollments.series[index] ?? 0],
        ...revenue,
      ],
    );
  }
  const sales = report.revenue.map(({ byCourse, ...money }): Column<CourseFigures> => [
    moneyTitle(money),
    ({ courseId }) => priceText(byCourse[courseId] ?? 0, money.currency),
  ]);
  return coursesSheet(report.courses, timeZone, sales);
}

function coursesSheet(
  courses: CourseFigures[],
  timeZone: string,
  more: Column<CourseFigures>[] = [],
): Sheet {
  return sheetOf(courses, [
    ['Course', (row) => row.title],
    ['First session', (row) => when(row.startsAt, timeZone)],
    ['Participants', (row) => row.participants],
    ['Fill %', (row) => pct(row.fillPct)],
    ['Attendance %', (row) => pct(row.attendancePct)],
    ['On course %', (row) => pct(row.onCoursePct)],
    ['Completion %', (row) => pct(row.completionPct)],
    ['Average score %', (row) => pct(row.averageScorePct)],
    ['Rating', (row) => rounded(row.rating, 1)],
    ...more,
  ]);
}

export function summarySheet(report: Reply<'summary'>, options: SheetOptions): Sheet {
  if (options.table === 'runs') return coursesSheet(report.runs, options.timeZone);
  if (options.table === 'weeks') {
    return sheetOf(report.weeks, [
      ['Week from', (row) => row.day],
      ['Attendance %', (row) => pct(row.attendancePct)],
      ['Average score %', (row) => pct(row.averageScorePct)],
    ]);
  }
  if (options.table !== 'figures') return peopleSheet(report, options);
  const figures = {
    Enrolled: report.participants,
    Started: report.started,
    Completed: report.completed,
    'On course %': pct(report.onCoursePct),
    'Attendance %': pct(report.attendancePct),
    'Completion %': pct(report.completionPct),
    'Average score %': pct(report.averageScorePct),
    'Focus %': pct(report.focusPct),
    'Survey average': rounded(report.surveyAverage, 1),
  };
  return figureSheet(figures, report.distribution);
}
