#!/usr/bin/env node
// The `lectern` command. Each action loads its own code, so that none waits for another's.
import { Command } from 'commander';
import dotenv from 'dotenv';
import manifest from '../../../package.json' with { type: 'json' };

const lectern = new Command('lectern')
  .description(
    'Create, sell and run your own courses.\n\n' +
      'Settings come from the environment, or from .env in the current folder.\n' +
      'Data is kept in ./data, unless DATA_DIR or DATABASE_URL says otherwise.',
  )
  .version(manifest.version)
  .showHelpAfterError('Run "lectern --help" to see the commands.');

lectern
  .command('start')
  .description('run the server (the default)')
  .action(async () => {
    const { run } = await import('./run.ts');
    await run(process.env);
  });

lectern
  .command('demo')
  .description('run a sample institution, kept apart in ./data-demo')
  .action(async () => {
    await import('./demo/main.ts');
  });

dotenv.config({ quiet: true });
// As commander's default command, `start` would take a mistyped command for its own argument.
const args = process.argv.slice(2);
void lectern.parseAsync(args.length > 0 ? args : ['start'], { from: 'user' });
