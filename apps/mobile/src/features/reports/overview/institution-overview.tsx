import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { Columns, Inline, Stack } from '@/ui/layout';
import { AttentionPreview } from '../attention/attention-preview';
import { openBehind } from '../behind/views';
import { Figure, HeroFigure } from '../parts/figure';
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
            <>
              <Trends report={report} filter={filter} />
              <CoursesTable report={report} filter={filter} />
              <AttentionPreview
                filter={filter}
                onSeeAll={() => router.setParams({ tab: 'attention' })}
              />
              <TrainersTable report={report} filter={filter} />
            </>
          )}
        </ReportScroll>
      )}
    </ReportBody>
  );
}

function Trends({ report, filter }: InstitutionProps): ReactNode {
  const trends = useTrends(report);
  const [first, ...others] = trends;
  const pairs = others.flatMap((_, index) => (index % 2 ? [] : [others.slice(index, index + 2)]));
  const figureOf = ({ label, total, change, topic, behind }: Trend) => ({
    label,
    value: total,
    detail: change,
    how: explain(topic, 'change'),
    onPress: () => openBehind(filter, behind),
  });

  return (
    <Columns gap="md">
      <Stack style={styles.grows}>
        {first && <HeroFigure {...figureOf(first)} />}
        {pairs.map((pair, row) => (
          <Inline key={row} align="stretch" style={styles.grows}>
            {pair.map((trend) => (
              <Figure key={trend.label} {...figureOf(trend)} />
            ))}
          </Inline>
        ))}
      </Stack>
      <TrendChart report={report} filter={filter} trends={trends} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
});
