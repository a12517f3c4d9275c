import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Stack } from '@/ui/layout';
import { useIsWide } from '@/ui/use-is-wide';
import { AttentionPreview } from '../attention/attention-preview';
import { openBehind } from '../behind/views';
import { Figure, HeroFigure } from '../parts/figure';
import { FigureRow } from '../parts/figure-row';
import { explain } from '../parts/how-button';
import { ReportBody, ReportScroll } from '../parts/report-body';
import type { Filter } from '../parts/use-report-filter';
import { CoursesTable } from './courses-table';
import type { InstitutionProps } from './replies';
import { TrainersTable } from './trainers-table';
import { TrendChart } from './trend-chart';
import { useTrends, type Trend } from './use-trends';

export function InstitutionOverview({ filter }: { filter: Filter }): ReactNode {
  const { t } = useTranslation();
  return (
    <ReportBody query={useApiQuery(api.reports.institution, filter)}>
      {(report, refresh) => (
        <ReportScroll onRefresh={refresh}>
          {report.courses.length === 0 ? (
            <EmptyState
              icon="bar-chart-outline"
              title={t('reports.institution.noCourses')}
              message={t('reports.institution.noCoursesHint')}
              action={{ label: t('home.newCourse'), onPress: () => router.push('/courses/new') }}
            />
          ) : (
            <Sections report={report} filter={filter} />
          )}
        </ReportScroll>
      )}
    </ReportBody>
  );
}

/** On a phone the chart gives way to how the courses are going and who is slipping. */
function Sections({ report, filter }: InstitutionProps): ReactNode {
  const isWide = useIsWide();
  const trends = useTrends(report);
  const chart = <TrendChart report={report} filter={filter} trends={trends} />;
  return (
    <>
      <Columns gap="md">
        <Totals trends={trends} filter={filter} perRow={isWide && trends.length <= 3 ? 1 : 2} />
        {isWide && chart}
      </Columns>
      <CoursesTable report={report} filter={filter} />
      <AttentionPreview filter={filter} onSeeAll={() => router.setParams({ tab: 'attention' })} />
      {!isWide && chart}
      <TrainersTable report={report} filter={filter} />
    </>
  );
}

interface TotalsProps {
  trends: Trend[];
  filter: Filter;
  perRow: number;
}

function Totals({ trends: [first, ...others], filter, perRow }: TotalsProps): ReactNode {
  const rows = others.flatMap((_, index) =>
    index % perRow ? [] : [others.slice(index, index + perRow)],
  );
  const figureOf = ({ label, total, change, topic, behind }: Trend) => ({
    label,
    value: total,
    detail: change,
    how: explain(topic, 'change'),
    onPress: () => openBehind(filter, behind),
  });

  return (
    <Stack style={styles.grows}>
      {first && <HeroFigure {...figureOf(first)} />}
      {rows.map((some, row) => (
        <FigureRow key={row} grow>
          {some.map((trend) => (
            <Figure key={trend.label} {...figureOf(trend)} />
          ))}
        </FigureRow>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
});
