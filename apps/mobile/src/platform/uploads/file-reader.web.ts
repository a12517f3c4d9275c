import type { UploadOptions } from 'tus-js-client';
import type { LocalFile } from './local-file';

export const fileReader: NonNullable<UploadOptions['fileReader']> = {
  async openFile(file: LocalFile) {
    const blob = file.blob ?? (await (await fetch(file.uri)).blob());
    return {
      size: blob.size,
      slice: (start: number, end: number) =>
        Promise.resolve({ value: blob.slice(start, end), done: end >= blob.size }),
      close: () => undefined,
    };
  },
};
