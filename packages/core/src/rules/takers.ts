import type { Standing } from '../contract/assessments.ts';
import { meets } from './scoring.ts';
import { bandOf } from './statistics.ts';

/** The people whom an assessment's figures count, and those whom each leaves out. */
export const takerSubsets = [
  'everyone',
  'handedIn',
  'notHandedIn',
  'onTime',
  'late',
  'graded',
  'passed',
  'notPassed',
  'marked',
] as const;
type TakerSubset = (typeof takerSubsets)[number];

interface Taker {
  standing: Standing;
  scorePct: number | null;
  firstHandIn: { late: boolean } | null;
  /** To the question that is being looked at, if there is one. */
  answer?: { picks: number[] };
}

export interface TakerChoice {
  subset?: TakerSubset;
  /** Where a band of scores starts. */
  band?: number;
  /** The index of an option of the question. */
  option?: number;
}

const isIn: Record<TakerSubset, (taker: Taker, passPct: number) => boolean> = {
  everyone: () => true,
  handedIn: ({ firstHandIn }) => firstHandIn !== null,
  notHandedIn: ({ firstHandIn, standing }) => firstHandIn === null && standing !== 'excused',
  onTime: ({ firstHandIn }) => firstHandIn?.late === false,
  late: ({ firstHandIn }) => firstHandIn?.late === true,
  graded: ({ scorePct }) => scorePct !== null,
  passed: ({ scorePct }, passPct) => scorePct !== null && meets(scorePct, passPct),
  notPassed: ({ scorePct }, passPct) => scorePct !== null && !meets(scorePct, passPct),
  marked: ({ answer }) => answer !== undefined,
};

export function chooseTakers<Person extends Taker>(
  { people, passPct }: { people: Person[]; passPct: number },
  { subset = 'everyone', band, option }: TakerChoice,
): Person[] {
  return people
    .filter((person) => isIn[subset](person, passPct))
    .filter(
      ({ scorePct }) => band === undefined || (scorePct !== null && bandOf(scorePct) === band),
    )
    .filter(({ answer }) => option === undefined || answer?.picks.includes(option));
}
