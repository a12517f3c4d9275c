#!/usr/bin/env node
// The `lectern` command. Each action loads its own code, so that none waits for another's.
import { Command } from 'commander';
import dotenv from 'dotenv';
import manifest from '../../../package.json' with { type: 'json' };
import type { Config } from './platform/config.ts';
import { exitAfter } from './platform/exit.ts';

type Operation = (config: Config, argument: string) => Promise<string>;

/** An action that loads an operation, runs it with the settings, and prints what it says. */
function operate(load: () => Promise<Operation>): (argument: string) => Promise<void> {
  return (argument) =>
    exitAfter(async () => {
      const { readConfig } = await import('./platform/config.ts');
      const operation = await load();
      console.log(await operation(readConfig(process.env), argument));
    });
}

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
    const { runDemo } = await import('./demo/run.ts');
    await runDemo(process.env);
  });

lectern
  .command('backup <file>')
  .description('save the database and the files, also while the server runs')
  .action(operate(async () => (await import('./operator/backup.ts')).backUp));

lectern
  .command('restore <file>')
  .description('load a backup into an empty installation, on either database engine')
  .action(operate(async () => (await import('./operator/restore.ts')).restore));

lectern
  .command('reset-password <email>')
  .description('give an admin a new password, and print it')
  .action(operate(async () => (await import('./operator/reset-password.ts')).resetAdminPassword));

dotenv.config({ quiet: true });
// As commander's default command, `start` would take a mistyped command for its own argument.
const args = process.argv.slice(2);
void lectern.parseAsync(args.length > 0 ? args : ['start'], { from: 'user' });
