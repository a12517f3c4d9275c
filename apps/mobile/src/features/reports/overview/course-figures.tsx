import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns, Stack } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { openBehind, type Behind } from '../behind/views';
import { ChartCard } from '../parts/chart-card';
import { ExportFigures } from '../parts/export-button';
import { Figure, formatDecimal, HeroFigure } from '../parts/figure';
import { FigureRow } from '../parts/figure-row';
import { explain } from '../parts/how-button';
import { DistributionBars } from '../parts/pill-bars';
import { Funnel } from '../parts/row-bars';
import { useReportFilter } from '../parts/use-report-filter';
import type { SummaryProps } from './replies';

/** How one course is going, at a glance. `children` stand under the headline figures. */
export function CourseFigures({
  summary,
  filter,
  children,
}: SummaryProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const Pair = useIsWide() ? Stack : FigureRow;
  const { setFilter } = useReportFilter();
  const opens = (view: Behind['view']) => () => openBehind(filter, { view });
  const { participants, started, completed, surveyAverage, distribution } = summary;
  const rating = formatDecimal(surveyAverage);

  return (
    <Stack>
      <Columns gap="md">
        <Stack>
          <HeroFigure
            label={t('reports.how.onCourse.title')}
            percent={summary.onCoursePct}
            detail={t('reports.course.ofParticipants', {
              part: summary.onCourse,
              count: participants,
            })}
            how={explain('onCourse', 'attendance', 'score', 'focus')}
            onPress={opens('onCourse')}
          />
          <FigureRow>
            <Figure
              label={t('reports.columns.attended')}
              percent={summary.attendancePct}
              onPress={opens('attendance')}
            />
            <Figure
              label={t('reports.columns.score')}
              percent={summary.averageScorePct}
              onPress={opens('score')}
            />
            <Figure
              label={t('reports.columns.focus')}
              percent={summary.focusPct}
              onPress={opens('focus')}
            />
          </FigureRow>
        </Stack>
        <ChartCard
          title={t('reports.how.distribution.title')}
          how={explain('distribution')}
          isEmpty={distribution.every(({ count }) => count === 0)}
        >
          <DistributionBars
            distribution={distribution}
            onPress={(band) => openBehind(filter, { view: 'band', band })}
          />
        </ChartCard>
      </Columns>
      <View style={styles.between}>{children}</View>
      <Columns gap="md" weights={[1, 3]}>
        <Pair grow>
          <Figure
            label={t('reports.columns.completed')}
            percent={summary.completionPct}
            how={explain('completion')}
            onPress={opens('completed')}
          />
          {/* Its answers have no names, so it opens onto the survey's results. */}
          <Figure
            label={t('reports.course.survey')}
            value={surveyAverage === null ? null : t('reports.course.outOfFive', { rating })}
            how={explain('survey')}
            onPress={() => setFilter({ tab: 'surveys' })}
          />
        </Pair>
        <ChartCard title={t('reports.how.funnel.title')} how={explain('funnel')}>
          <Funnel
            steps={[
              {
                label: t('reports.views.enrolled'),
                count: participants,
                onPress: opens('enrolled'),
              },
              { label: t('reports.views.started'), count: started, onPress: opens('started') },
              {
                label: t('reports.views.completed'),
                count: completed,
                onPress: opens('completed'),
              },
            ]}
          />
        </ChartCard>
      </Columns>
      <ExportFigures report="summary" filter={filter} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  between: { marginVertical: space.md },
});
