import { sessionTypes, type Session } from '@lectern/core/contract/sessions';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { ConflictSheet } from '@/platform/autosave/conflict-sheet';
import { serverNow } from '@/platform/clock';
import { FormError } from '@/platform/forms';
import { InstantField } from '@/platform/instant-field';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { useMe } from '@/platform/sign-in';
import { useEditForm } from '@/platform/use-edit-form';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/layout';
import { MarkdownField } from '@/ui/markdown-field';
import { useToast } from '@/ui/overlay-provider';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { TextField } from '@/ui/text-field';
import { CancelButton, CancelledNotice } from './cancellation';
import { USUAL_TIME, type Planned } from './defaults';
import { sessionTitle, sessionTypeLabel } from './labels';
import { MoveField } from './move-field';
import { RegisterButton } from './register-button';
import { editOf, savedValues, sessionForm, suggestedValues } from './session-form';
import { SessionVersion } from './session-version';
import { DurationField, LocationField, MeetingLinkField } from './shared-fields';
import { VideoFields } from './video-fields';

const FRAME = { back: '/courses', width: 'narrow' } as const;

export function EditSessionScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.sessions.get, { id });
  return (
    <QueryScreen {...FRAME} query={query} title={t('sessions.editor.editTitle')}>
      {(session) => <SessionEditorScreen courseId={session.courseId} session={session} />}
    </QueryScreen>
  );
}

interface Props {
  /** Left out for a new one. */
  session?: Session;
  /** Where a new one goes. */
  sectionId?: string;
}

export function SessionEditorScreen({
  courseId,
  ...props
}: Props & { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.courses.get, { id: courseId });
  const title = props.session ? t('sessions.editor.editTitle') : t('sessions.editor.newTitle');
  return (
    <QueryScreen {...FRAME} query={query} title={title}>
      {(course) => <SessionForm {...props} course={course} title={title} />}
    </QueryScreen>
  );
}

function mayHaveRecording({ startsAt, recordingAssetId, videoUrl }: Session): boolean {
  const hasBegun = startsAt !== null && new Date(startsAt) <= serverNow();
  return hasBegun || Boolean(recordingAssetId ?? videoUrl);
}

function SessionForm({
  course,
  title,
  session,
  sectionId,
}: Props & { course: Planned; title: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [isUploading, setUploading] = useState(false);
  const { timeZone } = useMe().institution;
  const syllabus = `/courses/${course.id}/edit` as const;
  const close = (): void => goBack(syllabus);

  const saved = session ? savedValues(session) : suggestedValues(course, timeZone, serverNow());
  const { form, conflict } = useEditForm({
    schema: sessionForm,
    saved,
    submit: (values, base) =>
      session
        ? api.sessions.update({ id: session.id, ...editOf(base, values) })
        : api.sessions.create({ id: course.id, sectionId, ...values }),
    onSuccess: close,
  });

  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  const restore = useAction(api.syllabus.restoreItem);
  const remove = useAction(
    async (id: string) => {
      await api.sessions.remove({ id });
      const undo = { label: t('common.undo'), onPress: () => void restore.run({ id }) };
      toast(t('sessions.editor.deleted'), { action: undo });
    },
    { onSuccess: close, onError: form.showError },
  );
  useLeaveGuard((form.unsaved || isUploading) && !remove.busy);

  const isCancelled = session?.status === 'cancelled';
  const hasVideo = type === 'archive' || (session && mayHaveRecording(session));

  return (
    <Screen
      title={title}
      subtitle={course.title}
      back={syllabus}
      width="narrow"
      actions={
        session && (
          <IconButton
            icon="trash-outline"
            tone="bad"
            label={t('sessions.editor.delete')}
            disabled={remove.busy}
            onPress={() => void remove.run(session.id)}
          />
        )
      }
      footer={
        <>
          <FormError error={form.error} />
          <Button
            label={isUploading ? t('sessions.editor.uploading') : t('common.save')}
            disabled={isUploading}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {isCancelled && <CancelledNotice session={session} />}
      {session && <RegisterButton session={session} />}
      <Stack gap="lg">
        <ChoiceField
          control={control}
          name="type"
          label={t('sessions.editor.type')}
          options={sessionTypes.map((value) => ({ value, label: sessionTypeLabel(value) }))}
          disabled={isUploading}
        />
        <TextField
          nullable
          control={control}
          name="title"
          label={t('sessions.editor.title')}
          placeholder={sessionTitle({ title: null, type })}
        />
        {type !== 'archive' && (
          <>
            <InstantField
              control={control}
              name="startsAt"
              label={t('sessions.editor.date')}
              timeLabel={t('sessions.editor.time')}
              defaultTime={USUAL_TIME}
            />
            <MoveField control={control} course={course} session={session} />
          </>
        )}
        <DurationField control={control} name="durationMin" />
        {type === 'inPerson' && <LocationField control={control} name="location" />}
        {type === 'live' && <MeetingLinkField control={control} name="meetingUrl" />}
        {hasVideo && (
          <VideoFields
            control={control}
            isArchive={type === 'archive'}
            isUploading={isUploading}
            onUploadingChange={setUploading}
          />
        )}
        <MarkdownField
          control={control}
          name="notes"
          label={t('sessions.editor.notes')}
          hint={t('sessions.editor.notesHint')}
        />
      </Stack>
      {session && session.type !== 'archive' && !isCancelled && <CancelButton session={session} />}
      {conflict && (
        <ConflictSheet
          {...conflict}
          label={sessionTitle(conflict.theirs)}
          mine={<SessionVersion values={conflict.mine} />}
          theirs={<SessionVersion values={conflict.theirs} />}
        />
      )}
    </Screen>
  );
}
