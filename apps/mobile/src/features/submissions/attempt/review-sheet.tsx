import { isBlank } from '@lectern/core/rules/scoring';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadList } from '@/features/assets/upload-list';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { useReplyCache } from '@/platform/queries';
import { isUnderWay, retryUpload } from '@/platform/uploads/queue';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { AnswerView } from '../answers/answer-view';
import { isPastDeadline, MINUTE_TICK_MS } from '../deadline';
import { useIsAddingFiles } from '../drafts/adding';
import { discardUpload, useAnswerUploads } from '../drafts/files';
import { findEdit, latestAnswer, useDrafts } from '../drafts/store';
import { latePolicyText } from '../labels';
import { numberAt, type AttemptProps } from './attempt-props';
import { handIn } from './hand-in';

type Props = Omit<AttemptProps, 'reread'> & { onClose: () => void };

/** The button lands where Submit was, and the second half of a double tap must not press it. */
const ARMED_AFTER_MS = 400;

export function ReviewSheet({ attempt, assessment, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, kind } = attempt;
  const drafts = useDrafts((all) => all);
  const uploads = useAnswerUploads(id);
  const isAdding = useIsAddingFiles(id);
  const isOnline = useIsOnline();
  const isLate = isPastDeadline(assessment?.dueAt, useNow(MINUTE_TICK_MS)) && kind !== 'survey';
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const showReceipt = useReplyCache(api.submissions.get, { id });
  const submit = useAction(handIn, {
    onSuccess(receipt) {
      void notificationAsync(NotificationFeedbackType.Success);
      showReceipt(receipt);
    },
  });

  const answers = attempt.questions.map((question) => {
    const edit = findEdit(drafts, { submissionId: id, questionId: question.id });
    const isUploading = uploads.some(({ tag }) => tag.questionId === question.id);
    const { value, files } = latestAnswer(attempt, question.id, edit);
    return { question, value, files, isUploading };
  });
  const blanks = answers.flatMap(({ value, isUploading }, index) =>
    isBlank(value) && !isUploading ? [index + 1] : [],
  );

  function obstacle(): string | undefined {
    if (!isOnline) return t('submissions.review.offline');
    if (!uploads.every(isUnderWay)) return t('submissions.review.uploadFailed');
    return isAdding || uploads.length > 0 ? t('submissions.review.uploading') : undefined;
  }

  const whyNot = obstacle();
  return (
    <Sheet
      title={t('submissions.review.title')}
      subtitle={t('submissions.review.final')}
      onClose={onClose}
      footer={
        <>
          {whyNot && <Text variant="detail">{whyNot}</Text>}
          <Button
            label={t('submissions.review.confirm')}
            disabled={!isArmed || Boolean(whyNot)}
            busy={submit.busy}
            onPress={() => void submit.run(id)}
          />
        </>
      }
    >
      {blanks.length > 0 && (
        <Notice
          tone="warning"
          message={t('submissions.review.blanks', {
            count: blanks.length,
            numbers: blanks.join(', '),
          })}
        />
      )}
      {isLate && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('submissions.review.late')}
          detail={latePolicyText(assessment?.latePolicy ?? null)}
        />
      )}
      <UploadList uploads={{ items: uploads, retry: retryUpload, cancel: discardUpload }} />
      {answers.map(
        ({ question, value, files, isUploading }, index) =>
          !(isUploading && isBlank(value)) && (
            <AnswerView
              key={question.id}
              question={question}
              number={numberAt(attempt, index)}
              answer={{ value }}
              files={files}
            />
          ),
      )}
    </Sheet>
  );
}
