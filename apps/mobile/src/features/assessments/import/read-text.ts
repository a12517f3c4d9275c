import { File } from 'expo-file-system';
import type { LocalFile } from '@/platform/uploads';

export function readText({ uri }: LocalFile): Promise<string> {
  return new File(uri).text();
}
