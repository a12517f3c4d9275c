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
import { newCourseForm } from './course-form';

const USUAL_RULE = { minAttendancePct: 80, minScorePct: 0 };

export function NewCourseScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: newCourseForm,
    defaultValues: { title: '', mode: 'online', price: '', currency: useMe().institution.currency },
    submit: (values) => api.courses.create({ ...values, completionRule: USUAL_RULE }),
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
        <TitleAndModeFields control={form.control} autoFocus onSubmit={form.submit} />
        <PriceField control={form.control} onSubmit={form.submit} />
      </Stack>
      <FormError error={form.error} />
      <Button label={t('courses.create.submit')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
