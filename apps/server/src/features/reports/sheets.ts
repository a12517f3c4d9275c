import { priceText } from '@lectern/core/rules/money';
import { assessmentSheet, assessmentsSheet } from './assessment-sheets.ts';
import { institutionSheet, peopleSheet, summarySheet } from './overview-sheets.ts';
import {
  gradeOf,
  pct,
  rounded,
  sheetOf,
  when,
  who,
  type Cell,
  type Column,
  type Reply,
  type Sheet,
  type SheetName,
  type SheetOptions,
} from './sheet-parts.ts';

// Each report as a table, for CSV and for print.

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

function surveyRows({ questions }: Reply<'surveys'>['surveys'][number]): Cell[][] {
  return questions.flatMap(({ prompt, average, deviation, spread, comments }) => [
    ...spread.map(({ label, count }) => [
      prompt,
      label,
      count,
      rounded(average, 1),
      rounded(deviation, 1),
    ]),
    ...comments.map((comment) => [prompt, comment, 1, null, null]),
  ]);
}

function surveySheet({ surveys }: Reply<'surveys'>): Sheet {
  const withheld = ['Withheld to keep answers anonymous', null, null, null, null];
  const rows = surveys.flatMap((survey) =>
    (survey.withheld ? [withheld] : surveyRows(survey)).map((row) => [
      survey.title,
      ...row,
      survey.responses,
      pct(survey.responsePct),
    ]),
  );
  const header = [
    'Survey',
    'Question',
    'Answer',
    'Count',
    'Average',
    'Deviation',
    'Responses',
    'Response rate %',
  ];
  return { header, rows };
}

export const sheets: {
  [Name in SheetName]: (report: Reply<Name>, options: SheetOptions) => Sheet;
} = {
  summary: summarySheet,
  attention: peopleSheet,
  institution: institutionSheet,
  attendance: attendanceSheet,
  assessments: assessmentsSheet,
  assessment: assessmentSheet,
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
