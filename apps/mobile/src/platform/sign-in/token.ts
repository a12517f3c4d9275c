import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'lectern.token';

export async function loadToken(): Promise<string | undefined> {
  return (await getItemAsync(KEY)) ?? undefined;
}

export function saveToken(token: string | undefined): Promise<void> {
  return token ? setItemAsync(KEY, token) : deleteItemAsync(KEY);
}

/** Nothing but this app can change who is signed in on a phone. */
export function watchOtherTabs(_storageKey: string, _onChange: () => void): void {}
