import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Environment } from '../../apps/server/src/platform/config.ts';
import { serverRoot } from '../../apps/server/src/platform/paths.ts';

const TSX = new URL('../../apps/server/src/platform/workers-typescript.js', import.meta.url).href;

interface Program {
  pid: number;
  /** Null if a signal ended it. */
  exitCode: Promise<number | null>;
  /** Everything that it has printed, on both streams. */
  output(): string;
  /** Rejects, with the output, if the program ends before `look` finds something. */
  waitFor<Found>(look: () => Found | undefined | Promise<Found | undefined>): Promise<Found>;
  /** Sends the signal, SIGTERM by default, and waits for the end. Harmless once it has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function launchProgram(
  command: string,
  args: string[],
  options: { cwd: string; env: Environment },
): Program {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  let hasEnded = false;
  const exitCode = once(child, 'close')
    .then(([code]): number | null => code)
    .finally(() => (hasEnded = true));

  return {
    pid: Number(child.pid),
    exitCode,
    output: () => output,
    async waitFor(look) {
      while (!hasEnded) {
        const found = await look();
        if (found !== undefined) return found;
        await sleep(25);
      }
      throw new Error(`${path.basename(command)} ended too soon:\n${output}`);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export interface ServerOptions {
  /** The working folder. Unless the settings say otherwise, the data goes in it too. */
  folder: string;
  settings?: Environment;
  /** From apps/server: `dist/main.js`, which must be built, or a source such as `src/main.ts`. */
  entry?: string;
  /** Of the `lectern` command, which serves when it is given none. */
  args?: string[];
  /** Such as `--max-old-space-size=256`. */
  nodeOptions?: string[];
}

export interface ServerProcess extends Program {
  /** Waits until it serves, and gives the address that it listens on. */
  address(): Promise<string>;
}

/** Runs with no settings but those given, so that it cannot reach real data. */
export function launchServer(options: ServerOptions): ServerProcess {
  const { folder, settings, entry = 'dist/main.js', args = [], nodeOptions = [] } = options;
  const loader = entry.endsWith('.ts') ? ['--import', TSX] : [];
  const program = launchProgram(
    process.execPath,
    [...nodeOptions, ...loader, path.resolve(serverRoot, entry), ...args],
    { cwd: folder, env: { PORT: '0', LOG_LEVEL: 'warn', ...settings } },
  );
  // With a PUBLIC_URL, the address that it listens on follows in brackets.
  const findAddress = () =>
    /running at (?:\S+ \()?([^\s)]+)\)?\nData: /.exec(program.output())?.[1];
  return { ...program, address: () => program.waitFor(findAddress) };
}
