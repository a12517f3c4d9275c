import { api } from '@/platform/api';
import { uploadFile, type LocalFile } from '@/platform/uploads';

/** Null removes the logo. */
export async function saveLogo(file: LocalFile | null): Promise<void> {
  await api.institutions.setLogo({ assetId: file && (await uploadFile(file)) });
}
