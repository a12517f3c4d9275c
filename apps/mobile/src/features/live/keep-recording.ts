import { downloadAs } from '@/platform/page';
import type { LocalFile } from '@/platform/uploads';
import { isUnderWay, queuedUploads, watchUploads } from '@/platform/uploads/queue';

/**
 * A recording exists only in this tab. If its upload fails or is cancelled, as by signing out, it
 * goes to the browser's downloads. Call this just before the file is queued.
 */
export function downloadUnlessSaved(file: LocalFile, onDownloaded: () => void): void {
  let wasSaving = false;
  const stopWatching = watchUploads(() => {
    const upload = queuedUploads().find((each) => each.file === file);
    if (upload && isUnderWay(upload)) {
      wasSaving = upload.status === 'saving';
      return;
    }
    stopWatching();
    if (!upload && wasSaving) return;
    downloadAs(file.uri, file.name);
    onDownloaded();
  });
}
