const MB = 1024 * 1024;

interface SizeLimit {
  bytes: number;
  label: string;
}

const DOCUMENT_LIMIT: SizeLimit = { bytes: 50 * MB, label: '50 MB' };
const VIDEO_LIMIT: SizeLimit = { bytes: 2048 * MB, label: '2 GB' };

export function isVideo(mediaType: string): boolean {
  return mediaType.startsWith('video/');
}

/** Pictures that every platform draws, and that cannot carry a script as SVG can. */
export function isImage(mediaType: string): boolean {
  return ['image/png', 'image/jpeg', 'image/webp', 'image/gif'].includes(mediaType);
}

export function sizeLimit(mediaType: string): SizeLimit {
  return isVideo(mediaType) ? VIDEO_LIMIT : DOCUMENT_LIMIT;
}
