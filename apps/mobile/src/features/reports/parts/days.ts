import { addDaysTo } from '@lectern/core/rules/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '@/platform/i18n';
import type { Filter } from './use-report-filter';

export type Days = Pick<Filter, 'from' | 'to'>;

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

/** The ready-made periods, from the institution's today. */
export const presets = {
  allTime: (): Days => ({ from: undefined, to: undefined }),
  last7Days: (today: string): Days => ({ from: addDaysTo(today, -6), to: today }),
  last30Days: (today: string): Days => ({ from: addDaysTo(today, -29), to: today }),
  last90Days: (today: string): Days => ({ from: addDaysTo(today, -89), to: today }),
  thisMonth: (today: string): Days => ({ from: firstOfMonth(today), to: today }),
  lastMonth(today: string): Days {
    const to = addDaysTo(firstOfMonth(today), -1);
    return { from: firstOfMonth(to), to };
  },
  thisYear: (today: string): Days => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
};

type Preset = keyof typeof presets;

export const presetNames = Object.keys(presets) as Preset[];

export function presetOf({ from, to }: Days, today: string): Preset | undefined {
  return presetNames.find((name) => {
    const days = presets[name](today);
    return days.from === from && days.to === to;
  });
}

/** The days that two periods share. */
export function overlap(one: Days, other: Days): Days {
  return {
    from: [one.from, other.from].filter(Boolean).sort().at(-1),
    to: [one.to, other.to].filter(Boolean).sort()[0],
  };
}

/** A calendar day, which is the same in every time zone. */
export function formatDay(day: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(day), pattern);
}

/** "1–31 Mar 2027" */
export function describeDays({ from, to }: Days): string {
  if (!from) {
    return to
      ? i18n.t('reports.filter.until', { day: formatDay(to) })
      : i18n.t('reports.filter.presets.allTime');
  }
  if (!to) return i18n.t('reports.filter.since', { day: formatDay(from) });
  if (from === to) return formatDay(to);
  if (firstOfMonth(from) === firstOfMonth(to)) return `${formatDay(from, 'd')}–${formatDay(to)}`;
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, isOneYear ? 'd MMM' : undefined)} – ${formatDay(to)}`;
}
