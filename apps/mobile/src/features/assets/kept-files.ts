import { assetUrl, type Asset } from '@lectern/core/contract/assets';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { useSyncExternalStore } from 'react';
import { reportCrash } from '@/platform/crash-reports';
import { signInState, watchSignIn } from '@/platform/sign-in/state';
import { downloadToCache, safeFilename } from './download-to-cache';

// Documents that a member keeps on the phone, to open offline. An asset's bytes never change.

type Named = Pick<Asset, 'id' | 'filename'>;

export const canKeepFiles: boolean = true;

const listeners = new Set<() => void>();

function watch(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Worked out each time, since iOS moves the app's folder at an update. */
function folderOf({ id }: Named): Directory {
  return new Directory(Paths.document, 'kept', signInState().me?.member.id ?? 'nobody', id);
}

function placeOf(asset: Named): File {
  return new File(folderOf(asset), safeFilename(asset.filename));
}

export function findKept(asset: Named): string | undefined {
  const { exists, uri } = placeOf(asset);
  return exists ? uri : undefined;
}

/** The address of the copy on this phone, if there is one. */
export function useKept(asset: Named): string | undefined {
  return useSyncExternalStore(watch, () => findKept(asset));
}

/** Call it inside `useAction`, which shows a failure. */
export async function keepFile(asset: Named): Promise<void> {
  if (findKept(asset)) return;
  const owner = signInState().me?.member.id;
  // A download that breaks off leaves part of a file, so only a whole one is moved into place.
  const file = await downloadToCache(assetUrl(asset.id), asset.filename);
  if (signInState().me?.member.id !== owner || findKept(asset)) return file.delete();
  folderOf(asset).create({ intermediates: true, idempotent: true });
  file.move(placeOf(asset));
  listeners.forEach((listener) => listener());
}

export function removeKept(asset: Named): void {
  folderOf(asset).delete();
  listeners.forEach((listener) => listener());
}

export function readKept(uri: string, begin: number, end: number): Uint8Array {
  const handle = new File(uri).open();
  try {
    handle.offset = begin;
    return handle.readBytes(end - begin);
  } finally {
    handle.close();
  }
}

function wipeDownloads(): void {
  const folders = [new Directory(Paths.document, 'kept'), new Directory(Paths.cache, 'downloads')];
  for (const folder of folders) if (folder.exists) folder.delete();
  // Pictures are cached by their address alone, whoever's token fetched them.
  Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]).catch(reportCrash);
}

/** From now on, nothing that was downloaded outlasts a sign-in. */
export function wipeDownloadsAtSignOut(): void {
  watchSignIn(() => {
    try {
      if (!signInState().me) wipeDownloads();
    } catch (error) {
      // A file that cannot be deleted must not stop the sign-out.
      reportCrash(error);
    }
  });
}
