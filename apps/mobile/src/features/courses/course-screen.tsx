import type { Course } from '@lectern/core/contract/courses';
import { offerOf } from '@lectern/core/rules/sales';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferFooter } from '@/features/enrollments/offer-footer';
import { OpenRoomNotice, SessionList } from '@/features/sessions/session-list';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { useFormat } from '@/platform/format';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { HeroCard } from '@/ui/hero-card';
import { Columns, Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseFacts } from './course-facts';
import { priceLabel } from './labels';
import { StatusBadge } from './status-badge';

export function CourseScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id });
  return (
    <QueryScreen query={query} title={t('courses.course')} back="/">
      {(course) => <CourseDetail course={course} onRefresh={() => isOnline() && query.refetch()} />}
    </QueryScreen>
  );
}

function CourseDetail(props: { course: Course; onRefresh: () => unknown }): ReactNode {
  const { course, onRefresh } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const manages = course.view === 'staff';
  const offer = offerOf(course, serverNow());
  const mayJoin = (manages || offer === 'enrolled') && course.status !== 'archived';

  const actions = manages ? (
    <StaffActions id={course.id} />
  ) : (
    offer !== 'enrolled' && <OfferFooter course={course} offer={offer} />
  );

  return (
    <Screen
      title={course.title}
      back={manages ? '/courses' : '/catalogue'}
      actions={manages && <StatusBadge status={course.status} />}
      footer={!isWide && actions}
      onRefresh={onRefresh}
    >
      <Columns weights={[2, 3]}>
        <Stack>
          {mayJoin && <OpenRoomNotice sessions={course.sessions} />}
          {offer === 'enrolled' ? (
            <Notice tone="good" message={t('enrollments.enrolled')} />
          ) : (
            <HeroCard eyebrow={t('courses.detail.price')} figure={priceLabel(course, format)} />
          )}
          <CourseFacts course={course} />
          {isWide && actions}
        </Stack>
        <Stack gap="xl">
          {course.description !== '' && (
            <Section title={t('courses.detail.about')}>
              <Text selectable>{course.description}</Text>
            </Section>
          )}
          <Section title={t('courses.detail.syllabus')}>
            {course.sessions.length > 0 ? (
              <SessionList sessions={course.sessions} mayJoin={mayJoin} />
            ) : (
              <EmptyState icon="calendar-outline" title={t('courses.detail.noSessions')} />
            )}
          </Section>
        </Stack>
      </Columns>
    </Screen>
  );
}

function StaffActions({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('courses.detail.participants')}
        onPress={() => router.push(`/courses/${id}/participants`)}
      />
      <Button
        grow
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/courses/${id}/edit`)}
      />
    </Inline>
  );
}
