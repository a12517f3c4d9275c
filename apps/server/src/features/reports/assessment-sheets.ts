import {
  figureSheet,
  gradeOf,
  pct,
  rounded,
  sheetOf,
  who,
  type Column,
  type Reply,
  type Sheet,
  type SheetOptions,
} from './sheet-parts.ts';

type Assessment = Reply<'assessment'>;
type Taker = Assessment['people'][number];

const resultColumns: Column<Reply<'assessments'>['rows'][number]>[] = [
  ['Handed in', (row) => row.handedIn],
  ['Expected', (row) => row.expected],
  ['Handed in %', (row) => pct(row.handInPct)],
  ['On time %', (row) => pct(row.onTimePct)],
  ['Mean %', (row) => pct(row.meanPct)],
  ['Median %', (row) => pct(row.medianPct)],
  ['Deviation', (row) => pct(row.deviationPct)],
  ['Passed %', (row) => pct(row.passRatePct)],
];

export function assessmentsSheet({ rows }: Reply<'assessments'>): Sheet {
  return sheetOf(rows, [['Assessment', (row) => row.title], ...resultColumns]);
}

function figuresOf(report: Assessment): Sheet {
  const figures = {
    ...Object.fromEntries(resultColumns.map(([title, valueOf]) => [title, valueOf(report)])),
    'Pass mark %': report.passPct,
    'Median minutes': rounded(report.medianMinutes, 1),
    'Graded first attempts': report.attemptCount,
    'Mean points': rounded(report.mean, 2),
    'Deviation in points': rounded(report.sd, 2),
    Alpha: rounded(report.alpha, 2),
    'Standard error': rounded(report.standardError, 2),
  };
  return figureSheet(figures, report.distribution);
}

const handInColumns: Column<Taker>[] = [
  ['Score %', gradeOf],
  ['Late', (row) => (row.late ? 'yes' : 'no')],
  ['First hand-in', ({ firstHandIn }) => firstHandIn && (firstHandIn.late ? 'late' : 'on time')],
  ['Minutes', (row) => rounded(row.firstHandIn?.minutes ?? null, 1)],
];

function answerColumns({ options, criteria }: Assessment['questions'][number]): Column<Taker>[] {
  const picked: Column<Taker> = [
    'Picked',
    ({ answer }) => answer?.picks.map((index) => options[index]?.text).join('; ') ?? null,
  ];
  return [
    ...(options.length > 0 ? [picked] : []),
    ...criteria.map(({ title }, index): Column<Taker> => [
      `${title} %`,
      ({ answer }) => pct(answer?.criteria[index]),
    ]),
    ['Mark %', ({ answer }) => pct(answer?.markPct)],
  ];
}

export function assessmentSheet(report: Assessment, { table, questionId }: SheetOptions): Sheet {
  const { questions, people } = report;
  if (table === 'figures') return figuresOf(report);
  if (table === 'people') {
    const question = questions.find(({ id }) => id === questionId);
    return sheetOf(people, [...who, ...(question ? answerColumns(question) : handInColumns)]);
  }
  return sheetOf(questions, [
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
  ]);
}
