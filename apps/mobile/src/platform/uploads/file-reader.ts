import { File } from 'expo-file-system';
import type { UploadOptions } from 'tus-js-client';
import type { LocalFile } from './local-file';

/** Reads one chunk at a time. `File.slice()` and tus's own reader would load a whole video. */
export const fileReader: NonNullable<UploadOptions['fileReader']> = {
  openFile({ uri }: LocalFile) {
    const file = new File(uri);
    const { size } = file;
    return Promise.resolve({
      size,
      slice(start: number, end: number) {
        const handle = file.open();
        try {
          handle.offset = start;
          const bytes = handle.readBytes(Math.min(end, size) - start);
          // tus takes a chunk's length from `size`, as a Blob has it.
          const value = Object.assign(bytes, { size: bytes.length });
          return Promise.resolve({ value, done: end >= size });
        } finally {
          handle.close();
        }
      },
      // tus does not close a source after a failure, so no handle outlives its chunk.
      close: () => undefined,
    });
  },
};
