import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '@/platform/uploads';

// The pickers leave their copies in the cache, which the system may empty at any time.

/** Worked out each time, since iOS moves the app's folder at an update. */
function placeOf(key: string): File {
  return new File(Paths.document, 'unsent', key);
}

/** Gives the file as it is to be read from now on. */
export async function shelveFile(key: string, file: LocalFile): Promise<LocalFile> {
  new Directory(Paths.document, 'unsent').create({ idempotent: true });
  new File(file.uri).move(placeOf(key));
  return { ...file, uri: placeOf(key).uri };
}

export async function findShelved(key: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | null> {
  const { exists, uri } = placeOf(key);
  return exists ? { uri } : null;
}

export async function removeShelved(key: string): Promise<void> {
  const file = placeOf(key);
  if (file.exists) file.delete();
}
