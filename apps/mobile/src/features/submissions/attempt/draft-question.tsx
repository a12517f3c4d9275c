import type { Asset } from '@lectern/core/contract/assets';
import { MAX_ANSWER_FILES, type AskedQuestion } from '@lectern/core/contract/questions';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DropZone } from '@/features/assets/drop-zone';
import { UploadList } from '@/features/assets/upload-list';
import { useAction } from '@/platform/actions';
import { pickDocuments, pickPhotos, type LocalFile } from '@/platform/uploads';
import { retryUpload } from '@/platform/uploads/queue';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AttachedFiles, filesIn } from '../answers/attached-files';
import { FileButtons, type FileSource } from '../answers/file-buttons';
import { QuestionInput } from '../answers/question-input';
import { whileAdding } from '../drafts/adding';
import { addFiles, discardUpload, useAnswerUploads } from '../drafts/files';
import { editAnswer, findEdit, latestAnswer, useDrafts, type Slot } from '../drafts/store';
import { resend } from '../drafts/sync';

interface Props {
  attempt: ParticipantSubmission;
  question: AskedQuestion;
  number: number | undefined;
  isLocked: boolean;
}

/** A question whose every change is kept on the device and synced. */
export function DraftQuestion({ attempt, question, number, isLocked }: Props): ReactNode {
  const { t } = useTranslation();
  const slot = { submissionId: attempt.id, questionId: question.id };
  const edit = useDrafts((drafts) => findEdit(drafts, slot));
  const { value, files } = latestAnswer(attempt, question.id, edit);

  function changeFiles(kept: Asset[]): void {
    void editAnswer(attempt, question.id, { value: kept.map((file) => file.id), files: kept });
  }

  return (
    <>
      <QuestionInput
        question={question}
        number={number}
        disabled={isLocked}
        value={value}
        onChange={(given) => void editAnswer(attempt, question.id, { value: given, files: [] })}
        fileInput={
          <DraftFiles
            slot={slot}
            files={filesIn(value, files)}
            isLocked={isLocked}
            onChange={changeFiles}
          />
        }
      />
      {edit?.state === 'refused' && (
        <Notice tone="bad" message={t('submissions.sync.refused')} detail={edit.problem}>
          <Button
            compact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => void resend(edit)}
          />
        </Notice>
      )}
      {edit?.state === 'outdated' && !isLocked && !isEqual(edit.value, value) && (
        <Notice tone="warning" message={t('submissions.sync.outdated')}>
          <Button
            compact
            variant="secondary"
            label={t('submissions.sync.restore')}
            onPress={() => void editAnswer(attempt, question.id, edit)}
          />
        </Notice>
      )}
    </>
  );
}

interface FilesProps {
  slot: Slot;
  files: Asset[];
  isLocked: boolean;
  onChange: (files: Asset[]) => void;
}

function pickFrom(source: FileSource): Promise<LocalFile[]> {
  return source === 'documents' ? pickDocuments({ multiple: true }) : pickPhotos({ source });
}

function DraftFiles({ slot, files, isLocked, onChange }: FilesProps): ReactNode {
  const { t } = useTranslation();
  const uploads = useAnswerUploads(slot.submissionId);
  const items = uploads.filter(({ tag }) => tag.questionId === slot.questionId);
  const toast = useToast();

  async function take(picked: LocalFile[]): Promise<void> {
    const room = Math.max(0, MAX_ANSWER_FILES - files.length - items.length);
    await addFiles(slot, picked.slice(0, room));
    if (picked.length > room) toast(t('submissions.files.tooMany', { limit: MAX_ANSWER_FILES }));
  }
  const pick = useAction(
    (source: FileSource) => whileAdding(slot, () => pickFrom(source).then(take)),
    { refresh: false },
  );
  const drop = (dropped: LocalFile[]): void => void whileAdding(slot, () => take(dropped));
  const remove = (file: Asset): void => onChange(files.filter((other) => other !== file));

  return (
    <DropZone disabled={isLocked} onFiles={drop} style={styles.zone}>
      <AttachedFiles files={files} onRemove={isLocked ? undefined : remove} />
      <UploadList uploads={{ items, retry: retryUpload, cancel: discardUpload }} />
      <FileButtons onPick={isLocked ? undefined : pick.run} />
      {pick.busy && <Text variant="detail">{t('submissions.files.adding')}</Text>}
    </DropZone>
  );
}

const styles = StyleSheet.create({ zone: { gap: space.md } });
