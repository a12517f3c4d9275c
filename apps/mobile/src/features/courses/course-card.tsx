import type { CourseSummary } from '@lectern/core/contract/courses';
import type { CourseProgress } from '@lectern/core/contract/progress';
import { isStaff } from '@lectern/core/contract/route';
import { isEnrolled, offerOf } from '@lectern/core/rules/sales';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EnrollmentBadge } from '@/features/enrollments/enrollment-badge';
import { ProgressLine } from '@/features/progress/progress-summary';
import { serverNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/sign-in';
import { Badge } from '@/ui/badge';
import { Card, cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/theme';
import { modeIcons, modeLabel, priceLabel, seatsLabel, startLabel } from './labels';
import { StatusBadge } from './status-badge';

interface Props {
  course: CourseSummary;
  progress?: CourseProgress;
}

export function CourseCard({ course, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const manages = isStaff(useMe().member.role);
  const { id, status, mode, enrollment } = course;
  const sessions = t('courses.sessionCount', { count: course.sessionCount });

  function open(): void {
    if (manages && status === 'draft') router.push(`/courses/${id}/edit`);
    else router.push(`/courses/${id}`);
  }

  function badge(): ReactNode {
    if (manages) return <StatusBadge status={status} />;
    if (enrollment) return <EnrollmentBadge status={enrollment.status} />;
    return (
      offerOf(course, serverNow()) === 'full' && (
        <Badge tone="bad" label={t('enrollments.offer.full')} />
      )
    );
  }

  return (
    <Card onPress={open} style={styles.card}>
      <Inline align="flex-start" style={styles.top}>
        <View style={[cardSurface(true), styles.mark]}>
          <Icon name={modeIcons[mode]} size={22} tone="primary" />
        </View>
        <Stack grow style={styles.words}>
          <Inline align="flex-start">
            <Text variant="cardTitle" style={styles.title}>
              {course.title}
            </Text>
            {badge()}
          </Inline>
          <Text variant="detail">{`${modeLabel(mode)} · ${startLabel(course, format)}`}</Text>
        </Stack>
      </Inline>
      {progress && <ProgressLine {...progress} />}
      <Inline wrap justify="space-between" style={styles.foot}>
        <Text variant="detail">{[sessions, seatsLabel(course)].filter(Boolean).join(' · ')}</Text>
        {!isEnrolled(enrollment) && <Text variant="cardTitle">{priceLabel(course, format)}</Text>}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards side by side grow to one height.
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 12 },
  top: { gap: 12 },
  mark: { width: sizes.tap, height: sizes.tap, alignItems: 'center', justifyContent: 'center' },
  title: { flex: 1 },
  words: { gap: 2 },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
