import type { CourseSummary } from '@lectern/core/contract/courses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { Card } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { modeIcons, modeLabel, seatsLabel, startLabel } from './labels';

export function CourseFacts({ course }: { course: CourseSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = course.trainers.map(({ name }) => name).join(', ');
  const sessions = t('courses.sessionCount', { count: course.sessionCount });
  return (
    <Card>
      <Fact icon={modeIcons[course.mode]} text={`${modeLabel(course.mode)} · ${sessions}`} />
      <Fact icon="calendar-outline" text={startLabel(course, format)} />
      <Fact icon="person-outline" text={names && t('courses.detail.taughtBy', { names })} />
      <Fact icon="people-outline" text={seatsLabel(course)} />
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Inline>
      <Icon name={icon} tone="primary" />
      <Text style={styles.text}>{text}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
