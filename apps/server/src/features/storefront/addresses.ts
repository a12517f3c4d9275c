import { between, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Request } from 'express';
import slugify from 'slugify';
import type { Context } from '../../platform/context.ts';

// A page is named by words and a key, as in `data-analysis-0k3x9q2m`. The key is the start of the
// row's id and finds it alone, so a link outlives any renaming and no name can be taken first.

const ID_DIGITS = 10;
const KEY_LENGTH = 8;
const KEY_RADIX = 36;
const KEY = /(?:^|-)([0-9a-z]{8})$/i;
/** Whole words, up to 40 characters. */
const FIRST_WORDS = /^.{1,40}(?=-|$)/;

function pageName(name: string, id: string): string {
  const words = FIRST_WORDS.exec(slugify(name, { lower: true, strict: true }))?.[0];
  const start = parseInt(id.replace('-', '').slice(0, ID_DIGITS), 16);
  const key = start.toString(KEY_RADIX).padStart(KEY_LENGTH, '0');
  return words ? `${words}-${key}` : key;
}

/** Whether an id is the one that a page's name stands for. It is a range, so the index serves it. */
export function isNamedBy(id: PgColumn, name: string): SQL {
  const key = KEY.exec(name)?.[1];
  const start = key && parseInt(key, KEY_RADIX).toString(16).padStart(ID_DIGITS, '0');
  if (start?.length !== ID_DIGITS) return sql`false`;
  return between(id, start.padEnd(32, '0'), start.padEnd(32, 'f'));
}

type Titled = { id: string; title: string };

export function cataloguePath({ id, name }: { id: string; name: string }): string {
  return `/at/${pageName(name, id)}`;
}

export function coursePath({ id, title }: Titled): string {
  return `/c/${pageName(title, id)}`;
}

export function syllabusPath(course: Titled): string {
  return `${coursePath(course)}/syllabus`;
}

export function previewPath(course: Titled, itemId: string): string {
  return `${coursePath(course)}/preview/${itemId}`;
}

/** The app's screen that leads through sign-up to checkout. */
export function enrolPath({ id, title }: Titled): string {
  return `/enrol/${pageName(title, id)}`;
}

/** Link previews are cached by address, so a new picture gets a new one. */
function picturePath(pagePath: string, assetId: string): string {
  return `${pagePath}/picture?v=${assetId.slice(0, 8)}`;
}

export function publicOrigin({ config }: Context, request: Request): string {
  return config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}

export function logoPath(seller: {
  id: string;
  name: string;
  logoId: string | null;
}): string | null {
  return seller.logoId && picturePath(cataloguePath(seller), seller.logoId);
}

export function coverPath(course: Titled & { coverAssetId: string | null }): string | null {
  return course.coverAssetId && picturePath(coursePath(course), course.coverAssetId);
}
