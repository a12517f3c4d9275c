import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { found } from '../../platform/problem.ts';
import { logos } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { isNamedBy } from './addresses.ts';
import { storefronts } from './tables.ts';

// Everything that a stranger may see or join is found through this file.

/** An institution as its public pages show it. */
export interface Seller {
  id: string;
  name: string;
  primaryColor: string;
  timeZone: string;
  logoId: string | null;
}

const sellerColumns = {
  id: institutions.id,
  name: institutions.name,
  primaryColor: institutions.primaryColor,
  timeZone: institutions.timeZone,
  logoId: logos.assetId,
};

/** Without an admin, nobody could answer for a sale or switch the pages off. */
const isOpenToThePublic = sql`exists (select from ${storefronts}
    where ${eq(storefronts.institutionId, institutions.id)})
  and exists (select from ${members}
    where ${eq(members.institutionId, institutions.id)}
      and ${members.role} = 'admin' and ${members.active})`;

export const isOnSale = eq(courses.status, 'published');

export async function readSeller({ db }: Context, cataloguePage: string): Promise<Seller> {
  return found(
    await db
      .select(sellerColumns)
      .from(institutions)
      .leftJoin(logos, eq(logos.institutionId, institutions.id))
      .where(and(isNamedBy(institutions.id, cataloguePage), isOpenToThePublic))
      .orderBy(institutions.createdAt),
  );
}

export function soldBy(seller: Seller): SQL | undefined {
  return and(eq(courses.institutionId, seller.id), isOnSale);
}

export async function readListing(
  { db }: Context,
  coursePage: string,
): Promise<{ seller: Seller; courseId: string }> {
  const { courseId, ...seller } = found(
    await db
      .select({ ...sellerColumns, courseId: courses.id })
      .from(courses)
      .innerJoin(institutions, eq(institutions.id, courses.institutionId))
      .leftJoin(logos, eq(logos.institutionId, institutions.id))
      .where(and(isNamedBy(courses.id, coursePage), isOnSale, isOpenToThePublic))
      .orderBy(courses.createdAt),
  );
  return { seller, courseId };
}
