import type { CourseSummary } from '@lectern/core/contract/courses';
import type { CourseProgress } from '@lectern/core/contract/progress';
import { isStaff } from '@lectern/core/contract/route';
import { isEnrolled, offerOf } from '@lectern/core/rules/sales';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EnrollmentBadge } from '@/features/enrollments/enrollment-badge';
import { ProgressLine } from '@/features/progress/progress-summary';
import { assetSource } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/sign-in';
import { Badge } from '@/ui/badge';
import { Card, cardSurface } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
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
    const offer = offerOf(course, serverNow());
    if (offer === 'closed') return <Badge tone="neutral" label={t('courses.salesClosed')} />;
    return offer === 'full' && <Badge tone="bad" label={t('enrollments.offer.full')} />;
  }

  return (
    <Card onPress={open} style={styles.card}>
      <Inline align="flex-start" style={styles.top}>
        {course.coverUrl ? (
          <Image
            accessible={false}
            accessibilityLabel=""
            recyclingKey={id}
            source={assetSource(course.coverUrl)}
            style={styles.picture}
          />
        ) : (
          <View style={[cardSurface(true), styles.picture]}>
            <Icon name={modeIcons[mode]} size={26} tone="primary" />
          </View>
        )}
        <Stack grow style={styles.words}>
          <Text variant="cardTitle">{course.title}</Text>
          <Text variant="detail">{`${modeLabel(mode)} · ${startLabel(course, format)}`}</Text>
          <Inline>{badge()}</Inline>
        </Stack>
      </Inline>
      {progress ? (
        <ProgressLine {...progress} />
      ) : (
        <Inline wrap justify="space-between" style={styles.foot}>
          <Text variant="detail">{joinDetails(sessions, seatsLabel(course))}</Text>
          {!isEnrolled(enrollment) && <Text variant="cardTitle">{priceLabel(course, format)}</Text>}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards side by side grow to one height.
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 12 },
  top: { gap: 12 },
  picture: {
    width: 88,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
  },
  words: { gap: 3 },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});
