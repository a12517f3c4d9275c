import type { StaffCourse } from '@lectern/core/contract/courses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '@/features/storefront/share-button';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { saveOrRefuse, type CourseForm } from './use-course-form';

/** Preview, and the course's next step: Publish, then Share, or Restore. */
export function EditorActions({
  course,
  editor,
}: {
  course: StaffCourse;
  editor: CourseForm;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, status, blockers } = course;

  const publish = useAction(async () => {
    await saveOrRefuse(editor);
    await api.courses.publish({ id });
  });
  const restore = useAction(() => api.courses.restore({ id }), {
    confirmation: t('courses.publishing.restored'),
  });

  return (
    <Inline wrap>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('courses.preview.title')}
        onPress={() => void editor.flush().then(() => router.push(`/courses/${id}/preview`))}
      />
      {status === 'draft' && (
        <Button
          grow
          label={t('courses.publishing.publish')}
          busy={publish.busy}
          disabled={!isOnline || blockers.length > 0}
          onPress={publish.run}
        />
      )}
      {status === 'published' && <ShareButton course={course} />}
      {status === 'archived' && (
        <Button
          grow
          label={t('courses.publishing.restore')}
          busy={restore.busy}
          disabled={!isOnline}
          onPress={restore.run}
        />
      )}
    </Inline>
  );
}
