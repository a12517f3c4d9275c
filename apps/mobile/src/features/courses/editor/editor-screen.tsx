import type { StaffCourse } from '@lectern/core/contract/courses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { FormError, useApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useTabParam } from '@/platform/navigation/use-tab-param';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useSavedValues } from '@/platform/use-saved-values';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip';
import { Columns, Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';
import { CourseFacts } from '../course-facts';
import { courseForm, toFormValues } from '../course-form';
import { priceLabel } from '../labels';
import { StatusBadge } from '../status-badge';
import { PublishButton, PublishingNotices } from './publishing';
import { editorTabs, tabNames } from './tabs';

export function EditorScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id });
  return (
    <QueryScreen query={query} title={t('courses.editor.title')} back="/courses">
      {(course) => course.view === 'staff' && <Editor course={course} />}
    </QueryScreen>
  );
}

function Editor({ course }: { course: StaffCourse }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const [tab, showTab] = useTabParam(tabNames);
  const { Body } = editorTabs[tab];

  const saved = toFormValues(course);
  const form = useApiForm({
    schema: courseForm,
    defaultValues: saved,
    submit: (values) => api.courses.update({ id: course.id, ...values }),
    problemFields: { payout_not_ready: 'price' },
  });
  useSavedValues(form, saved);
  useLeaveGuard(form.unsaved);

  const { errors } = useFormState({ control: form.control });
  const faultyTab = tabNames.find((name) => editorTabs[name].fields.some((field) => errors[field]));
  const needsSaving = form.unsaved || form.busy;
  const saveState = needsSaving ? t('courses.editor.unsaved') : t('common.saved');

  const actions = (
    <>
      <FormError error={form.error} />
      {faultyTab && faultyTab !== tab && (
        <Notice
          tone="bad"
          message={t('courses.editor.checkTab', { tab: t(`courses.editor.tabs.${faultyTab}`) })}
          onPress={() => showTab(faultyTab)}
        />
      )}
      <Inline>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('courses.editor.view')}
          onPress={() => router.dismissTo(`/courses/${course.id}`)}
        />
        {needsSaving ? (
          <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
        ) : (
          <PublishButton course={course} />
        )}
      </Inline>
    </>
  );

  return (
    <Screen
      title={course.title}
      subtitle={`${priceLabel(course, format)} · ${saveState}`}
      back="/courses"
      actions={<StatusBadge status={course.status} />}
      toolbar={
        <ChipGroup
          tabs
          label={t('courses.editor.tabsLabel')}
          options={tabNames.map((name) => ({
            value: name,
            label: t(`courses.editor.tabs.${name}`),
          }))}
          value={tab}
          onChange={showTab}
        />
      }
      footer={!isWide && actions}
    >
      <Columns weights={[3, 2]}>
        <Body course={course} control={form.control} />
        <Stack>
          {isWide && <CourseFacts course={course} />}
          <PublishingNotices course={course} />
          {isWide && actions}
        </Stack>
      </Columns>
    </Screen>
  );
}
