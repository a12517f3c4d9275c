import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPercent } from '@/platform/format';
import { Card, cardSurface } from '@/ui/card';
import { Columns, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space, type Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { formatDecimal } from '../../parts/figure';
import { FigureRow } from '../../parts/figure-row';
import { HowButton } from '../../parts/how-button';
import { RowBars } from '../../parts/row-bars';
import { explainDetails } from '../explain-details';
import { percentBar } from '../percent-bar';
import type { Report } from '../report';
import type { Question, SubsetName } from './subsets';

const adviceTones: Record<NonNullable<Question['advice']>, Tone> = {
  checkKey: 'warning',
  tooHard: 'note',
  tooEasy: 'note',
  separatesPoorly: 'note',
};

interface Props {
  report: Report<'assessment'>;
  question: Question;
  number: number;
  onOpen: (who: SubsetName) => void;
}

export function QuestionCard({ report, question, number, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { prompt, points, facility, advice, options, criteria } = question;
  const title = t('reportDetails.question.number', { number });
  const hasKey = options.some(({ correct }) => correct);
  const openMarked = (): void => onOpen('marked');
  const picks = options.map(({ text, correct, picks: count }, index) => ({
    label: correct ? t('reportDetails.question.key', { option: text }) : text,
    value: count,
    text: report.attemptCount > 0 ? String(count) : formatDecimal(null),
    stressed: correct,
    onPress: () => onOpen(`option-${index}`),
  }));
  const rubric = criteria.map((criterion) =>
    percentBar(criterion.title, criterion.averagePct, openMarked),
  );

  return (
    <Card role="group" aria-label={title}>
      <Stack gap="xs" style={styles.besideHow}>
        <Text variant="label">
          {title} · {t('reportDetails.question.points', { count: points })}
        </Text>
        <Text variant="cardTitle" level={3}>
          {prompt}
        </Text>
      </Stack>
      <Columns gap="md" weights={[2, 3]}>
        <Stack>
          <FigureRow>
            <Stat
              label={t(`reportDetails.question.${hasKey ? 'correct' : 'averageMark'}`)}
              value={formatPercent(facility === null ? null : facility * 100)}
              onPress={openMarked}
            />
            <Stat
              label={t('reportDetails.question.discrimination')}
              value={formatDecimal(question.discrimination, 2)}
              onPress={openMarked}
            />
          </FigureRow>
          {advice && (
            <Notice
              tone={adviceTones[advice]}
              message={t(`reportDetails.advice.${advice}.title`)}
              detail={t(`reportDetails.advice.${advice}.text`)}
              onPress={() => router.push(`/assessments/${report.id}/edit`)}
            />
          )}
        </Stack>
        {picks.length > 0 && (
          <Card inner>
            <Text variant="label">{t('reportDetails.question.picks')}</Text>
            <RowBars bars={picks} max={report.attemptCount} />
          </Card>
        )}
        {rubric.length > 0 && (
          <Card inner>
            <Text variant="label">{t('reportDetails.question.rubric')}</Text>
            <RowBars bars={rubric} max={100} />
          </Card>
        )}
      </Columns>
      <HowButton
        label={title}
        how={explainDetails('facility', 'discrimination', rubric.length > 0 ? 'rubric' : 'advice')}
      />
    </Card>
  );
}

function Stat({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[cardSurface(true), styles.stat]}
    >
      <Text variant="detail">{label}</Text>
      <Text variant="heading">{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  besideHow: { marginRight: space.xxl },
  stat: { flexGrow: 1, padding: space.md },
});
