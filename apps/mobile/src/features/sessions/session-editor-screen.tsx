import { sessionTypes, type Session } from '@lectern/core/contract/sessions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { useSavedValues } from '@/platform/use-saved-values';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { DateField, TimeField } from '@/ui/date-field';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { NumberField } from '@/ui/number-field';
import { useConfirm } from '@/ui/overlay-provider';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { sessionTitle, sessionTypeLabel } from './labels';
import { sessionForm, toFormValues, toSessionFields } from './session-form';

export function EditSessionScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.sessions.get, { id });
  return (
    <QueryScreen
      query={query}
      title={t('sessions.editor.editTitle')}
      back="/courses"
      width="narrow"
    >
      {(session) => <SessionEditorScreen courseId={session.courseId} session={session} />}
    </QueryScreen>
  );
}

interface Props {
  courseId: string;
  /** Left out for a new one. */
  session?: Session;
}

export function SessionEditorScreen({ courseId, session }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { timeZone } = useMe().institution;
  const course = useApiQuery(api.courses.get, { id: courseId });
  const syllabus = `/courses/${courseId}/edit` as const;
  const close = (): void => router.dismissTo(syllabus);

  const saved = toFormValues(session, timeZone);
  const form = useApiForm({
    schema: sessionForm,
    defaultValues: saved,
    submit(values) {
      const fields = toSessionFields(values, timeZone);
      if (session) return api.sessions.update({ id: session.id, ...fields });
      return api.sessions.create({ id: courseId, ...fields });
    },
    onSuccess: close,
  });
  useSavedValues(form, saved);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  const remove = useAction(api.sessions.remove, {
    confirmation: t('sessions.editor.deleted'),
    onSuccess: close,
    onError: form.showError,
  });
  useLeaveGuard(form.unsaved && !remove.busy);

  async function askToDelete(doomed: Session): Promise<void> {
    const isSure = await confirm({
      title: t('sessions.editor.deleteTitle', { title: sessionTitle(doomed) }),
      message: t('sessions.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) await remove.run({ id: doomed.id });
  }

  return (
    <Screen
      title={session ? t('sessions.editor.editTitle') : t('sessions.editor.newTitle')}
      subtitle={course.data?.title}
      back={syllabus}
      width="narrow"
      actions={
        session && (
          <IconButton
            icon="trash-outline"
            tone="bad"
            label={t('sessions.editor.delete')}
            disabled={remove.busy}
            onPress={() => void askToDelete(session)}
          />
        )
      }
      footer={
        <>
          <FormError error={form.error} />
          <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Stack gap="lg">
        <ChoiceField
          control={control}
          name="type"
          label={t('sessions.editor.type')}
          options={sessionTypes.map((value) => ({ value, label: sessionTypeLabel(value) }))}
        />
        <TextField
          nullable
          control={control}
          name="title"
          label={t('sessions.editor.title')}
          placeholder={sessionTitle({ title: null, type })}
        />
        {type !== 'archive' && (
          <Stack gap="sm">
            <Inline align="flex-start">
              <DateField grow control={control} name="day" label={t('sessions.editor.date')} />
              <TimeField grow control={control} name="time" label={t('sessions.editor.time')} />
            </Inline>
            <Text variant="detail">
              {t('sessions.editor.zone', { zone: timeZone.replaceAll('_', ' ') })}
            </Text>
          </Stack>
        )}
        <NumberField
          control={control}
          name="durationMin"
          label={t('sessions.editor.duration')}
          suffix={t('sessions.editor.minutesUnit')}
        />
        {type === 'inPerson' && (
          <TextField
            nullable
            control={control}
            name="location"
            label={t('sessions.editor.location')}
          />
        )}
        <TextField
          nullable
          kind="url"
          control={control}
          name="meetingUrl"
          label={t('sessions.editor.meetingUrl')}
          hint={t('sessions.editor.meetingUrlHint')}
          placeholder={t('sessions.editor.meetingUrlPlaceholder')}
        />
        <TextField
          nullable
          multiline
          control={control}
          name="notes"
          label={t('sessions.editor.notes')}
          hint={t('sessions.editor.notesHint')}
        />
      </Stack>
    </Screen>
  );
}
