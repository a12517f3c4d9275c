import type { Part } from '@lectern/core/contract/progress';
import { mergeParts, playedBetween, type Sample } from '@lectern/core/rules/watching';
import type { VideoPlayer } from 'expo-video';
import { AppState, Platform } from 'react-native';

const LOOK_EVERY_SEC = 0.5;
const SAVE_EVERY_MS = 10_000;
/** A player may land a little off the place to which it was sent. */
const SAME_PLACE_SEC = 1;

export interface PlaybackReport {
  durationSec: number;
  positionSec: number;
  played: Part[];
}

/**
 * Resumes a player, and reports what it plays: now and then, on pause, on going to the background,
 * and when the returned function ends the tracking. Each report holds the whole visit, so that
 * the next one makes up for one that is lost.
 */
export function trackPlayback(
  player: VideoPlayer,
  startAtSec: number,
  send: (report: PlaybackReport) => Promise<unknown>,
): () => void {
  let last: Sample | undefined;
  let durationSec = 0;
  let played: Part[] = [];
  let savedPositionSec = startAtSec;
  let hasUnsavedParts = false;

  function resume(): void {
    // A live stream has no length, and so no place in it.
    if (last || !(player.duration > 0 && Number.isFinite(player.duration))) return;
    durationSec = player.duration;
    if (startAtSec > 0) player.currentTime = startAtSec;
    last = { atMs: Date.now(), positionSec: startAtSec, rate: 1, playing: player.playing };
  }

  function look(playing: boolean): void {
    if (!last) return;
    const { currentTime: positionSec, playbackRate: rate } = player;
    const sample = { atMs: Date.now(), positionSec, rate, playing };
    const part = playedBetween(last, sample);
    last = sample;
    if (!part) return;
    played = mergeParts([...played, part], durationSec);
    hasUnsavedParts = true;
  }

  function save(): void {
    if (!last) return;
    const { positionSec } = last;
    // Merely looking in must not undo the place reached on another device.
    if (!hasUnsavedParts && Math.abs(positionSec - savedPositionSec) < SAME_PLACE_SEC) return;
    savedPositionSec = positionSec;
    hasUnsavedParts = false;
    send({ durationSec, positionSec, played }).catch(() => (hasUnsavedParts = true));
  }

  function settle(playing: boolean): void {
    look(playing);
    if (!playing) save();
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => status === 'readyToPlay' && resume()),
    player.addListener('timeUpdate', () => look(player.playing)),
    player.addListener('playingChange', ({ isPlaying }) => settle(isPlaying)),
    player.addListener('playToEnd', () => settle(false)),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      look(player.playing);
      save();
    }),
  ];
  const timer = setInterval(save, SAVE_EVERY_MS);
  player.timeUpdateEventInterval = LOOK_EVERY_SEC;
  if (player.status === 'readyToPlay') resume();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    // A phone has released its player by now. The web's keeps a timer until it is told to stop.
    if (Platform.OS === 'web') player.timeUpdateEventInterval = 0;
    save();
  };
}
