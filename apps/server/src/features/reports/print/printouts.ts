import type { ReportFilter } from '@lectern/core/contract/report-parts';
import { shownPercent } from '@lectern/core/rules/scoring';
import type { Context } from '../../../platform/context.ts';
import { only } from '../../../platform/database/queries.ts';
import { reportAssessments } from '../assessments.ts';
import { sheetFor } from '../csv.ts';
import { reportAttendance, reportGradebook } from '../grids.ts';
import { reportOutcomes } from '../outcomes.ts';
import { reportMember } from '../person.ts';
import type { Report } from '../reply.ts';
import type { Scope } from '../scope.ts';
import type { Sheet } from '../sheet-parts.ts';
import { reportSummary } from '../summary.ts';
import { barSection, figureRow, NO_DATA, tableSection, type Html, type Printout } from './page.ts';

// A printout is made of the replies that the screens get, and of the tables that the CSV holds.

const PEOPLE_COLUMNS = [
  'Attended',
  'Sessions held',
  'Attendance %',
  'Homework handed in',
  'Homework set',
  'Average score %',
  'Best exam %',
  'Focus %',
  'Status',
];

const percentText = (percent: number | null) =>
  percent === null ? NO_DATA : `${shownPercent(percent)}%`;

export function dayText(day: string): string {
  return new Date(day).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}

function periodText({ from, to }: ReportFilter): string {
  if (from && to) return `${dayText(from)} to ${dayText(to)}`;
  if (from) return `From ${dayText(from)}`;
  return to ? `Until ${dayText(to)}` : 'All dates';
}

function keepColumns(
  { header, rows }: Sheet,
  keeps: (title: string, index: number) => boolean,
): Sheet {
  const kept = header.map(keeps);
  const isKept = (_cell: unknown, index: number) => kept[index];
  return { header: header.filter(isKept), rows: rows.map((row) => row.filter(isKept)) };
}

const pick = (sheet: Sheet, titles: string[]) =>
  keepColumns(sheet, (title) => titles.includes(title));

/** By place, since the other columns of a grid are named by users. */
const withoutGroup = (grid: Sheet) => keepColumns(grid, (_title, index) => index !== 1);

/** A row per person and course, which the columns in `who` tell apart. */
function peopleSections(title: string, people: Sheet, who: string[]): Html[] {
  const { header, rows } = pick(people, [...who, 'Needs attention']);
  return [
    tableSection(title, pick(people, [...who, ...PEOPLE_COLUMNS])),
    tableSection('Needs attention', { header, rows: rows.filter((row) => row.at(-1)) }),
  ];
}

function commonFigures(summary: Report<'summary'>): Record<string, string> {
  return {
    Attendance: percentText(summary.attendancePct),
    'Average score': percentText(summary.averageScorePct),
    Focus: percentText(summary.focusPct),
  };
}

function distributionSection({ distribution }: Report<'summary'>): Html {
  const bars = distribution.map(({ fromPct, count }, index) => {
    const next = distribution[index + 1];
    return { count, label: next ? `${fromPct}–${next.fromPct - 1}%` : `${fromPct}% or more` };
  });
  return barSection('Participants by average score', bars);
}

async function courseSections(context: Context, scope: Scope): Promise<Html[]> {
  const attendance = sheetFor('attendance', await reportAttendance(context, scope), scope);
  const gradebook = sheetFor('gradebook', await reportGradebook(context, scope), scope);
  const assessments = sheetFor('assessments', await reportAssessments(context, scope), scope);
  const outcomes = sheetFor('outcomes', await reportOutcomes(context, scope), scope);
  return [
    tableSection('Attendance', withoutGroup(attendance)),
    tableSection('Gradebook (%)', withoutGroup(gradebook)),
    tableSection('Homework and exams', assessments),
    tableSection('Mastery of outcomes (%)', withoutGroup(outcomes)),
  ];
}

/** It may be sent to a company, so it holds no other runs, no trainers and no money. */
export async function printCourses(
  context: Context,
  scope: Scope,
  filter: ReportFilter,
): Promise<Printout> {
  const summary = await reportSummary(context, scope);
  const course = filter.courseId ? only(scope.courses) : undefined;
  const people = sheetFor('summary', summary, scope);
  const figures = {
    'On course': percentText(summary.onCoursePct),
    ...commonFigures(summary),
    Completion: percentText(summary.completionPct),
  };
  const size = `${course ? 'Participants' : 'Enrollments'}: ${summary.participants}`;
  return {
    title: course?.title ?? 'All courses',
    subtitle: [filter.group, periodText(filter), size].filter(Boolean).join(' · '),
    sections: [
      figureRow(figures),
      distributionSection(summary),
      ...peopleSections('Participants', people, course ? ['Name'] : ['Name', 'Course']),
      ...(course ? await courseSections(context, scope) : []),
    ],
  };
}

/** Private notes are never printed. */
export async function printMember(
  context: Context,
  scope: Scope,
  filter: ReportFilter,
  memberId: string,
): Promise<Printout> {
  const member = await reportMember(context, scope, memberId);
  const summary = await reportSummary(context, { ...scope, memberId });
  const mastery = member.courses.flatMap(({ courseTitle, mastery: outcomes }) =>
    outcomes.map(({ tag, masteryPct }) => [
      tag,
      courseTitle,
      masteryPct && shownPercent(masteryPct),
    ]),
  );
  return {
    title: member.name,
    subtitle: [member.group, periodText(filter)].filter(Boolean).join(' · '),
    sections: [
      figureRow(commonFigures(summary)),
      ...peopleSections('Courses', sheetFor('summary', summary, scope), ['Course']),
      tableSection('Mastery of outcomes', {
        header: ['Outcome', 'Course', 'Mastery %'],
        rows: mastery,
      }),
      tableSection('Timeline', sheetFor('member', member, scope)),
    ],
  };
}
