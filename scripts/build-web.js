import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { glob } from 'tinyglobby';
import { ensureFresh } from './freshness.js';
import { run } from './run.js';
import { addServiceWorker } from './service-worker.js';
import { CommandError, MOBILE, readSetting, ROOT } from './workspace.js';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const SOURCES = [
  'package-lock.json',
  'scripts/{build-web,service-worker}.js',
  'packages/core',
  'apps/mobile/{app,src,assets,metro,public}/**',
  'apps/mobile/{app.config.ts,babel.config.js,index.js,metro.config.js,package.json,tsconfig.json}',
];

/** The web app talks to its own origin, so no phone setting may be built into it. */
function withoutPhoneSettings() {
  const kept = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  return { ...Object.fromEntries(kept), EXPO_NO_DOTENV: '1' };
}

/**
 * Expo puts all that lazy screens share into one script, and loads it before the app. The first
 * screens need none of it, so the page only names it, for `web-routes.tsx` to fetch.
 * @param {string} page
 */
async function deferSharedCode(page) {
  const script = /<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/;
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace(script, '<meta name="shared-code" content="$1">'));
}

/** @param {string} file */
async function writeCompressedCopies(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await brotli(content));
  await writeFile(`${file}.gz`, await gzip(content, { level: 9 }));
}

/**
 * A build replaces the whole folder, so it must not be one that holds anything else.
 * @param {string} folder
 */
async function assertReplaceable(folder) {
  await mkdir(folder, { recursive: true });
  const entries = await readdir(folder);
  if (entries.length > 0 && !entries.includes('_expo')) {
    throw new CommandError(`${folder} holds other files. Set WEB_DIR to an empty folder.`);
  }
}

/**
 * Builds aside and then copies, so that a failed build leaves the last one in place.
 * @param {string} output
 */
async function buildWeb(output) {
  await assertReplaceable(output);
  console.log('Building the web app, which takes a minute or two the first time…');

  const scratch = path.join(MOBILE, '.expo');
  await mkdir(scratch, { recursive: true });
  const draft = await mkdtemp(path.join(scratch, 'web-build-'));
  try {
    await run('expo', ['export', '--platform', 'web', '--output-dir', draft], {
      cwd: MOBILE,
      env: withoutPhoneSettings(),
      // Errors are shown; the long list of built files is not.
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await deferSharedCode(path.join(draft, 'index.html'));
    await addServiceWorker(draft);
    const files = await glob('**/*.{js,mjs,css,html,ttf,otf}', { cwd: draft, absolute: true });
    await Promise.all(files.map(writeCompressedCopies));
    await rm(output, { recursive: true });
    await cp(draft, output, { recursive: true });
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** @returns {Promise<void>} */
export function ensureWebBuilt() {
  const output = path.resolve(ROOT, readSetting('WEB_DIR') ?? 'apps/mobile/dist');
  return ensureFresh({ root: ROOT, sources: SOURCES, output, build: () => buildWeb(output) });
}
