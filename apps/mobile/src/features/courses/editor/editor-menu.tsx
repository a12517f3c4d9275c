import type { StaffCourse } from '@lectern/core/contract/courses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { ActionMenuButton, type MenuAction } from '@/ui/action-menu';
import type { IconName } from '@/ui/icon';
import { useConfirm } from '@/ui/overlay-provider';
import { saveOrRefuse, type CourseForm } from './use-course-form';

type Step = 'unpublish' | 'archive' | 'remove';

export function EditorMenu({
  course,
  editor,
}: {
  course: StaffCourse;
  editor: CourseForm;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, status } = course;

  const steps = {
    unpublish: useAction(() => api.courses.unpublish({ id })),
    archive: useAction(async () => {
      await saveOrRefuse(editor);
      await api.courses.archive({ id });
    }),
    remove: useAction(() => api.courses.remove({ id }), {
      confirmation: t('courses.publishing.removed'),
      onSuccess() {
        editor.held.forEach(({ part }) => editor.discard(part));
        router.dismissTo('/courses');
      },
    }),
  };

  const runAgain = useAction(() => saveOrRefuse(editor), {
    refresh: false,
    onSuccess: () => router.push(`/courses/${id}/run-again`),
  });

  function askFirst(step: Step, icon: IconName): MenuAction {
    const label = t(`courses.publishing.${step}`);
    const destructive = step === 'remove';
    const question = {
      title: t(`courses.publishing.${step}Title`),
      message: t(`courses.publishing.${step}Message`),
      confirmLabel: label,
      destructive,
    };
    async function ask(): Promise<void> {
      if (await confirm(question)) await steps[step].run();
    }
    return { label, icon, destructive, disabled: !isOnline, onPress: () => void ask() };
  }

  return (
    <ActionMenuButton
      label={t('courses.publishing.menu')}
      title={course.title}
      actions={[
        {
          label: t('courses.publishing.open'),
          icon: 'book-outline',
          onPress: () => router.dismissTo(`/courses/${id}`),
        },
        {
          label: t('copies.runAgain'),
          detail: t('copies.runAgainDetail'),
          icon: 'repeat-outline',
          onPress: () => void runAgain.run(),
        },
        status === 'published' && askFirst('unpublish', 'eye-off-outline'),
        status !== 'archived' && askFirst('archive', 'archive-outline'),
        status === 'draft' && !course.seatsTaken && askFirst('remove', 'trash-outline'),
      ]}
    />
  );
}
