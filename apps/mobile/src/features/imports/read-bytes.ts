import { File } from 'expo-file-system';
import type { LocalFile } from '@/platform/uploads';

export function readBytes({ uri }: LocalFile): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
