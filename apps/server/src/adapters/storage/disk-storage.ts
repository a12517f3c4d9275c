import { createReadStream, mkdirSync } from 'node:fs';
import { open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { MemoryLocker } from '@tus/server';
import { fileTypeFromFile } from 'file-type';
import type { Storage } from './storage.ts';

export function createDiskStorage(folder: string): Storage {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => path.join(folder, name);

  return {
    uploads: { datastore: new FileStore({ directory: folder }), locker: new MemoryLocker() },

    async seal(assetId) {
      const file = await open(pathOf(assetId), 'r+');
      await file.sync().finally(() => file.close());
      return (await fileTypeFromFile(pathOf(assetId)))?.mime;
    },

    send(assetId, response) {
      return new Promise((resolve, reject) => {
        // Once bytes are flowing, an error means that the client went away, as players do to seek.
        response.sendFile(assetId, { root: folder, cacheControl: false }, (error?: Error) =>
          error && !response.headersSent && !response.destroyed ? reject(error) : resolve(),
        );
      });
    },

    read: (assetId) => readFile(pathOf(assetId)),

    stream: (assetId) => createReadStream(pathOf(assetId)),

    async remove(assetId) {
      await rm(pathOf(assetId), { force: true });
      await rm(pathOf(`${assetId}.json`), { force: true });
    },
  };
}
