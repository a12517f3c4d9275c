import { priceText } from '@lectern/core/rules/money';
import { useTranslation } from 'react-i18next';
import { formatPercent, useFormat } from '@/platform/format';
import type { Behind } from '../behind/views';
import { formatDecimal } from '../parts/figure';
import type { Topic } from '../parts/how-button';
import type { InstitutionProps } from './replies';

type Report = InstitutionProps['report'];

/** One of the institution's figures over time, in words. */
export interface Trend {
  label: string;
  total: string;
  /** Against the period before, if there is one. */
  change: string | undefined;
  series: { value: number; text: string }[];
  topic: Topic;
  behind: Behind;
}

/** Revenue leads where there is any, and test payments come last. */
export function useTrends(report: Report): Trend[] {
  const { t } = useTranslation();
  const format = useFormat();

  function changeOf(
    { current, previous }: Report['enrollments'],
    show: (amount: number) => string,
  ) {
    if (previous === null) return undefined;
    if (current === previous) return t('reports.institution.same');
    if (previous === 0) return t('reports.institution.fromNothing');
    return t(`reports.institution.${current > previous ? 'up' : 'down'}`, {
      percent: formatPercent((Math.abs(current - previous) / previous) * 100),
      previous: show(previous),
    });
  }

  function counted(view: 'active' | 'enrollments', trend: Report['enrollments']): Trend {
    return {
      label: t(`reports.views.${view}`),
      total: formatDecimal(trend.current),
      change: changeOf(trend, formatDecimal),
      series: trend.series.map((value) => ({ value, text: formatDecimal(value) })),
      topic: view,
      behind: { view },
    };
  }

  function paid({ currency, isTest, ...trend }: Report['revenue'][number]): Trend {
    const view = isTest ? 'testPayments' : 'revenue';
    const money = (amountMinor: number): string => format.money(amountMinor, currency);
    const whole = (amountMinor: number): string =>
      formatDecimal(Number(priceText(amountMinor, currency)), 0);
    return {
      label: t(`reports.views.${view}`, { currency }),
      total: money(trend.current),
      change: changeOf(trend, money),
      series: trend.series.map((value) => ({ value, text: whole(value) })),
      topic: 'revenue',
      behind: { view, currency },
    };
  }

  return [
    ...report.revenue.filter(({ isTest }) => !isTest).map(paid),
    counted('active', report.activeParticipants),
    counted('enrollments', report.enrollments),
    ...report.revenue.filter(({ isTest }) => isTest).map(paid),
  ];
}
