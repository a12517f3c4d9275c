import AsyncStorage from '@react-native-async-storage/async-storage';
import { removeShelved } from './file-shelf';
import { storageKey } from './store';

/** Unsent work waits for its member to sign in again, which a deleted account never will. */
export async function forgetDrafts(memberIds: string[]): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const theirs = (kind: 'edit' | 'file'): string[] =>
    memberIds.flatMap((memberId) =>
      keys.filter((key) => key.startsWith(storageKey(kind, '', memberId))),
    );
  await Promise.all([
    ...[...theirs('edit'), ...theirs('file')].map((key) => AsyncStorage.removeItem(key)),
    ...theirs('file').map((key) => removeShelved(key)),
  ]);
}
