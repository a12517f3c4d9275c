import { del, get, set } from 'idb-keyval';
import type { LocalFile } from '@/platform/uploads';

export async function shelveFile(key: string, file: LocalFile): Promise<LocalFile> {
  const blob = file.blob ?? (await (await fetch(file.uri)).blob());
  await set(key, blob);
  return { ...file, blob };
}

export async function findShelved(key: string): Promise<Pick<LocalFile, 'uri' | 'blob'> | null> {
  const blob = await get<Blob>(key);
  return blob ? { uri: URL.createObjectURL(blob), blob } : null;
}

export function removeShelved(key: string): Promise<void> {
  return del(key);
}
