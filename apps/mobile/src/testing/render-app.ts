import type { Me } from '@lectern/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { signOut } from '@/platform/sign-in';
import { keychain, setConnected } from './device';
import { resetServer } from './fake-server';
import { signInAs } from './members';

/**
 * Opens the whole app at an address, over `fake-server` and with Jest's fake timers:
 * `await renderApp('/courses', makeMe('trainer'))`. Without a member it is signed out.
 */
export async function renderApp(initialUrl: string, me?: Me) {
  jest.useFakeTimers();
  if (me) await signInAs(me);
  const app = renderRouter('./app', { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { pathname: () => app.getPathname() };
}

afterEach(async () => {
  cleanup();
  setConnected(true);
  await signOut();
  await jest.advanceTimersByTimeAsync(2000);
  await AsyncStorage.clear();
  keychain.clear();
  resetServer();
});
