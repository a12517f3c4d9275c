import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// Firefox's encoding detector. Its package imports the WebAssembly as a module, which Node 20 does
// only behind a flag, so the same exports are called from here.

interface Exports {
  memory: { buffer: ArrayBuffer };
  __wbindgen_malloc(size: number): number;
  __wbindgen_add_to_stack_pointer(offset: number): number;
  encodingdetector_new(): number;
  encodingdetector_feed(detector: number, at: number, size: number, isLast: 1): number;
  encodingdetector_guess(out: number, detector: number, at: number, size: number, utf8: 1): void;
}

/** Node's types leave this global out. */
declare const WebAssembly: {
  Module: new (bytes: Buffer) => object;
  Instance: new (module: object, imports: object) => { exports: Exports };
};

const require = createRequire(import.meta.url);
const compiled = new WebAssembly.Module(
  readFileSync(require.resolve('chardetng-wasm/dist/chardetng_wasm_bg.wasm')),
);
const imports = {
  './chardetng_wasm_bg.js': {
    __wbindgen_throw() {
      throw new Error('The encoding detector failed.');
    },
  },
};

/** Gives a WHATWG name. The detector takes a country as its top-level domain. */
export function detectEncoding(bytes: Buffer, country: string | null): string {
  // An instance for each file, so that its memory is freed with it.
  const wasm = new WebAssembly.Instance(compiled, imports).exports;
  const memory = (): Buffer => Buffer.from(wasm.memory.buffer);
  function pass(data: Buffer): [number, number] {
    const at = wasm.__wbindgen_malloc(data.length);
    data.copy(memory(), at);
    return [at, data.length];
  }

  const detector = wasm.encodingdetector_new();
  wasm.encodingdetector_feed(detector, ...pass(bytes), 1);
  const domain = pass(Buffer.from(country?.toLowerCase() ?? 'com'));
  const out = wasm.__wbindgen_add_to_stack_pointer(-16);
  wasm.encodingdetector_guess(out, detector, ...domain, 1);
  const nameAt = memory().readUInt32LE(out);
  return memory().toString('ascii', nameAt, nameAt + memory().readUInt32LE(out + 4));
}
