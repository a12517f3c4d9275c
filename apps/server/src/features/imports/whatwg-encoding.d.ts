declare module 'whatwg-encoding' {
  /** A byte-order mark overrides the encoding that is named. */
  export function decode(bytes: Uint8Array, encoding: string): string;
  export function getBOMEncoding(bytes: Uint8Array): string | null;
  export function isSupported(encoding: string): boolean;
}
