import { sum } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/platform/format';
import { i18n } from '@/platform/i18n';
import { Columns, Stack } from '@/ui/layout';
import { ChartCard } from '../../parts/chart-card';
import { ExportFigures } from '../../parts/export-button';
import { Figure, formatDecimal, HeroFigure } from '../../parts/figure';
import { FigureRow } from '../../parts/figure-row';
import { DistributionBars } from '../../parts/pill-bars';
import { useReportFilter } from '../../parts/use-report-filter';
import { explainDetails } from '../explain-details';
import type { Report } from '../report';
import type { SubsetName } from './subsets';

interface Props {
  report: Report<'assessment'>;
  onOpen: (who: SubsetName) => void;
}

export function AssessmentFigures({ report, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { filter } = useReportFilter();
  const { deviationPct, medianMinutes, distribution } = report;
  const graded = sum(distribution.map(({ count }) => count));
  const openGraded = (): void => onOpen('graded');

  return (
    <Stack>
      <Columns gap="md">
        <Stack>
          <HeroFigure
            label={t('reportDetails.figures.meanScore')}
            percent={report.meanPct}
            detail={t('reportDetails.figures.gradedCount', { count: graded })}
            how={explainDetails('mean')}
            onPress={openGraded}
          />
          <FigureRow>
            <Figure
              label={t('reportDetails.figures.handedIn')}
              percent={report.handInPct}
              detail={t('reports.partOf', { part: report.handedIn, whole: report.expected })}
              how={explainDetails('handedIn')}
              onPress={() => onOpen('handedIn')}
            />
            <Figure
              label={t('reportDetails.figures.passed')}
              percent={report.passRatePct}
              detail={t('reportDetails.figures.passMark', { mark: formatPercent(report.passPct) })}
              how={explainDetails('passed')}
              onPress={() => onOpen('passed')}
            />
          </FigureRow>
        </Stack>
        <ChartCard
          title={t('reportDetails.figures.distribution')}
          how={explainDetails('distribution')}
          isEmpty={graded === 0}
        >
          <DistributionBars distribution={distribution} onPress={onOpen} />
        </ChartCard>
      </Columns>
      <Columns gap="md">
        <FigureRow>
          <Figure
            label={t('reportDetails.figures.onTime')}
            percent={report.onTimePct}
            how={explainDetails('onTime')}
            onPress={() => onOpen('onTime')}
          />
          <Figure
            label={t('reportDetails.figures.timeTaken')}
            value={medianMinutes === null ? null : formatMinutes(medianMinutes)}
            how={explainDetails('timeTaken')}
            onPress={() => onOpen('handedIn')}
          />
        </FigureRow>
        <FigureRow>
          <Figure
            label={t('reportDetails.figures.median')}
            percent={report.medianPct}
            how={explainDetails('mean')}
            onPress={openGraded}
          />
          <Figure
            label={t('reportDetails.figures.deviation')}
            percent={deviationPct}
            how={explainDetails('deviation')}
            onPress={openGraded}
          />
        </FigureRow>
      </Columns>
      <ExportFigures report="assessment" filter={filter} id={report.id} />
    </Stack>
  );
}

/** Homework may stay open for days between its start and its hand-in. */
function formatMinutes(minutes: number): string {
  const hours = minutes / 60;
  if (hours < 2) return i18n.t('reportDetails.minutes', { amount: formatDecimal(minutes) });
  if (hours < 48) return i18n.t('reportDetails.hours', { amount: formatDecimal(hours) });
  return i18n.t('reportDetails.days', { amount: formatDecimal(hours / 24) });
}
