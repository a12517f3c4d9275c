import type { Course } from '@lectern/core/contract/courses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '@/features/storefront/share-button';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { StatusBadge } from './status-badge';

/** What stands at the end of the course page's header. */
export function HeaderActions({ course }: { course: Course }): ReactNode {
  if (course.view !== 'staff') return null;
  // One or the other, since a phone's header has room for little beside the title.
  if (course.status === 'published') return <ShareButton course={course} iconOnly />;
  return <StatusBadge status={course.status} />;
}

export function StaffActions({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="sm">
      <Button
        grow
        variant="secondary"
        label={t('courses.detail.participants')}
        onPress={() => router.push(`/courses/${id}/participants`)}
      />
      <Button
        grow
        variant="secondary"
        label={t('navigation.reports')}
        onPress={() => router.push(`/reports/course?course=${id}`)}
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
