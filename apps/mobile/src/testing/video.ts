import { useState } from 'react';

// Stands in for expo-video, whose player is native.

class FakePlayer {
  status = 'loading';
  playing = false;
  duration = 0;
  currentTime = 0;
  playbackRate = 1;
  private listeners = new Set<{ event: string; listener: (payload: object) => void }>();

  constructor(readonly source: unknown) {}

  addListener(event: string, listener: (payload: object) => void) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(name: string, payload: object = {}) {
    for (const { event, listener } of this.listeners) if (event === name) listener(payload);
  }

  load(duration: number) {
    this.duration = duration;
    this.status = 'readyToPlay';
    this.emit('statusChange', { status: this.status });
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  seekBy(seconds: number) {
    this.currentTime += seconds;
    this.emit('timeUpdate');
  }
}

let latest: FakePlayer;

export function latestPlayer() {
  return latest;
}

export function useVideoPlayer(source: unknown) {
  return useState(() => (latest = new FakePlayer(source)))[0];
}

export const VideoView = 'VideoView';
