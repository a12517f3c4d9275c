import { isWatched } from '@lectern/core/rules/watching';
import type { VideoSource } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, errorText, hasCode } from '@/platform/api';
import { refreshReads } from '@/platform/cache';
import { serverNow } from '@/platform/clock';
import { useIsOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { PlaybackReport } from './track-playback';
import { VideoFrame } from './video-frame';
import { Player } from './video-player';
import type { Viewing } from './viewing';

interface Props {
  viewing: Viewing;
  /** The asset id or the link, by which the server knows that the video is still the same. */
  sourceId: string;
  source: VideoSource;
  autoPlay?: boolean;
}

/** A video that resumes where its viewer stopped, on any device, and records what they watch. */
export function TrackedVideo(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const key = `${props.sourceId} ${attempt}`;
  return <Attempt key={key} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function Attempt({ viewing, sourceId, ...player }: Props & { onRetry: () => void }): ReactNode {
  const { id, title, isTracked } = viewing;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saved = useApiQuery(api.progress.get, { id });
  const [startAtSec, setStartAtSec] = useState<number>();
  const [isUnsaved, setUnsaved] = useState(false);
  const [reportedPct, setReportedPct] = useState<number>();
  const watchedPct = reportedPct ?? saved.data?.watchedPct ?? 0;

  // Never the cached position: another device may have moved it since.
  if (startAtSec === undefined && saved.isFetchedAfterMount && saved.isSuccess) {
    setStartAtSec(saved.data.positionSec);
  }

  async function report(playback: PlaybackReport): Promise<void> {
    if (!isTracked) return;
    const request = { id, source: sourceId, at: serverNow().toISOString(), ...playback };
    const reply = await api.progress.watch(request).catch(noteFailure);
    const nowPct = reply.watchedPct ?? 0;
    setUnsaved(false);
    setReportedPct(nowPct);
    // The syllabus is read again only when its tick changes.
    if (isWatched(nowPct) && !isWatched(watchedPct)) void refreshReads();
  }

  function noteFailure(error: unknown): never {
    if (hasCode(error, 'video_replaced', 'not_found')) void refreshReads();
    setUnsaved(true);
    throw error;
  }

  if (startAtSec === undefined) {
    if (!isOnline) {
      return (
        <EmptyState icon="cloud-offline-outline" title={t('progress.viewer.needsConnection')} />
      );
    }
    if (saved.error)
      return <ErrorState message={errorText(saved.error)} onRetry={player.onRetry} />;
    return <VideoFrame label={title} />;
  }
  return (
    <Stack gap="lg">
      <Player {...player} title={title} startAtSec={startAtSec} onReport={report} />
      {isTracked && <Watched percent={Math.floor(watchedPct)} />}
      {isUnsaved && <Notice tone="warning" message={t('progress.player.notSaved')} />}
    </Stack>
  );
}

function Watched({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline>
      <Stack grow>
        <ProgressBar percent={percent} label={t('progress.player.watchedLabel')} />
      </Stack>
      <Text variant="detail">{t('progress.player.watched', { percent })}</Text>
    </Inline>
  );
}
