import { pino, type Logger } from 'pino';

/** A log that keeps its lines for a test to read. */
export function createRecordingLog(): { log: Logger; lines: Record<string, unknown>[] } {
  const lines: Record<string, unknown>[] = [];
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line)) });
  return { log, lines };
}
