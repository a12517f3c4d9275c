import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/platform/actions';
import { ErrorState } from '@/ui/error-state';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { trackPlayback, type PlaybackReport } from './track-playback';
import { VideoFrame } from './video-frame';

const RATES = [0.75, 1, 1.25, 1.5, 2];
const SKIP_SEC = 10;

interface Props {
  source: VideoSource;
  title: string;
  startAtSec: number;
  autoPlay?: boolean;
  onReport: (report: PlaybackReport) => Promise<unknown>;
  onRetry: () => void;
}

function setRate(player: VideoPlayer, rate: number): void {
  player.playbackRate = rate;
}

/** The platform's own player, with skipping, speed and full screen within a thumb's reach. */
export function Player(props: Props): ReactNode {
  const { source, title, startAtSec, autoPlay = false, onReport, onRetry } = props;
  const { t } = useTranslation();
  const view = useRef<VideoView>(null);
  const waitsToPlay = useRef(autoPlay);
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { playbackRate } = useEvent(player, 'playbackRateChange', { playbackRate: 1 });
  const fullScreen = useAction(async () => view.current?.enterFullscreen(), { refresh: false });
  const isFocused = useIsFocused();
  const report = useEffectEvent(onReport);

  useEffect(() => trackPlayback(player, startAtSec, (each) => report(each)), [player, startAtSec]);

  // A screen that another has covered stays mounted, and would play on.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  function playOnce(): void {
    if (waitsToPlay.current) player.play();
    waitsToPlay.current = false;
  }

  if (status === 'error') {
    return <ErrorState message={t('progress.player.failed')} onRetry={onRetry} />;
  }
  return (
    <Stack>
      <VideoFrame label={title}>
        <VideoView
          ref={view}
          player={player}
          playsInline
          contentFit="contain"
          fullscreenOptions={{ enable: true }}
          onFirstFrameRender={playOnce}
          style={styles.video}
        />
      </VideoFrame>
      <Inline wrap>
        <Inline justify="center" style={styles.buttons}>
          <IconButton
            icon="play-back-outline"
            label={t('progress.player.back')}
            onPress={() => player.seekBy(-SKIP_SEC)}
          />
          <IconButton
            icon="play-forward-outline"
            label={t('progress.player.forward')}
            onPress={() => player.seekBy(SKIP_SEC)}
          />
          <IconButton
            icon="expand-outline"
            label={t('progress.player.fullScreen')}
            onPress={() => void fullScreen.run()}
          />
        </Inline>
        <Segmented
          label={t('progress.player.speed')}
          options={RATES.map((rate) => ({
            value: rate,
            label: t('progress.player.rate', { rate }),
          }))}
          value={playbackRate}
          onChange={(rate) => setRate(player, rate)}
          style={styles.rates}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  // Beside the speeds where there is room, and centred above them where there is not.
  buttons: { flexGrow: 1 },
  rates: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
});
