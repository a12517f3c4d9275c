import { StartupError } from './startup-error.ts';

/** Ends the process when `work` is done, with a status that tells how it went. */
export async function exitAfter(work: () => Promise<void>): Promise<never> {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
  process.exit(0);
}
