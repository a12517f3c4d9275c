import type { Devices } from '../live-room';

const PICTURE = { width: 640, height: 360, frameRate: 15 };

/** This browser's microphone and camera. The camera is open, and its light on, only while needed. */
interface OwnDevices {
  stream: MediaStream;
  ask: () => Promise<Devices>;
  /** Fails if the camera cannot be opened again. */
  set: (on: Devices) => Promise<void>;
  /** Keeps the camera open even while it is off, since a recorder stops if a track comes or goes. */
  holdCamera: (isHeld: boolean) => Promise<void>;
  close: () => void;
}

/** Gives no tracks after a refusal, or on a page without https, which has no devices. */
async function askForTracks(): Promise<MediaStreamTrack[]> {
  for (const video of [PICTURE, false]) {
    try {
      return (await navigator.mediaDevices.getUserMedia({ audio: true, video })).getTracks();
    } catch (error) {
      // Anything else may be a camera that is missing or busy, which leaves the microphone.
      if (error instanceof DOMException && error.name === 'NotAllowedError') break;
    }
  }
  return [];
}

export function createOwnDevices(onTracksChanged: () => void): OwnDevices {
  const stream = new MediaStream();
  let on: Devices = { microphone: false, camera: false };
  let isCameraHeld = false;
  let isClosed = false;
  let opening: Promise<void> | undefined;

  const needsCamera = (): boolean => !isClosed && (on.camera || isCameraHeld);
  const hasCamera = (): boolean => stream.getVideoTracks().length > 0;

  function switchTracks(): void {
    for (const track of stream.getTracks()) {
      track.enabled = track.kind === 'audio' ? on.microphone : on.camera;
    }
  }

  function take(tracks: MediaStreamTrack[]): void {
    tracks.forEach((track) => stream.addTrack(track));
    switchTracks();
    // The browser may have taken longer than the visit.
    if (isClosed) close();
    onTracksChanged();
  }

  async function openCamera(): Promise<void> {
    take((await navigator.mediaDevices.getUserMedia({ video: PICTURE })).getTracks());
  }

  async function fitCamera(): Promise<void> {
    if (needsCamera() && !hasCamera()) {
      opening ??= openCamera().finally(() => (opening = undefined));
      await opening;
    }
    if (needsCamera()) return;
    for (const track of stream.getVideoTracks()) {
      track.stop();
      stream.removeTrack(track);
      onTracksChanged();
    }
  }

  function close(): void {
    isClosed = true;
    stream.getTracks().forEach((track) => track.stop());
  }

  return {
    stream,
    close,
    async ask() {
      take(await askForTracks());
      return { microphone: stream.getAudioTracks().length > 0, camera: hasCamera() };
    },
    set(devices) {
      on = devices;
      switchTracks();
      return fitCamera();
    },
    holdCamera(isHeld) {
      isCameraHeld = isHeld;
      return fitCamera();
    },
  };
}
