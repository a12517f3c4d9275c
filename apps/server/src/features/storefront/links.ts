import type { PublicLink } from '@lectern/core/contract/storefront';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { isOnSale } from './access.ts';
import { cataloguePath, coursePath } from './addresses.ts';
import { storefronts } from './tables.ts';

export async function setPublic(
  { db }: Context,
  { institutionId }: Caller,
  isPublic: boolean,
): Promise<void> {
  if (isPublic) await db.insert(storefronts).values({ institutionId }).onConflictDoNothing();
  else await db.delete(storefronts).where(eq(storefronts.institutionId, institutionId));
}

async function linkTo({ db }: Context, caller: Caller, url: string): Promise<PublicLink> {
  const rows = await db.$count(storefronts, eq(storefronts.institutionId, caller.institutionId));
  return { url, isPublic: rows > 0 };
}

export async function readCatalogueLink(
  context: Context,
  caller: Caller,
  origin: string,
): Promise<PublicLink> {
  const institution = await readInstitution(context, caller.institutionId);
  return linkTo(context, caller, origin + cataloguePath(institution));
}

export async function readCourseLink(
  context: Context,
  caller: Caller,
  origin: string,
  courseId: string,
): Promise<PublicLink> {
  const course = found(
    await context.db
      .select({ id: courses.id, title: courses.title })
      .from(courses)
      .where(and(eq(courses.id, courseId), managedBy(caller), isOnSale)),
  );
  return linkTo(context, caller, origin + coursePath(course));
}
