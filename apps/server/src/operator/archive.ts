import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';

/** The last entry, as `sha256sum` writes it. An archive without it has been cut short. */
const CHECKSUMS = 'SHA256SUMS';
const READ_BYTES = 1024 ** 2;

type Bytes = AsyncIterable<Uint8Array>;

export interface Entry {
  name: string;
  size: number;
  bytes: Bytes;
}

export function textEntry(name: string, text: string): Entry {
  const bytes = Buffer.from(text);
  return { name, size: bytes.length, bytes: Readable.from(bytes) };
}

async function* hashing({ name, size, bytes }: Entry, hash: Hash): Bytes {
  let seen = 0;
  for await (const chunk of bytes) {
    hash.update(chunk);
    seen += chunk.length;
    yield chunk;
  }
  if (seen !== size) throw new Error(`${name} has ${seen} bytes, and should have ${size}`);
}

function checksumLine(name: string, hash: Hash): string {
  return `${hash.digest('hex')}  ${name}\n`;
}

/** Writes a tar archive that ends with its checksums, and leaves `output` open. */
export async function writeArchive(entries: AsyncIterable<Entry>, output: Writable): Promise<void> {
  const archive = tar.pack();

  async function add(entry: Entry): Promise<string> {
    const hash = createHash('sha256');
    const sink = archive.entry({ name: entry.name, size: entry.size, mode: 0o600 });
    await pipeline(hashing(entry, hash), sink as unknown as Writable);
    return checksumLine(entry.name, hash);
  }

  async function addAll(): Promise<void> {
    let checksums = '';
    for await (const entry of entries) checksums += await add(entry);
    await add(textEntry(CHECKSUMS, checksums));
    archive.finalize();
  }

  const added = addAll().catch((error: Error) => archive.destroy(error));
  try {
    await pipeline(Readable.from(archive), output, { end: false });
  } finally {
    // Given an output that has closed already, Node 24's pipeline leaves its source waiting.
    archive.destroy();
    await added;
  }
}

/** Hands over each entry in turn. Only at the end is it known that all of them were sound. */
export async function readArchive(
  file: string,
  take: (name: string, bytes: Readable) => Promise<void>,
): Promise<void> {
  const archive = tar.extract();
  const source = createReadStream(file, { highWaterMark: READ_BYTES });
  // A failure here destroys the archive, and so reaches the loop below.
  pipeline(source, archive as unknown as Writable).catch(() => {});

  const expectedChecksums = createHash('sha256');
  let isSound: boolean | undefined;
  for await (const stream of archive) {
    const { name, size, type } = stream.header;
    if (type !== 'file' || isSound !== undefined) throw unexpectedEntry(name);
    const hash = createHash('sha256');
    const bytes = Readable.from(hashing({ name, size, bytes: stream as Bytes }, hash));
    if (name === CHECKSUMS) {
      await skip(bytes);
      isSound = hash.digest().equals(expectedChecksums.digest());
    } else {
      await take(name, bytes);
      expectedChecksums.update(checksumLine(name, hash));
    }
  }
  if (isSound === undefined) throw new Error('it ends too soon');
  if (!isSound) throw new Error('its checksums do not match');
}

export function skip(bytes: Readable): Promise<void> {
  return bytes.forEach(() => {});
}

export function unexpectedEntry(name: string): Error {
  return new Error(`it has an unexpected entry, ${JSON.stringify(name)}`);
}
