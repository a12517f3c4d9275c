import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { Standing } from '@lectern/core/contract/assessments';
import type { GradeCell } from '@lectern/core/contract/report-replies';
import { shownPercent } from '@lectern/core/rules/scoring';
import { toWallClock } from '@lectern/core/rules/time';

// Numbers are rounded as the screens round them.

export type Cell = string | number | null;

export interface Sheet {
  header: string[];
  rows: Cell[][];
}

export type SheetName = Exclude<keyof Contract['reports'], 'myProgress' | 'print' | 'printMember'>;

export interface SheetOptions {
  timeZone: string;
  /** Which of a report's tables, where it has several. */
  table?: string;
  /** The question whose answers the people table holds. */
  questionId?: string;
}

export type Column<Row> = [title: string, valueOf: (row: Row) => Cell];

export function sheetOf<Row>(rows: Row[], columns: Column<Row>[]): Sheet {
  return {
    header: columns.map(([title]) => title),
    rows: rows.map((row) => columns.map(([, valueOf]) => valueOf(row))),
  };
}

export const pct = (percent: number | null | undefined): Cell =>
  typeof percent === 'number' ? shownPercent(percent) : null;
export const rounded = (value: number | null, digits: number): Cell =>
  value === null ? null : Number(value.toFixed(digits));

export function when(instant: string | null, timeZone: string): Cell {
  if (!instant) return null;
  const { day, time } = toWallClock(instant, timeZone);
  return `${day} ${time}`;
}

interface Person {
  name: string;
  group: string | null;
}

export const who: Column<Person>[] = [
  ['Name', (row: Person): Cell => row.name],
  ['Group', (row: Person): Cell => row.group],
];

/** For the figures that stand alone on a screen. */
export function figureSheet(
  figures: Record<string, Cell>,
  bands: Reply<'summary'>['distribution'],
): Sheet {
  const counts = bands.map(({ fromPct, count }) => [`Score band from ${fromPct}%`, count]);
  return { header: ['Figure', 'Value'], rows: [...Object.entries(figures), ...counts] };
}

const standingWords: Partial<Record<Standing, string>> = {
  handedIn: 'waiting',
  late: 'waiting',
  missing: 'missing',
  returned: 'returned',
  excused: 'excused',
};

export function gradeOf(cell: GradeCell | null | undefined): Cell {
  return cell ? (pct(cell.scorePct) ?? standingWords[cell.standing] ?? null) : null;
}

export type Reply<Name extends SheetName> = ReplyOf<Contract['reports'][Name]>;
