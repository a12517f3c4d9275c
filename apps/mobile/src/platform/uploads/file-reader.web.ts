import type { UploadOptions } from 'tus-js-client';
import type { LocalFile } from './local-file';

export const fileReader: NonNullable<UploadOptions['fileReader']> = {
  async openFile({ uri }: LocalFile) {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      slice: (start: number, end: number) =>
        Promise.resolve({ value: blob.slice(start, end), done: end >= blob.size }),
      close: () => undefined,
    };
  },
};
