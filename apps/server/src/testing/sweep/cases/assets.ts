import type { Contract } from '@lectern/core/contract';
import { startUpload, TUS_VERSION, upload } from '../../../scenario/uploads.ts';
import { samplePng } from '../../sample-files.ts';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';

async function begunUpload({ participant }: World): Promise<Attempt<{ id: string }>> {
  const id = await startUpload(participant, samplePng, samplePng.bytes.length);
  return { owner: participant, request: { id }, config: { headers: TUS_VERSION } };
}

async function ownFile({ participant }: World): Promise<Attempt<{ id: string }>> {
  return { owner: participant, request: { id: await upload(participant, samplePng) } };
}

const FIRST_CHUNK = { 'Upload-Offset': 0, 'Content-Type': 'application/offset+octet-stream' };

export const assetCases: Cases<Contract['assets']> = {
  startUpload: ({ participant }) => ({
    owner: participant,
    request: {},
    config: { headers: { ...TUS_VERSION, 'Upload-Length': 10 } },
    repeat: { status: 201, because: 'tus starts a second upload; a job clears the unused one' },
  }),
  uploadOffset: begunUpload,
  uploadChunk: async (world) => ({
    ...(await begunUpload(world)),
    config: { headers: { ...TUS_VERSION, ...FIRST_CHUNK }, data: samplePng.bytes },
    repeat: { status: 409, because: 'tus refuses a stale offset, and the client asks for it anew' },
  }),
  cancelUpload: begunUpload,
  describe: ownFile,
  storage: ({ admin }) => ({ owner: admin, request: {} }),
  download: ownFile,
};
