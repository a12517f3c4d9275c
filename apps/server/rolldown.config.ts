import path from 'node:path';
import { defineConfig } from 'rolldown';
import license from 'rollup-plugin-license';
import manifest from '../../package.json' with { type: 'json' };
import { workerSources } from './src/platform/workers.ts';

// The root's dependencies load files of their own, so they are installed beside the build.
// Every other package goes into it, at its version in the lockfile.
const installed = Object.keys(manifest.dependencies);

const dir = path.join(import.meta.dirname, 'dist');
const notices = path.join(dir, 'third-party-licences.txt');

export default defineConfig({
  input: { main: 'src/main.ts', ...workerSources },
  external: (id) => installed.some((name) => `${id}/`.startsWith(`${name}/`)),
  platform: 'node',
  transform: { target: 'node20.19' },
  // Every file lands directly under dist/, which is what src/platform/paths.ts counts on.
  output: { dir, cleanDir: true },
  plugins: [license({ thirdParty: { output: notices, multipleVersions: true } })],
});
