import type { Me } from '@lectern/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';

export function editsKey(memberId: string | undefined, form: string): string {
  return `lectern.edits.${memberId}.${form}`;
}

/** The person's, in all their institutions. */
async function keysOf({ memberships }: Me): Promise<string[]> {
  const prefixes = memberships.map(({ memberId }) => editsKey(memberId, ''));
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

export async function hasKeptEdits(me: Me): Promise<boolean> {
  return (await keysOf(me)).length > 0;
}

export async function forgetKeptEdits(me: Me): Promise<void> {
  await Promise.all((await keysOf(me)).map((key) => AsyncStorage.removeItem(key)));
}
