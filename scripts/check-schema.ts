// Fails when the tables in code differ from the migrations. It works on a copy of the migrations.
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import spawn from 'cross-spawn';
import config from '../apps/server/drizzle.config.ts';
import { ROOT, SERVER } from './workspace.js';

const scratch = mkdtempSync(path.join(ROOT, 'node_modules/.schema-check-'));
try {
  const migrations = path.join(scratch, 'migrations');
  const configFile = path.join(scratch, 'drizzle.config.json');
  cpSync(path.resolve(SERVER, config.out ?? 'drizzle'), migrations, { recursive: true });
  writeFileSync(configFile, JSON.stringify({ ...config, out: path.relative(SERVER, migrations) }));

  const { stdout, stderr } = spawn.sync('drizzle-kit', ['generate', '--config', configFile], {
    cwd: SERVER,
    encoding: 'utf8',
  });
  // drizzle-kit exits with 0 whatever happens, so only its message tells.
  if (!stdout.includes('No schema changes')) {
    console.error(`${stderr}The migrations do not match the tables. Run: npm run db:generate`);
    process.exitCode = 1;
  }
} finally {
  rmSync(scratch, { recursive: true });
}
