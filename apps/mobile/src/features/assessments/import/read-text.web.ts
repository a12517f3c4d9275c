import type { LocalFile } from '@/platform/uploads';

export function readText({ blob }: LocalFile): Promise<string> {
  return new Response(blob).text();
}
