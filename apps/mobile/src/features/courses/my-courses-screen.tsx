import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Inline } from '@/ui/layout';
import { CourseListScreen } from './course-list-screen';

const RECORDS = [
  { icon: 'stats-chart-outline', label: 'participant.mine.title', href: '/my-progress' },
  { icon: 'ribbon-outline', label: 'certificates.mine', href: '/my-certificates' },
  { icon: 'receipt-outline', label: 'sales.purchases.title', href: '/purchases' },
] as const;

export function MyCoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.progress.mine);
  return (
    <CourseListScreen
      title={t('navigation.myCourses')}
      listHeader={
        <Inline wrap gap="sm">
          {RECORDS.map(({ icon, label, href }) => (
            <Chip key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
          ))}
        </Inline>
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
