import { askBeforeClosing } from '@/platform/page';
import type { LocalFile } from '@/platform/uploads';

/** About 400 MB an hour, so five hours fit the limit for a video. */
const QUALITY = { videoBitsPerSecond: 800_000, audioBitsPerSecond: 64_000 };
/** The iOS player cannot play WebM, which is what Chrome makes unless asked. */
const PLAYS_EVERYWHERE = 'video/mp4;codecs=avc1,mp4a.40.2';

export function recordStream(
  stream: MediaStream,
  onRecorded: (file: LocalFile) => void,
): () => void {
  const mimeType = MediaRecorder.isTypeSupported(PLAYS_EVERYWHERE) ? PLAYS_EVERYWHERE : undefined;
  const recorder = new MediaRecorder(stream, { ...QUALITY, mimeType });
  // In one piece: only then does Chrome write the length and the index that seeking needs.
  recorder.start();
  const stopAsking = askBeforeClosing();

  recorder.ondataavailable = ({ data: blob }) => {
    stopAsking();
    if (blob.size === 0) return;
    const format = blob.type.includes('mp4') ? 'mp4' : 'webm';
    onRecorded({
      blob,
      uri: URL.createObjectURL(blob),
      name: `recording.${format}`,
      mediaType: `video/${format}`,
      sizeBytes: blob.size,
    });
  };
  return () => recorder.stop();
}
