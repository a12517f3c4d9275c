import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/layout';
import { useToast } from '@/ui/overlay-provider';
import { useIsWide } from '@/ui/use-is-wide';
import { HandInMenu } from './hand-in-menu';
import { MarkEditor } from './mark-editor';
import { MarkingLayout } from './marking-layout';
import { canBeSaved, complaintAbout, pointsOf, type Line } from './marks';
import { ReturnSheet } from './return-sheet';
import { RunningTotal } from './running-total';
import { ShortcutLegend } from './shortcut-legend';
import { useMarkingKeys } from './use-marking-keys';
import { useMarks } from './use-marks';
import type { Round } from './use-round';

/** One hand-in with its marks, and the ways to save them. */
export function Marking({
  submission,
  round,
}: {
  submission: StaffSubmission;
  round: Round;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const [showsComplaints, setShowsComplaints] = useState(false);
  const [isReturning, setReturning] = useState(false);
  const [uploadingFor, setUploadingFor] = useState<string[]>([]);
  const isUploading = uploadingFor.length > 0;
  const marks = useMarks(submission, isUploading);

  const { moveOn, questionId } = round;
  const lines = marks.lines.filter(({ question }) => !questionId || question.id === questionId);
  const unmarked = lines.filter((line) => pointsOf(line) === null).length;

  const saving = useAction(marks.send, {
    refresh: false,
    onSuccess() {
      setShowsComplaints(unmarked > 0);
      if (unmarked > 0) toast(t('grading.marking.unmarked', { count: unmarked }));
      else if (moveOn) moveOn('done');
      else toast(t('common.saved'));
    },
  });
  const canSend = isOnline && !isUploading && !saving.busy;

  /** The fault may be out of sight, so it is told as well as shown. */
  function ifValid(proceed: () => void): void {
    if (!canSend) return;
    const faulty = marks.lines.find((line) => !canBeSaved(line));
    if (!faulty) return proceed();
    setShowsComplaints(true);
    if (marks.lines.length > 1) toast(complaintAbout(faulty) ?? '');
  }

  const save = (): void => ifValid(() => void saving.run());
  const sendBack = (): void => ifValid(() => setReturning(true));
  const skip = moveOn && ((): void => marks.leave(() => moveOn('skipped')));
  const keys = useMarkingKeys(
    lines,
    saving.busy ? undefined : { change: marks.change, save, sendBack, skip },
  );

  function noteUpload(id: string, isBusy: boolean): void {
    if (uploadingFor.includes(id) === isBusy) return;
    setUploadingFor((ids) => (isBusy ? [...ids, id] : ids.filter((other) => other !== id)));
  }

  const editorFor = (line: Line): ReactNode => (
    <MarkEditor
      key={line.question.id}
      line={line}
      uploadKey={`feedback:${submission.id}:${line.question.id}`}
      error={showsComplaints ? complaintAbout(line) : undefined}
      disabled={saving.busy}
      keys={line === keys.line ? keys : undefined}
      onChange={(changes) => marks.change(line, changes)}
      onUploading={(isBusy) => noteUpload(line.question.id, isBusy)}
      onSubmit={save}
    />
  );

  const saveLabel = t(moveOn ? 'grading.marking.saveAndNext' : 'common.save');
  const buttons = (
    <Inline>
      <Button
        variant="secondary"
        label={t('grading.marking.return')}
        disabled={!canSend}
        onPress={sendBack}
      />
      <Button
        grow
        label={saveLabel}
        disabled={!canSend && !saving.busy}
        busy={saving.busy}
        onPress={save}
      />
    </Inline>
  );

  return (
    <>
      <MarkingLayout
        submission={submission}
        lines={lines}
        editorFor={editorFor}
        subtitle={round.place}
        actions={
          <>
            {skip && isWide && (
              <IconButton
                icon="play-skip-forward-outline"
                label={t('grading.marking.skip')}
                onPress={skip}
              />
            )}
            <HandInMenu submission={submission} onSkip={isWide ? undefined : skip} />
          </>
        }
        legend={<ShortcutLegend line={keys.line} saveLabel={saveLabel} canSkip={Boolean(skip)} />}
        controls={
          <>
            <RunningTotal submission={submission} lines={marks.lines} />
            {buttons}
          </>
        }
      />
      {isReturning && (
        <ReturnSheet
          submission={submission}
          saveMarks={marks.send}
          onReturned={() => moveOn?.('done')}
          onClose={() => setReturning(false)}
        />
      )}
    </>
  );
}
