import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { router } from 'expo-router';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { RestoredNotice } from '@/platform/autosave/restored-notice';
import { FormError } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { joinDetails } from '@/ui/join-details';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';
import { ScreenFrame } from '@/ui/screen-frame';
import { sizes } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { Basics } from './basics';
import { EditorMenu } from './editor-menu';
import { ConflictNotices, StartedNotice } from './notices';
import { Panes } from './panes';
import { PreviewSheet } from './preview-sheet';
import { QuestionList } from './questions/question-list';
import { useQuestions } from './questions/use-questions';
import { Settings } from './settings/settings';
import { SpotContext } from './spotlight';
import { useEditor, type Editor } from './use-editor';
import { useEditorUploads } from './use-editor-uploads';
import type { Subject, Values } from './values';

export function EditAssessmentScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.assessments.get, { id });
  return (
    <QueryScreen query={query} title={t('common.edit')} back="/courses">
      {(saved) =>
        saved.view === 'staff' && (
          <EditorScreen key={id} courseId={saved.courseId} kind={saved.kind} saved={saved} />
        )
      }
    </QueryScreen>
  );
}

export function EditorScreen(subject: Subject): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { courseId, kind, saved } = subject;
  const course = useApiQuery(api.courses.get, { id: courseId });
  const editor = useEditor(subject);
  const { form, conflict } = editor;
  const questions = useQuestions(editor);
  const attaching = useEditorUploads(useId(), (file) =>
    form.setValue('attachments', [...form.getValues('attachments'), file], { shouldDirty: true }),
  );
  const [previewed, setPreviewed] = useState<Values | null>(null);
  const remove = useRemoval(editor);
  const awaitsFiles = attaching.items.length + questions.images.items.length > 0;
  useLeaveGuard((form.unsaved || awaitsFiles) && !remove.busy, editor.kept.forget);

  const save: Editor['save'] = (status) =>
    awaitsFiles ? toast(t('assessments.uploading')) : editor.save(status);

  return (
    <SpotContext value={editor.spot}>
      <ScreenFrame
        title={t(`assessments.${saved ? 'edit' : 'new'}.${kind}`)}
        subtitle={joinDetails(saved && t(`assessments.status.${saved.status}`), course.data?.title)}
        back={`/courses/${courseId}/edit`}
        actions={
          <>
            <IconButton
              icon="eye-outline"
              label={t('assessments.preview.label')}
              onPress={() => setPreviewed(form.getValues())}
            />
            {saved && (
              <EditorMenu saved={saved} save={save} onDelete={() => void remove.run(saved)} />
            )}
          </>
        }
        footer={<SaveBar editor={editor} save={save} />}
      >
        <Panes
          basics={
            <>
              {conflict ? (
                <ConflictNotices editor={editor} conflict={conflict} />
              ) : (
                <RestoredNotice kept={editor.kept} lostFiles={editor.kept.lostFiles} />
              )}
              <Basics editor={editor} uploads={attaching} />
            </>
          }
          questions={
            <>
              <StartedNotice editor={editor} />
              <QuestionList editor={editor} questions={questions} />
            </>
          }
          settings={<Settings editor={editor} />}
        />
        {previewed && (
          <PreviewSheet kind={kind} values={previewed} onClose={() => setPreviewed(null)} />
        )}
      </ScreenFrame>
    </SpotContext>
  );
}

/** Deleting asks nothing, because it can be undone. */
function useRemoval({ courseId, kept }: Editor): ReturnType<typeof useAction<StaffAssessment>> {
  const { t } = useTranslation();
  const toast = useToast();
  const restore = useAction(api.syllabus.restoreItem, { confirmation: t('syllabus.restored') });
  return useAction(async ({ id, title }: StaffAssessment) => {
    await api.syllabus.removeItem({ id });
    kept.forget();
    toast(t('syllabus.deleted', { title }), {
      action: { label: t('common.undo'), onPress: () => void restore.run({ id }) },
    });
    // The screen behind may be this assessment's own roster.
    router.dismissTo(`/courses/${courseId}/edit`);
  });
}

function SaveBar({ editor, save }: { editor: Editor; save: Editor['save'] }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { kind, saved, form } = editor;
  const isDraft = !saved || saved.status === 'draft';
  return (
    <>
      <FormError error={form.error} />
      <Inline style={isWide && styles.wideBar}>
        {isDraft && (
          <Button
            variant="secondary"
            label={t('assessments.saveDraft')}
            disabled={form.busy}
            onPress={() => save(saved ? undefined : 'draft')}
          />
        )}
        <Button
          grow
          label={isDraft ? t(`assessments.open.${kind}`) : t('common.save')}
          busy={form.busy}
          onPress={() => save(isDraft ? 'open' : undefined)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ wideBar: { width: sizes.dialog, alignSelf: 'flex-end' } });
