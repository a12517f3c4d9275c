import { addDaysTo } from '@lectern/core/rules/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/platform/format';
import { Columns, Stack } from '@/ui/layout';
import { openBehind } from '../behind/views';
import { ChartCard } from '../parts/chart-card';
import { formatDay, overlap } from '../parts/days';
import { ExportButton } from '../parts/export-button';
import { explain } from '../parts/how-button';
import { PillBars } from '../parts/pill-bars';
import { TableTitle } from '../parts/table-title';
import type { SummaryProps } from './replies';

const charts = [
  { view: 'attendance', figure: 'attendancePct' },
  { view: 'score', figure: 'averageScorePct' },
] as const;

export function WeeklyTrends({ summary: { weeks }, filter }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  if (weeks.length === 0) return null;
  const title = t('reports.how.weeks.title');
  const weekFrom = (day: string) => ({
    ...filter,
    ...overlap(filter, { from: day, to: addDaysTo(day, 6) }),
  });

  return (
    <Stack>
      <TableTitle title={title}>
        <ExportButton report="summary" filter={filter} params={{ table: 'weeks' }} title={title} />
      </TableTitle>
      <Columns gap="md">
        {charts.map(({ view, figure }) => {
          const latest = weeks.findLast((week) => week[figure] !== null);
          const bars = weeks.map((week) => ({
            label: formatDay(week.day, 'd MMM'),
            value: week[figure],
            text: formatPercent(week[figure]),
            stressed: week === latest,
            onPress: () => openBehind(weekFrom(week.day), { view }),
          }));
          return (
            <ChartCard
              key={view}
              title={t(`reports.views.${view}`)}
              how={explain('weeks', view)}
              isEmpty={!latest}
            >
              <PillBars overTime bars={bars} max={100} />
            </ChartCard>
          );
        })}
      </Columns>
    </Stack>
  );
}
