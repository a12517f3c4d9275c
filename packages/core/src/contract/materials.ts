import * as z from 'zod';
import { asset } from './assets.ts';
import { editBase, httpsUrl, id, text } from './fields.ts';
import type { Routes } from './route.ts';
import { inSection, syllabusItem } from './syllabus.ts';

export const materialKinds = ['video', 'document', 'link', 'page'] as const;

/** As a syllabus lists it, which is without a page's text. */
export const material = syllabusItem.extend({
  /** The session to which it is attached. */
  sessionId: id.nullable(),
  kind: z.enum(materialKinds),
  title: z.string(),
  /** Null while locked, like `url`. */
  assetId: id.nullable(),
  url: z.string().nullable(),
  sizeBytes: z.number().nullable(),
  mediaType: z.string().nullable(),
});
export type Material = z.output<typeof material>;

export const materialDetail = material.extend({
  /** A page's Markdown. Null while locked, like `asset`. */
  body: z.string().nullable(),
  asset: asset.nullable(),
});
export type MaterialDetail = z.output<typeof materialDetail>;

export const MAX_TITLE_LENGTH = 200;

export const materialFields = z.object({
  title: text(1, MAX_TITLE_LENGTH),
  assetId: id,
  url: httpsUrl,
  body: text(1, 50_000),
  /** Tells a linked video from a plain link. Any other kind follows from the content. */
  kind: z.enum(materialKinds),
});

export const materials = {
  create: {
    method: 'POST',
    path: '/courses/:id/materials',
    summary: 'Add a file (`assetId`), a link or linked video (`url`), or a page (`body`)',
    access: 'staff',
    input: materialFields.partial().extend({ ...inSection, sessionId: id.nullable().optional() }),
    output: materialDetail,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/materials/:id',
    summary: 'Read a material of a course that I manage',
    access: 'staff',
    output: materialDetail,
  },
  content: {
    method: 'GET',
    path: '/materials/:id/content',
    summary: 'Read a material that I may open, with its page text or its file',
    access: 'member',
    output: materialDetail,
  },
  update: {
    method: 'PATCH',
    path: '/materials/:id',
    summary: 'Rename a material, or replace its file, link or text',
    access: 'staff',
    input: materialFields.partial().extend(editBase),
    output: materialDetail,
  },
} as const satisfies Routes;
