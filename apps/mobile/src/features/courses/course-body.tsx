import type { Course } from '@lectern/core/contract/courses';
import { nextUp, readingOrder } from '@lectern/core/rules/progress';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OwnCertificateRow } from '@/features/certificates/certificate-row';
import { ProgressHero } from '@/features/progress/progress-summary';
import { SyllabusOutline } from '@/features/progress/syllabus-outline';
import { usePartInCourse } from '@/features/progress/use-part-in-course';
import { OpenRoomNotice } from '@/features/sessions/join-button';
import { assetSource } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Columns, Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Markdown } from '@/ui/markdown';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseFacts } from './course-facts';
import { priceLabel } from './labels';

const NEXT_CHECK_MS = 60_000;

interface Props {
  course: Course;

  /** Buttons for the side pane. A phone has no such pane, and pins them in the screen's footer. */
  actions?: ReactNode;
}

/** A course as its reader may see it. Once they are enrolled, the work comes before the pitch. */
export function CourseBody({ course, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const now = useNow(NEXT_CHECK_MS);
  const part = usePartInCourse(course);
  const { isEnrolled, mayJoin } = part;
  const entries = readingOrder(course);
  const next = isEnrolled ? nextUp(entries, now) : undefined;

  const room = mayJoin && <OpenRoomNotice sessions={course.sessions} />;
  const cover = course.coverUrl && (
    <Image
      accessible={false}
      accessibilityLabel=""
      source={assetSource(course.coverUrl)}
      style={styles.cover}
    />
  );
  const facts = <CourseFacts course={course} />;
  const syllabus = (
    <Section title={t('courses.detail.syllabus')}>
      <SyllabusOutline course={course} part={part} next={next} />
    </Section>
  );

  if (isEnrolled) {
    const isCompleted = course.view === 'participant' && course.enrollment?.status === 'completed';
    const overview = (
      <Stack>
        {cover}
        {facts}
      </Stack>
    );
    return (
      <Columns weights={[2, 3]}>
        <Stack>
          {room}
          <ProgressHero entries={entries} next={next} isCompleted={isCompleted} />
          <OwnCertificateRow courseId={course.id} />
          <ListRow
            icon="stats-chart-outline"
            title={t('participant.mine.title')}
            detail={t('participant.mine.openDetail')}
            onPress={() => router.push({ pathname: '/my-progress', params: { course: course.id } })}
          />
          {isWide && overview}
        </Stack>
        <Stack gap="xl">
          {syllabus}
          {!isWide && overview}
          <Pitch course={course} />
        </Stack>
      </Columns>
    );
  }
  return (
    <Columns weights={[2, 3]}>
      <Stack>
        {room}
        {cover}
        <HeroCard eyebrow={t('courses.detail.price')} figure={priceLabel(course, format)} />
        {facts}
        {isWide && actions}
      </Stack>
      <Stack gap="xl">
        <Pitch course={course} />
        {syllabus}
      </Stack>
    </Columns>
  );
}

function Pitch({ course: { description, outcomes } }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {description !== '' && (
        <Section title={t('courses.detail.about')}>
          <Markdown text={description} />
        </Section>
      )}
      {outcomes.length > 0 && (
        <Section title={t('progress.outcomes')}>
          <Stack role="list" gap="sm">
            {outcomes.map((outcome, index) => (
              <Inline key={index} role="listitem" align="flex-start">
                <Icon name="checkmark" size={22} tone="accent" />
                <Text style={styles.outcome}>{outcome}</Text>
              </Inline>
            ))}
          </Stack>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: radius.hero, backgroundColor: colors.card },
  outcome: { flex: 1 },
});
