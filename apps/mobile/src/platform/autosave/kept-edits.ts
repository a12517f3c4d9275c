import type { Me } from '@lectern/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import isEqual from 'fast-deep-equal';
import type { Edit } from './edits';

export function editsKey(memberId: string | undefined, form: string): string {
  return `lectern.edits.${memberId}.${form}`;
}

/** Keeps unsaved edits on the device, through a reload or a night without a network. */
export async function keepEdits(key: string, edits: Map<string, Edit>): Promise<void> {
  const kept = [...edits]
    .map(([name, { typed, base, sent }]) => [name, { typed, base, sent }] as const)
    // An unreadable number is NaN, and would come back from JSON as an empty field.
    .filter(([, { typed }]) => isEqual(typed, JSON.parse(JSON.stringify(typed))));
  if (kept.length === 0) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, JSON.stringify(kept));
}

export async function loadEdits(key: string): Promise<[string, Edit][]> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as [string, Edit][];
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
