import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { PriceField, TitleAndModeFields } from './course-fields';
import { blankCourse, courseForm } from './course-form';

export function NewCourseScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: courseForm,
    defaultValues: blankCourse(useMe().institution.currency),
    submit: (values) => api.courses.create(values),
    onSuccess: ({ id }) => router.replace(`/courses/${id}/edit`),
  });
  useLeaveGuard(form.unsaved);

  return (
    <Screen
      title={t('courses.newCourse')}
      subtitle={t('courses.create.subtitle')}
      back="/courses"
      width="narrow"
    >
      <Stack gap="lg">
        <TitleAndModeFields control={form.control} autoFocus />
        <PriceField control={form.control} onSubmit={form.submit} />
      </Stack>
      <FormError error={form.error} />
      <Button label={t('courses.create.submit')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
