import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadList } from '@/features/assets/upload-list';
import { retryUpload } from '@/platform/uploads/queue';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { AnswerView } from '../answers/answer-view';
import { discardUpload, useAnswerUploads } from '../drafts/files';
import { dropEdits, useDrafts, type Edit } from '../drafts/store';

/** What this device holds that an ended attempt does not, so that nothing goes missing unsaid. */
export function LeftOut({ attempt }: { attempt: ParticipantSubmission }): ReactNode {
  const { t } = useTranslation();
  const uploads = useAnswerUploads(attempt.id);
  const edits = useDrafts((drafts) => drafts.edits);
  const isHandedIn = (edit: Edit): boolean =>
    attempt.answers.some(
      ({ questionId, value }) => questionId === edit.questionId && isEqual(value, edit.value),
    );
  const leftOut = (state: Edit['state']): Edit[] =>
    edits.filter(
      (edit) => edit.submissionId === attempt.id && edit.state === state && !isHandedIn(edit),
    );
  const tooLate = leftOut('keptUnscored');
  const refused = leftOut('refused');

  return (
    <>
      {(leftOut('unsent').length > 0 || uploads.length > 0) && (
        <Notice tone="warning" message={t('submissions.result.unsent')} />
      )}
      <UploadList uploads={{ items: uploads, retry: retryUpload, cancel: discardUpload }} />
      {tooLate.length > 0 && (
        <Notice
          tone="warning"
          message={t('submissions.result.tooLate', { count: tooLate.length })}
          detail={t('submissions.result.tooLateDetail')}
        />
      )}
      {refused.length > 0 && (
        <Notice
          tone="bad"
          message={t('submissions.result.leftOut', { count: refused.length })}
          detail={refused[0]?.problem}
        >
          <Button
            compact
            variant="secondary"
            label={t('submissions.result.discard')}
            onPress={() => dropEdits((edit) => refused.includes(edit))}
          />
        </Notice>
      )}
      {attempt.questions.map((question) => {
        const edit = refused.find(({ questionId }) => questionId === question.id);
        return (
          edit && (
            <AnswerView key={question.id} question={question} answer={edit} files={edit.files} />
          )
        );
      })}
    </>
  );
}
