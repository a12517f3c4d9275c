declare module 'whatwg-encoding' {
  /** A byte-order mark overrides the encoding that is named. */
  export function decode(bytes: Uint8Array, encoding: string): string;
}
