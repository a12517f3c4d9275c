import type { Asset } from '@lectern/core/contract/assets';
import { useEffect, useSyncExternalStore } from 'react';
import { askBeforeClosing } from '../page';
import { signInState, watchSignIn } from '../sign-in/state';
import type { LocalFile } from './local-file';
import {
  cancelUploads,
  enqueue,
  isUnderWay,
  queuedUploads,
  retryUpload,
  watchUploads,
  type Upload,
} from './queue';

interface Settings<Tag> {
  /** Screens that use the same key see the same uploads. */
  key: string;
  /**
   * Attaches the file. It is called in the order picked, also after the screen has closed. If it
   * rejects, Retry calls it again without sending the file again.
   */
  onUploaded: (asset: Asset, tag: Tag) => unknown;
}

export interface Uploads<Tag = void> {
  /** Those not yet attached, failed ones included. */
  items: Upload<Tag>[];
  /** Whether any is still on its way. */
  busy: boolean;
  add: (files: LocalFile[], tag: Tag) => void;
  retry: (id: number) => void;
  cancel: (id: number) => void;
}

/** The newest `onUploaded` of each key, which outlives its screen. */
const receivers = new Map<string, Settings<never>['onUploaded']>();
let ownerId = signInState().me?.member.id;

watchSignIn(() => {
  const memberId = signInState().me?.member.id;
  if (memberId === ownerId) return;
  ownerId = memberId;
  cancelUploads(() => true);
  receivers.clear();
});

askBeforeClosing(() => queuedUploads().some(isUnderWay));

/** Chunked uploads that go on while the user moves around the app. Draw them with `UploadList`. */
export function useUploads<Tag = void>({ key, onUploaded }: Settings<Tag>): Uploads<Tag> {
  const queued = useSyncExternalStore(watchUploads, queuedUploads);
  const items = queued.filter((upload) => upload.key === key) as Upload[] as Upload<Tag>[];

  useEffect(() => void receivers.set(key, onUploaded), [key, onUploaded]);

  return {
    items,
    busy: items.some(isUnderWay),
    add(files, tag) {
      const save = (asset: Asset): unknown =>
        (receivers.get(key) ?? onUploaded)(asset, tag as never);
      enqueue(files, { key, tag, save });
    },
    retry: retryUpload,
    cancel: (id) => cancelUploads((upload) => upload.id === id),
  };
}
