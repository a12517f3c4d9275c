import { SCORE_BANDS } from '@lectern/core/rules/statistics';
import { takerSubsets, type TakerChoice } from '@lectern/core/rules/takers';
import { i18n } from '@/platform/i18n';
import { bandLabel } from '../../parts/pill-bars';
import type { Report } from '../report';

export type Taker = Report<'assessment'>['people'][number];
export type Question = Report<'assessment'>['questions'][number];

/** The people behind one figure, the band of scores that starts at a number, or an option. */
export type SubsetName = (typeof takerSubsets)[number] | number | `option-${number}`;

/** Reads a subset's name as the address holds it. */
export function choiceOf(who: string): TakerChoice {
  const option = /^option-(\d+)$/.exec(who)?.[1];
  return {
    subset: takerSubsets.find((name) => name === who),
    band: SCORE_BANDS.find((fromPct) => String(fromPct) === who),
    option: option === undefined ? undefined : Number(option),
  };
}

const named = (value: (typeof takerSubsets)[number]) => ({
  value,
  label: i18n.t(`reportDetails.subsets.${value}`),
});

/** The subsets on offer. A band is among them only while it is the one chosen. */
export function subsetsOf(who: string, question?: Question): { value: string; label: string }[] {
  if (question) {
    const options = question.options.map(({ text }, index) => ({
      value: `option-${index}`,
      label: text,
    }));
    return [named('marked'), ...options];
  }
  const figures = takerSubsets.filter((name) => name !== 'marked').map(named);
  const { band } = choiceOf(who);
  if (band === undefined) return figures;
  return [
    { value: who, label: i18n.t('reportDetails.subsets.band', { band: bandLabel(band) }) },
    ...figures,
  ];
}
