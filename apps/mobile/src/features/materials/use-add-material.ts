import { headers } from '@lectern/core/contract/system';
import { router } from 'expo-router';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { refreshReads } from '@/platform/cache';
import {
  pickDocuments,
  pickVideos,
  useUploads,
  type LocalFile,
  type Uploads,
} from '@/platform/uploads';

export interface Place {
  sectionId?: string | null;
  sessionId?: string | null;
}

interface AddMaterial {
  /** Opens the picker, unless it is given files that were dropped. */
  addFiles: (place: Place, files?: LocalFile[]) => void;
  /** From a phone's gallery. */
  addVideos: (place: Place) => void;
  addLink: (place: Place) => void;
  addPage: (place: Place) => void;
  /** Each one's `tag` is its place. */
  uploads: Uploads<Place>;
}

export function useAddMaterial({ courseId }: { courseId: string }): AddMaterial {
  const uploads = useUploads<Place>({
    key: `materials/${courseId}`,
    async onUploaded(asset, place) {
      // Keyed by the file, so that Retry after a lost reply adds no second material.
      const once = { headers: { [headers.idempotencyKey]: asset.id } };
      await api.materials.create({ id: courseId, assetId: asset.id, ...place }, once);
      await refreshReads();
    },
  });
  const pick = useAction(
    async (place: Place) => uploads.add(await pickDocuments({ multiple: true }), place),
    { refresh: false },
  );

  const pickFromGallery = useAction(
    async (place: Place) => uploads.add(await pickVideos({ multiple: true }), place),
    { refresh: false },
  );

  function write(kind: 'link' | 'page', { sectionId, sessionId }: Place): void {
    router.push({
      pathname: '/courses/[id]/materials/new',
      params: {
        id: courseId,
        kind,
        ...(sectionId && { sectionId }),
        ...(sessionId && { sessionId }),
      },
    });
  }

  return {
    addFiles: (place, files) => (files ? uploads.add(files, place) : void pick.run(place)),
    addVideos: (place) => void pickFromGallery.run(place),
    addLink: (place) => write('link', place),
    addPage: (place) => write('page', place),
    uploads,
  };
}
