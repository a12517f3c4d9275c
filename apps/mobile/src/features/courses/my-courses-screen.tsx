import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme';
import { CourseListScreen } from './course-list-screen';

const RECORDS = [
  { label: 'participant.mine.title', href: '/my-progress' },
  { label: 'certificates.mine', href: '/my-certificates' },
  { label: 'sales.purchases.title', href: '/purchases' },
] as const;

export function MyCoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.progress.mine);
  return (
    <CourseListScreen
      title={t('navigation.myCourses')}
      listHeader={
        <Inline wrap gap="sm">
          {RECORDS.map(({ label, href }) => (
            <Button
              key={href}
              grow
              compact
              variant="secondary"
              label={t(label)}
              onPress={() => router.push(href)}
              style={styles.record}
            />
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

const styles = StyleSheet.create({
  // So that all three fit one line of a phone.
  record: { paddingHorizontal: space.sm },
});
