// npm runs `prepare` on every install in a checkout, and also when it packs the checkout, which
// is the only script that it runs on the way from a git URL to a package. Only packing needs a
// build, and only then does npm set this variable.
import { spawnSync } from 'node:child_process';

if (process.env.npm_package_resolved) {
  const { status } = spawnSync(process.execPath, ['scripts/cli.js', 'build'], {
    env: { ...process.env, WEB_DIR: 'apps/mobile/dist' },
    // The output of `npm pack` stays the name of its file.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = status ?? 1;
}
