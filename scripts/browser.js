import which from 'which';

const BROWSER_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/**
 * The Chrome or Chromium that this machine already has, if any.
 * @returns {string | undefined}
 */
export function findBrowser() {
  const onPath = BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH || onPath.find((file) => file !== null);
}
