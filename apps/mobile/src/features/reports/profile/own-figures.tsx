import type { CourseProgress } from '@lectern/core/contract/report-parts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '@/platform/format';
import { Stack } from '@/ui/layout';
import { ChartCard } from '../parts/chart-card';
import { Figure } from '../parts/figure';
import { FigureRow } from '../parts/figure-row';
import { explain } from '../parts/how-button';
import { RowBars } from '../parts/row-bars';

/** One person's figures in one course, as they and their trainer both see them. */
export function OwnFigures({ course }: { course: CourseProgress }): ReactNode {
  const { t } = useTranslation();
  const { attended, held, homeworkDone, homeworkSet, bestExamPct, mastery } = course;
  const partOf = (part: number, whole: number): string | undefined =>
    whole > 0 ? t('reports.partOf', { part, whole }) : undefined;
  const masteryTitle = t('participant.figures.mastery');

  return (
    <Stack>
      <FigureRow>
        <Figure
          label={t('participant.figures.attended')}
          percent={course.attendancePct}
          detail={partOf(attended, held)}
          how={[
            {
              title: t('participant.figures.attended'),
              text: t('participant.figures.attendedHow'),
            },
          ]}
        />
        <Figure
          label={t('participant.figures.homework')}
          value={partOf(homeworkDone, homeworkSet) ?? null}
          detail={t('participant.figures.handedIn')}
        />
      </FigureRow>
      <FigureRow>
        <Figure
          label={t('participant.figures.score')}
          percent={course.averageScorePct}
          detail={t('participant.figures.bestExam', { percent: formatPercent(bestExamPct) })}
          how={explain('score')}
        />
        <Figure
          label={t('participant.figures.focus')}
          percent={course.focusPct}
          detail={t('participant.figures.focusDetail')}
          how={explain('focus')}
        />
      </FigureRow>
      {mastery.length > 0 && (
        <ChartCard
          title={masteryTitle}
          how={[{ title: masteryTitle, text: t('participant.figures.masteryHow') }]}
        >
          <RowBars
            max={100}
            bars={mastery.map(({ tag, masteryPct }) => ({
              label: tag,
              value: masteryPct,
              text: formatPercent(masteryPct),
              stressed: true,
            }))}
          />
        </ChartCard>
      )}
    </Stack>
  );
}
