import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';
import type { Response } from 'express';

/** Where files' bytes are kept, by asset id. */
export interface Storage {
  /** Receives chunked uploads. Ask for one in each request. */
  uploads(): DataStore;
  /** Makes a complete upload durable, and gives the media type that its bytes show, if any. */
  seal(assetId: string): Promise<string | undefined>;
  /** Writes the file, or the part that the request's Range asks for. */
  send(assetId: string, response: Response): Promise<void>;
  /** The whole of a small file. */
  read(assetId: string): Promise<Buffer>;
  stream(assetId: string): Readable;
  /** Stores a whole file, durably. If `bytes` fails, nothing is stored. */
  write(assetId: string, bytes: Readable): Promise<void>;
  /** Whole or unfinished. A file that is gone already is no error. */
  remove(assetId: string): Promise<void>;
}
