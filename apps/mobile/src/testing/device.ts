// The phone's own services, in memory. `jest.setup.js` installs them for every test.

type NetworkListener = (state: { isConnected: boolean }) => void;

export const keychain = new Map<string, string>();

export const secureStore = {
  getItemAsync: async (key: string) => keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
  deleteItemAsync: async (key: string) => void keychain.delete(key),
};

const listeners = new Set<NetworkListener>();
let isConnected = true;

export const network = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener: NetworkListener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setConnected(connected: boolean, { unannounced = false } = {}) {
  isConnected = connected;
  if (!unannounced) listeners.forEach((listener) => listener({ isConnected }));
}
