import { defineConfig } from 'tsdown';
import { workerSources } from './src/platform/workers.ts';

export default defineConfig({
  // Every file lands directly under dist/, which is what src/platform/paths.ts counts on.
  entry: { main: 'src/main.ts', demo: 'src/demo/main.ts', ...workerSources },
  platform: 'node',
  target: 'node20.19',
  fixedExtension: false,
  sourcemap: true,
  dts: false,
  // The core package ships as TypeScript only, so it goes in, with the packages it uses.
  deps: { alwaysBundle: [/^@lectern\/core/], onlyBundle: false },
});
