import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

/** On-demand code above this, such as the PDF reader, is not worth a download for everyone. */
const LARGEST_ON_DEMAND_BYTES = 512 * 1024;

/**
 * Adds the worker that lets a web build load offline, and names it in the page, for
 * `offline-shell.ts` to register. It stores the build's own files and nothing else.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function addServiceWorker(folder) {
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  // The page names its scripts by their content, so its hash tells one build from another.
  const build = createHash('sha256').update(html).digest('hex').slice(0, 16);
  const tag = `<meta name="service-worker" content="/service-worker.js?build=${build}">`;
  await writeFile(page, html.replace('</head>', `${tag}</head>`));

  await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '{_expo,assets}/**/*.{js,css,ttf,png}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    manifestTransforms: [
      (files) => ({
        manifest: files.filter(
          ({ url, size }) => size <= LARGEST_ON_DEMAND_BYTES || html.includes(url),
        ),
      }),
    ],
    // The page comes from the server whenever it can, so that each load is of the newest build.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && !/^\/(api|at|c|verify)\//.test(url.pathname),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/index.html' } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
}
