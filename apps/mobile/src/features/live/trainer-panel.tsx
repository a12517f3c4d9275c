import { COMFORTABLE_BROWSERS, MAX_BROWSERS } from '@lectern/core/contract/live';
import type { Session } from '@lectern/core/contract/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadList } from '@/features/assets/upload-list';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { refreshReads } from '@/platform/cache';
import { pickVideos, useUploads, type LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useConfirm, useToast } from '@/ui/overlay-provider';
import { downloadUnlessSaved } from './keep-recording';
import type { Visit, VisitState } from './visit';

interface Props {
  session: Session;
  visit: Visit;
  state: VisitState;
}

/** It stays after the lesson has ended, to show the recording's upload. */
export function TrainerPanel({ session, visit, state }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { id } = session;
  const end = useAction(api.live.end);
  const uploads = useUploads({
    key: `recording:${id}`,
    async onUploaded(asset) {
      await api.sessions.update({ id, recordingAssetId: asset.id });
      toast(t('live.recording.saved'));
      void refreshReads();
    },
  });

  async function mayReplace(confirmLabel: string): Promise<boolean> {
    // Read afresh, since another trainer or device may have made one during the lesson.
    const { recordingAssetId, videoUrl } = await api.sessions.get({ id });
    const isComing = uploads.items.length > 0 || state.peers.some((peer) => peer.recording);
    if (!recordingAssetId && !videoUrl && !isComing) return true;
    const message = t('live.recording.replaceMessage');
    return confirm({ title: t('live.recording.replace'), message, confirmLabel });
  }

  /** An earlier upload that finished later would take the new recording's place. */
  function dropEarlierUploads(): void {
    for (const earlier of uploads.items) uploads.cancel(earlier.id);
  }

  function upload(recording: LocalFile): void {
    dropEarlierUploads();
    downloadUnlessSaved(recording, () => toast(t('live.recording.downloaded')));
    uploads.add([recording]);
  }

  async function record(): Promise<void> {
    if (!(await mayReplace(t('live.recording.start')))) return;
    await visit.startRecording(upload);
  }

  async function pickRecording(): Promise<void> {
    if (!(await mayReplace(t('live.recording.attach')))) return;
    const [file] = await pickVideos();
    if (!file) return;
    dropEarlierUploads();
    uploads.add([file]);
  }

  async function endLesson(): Promise<void> {
    const isSure = await confirm({
      title: t('live.end.title'),
      message: t('live.end.message'),
      confirmLabel: t('live.end.action'),
      destructive: true,
    });
    if (isSure) await end.run({ id });
  }

  const startRecording = useAction(record, { refresh: false });
  const attach = useAction(pickRecording, { refresh: false });
  const { status, allowed, sending, classSize } = state;
  const canRecord = Boolean(visit.room.record) && allowed?.camera !== false;
  return (
    <Stack>
      {status !== 'out' && (
        <Inline wrap>
          {canRecord && (
            <Button
              grow
              variant="secondary"
              icon={sending.recording ? 'stop-outline' : 'radio-button-on'}
              label={t(sending.recording ? 'live.recording.stop' : 'live.recording.start')}
              disabled={!allowed}
              onPress={sending.recording ? visit.stopRecording : () => void startRecording.run()}
            />
          )}
          <Button
            grow
            variant="secondary"
            label={t('live.end.action')}
            busy={end.busy}
            onPress={() => void endLesson()}
          />
        </Inline>
      )}
      <UploadList uploads={uploads} />
      {!canRecord && (
        <Notice
          tone="note"
          message={t('live.recording.cannot')}
          detail={t('live.recording.cannotDetail')}
        >
          <Button
            compact
            variant="secondary"
            label={t('live.recording.attach')}
            onPress={() => void attach.run()}
          />
        </Notice>
      )}
      {status !== 'out' && classSize !== null && classSize >= COMFORTABLE_BROWSERS && (
        <Notice
          tone="warning"
          message={t('live.tooLarge', { count: classSize })}
          detail={t('live.tooLargeDetail', {
            comfortable: COMFORTABLE_BROWSERS,
            most: MAX_BROWSERS,
          })}
        />
      )}
    </Stack>
  );
}
