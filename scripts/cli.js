// The entry point of every npm script: installs what is missing, then runs the named command.
import { ensureInstalled } from './install.js';
import { CommandError } from './workspace.js';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

// npm hands a signal to the shell that runs this script, and Debian's dies without passing it on.
function stopWhenOrphaned() {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200);
  watch.unref();
}

if (process.env.npm_lifecycle_event) stopWhenOrphaned();

const [name = '', ...args] = process.argv.slice(2);

try {
  ensureInstalled();
  const { commands } = await import('./commands.js');
  const command = commands[name];
  if (!command) throw new CommandError(`Choose one of: ${Object.keys(commands).join(', ')}.`);
  await command(args);
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(`\n${error.message}`);
  process.exitCode = 1;
}
