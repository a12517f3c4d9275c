import { materialFields, type MaterialDetail } from '@lectern/core/contract/materials';
import { playbackOf } from '@lectern/core/rules/video-links';
import type * as z from 'zod';

export type Shape = 'file' | 'link' | 'page';
export type Values = Partial<z.input<typeof materialFields>>;

/** A link that the viewer can play is a video, so nobody need say so. */
export function isPlayable(url = ''): boolean {
  return playbackOf(url).kind !== 'browser';
}

export const schemas: Record<Shape, z.ZodType<Values, Values>> = {
  file: materialFields.pick({ title: true }),
  link: materialFields
    .pick({ title: true, url: true, kind: true })
    .transform((link): Values => (isPlayable(link.url) ? { ...link, kind: 'video' } : link)),
  page: materialFields.pick({ title: true, body: true }),
};

export function shapeOf({ assetId, url }: MaterialDetail): Shape {
  if (assetId) return 'file';
  return url ? 'link' : 'page';
}

export function valuesOf({ title, kind, url, body }: MaterialDetail): Values {
  return { title, ...(url && { url, kind }), ...(body && { body }) };
}
