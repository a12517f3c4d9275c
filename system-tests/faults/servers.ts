import assert from 'node:assert/strict';
import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Environment } from '../../apps/server/src/platform/config.ts';
import { launchServer, type ServerProcess } from '../support/server-process.ts';
import type { Traps } from './traps.js';

/** A place for one server process, which the script fills again as a supervisor would. */
export interface Server {
  /** Undefined while no process serves. */
  url(): string | undefined;
  start(): Promise<void>;
  setTraps(traps: Traps): void;
  kill(): Promise<void>;
  stop(): Promise<void>;
}

export function createServer(name: string, folder: string, settings: Environment): Server {
  const TRAPS_FILE = path.join(folder, `${name}-traps.json`);
  const nodeOptions = ['--import', new URL('traps.js', import.meta.url).href];
  let running: ServerProcess | undefined;
  let url: string | undefined;

  function setTraps(traps: Traps): void {
    writeFileSync(`${TRAPS_FILE}.draft`, JSON.stringify(traps));
    renameSync(`${TRAPS_FILE}.draft`, TRAPS_FILE);
  }

  return {
    url: () => url,
    setTraps,
    async start() {
      setTraps({});
      const started = launchServer({ folder, nodeOptions, settings: { ...settings, TRAPS_FILE } });
      running = started;
      url = await started.address();
      void started.exitCode.then((code) => {
        url = undefined;
        if (code) console.error(`The ${name} server ended with code ${code}:\n${started.output()}`);
      });
    },
    async kill() {
      await running?.stop('SIGKILL');
    },
    async stop() {
      assert.equal(await running?.stop(), 0, 'A server did not stop cleanly.');
    },
  };
}
