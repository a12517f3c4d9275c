import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseFilter, NoMatches } from './course-filter';
import { CourseListScreen } from './course-list-screen';

const STATUSES = ['published', 'draft', 'archived'] as const;

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { search, status: asked } = useLocalSearchParams<{ search?: string; status?: string }>();
  const status = STATUSES.find((each) => each === asked);
  const options = STATUSES.map((value) => ({ value, label: t(`courses.statuses.${value}`) }));

  const create = (): void => router.push('/courses/new');
  const newCourse = <Button icon="add" label={t('courses.newCourse')} onPress={create} />;

  return (
    <CourseListScreen
      title={t('navigation.courses')}
      filter={{ search, status }}
      actions={isWide && newCourse}
      footer={!isWide && newCourse}
      toolbar={<CourseFilter search={search} by="status" chosen={status} options={options} />}
      empty={
        search || status ? (
          <NoMatches by="status" />
        ) : (
          <EmptyState
            icon="library-outline"
            title={t('courses.list.empty')}
            message={t('courses.list.emptyForStaff')}
          />
        )
      }
    />
  );
}
