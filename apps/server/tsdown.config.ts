import path from 'node:path';
import license from 'rollup-plugin-license';
import { defineConfig } from 'tsdown';
import manifest from '../../package.json' with { type: 'json' };
import { workerSources } from './src/platform/workers.ts';

// The root's dependencies load files of their own, so they are installed beside the build.
// Every other package goes into it, at its version in the lockfile.
const installed = Object.keys(manifest.dependencies);
const isInstalled = (id: string) => installed.some((name) => `${id}/`.startsWith(`${name}/`));

const notices = path.join(import.meta.dirname, 'dist/third-party-licences.txt');

export default defineConfig({
  // Every file lands directly under dist/, which is what src/platform/paths.ts counts on.
  entry: { main: 'src/main.ts', ...workerSources },
  platform: 'node',
  target: 'node20.19',
  fixedExtension: false,
  dts: false,
  deps: { neverBundle: isInstalled, alwaysBundle: (id) => !isInstalled(id), onlyBundle: false },
  plugins: [license({ thirdParty: { output: notices, multipleVersions: true } })],
});
