import { sum } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ChartCard } from '../../parts/chart-card';
import { formatDecimal } from '../../parts/figure';
import { PillBars } from '../../parts/pill-bars';
import { RowBars } from '../../parts/row-bars';
import { explainDetails } from '../explain-details';
import type { Report } from '../report';
import { ShowMore } from '../show-more';

export type Survey = Report<'surveys'>['surveys'][number];

type Props = { question: Survey['questions'][number]; responses: number };

export function SurveyQuestion({ question, responses }: Props): ReactNode {
  const { t } = useTranslation();
  const { type, prompt, spread, comments, average, deviation } = question;
  const counts = spread.map(({ count }) => count);
  const bars = spread.map(({ label, count }) => ({
    label,
    value: count,
    text: String(count),
    stressed: count === Math.max(...counts),
  }));

  if (type === 'rating') {
    return (
      <ChartCard title={prompt} how={explainDetails('rating')} isEmpty={average === null}>
        <Inline>
          <Stack gap="xs">
            <Text variant="figure">{formatDecimal(average)}</Text>
            <Text variant="detail">
              {t('reportDetails.surveys.ratings', { count: sum(counts) })}
              {'\n'}
              {t('reportDetails.surveys.deviation', { amount: formatDecimal(deviation) })}
            </Text>
          </Stack>
          <PillBars bars={bars} />
        </Inline>
      </ChartCard>
    );
  }
  if (bars.length > 0) {
    return (
      <ChartCard title={prompt} how={explainDetails('choices')} isEmpty={sum(counts) === 0}>
        <RowBars bars={bars} max={responses} />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={prompt}
      detail={t('reportDetails.surveys.comments', { count: comments.length })}
    >
      <ShowMore items={comments} first={4}>
        {(shown) =>
          shown.map((comment, index) => (
            <Card inner key={index}>
              <Text variant="subtitle" tone="default" selectable>
                {comment}
              </Text>
            </Card>
          ))
        }
      </ShowMore>
    </ChartCard>
  );
}
