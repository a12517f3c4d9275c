import type { LocalFile } from '@/platform/uploads';

export function readBytes({ blob }: LocalFile): Promise<ArrayBuffer> {
  return new Response(blob).arrayBuffer();
}
