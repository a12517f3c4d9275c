import { createReadStream, createWriteStream, mkdirSync } from 'node:fs';
import { open, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import { fileTypeFromFile } from 'file-type';
import type { Storage } from './storage.ts';

async function sync(name: string, flags: 'r' | 'r+'): Promise<void> {
  const file = await open(name, flags);
  await file.sync().finally(() => file.close());
}

export function createDiskStorage(folder: string): Storage {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => path.join(folder, name);
  const datastore = new FileStore({ directory: folder });

  async function makeDurable(assetId: string): Promise<void> {
    await sync(pathOf(assetId), 'r+');
    // A new file's name is kept in its folder, which Windows cannot sync.
    if (process.platform !== 'win32') await sync(folder, 'r');
  }

  return {
    uploads: () => datastore,

    async seal(assetId) {
      await makeDurable(assetId);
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

    async write(assetId, bytes) {
      const draft = pathOf(`${assetId}.draft`);
      try {
        // On the disk before it takes the place of a file that is in use.
        await pipeline(bytes, createWriteStream(draft, { flush: true }));
        await rename(draft, pathOf(assetId));
      } finally {
        await rm(draft, { force: true });
      }
      await makeDurable(assetId);
    },

    async remove(assetId) {
      await rm(pathOf(assetId), { force: true });
      await rm(pathOf(`${assetId}.json`), { force: true });
    },
  };
}
