// Loaded into a server with --import, to make it fail at moments that no signal could hit.
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

/**
 * @typedef {object} Traps
 * @property {string} [dieAfter] A pattern for a statement and its values. Once the database has
 *   done it, the process is killed.
 * @property {string} [dieAfterCommitOf] The same, but once its transaction is committed.
 * @property {number} [diskFullAt] The size past which no uploaded file can grow. At 0, none can
 *   be made either.
 */

/** @returns {Traps} */
const readTraps = () => JSON.parse(fs.readFileSync(String(process.env.TRAPS_FILE), 'utf8'));

const die = () => process.kill(process.pid, 'SIGKILL');

/** @param {import('pg').PoolClient} client */
function watchStatements(client) {
  let isDoomed = false;
  client.query = new Proxy(client.query, {
    apply(query, self, args) {
      const [statement, values] = args;
      const { dieAfter, dieAfterCommitOf } = readTraps();
      const said = `${statement.text ?? statement} ${values}`;
      const matches = (/** @type {string | undefined} */ pattern) =>
        !!pattern && !!said.match(pattern);
      isDoomed ||= matches(dieAfterCommitOf);
      const isLast = matches(dieAfter) || (isDoomed && matches('^commit'));
      if (!isLast) return Reflect.apply(query, self, args);
      Reflect.apply(query, self, [statement, values, die]);
      return new Promise(() => {});
    },
  });
}

// The build has its own copy of pg, so its clients are caught as the pool announces them.
EventEmitter.prototype.emit = new Proxy(EventEmitter.prototype.emit, {
  apply(emit, self, args) {
    if (args[0] === 'connect' && args[1]?.query) watchStatements(args[1]);
    return Reflect.apply(emit, self, args);
  },
});

/** @param {unknown} file */
function sizeLimitOf(file) {
  const isUpload = path.basename(path.dirname(String(file))) === 'files';
  return (isUpload ? readTraps().diskFullAt : undefined) ?? Infinity;
}

const noSpace = () =>
  Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });

fs.promises.writeFile = new Proxy(fs.promises.writeFile, {
  apply: (writeFile, self, args) =>
    sizeLimitOf(args[0]) === 0 ? Promise.reject(noSpace()) : Reflect.apply(writeFile, self, args),
});

// Without this, a stream writes some chunks in batches that pass by the trap.
fs.WriteStream.prototype._writev = undefined;
fs.WriteStream.prototype._write = new Proxy(fs.WriteStream.prototype._write, {
  apply(write, stream, [chunk, encoding, done]) {
    const room = Math.max(0, sizeLimitOf(stream.path) - (stream.pos ?? stream.bytesWritten));
    if (chunk.length <= room) return Reflect.apply(write, stream, [chunk, encoding, done]);
    // As a real disk does, it takes what fits and then refuses.
    return Reflect.apply(write, stream, [chunk.subarray(0, room), encoding, () => done(noSpace())]);
  },
});
