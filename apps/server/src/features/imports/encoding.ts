import { Piscina } from 'piscina';
import { workerEntry } from '../../platform/workers.ts';

const { filename, execArgv } = workerEntry('encoding-worker');

// The detector imports WebAssembly, which Node 20 does only behind a flag. A thread can be given one.
const detector = new Piscina({
  filename,
  name: 'detect',
  execArgv: [...execArgv, '--experimental-wasm-modules', '--disable-warning=ExperimentalWarning'],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/** Gives a WHATWG name. */
export function detectEncoding(bytes: Buffer, country: string | null): Promise<string> {
  return detector.run({ bytes, country });
}
