import { EncodingDetector } from 'chardetng-wasm/dist/chardetng_wasm.js';

/** Firefox's detector, which takes a country as its top-level domain. */
export function detect({ bytes, country }: { bytes: Uint8Array; country: string | null }): string {
  const detector = EncodingDetector.new();
  detector.feed(bytes, true);
  const encoding = detector.guess(country?.toLowerCase(), true);
  detector.free();
  return encoding;
}
