const MB = 1024 * 1024;

export const UNKNOWN_TYPE = 'application/octet-stream';

interface SizeLimit {
  bytes: number;
  label: string;
}

const DOCUMENT_LIMIT: SizeLimit = { bytes: 50 * MB, label: '50 MB' };
const VIDEO_LIMIT: SizeLimit = { bytes: 2048 * MB, label: '2 GB' };

const VIDEO_TYPES = new Map([
  ['3gp', 'video/3gpp'],
  ['avi', 'video/vnd.avi'],
  ['m4v', 'video/x-m4v'],
  ['mkv', 'video/matroska'],
  ['mov', 'video/quicktime'],
  ['mp4', 'video/mp4'],
  ['mpg', 'video/mpeg'],
  ['mts', 'video/mp2t'],
  ['webm', 'video/webm'],
  ['wmv', 'video/x-ms-asf'],
]);

export const videoExtensions = [...VIDEO_TYPES.keys()];

const EXTENSION = /(?<=.)\.(\w{1,5})$/;

/** The type to expect before the bytes are seen. Devices give many videos none, or a wrong one. */
export function expectedType(filename: string, declaredType?: string | null): string {
  const extension = EXTENSION.exec(filename)?.[1]?.toLowerCase() ?? '';
  return VIDEO_TYPES.get(extension) ?? (declaredType || UNKNOWN_TYPE);
}

/** "Week_1 slides.pdf" gives "Week 1 slides". */
export function titleFromFilename(filename: string): string {
  return filename.replace(EXTENSION, '').replaceAll('_', ' ').trim() || filename;
}

export function isPdf(mediaType: string): boolean {
  return mediaType === 'application/pdf';
}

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
