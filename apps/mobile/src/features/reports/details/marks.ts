import type { Standing } from '@lectern/core/contract/assessments';
import type { GradeCell } from '@lectern/core/contract/report-replies';
import type { RegisterMark } from '@lectern/core/rules/completion';
import { meets } from '@lectern/core/rules/scoring';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import { colors, tones } from '@/ui/theme';
import type { Mark } from './grid/columns';

const looks = {
  late: { icon: 'time-outline', paint: tones.warning },
  missing: { icon: 'close-circle-outline', paint: tones.bad },
  waiting: { icon: 'hourglass-outline', paint: tones.note },
  returned: { icon: 'arrow-undo-outline', paint: tones.note },
  excused: { icon: 'remove-circle-outline', paint: tones.neutral },
  present: { icon: 'checkmark', paint: tones.good },
  absent: { icon: 'close', paint: tones.bad },
} as const satisfies Record<string, Partial<Mark>>;

type Flag = keyof typeof looks;

export function flagMark(flag: Flag): Mark {
  const word = i18n.t(`reportDetails.flags.${flag}`);
  return { ...looks[flag], text: word, spoken: word };
}

/** "2 missing", or nothing where there are none. */
export function tallyMark(flag: 'missing' | 'waiting' | 'absent', count: number): Mark[] {
  const spoken = i18n.t(`reportDetails.tallies.${flag}`, { count });
  return count > 0 ? [{ ...looks[flag], spoken }] : [];
}

function blankMark(spoken: string): Mark {
  return { text: formatPercent(null), spoken };
}

export function percentMark(percent: number | null): Mark {
  if (percent === null) return blankMark(i18n.t('reportDetails.noData'));
  const text = formatPercent(percent);
  return { text, spoken: text };
}

const standingFlags: Partial<Record<Standing, Flag>> = {
  handedIn: 'waiting',
  late: 'waiting',
  missing: 'missing',
  returned: 'returned',
  excused: 'excused',
};

export function gradeTallies(cells: (GradeCell | null)[]): Mark[] {
  const flags = cells.map((cell) => cell && standingFlags[cell.standing]);
  return (['missing', 'waiting'] as const).flatMap((flag) =>
    tallyMark(flag, flags.filter((each) => each === flag).length),
  );
}

/** A score shows where there is one, with the sign of whatever else there is to know. */
export function gradeMark(cell: GradeCell | null | undefined): Mark {
  if (!cell) return blankMark(i18n.t('reportDetails.outsidePeriod'));
  const flag = standingFlags[cell.standing];
  const marks = [
    ...(cell.scorePct === null ? [] : [percentMark(cell.scorePct)]),
    ...(flag ? [flagMark(flag)] : []),
    ...(cell.late ? [flagMark('late')] : []),
  ];
  const [first] = marks;
  if (!first) return blankMark(i18n.t('reportDetails.notHandedIn'));
  const { icon, paint } = marks[1] ?? first;
  return { text: first.text, icon, paint, spoken: marks.map(({ spoken }) => spoken).join(', ') };
}

export function registerMark(mark: RegisterMark | null | undefined): Mark {
  if (!mark) return blankMark(i18n.t('reportDetails.noRegister'));
  return { ...flagMark(mark), text: undefined };
}

const heatBands = [
  { name: 'low', fromPct: 0, ground: tones.bad.border },
  { name: 'fair', fromPct: 50, ground: tones.warning.border },
  { name: 'good', fromPct: 70, ground: tones.good.ground },
  { name: 'high', fromPct: 90, ground: tones.good.border },
] as const;

export function heatMark(percent: number | null): Mark {
  const band = heatBands
    .filter(({ fromPct }) => percent !== null && meets(percent, fromPct))
    .at(-1);
  return { ...percentMark(percent), paint: band && { text: colors.text, ground: band.ground } };
}

export function heatLegend(): Mark[] {
  return heatBands.map(({ name, fromPct }) => ({
    ...heatMark(fromPct),
    spoken: i18n.t(`reportDetails.outcomes.bands.${name}`),
  }));
}
