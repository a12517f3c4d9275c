import * as z from 'zod';
import { id } from './fields.ts';
import { syllabusItem } from './syllabus.ts';

export const materialKinds = ['video', 'document', 'link', 'page'] as const;
export type MaterialKind = (typeof materialKinds)[number];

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
