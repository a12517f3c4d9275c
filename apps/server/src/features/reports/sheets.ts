import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { Standing } from '@lectern/core/contract/assessments';
import type { CourseFigures, PersonFigures } from '@lectern/core/contract/report-parts';
import type { GradeCell } from '@lectern/core/contract/reports';
import type { Concern } from '@lectern/core/rules/attention';
import type { Verdict } from '@lectern/core/rules/completion';
import { priceText } from '@lectern/core/rules/money';
import { shownPercent } from '@lectern/core/rules/scoring';
import { toWallClock } from '@lectern/core/rules/time';

// Each report as a table, for CSV and for print. Numbers are rounded as the screens round them.

type Cell = string | number | null;

export interface Sheet {
  header: string[];
  rows: Cell[][];
}

export type SheetName = Exclude<keyof Contract['reports'], 'myProgress' | 'print' | 'printMember'>;

export interface SheetOptions {
  timeZone: string;
  /** Which of a report's tables, where it has several. */
  table?: string;
}

type Column<Row> = [title: string, valueOf: (row: Row) => Cell];

function sheetOf<Row>(rows: Row[], columns: Column<Row>[]): Sheet {
  return {
    header: columns.map(([title]) => title),
    rows: rows.map((row) => columns.map(([, valueOf]) => valueOf(row))),
  };
}

const pct = (percent: number | null | undefined) =>
  typeof percent === 'number' ? shownPercent(percent) : null;
const rounded = (value: number | null, digits: number) =>
  value === null ? null : Number(value.toFixed(digits));

function when(instant: string | null, timeZone: string): Cell {
  if (!instant) return null;
  const { day, time } = toWallClock(instant, timeZone);
  return `${day} ${time}`;
}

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
  lowScores: (average) => `Average score ${shownPercent(average)}%`,
};

const standingWords: Partial<Record<Standing, string>> = {
  handedIn: 'waiting',
  late: 'waiting',
  missing: 'missing',
  returned: 'returned',
  excused: 'excused',
};

function gradeOf(cell: GradeCell | null | undefined): Cell {
  return cell ? (pct(cell.scorePct) ?? standingWords[cell.standing] ?? null) : null;
}

const who: Column<{ name: string; group: string | null }>[] = [
  ['Name', (row) => row.name],
  ['Group', (row) => row.group],
];

function peopleSheet({ people }: { people: PersonFigures[] }, { timeZone }: SheetOptions): Sheet {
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

type Reply<Name extends SheetName> = ReplyOf<Contract['reports'][Name]>;

function institutionSheet(report: Reply<'institution'>, { table, timeZone }: SheetOptions): Sheet {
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
      `${isTest ? 'Test payments' : 'Revenue'} ${currency}`,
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
  return coursesSheet(report.courses, timeZone);
}

function coursesSheet(courses: CourseFigures[], timeZone: string): Sheet {
  return sheetOf(courses, [
    ['Course', (row) => row.title],
    ['First session', (row) => when(row.startsAt, timeZone)],
    ['Participants', (row) => row.participants],
    ['Fill %', (row) => pct(row.fillPct)],
    ['Attendance %', (row) => pct(row.attendancePct)],
    ['Completion %', (row) => pct(row.completionPct)],
    ['Average score %', (row) => pct(row.averageScorePct)],
    ['Rating', (row) => rounded(row.rating, 1)],
  ]);
}

function summarySheet(report: Reply<'summary'>, options: SheetOptions): Sheet {
  if (options.table === 'runs') return coursesSheet(report.runs, options.timeZone);
  if (options.table === 'weeks') {
    return sheetOf(report.weeks, [
      ['Week from', (row) => row.day],
      ['Attendance %', (row) => pct(row.attendancePct)],
      ['Average score %', (row) => pct(row.averageScorePct)],
    ]);
  }
  if (options.table !== 'figures') return peopleSheet(report, options);
  const rows: Cell[][] = [
    ['Enrolled', report.participants],
    ['Started', report.started],
    ['Completed', report.completed],
    ['On course %', pct(report.onCoursePct)],
    ['Attendance %', pct(report.attendancePct)],
    ['Completion %', pct(report.completionPct)],
    ['Average score %', pct(report.averageScorePct)],
    ['Focus %', pct(report.focusPct)],
    ['Survey average', rounded(report.surveyAverage, 1)],
    ...report.distribution.map(({ fromPct, count }) => [`Score band from ${fromPct}%`, count]),
  ];
  return { header: ['Figure', 'Value'], rows };
}

/** People down the side, and a column for each of `titles`. */
function gridOf<Row extends { name: string; group: string | null }>(
  rows: Row[],
  titles: string[],
  cellAt: (row: Row, index: number) => Cell,
  ...last: Column<Row>[]
): Sheet {
  const columns = titles.map((title, index): Column<Row> => [title, (row) => cellAt(row, index)]);
  return sheetOf(rows, [...who, ...columns, ...last]);
}

function attendanceSheet(
  { sessions, rows }: Reply<'attendance'>,
  { table, timeZone }: SheetOptions,
): Sheet {
  if (table === 'sessions') {
    return sheetOf(sessions, [
      ['When', (row) => when(row.startsAt, timeZone)],
      ['Session', (row) => row.title],
      ['Attended', (row) => (row.hasRegister ? row.attended : null)],
      ['Attendance %', (row) => pct(row.attendancePct)],
    ]);
  }
  return gridOf(
    rows,
    sessions.map(({ startsAt, title }) => `${when(startsAt, timeZone)} ${title ?? ''}`.trim()),
    (row, index) => row.marks[index] ?? null,
    ['Attendance %', (row) => pct(row.attendancePct)],
  );
}

function outcomeSheet({ outcomes, rows }: Reply<'outcomes'>, { table }: SheetOptions): Sheet {
  if (table === 'outcomes') {
    const asked = outcomes.flatMap((outcome) =>
      outcome.questions.map((question) => ({ ...outcome, ...question })),
    );
    return sheetOf(asked, [
      ['Outcome', (row) => row.tag],
      ['Mastery %', (row) => pct(row.masteryPct)],
      ['Assessment', (row) => row.assessmentTitle],
      ['Question', (row) => row.prompt],
      ['Average %', (row) => pct(row.averagePct)],
    ]);
  }
  return gridOf(
    rows,
    outcomes.map(({ tag }) => tag),
    (row, index) => pct(row.mastery[index]),
  );
}

function surveySheet({ surveys }: Reply<'surveys'>): Sheet {
  const rows = surveys.flatMap(({ title, withheld, questions }): Cell[][] => {
    if (withheld) return [[title, 'Withheld: fewer than five responses', null, null, null, null]];
    return questions.flatMap(({ prompt, average, deviation, spread, comments }) => [
      ...spread.map(({ label, count }) => [
        title,
        prompt,
        label,
        count,
        rounded(average, 1),
        rounded(deviation, 1),
      ]),
      ...comments.map((comment) => [title, prompt, comment, 1, null, null]),
    ]);
  });
  return { header: ['Survey', 'Question', 'Answer', 'Count', 'Average', 'Deviation'], rows };
}

export const sheets: {
  [Name in SheetName]: (report: Reply<Name>, options: SheetOptions) => Sheet;
} = {
  summary: summarySheet,
  attention: peopleSheet,
  institution: institutionSheet,
  attendance: attendanceSheet,
  outcomes: outcomeSheet,
  surveys: surveySheet,

  enrollments: ({ rows }, { timeZone }) =>
    sheetOf(rows, [
      ...who,
      ['Course', (row) => row.courseTitle],
      ['Enrolled', (row) => when(row.enrolledAt, timeZone)],
      ['Paid', ({ payment }) => payment && priceText(payment.amountMinor, payment.currency)],
      ['Currency', ({ payment }) => payment && payment.currency],
      ['Test payment', ({ payment }) => payment && (payment.isTest ? 'yes' : 'no')],
    ]),

  gradebook: ({ assessments, rows }) =>
    gridOf(
      rows,
      assessments.map(({ title }) => title),
      (row, index) => gradeOf(row.cells[index]),
      ['Average %', (row) => pct(row.averageScorePct)],
      [
        'Handed in late',
        (row) =>
          assessments
            .filter((_one, index) => row.cells[index]?.late)
            .map(({ title }) => title)
            .join('; '),
      ],
    ),

  assessments: ({ rows }) =>
    sheetOf(rows, [
      ['Assessment', (row) => row.title],
      ['Handed in', (row) => row.handedIn],
      ['Expected', (row) => row.expected],
      ['Handed in %', (row) => pct(row.handInPct)],
      ['On time %', (row) => pct(row.onTimePct)],
      ['Mean %', (row) => pct(row.meanPct)],
      ['Median %', (row) => pct(row.medianPct)],
      ['Deviation', (row) => pct(row.deviationPct)],
      ['Passed %', (row) => pct(row.passRatePct)],
    ]),

  assessment: ({ questions, people }, { table }) =>
    table === 'people'
      ? sheetOf(people, [
          ...who,
          ['Score %', gradeOf],
          ['Late', (row) => (row.late ? 'yes' : 'no')],
          [
            'First hand-in',
            ({ firstHandIn }) => firstHandIn && (firstHandIn.late ? 'late' : 'on time'),
          ],
          ['Minutes', (row) => rounded(row.firstHandIn?.minutes ?? null, 1)],
        ])
      : sheetOf(questions, [
          ['Question', (row) => row.prompt],
          ['Points', (row) => row.points],
          ['Correct %', ({ facility }) => pct(facility === null ? null : facility * 100)],
          ['Discrimination', (row) => rounded(row.discrimination, 2)],
          ['Picks', (row) => row.options.map(({ text, picks }) => `${text}: ${picks}`).join('; ')],
          [
            'Rubric %',
            (row) =>
              row.criteria
                .map(({ title, averagePct }) => `${title}: ${pct(averagePct) ?? '–'}`)
                .join('; '),
          ],
        ]),

  engagement: ({ items, rows }, { table, timeZone }) =>
    table === 'people'
      ? sheetOf(rows, [
          ...who,
          ['Opened', (row) => row.opened],
          ['Last active', (row) => when(row.lastActiveAt, timeZone)],
        ])
      : sheetOf(items, [
          ['Material', (row) => row.title],
          ['Kind', (row) => row.kind],
          ['Opened by', (row) => row.opened],
          ['Opened %', (row) => pct(row.openedPct)],
          ['Watched %', (row) => pct(row.watchedPct)],
        ]),

  item: ({ rows }, { timeZone }) =>
    sheetOf(rows, [
      ...who,
      ['Last opened', (row) => when(row.lastOpenedAt, timeZone)],
      ['Watched %', (row) => pct(row.watchedPct)],
    ]),

  member: ({ timeline }, { timeZone }) =>
    sheetOf(timeline, [
      ['When', (row) => when(row.at, timeZone)],
      ['Course', (row) => row.courseTitle],
      ['What', (row) => row.title ?? row.kind],
      [
        'Result',
        (row) =>
          row.mark ??
          (row.late ? 'handed in late' : row.kind === 'submission' ? 'handed in' : null),
      ],
      ['Score %', (row) => pct(row.scorePct)],
      ['Focus %', (row) => pct(row.focusPct)],
    ]),
};
