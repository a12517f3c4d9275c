import type { Reading } from '@lectern/core/rules/question-readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeQuestion } from '@/features/library/labels';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function ReadingCard({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const line = t('assessments.import.line', { line: reading.line });
  if ('problem' in reading) {
    return (
      <Notice
        tone={reading.problem === 'heading' ? 'note' : 'warning'}
        message={joinDetails(line, reading.excerpt)}
        detail={t(`assessments.import.problems.${reading.problem}`)}
      />
    );
  }

  const { question, note } = reading;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="detail">{joinDetails(line, describeQuestion(question))}</Text>
        <Text variant="cardTitle">{question.prompt}</Text>
        {question.options.map((option, index) => (
          <OptionLine key={index} text={option} isRight={question.correct.includes(index)} />
        ))}
        {note && (
          <Text variant="detail" tone="warning">
            {t(`assessments.import.notes.${note}`)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

function OptionLine({ text, isRight }: { text: string; isRight: boolean }): ReactNode {
  const { t } = useTranslation();
  const tone = isRight ? 'accent' : 'muted';
  return (
    <Inline gap="sm">
      <Icon name={isRight ? 'checkmark-circle' : 'ellipse-outline'} size={16} tone={tone} />
      <Text variant={isRight ? 'strong' : 'subtitle'} tone={tone} style={styles.option}>
        {joinDetails(text, isRight && t('assessments.import.right'))}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ option: { flex: 1 } });
