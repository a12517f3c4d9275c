import { courses as courseContract, type ParticipantCourse } from '@lectern/core/contract/courses';
import type { Page } from '@lectern/core/contract/fields';
import type { PublicOffer } from '@lectern/core/contract/storefront';
import { offerOf } from '@lectern/core/rules/sales';
import { and, eq, max, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { only } from '../../platform/database/queries.ts';
import { isReleased } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { assets, type AssetRow } from '../assets/tables.ts';
import { readCourseThrough } from '../courses/read.ts';
import { summaryColumns, type SummaryRow } from '../courses/summary.ts';
import { courses } from '../courses/tables.ts';
import { materials } from '../materials/tables.ts';
import { itemAssetId, itemUrl } from '../progress/watched.ts';
import { sessions } from '../sessions/tables.ts';
import type { Reader } from '../syllabus/reader.ts';
import { isKept, syllabusItems } from '../syllabus/tables.ts';
import { soldBy, type Seller } from './access.ts';

const COURSES_PER_PAGE = 24;

export type Availability = PublicOffer['availability'];
export type ListedCourse = SummaryRow & { coverAssetId: string | null; availability: Availability };

export interface PublicCourse extends ParticipantCourse {
  availability: Availability;
  /** When the last session starts. */
  endsAt: Date | null;
  teachingMin: number;
}

export interface Preview {
  title: string | null;
  /** Markdown: a page's text, or a session's notes. */
  text: string | null;
  url: string | null;
  file: AssetRow | null;
}

function stranger({ clock }: Context): Reader {
  return { role: 'participant', memberId: null, hasAccess: false, now: clock.now() };
}

function withAvailability<Course extends Parameters<typeof offerOf>[0]>(
  { clock }: Context,
  course: Course,
): Course & { availability: Availability } {
  const offer = offerOf(course, clock.now());
  return { ...course, availability: offer === 'full' || offer === 'closed' ? offer : 'open' };
}

const newestFirst = keyset(courses.createdAt, courses.id, 'desc');

function selectListed(context: Context) {
  const { coverAssetId } = courses;
  return context.db
    .select({ ...summaryColumns(stranger(context)), coverAssetId, cursor: newestFirst.cursor })
    .from(courses);
}

export async function listOnSale(
  context: Context,
  seller: Seller,
  cursor: string | undefined,
): Promise<Page<ListedCourse>> {
  const rows = await selectListed(context)
    .where(and(soldBy(seller), newestFirst.after(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(COURSES_PER_PAGE + 1);
  return toPage(
    rows.map((row) => withAvailability(context, row)),
    COURSES_PER_PAGE,
  );
}

// The readers below take a course id that `readListing` has given.

export async function readListedCourse(context: Context, courseId: string): Promise<ListedCourse> {
  const course = found(await selectListed(context).where(eq(courses.id, courseId)));
  return withAvailability(context, course);
}

const isNotCancelled = ne(sessions.status, 'cancelled');

export async function readPublicCourse(context: Context, courseId: string): Promise<PublicCourse> {
  const course = await readCourseThrough(context, stranger(context), courseId);
  const extent = await context.db
    .select({
      endsAt: max(sessions.startsAt),
      teachingMin: sql<number>`coalesce(sum(${sessions.durationMin}), 0)::int`,
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .where(and(eq(sessions.courseId, courseId), isKept, isNotCancelled));
  const shown = courseContract.get.output.participant.parse(course);
  return { ...withAvailability(context, shown), ...only(extent) };
}

/** A material or a session that is marked as a free preview, and has been released. */
export async function readPreview(
  { db, clock }: Context,
  courseId: string,
  itemId: string,
): Promise<Preview> {
  return found(
    await db
      .select({
        title: sql<string | null>`coalesce(${materials.title}, ${sessions.title})`,
        text: sql<string | null>`coalesce(${materials.body}, ${sessions.notes})`,
        url: itemUrl,
        file: assets,
      })
      .from(syllabusItems)
      .leftJoin(materials, eq(materials.id, syllabusItems.id))
      .leftJoin(sessions, eq(sessions.id, syllabusItems.id))
      .leftJoin(assets, eq(assets.id, itemAssetId))
      .where(
        and(
          eq(syllabusItems.id, itemId),
          eq(syllabusItems.courseId, courseId),
          ne(syllabusItems.kind, 'assessment'),
          syllabusItems.freePreview,
          isReleased(clock.now()),
        ),
      ),
  );
}

export async function readPicture({ db }: Context, assetId: string | null): Promise<AssetRow> {
  return found(assetId ? await db.select().from(assets).where(eq(assets.id, assetId)) : []);
}
