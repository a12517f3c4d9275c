import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { CourseListScreen } from './course-list-screen';

export function MyCoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.progress.mine);
  return (
    <CourseListScreen
      title={t('navigation.myCourses')}
      actions={
        <>
          <IconButton
            icon="ribbon-outline"
            label={t('certificates.mine')}
            onPress={() => router.push('/my-certificates')}
          />
          <IconButton
            icon="stats-chart-outline"
            label={t('participant.mine.title')}
            onPress={() => router.push('/my-progress')}
          />
          <IconButton
            icon="receipt-outline"
            label={t('sales.purchases.title')}
            onPress={() => router.push('/purchases')}
          />
        </>
      }
      filter={{ enrolled: true }}
      progress={new Map(data?.courses.map((progress) => [progress.courseId, progress]))}
      empty={
        <EmptyState
          icon="book-outline"
          title={t('courses.list.empty')}
          message={t('courses.list.emptyMine')}
          action={{ label: t('courses.list.browse'), onPress: () => router.navigate('/catalogue') }}
        />
      }
    />
  );
}
