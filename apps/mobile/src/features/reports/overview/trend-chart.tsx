import { addDaysTo } from '@lectern/core/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@/ui/layout';
import { PickerSheet } from '@/ui/picker-sheet';
import { openBehind } from '../behind/views';
import { ChartCard } from '../parts/chart-card';
import { formatDay, overlap } from '../parts/days';
import { DropButton } from '../parts/drop-button';
import { ExportButton } from '../parts/export-button';
import { PillBars } from '../parts/pill-bars';
import type { InstitutionProps } from './replies';
import type { Trend } from './use-trends';

const LABEL_PATTERNS = { day: 'd MMM', week: 'd MMM', month: 'MMM ’yy' };

/** One of the trends as bars. A bar opens the people of its day, week or month. */
export function TrendChart({
  report,
  filter,
  trends,
}: InstitutionProps & { trends: Trend[] }): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const trend = trends.find(({ label }) => label === chosen) ?? trends[0];
  if (!trend) return null;

  const { days, step } = report;
  const { currency } = trend.behind;
  const title = t('reports.institution.trends');
  const by = t(`reports.institution.by.${step}`);
  const highest = Math.max(...trend.series.map(({ value }) => value));
  const bars = trend.series.map((point, index) => {
    const [from = '', next] = days.slice(index, index + 2);
    const span = overlap(filter, { from, to: next && addDaysTo(next, -1) });
    return {
      ...point,
      label: formatDay(from, LABEL_PATTERNS[step]),
      stressed: point.value === highest,
      onPress: () => openBehind({ ...filter, ...span }, trend.behind),
    };
  });

  return (
    <ChartCard
      title={title}
      detail={currency ? t('reports.institution.inWhole', { step: by, currency }) : by}
      isEmpty={trends.every(({ series }) => series.every(({ value }) => value === 0))}
    >
      <PillBars overTime bars={bars} />
      <Inline justify="space-between">
        <DropButton
          label={t('reports.views.show')}
          value={trend.label}
          onPress={() => setChoosing(true)}
        />
        <ExportButton
          report="institution"
          filter={filter}
          params={{ table: 'trends' }}
          title={title}
        />
      </Inline>
      {choosing && (
        <PickerSheet
          title={title}
          options={trends.map(({ label }) => ({ value: label, label }))}
          value={trend.label}
          onChange={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
    </ChartCard>
  );
}
