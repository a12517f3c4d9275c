import type { Course } from '@lectern/core/contract/courses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { StatusBadge } from './status-badge';

/** What stands at the end of the course page's header. */
export function HeaderActions({ course }: { course: Course }): ReactNode {
  return course.view === 'staff' && <StatusBadge status={course.status} />;
}

export function StaffActions({ id }: { id: string }): ReactNode {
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
