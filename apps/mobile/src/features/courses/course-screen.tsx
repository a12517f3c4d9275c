import type { Course } from '@lectern/core/contract/courses';
import { offerOf } from '@lectern/core/rules/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferFooter } from '@/features/enrollments/offer-footer';
import { api } from '@/platform/api';
import { serverNow } from '@/platform/clock';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useFitsHeader } from '@/ui/use-fits-header';
import { useIsWide } from '@/ui/use-is-wide';
import { HeaderActions, StaffActions } from './course-actions';
import { CourseBody } from './course-body';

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
  const isWide = useIsWide();
  const fitsHeader = useFitsHeader(course.title);
  const manages = course.view === 'staff';
  const offer = offerOf(course, serverNow());
  const shelf = offer === 'enrolled' ? '/my-courses' : '/catalogue';

  const actions = manages ? (
    <StaffActions id={course.id} />
  ) : (
    offer !== 'enrolled' && <OfferFooter course={course} offer={offer} />
  );

  return (
    <Screen
      title={fitsHeader ? course.title : t('courses.course')}
      back={manages ? '/courses' : shelf}
      actions={<HeaderActions course={course} />}
      footer={!isWide && actions}
      onRefresh={onRefresh}
    >
      {!fitsHeader && (
        <Text variant="heading" level={2}>
          {course.title}
        </Text>
      )}
      <CourseBody course={course} actions={actions} />
    </Screen>
  );
}
