import { networkInterfaces } from 'node:os';
import spawn from 'cross-spawn';
import { run, stopWithThisProcess } from './run.js';
import { MOBILE, readSetting, ROOT } from './workspace.js';

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lan?.address ?? 'localhost';
}

/**
 * Runs the server and Expo's dev server, both reloading, until Expo is stopped.
 * @param {string[]} expoArgs
 * @returns {Promise<void>}
 */
export async function develop(expoArgs) {
  const host = findLanAddress();
  const serverPort = readSetting('PORT') ?? '3000';
  const expoPort = process.env.RCT_METRO_PORT ?? '8081';
  const expoOrigins = ['localhost', '127.0.0.1', host].map((name) => `http://${name}:${expoPort}`);

  const server = spawn('tsx', ['watch', '--clear-screen=false', 'apps/server/src/main.ts'], {
    cwd: ROOT,
    // The keyboard belongs to Expo's menu.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: '0.0.0.0', CORS_ORIGINS: expoOrigins.join(',') },
  });
  stopWithThisProcess(server);

  try {
    await run('expo', ['start', '--port', expoPort, ...expoArgs], {
      cwd: MOBILE,
      env: {
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_PUBLIC_SERVER_URL: `http://${host}:${serverPort}`,
        EXPO_PUBLIC_DEV_SERVER_PORT: serverPort,
      },
    });
  } finally {
    server.kill();
  }
}
