import { meets } from '@lectern/core/rules/scoring';
import { bandOf, SCORE_BANDS } from '@lectern/core/rules/statistics';
import { i18n } from '@/platform/i18n';
import { bandLabel } from '../../parts/pill-bars';
import type { Report } from '../report';

export type Taker = Report<'assessment'>['people'][number];

type Test = (person: Taker, passPct: number) => boolean;

const tests = {
  everyone: () => true,
  handedIn: ({ firstHandIn }) => firstHandIn !== null,
  notHandedIn: ({ firstHandIn, standing }) => firstHandIn === null && standing !== 'excused',
  onTime: ({ firstHandIn }) => firstHandIn?.late === false,
  late: ({ firstHandIn }) => firstHandIn?.late === true,
  graded: ({ scorePct }) => scorePct !== null,
  passed: ({ scorePct }, passPct) => scorePct !== null && meets(scorePct, passPct),
  notPassed: ({ scorePct }, passPct) => scorePct !== null && !meets(scorePct, passPct),
} satisfies Record<string, Test>;

/** The people behind one figure, or behind the band of scores that starts at a number. */
export type SubsetName = keyof typeof tests | number;

export interface Subset {
  /** As the address holds it. */
  name: string;
  label: string;
  people: Taker[];
}

/** The subsets on offer. A band is among them only while it is the one chosen. */
export function subsetsOf({ people, passPct }: Report<'assessment'>, chosen?: string): Subset[] {
  const figures = (Object.keys(tests) as (keyof typeof tests)[]).map((name) => ({
    name,
    label: i18n.t(`reportDetails.subsets.${name}`),
    people: people.filter((person) => (tests[name] as Test)(person, passPct)),
  }));
  const bands = SCORE_BANDS.filter((fromPct) => String(fromPct) === chosen).map((fromPct) => ({
    name: String(fromPct),
    label: i18n.t('reportDetails.subsets.band', { band: bandLabel(fromPct) }),
    people: people.filter(({ scorePct }) => scorePct !== null && bandOf(scorePct) === fromPct),
  }));
  return [...bands, ...figures];
}
