import type { ItemKind } from '@lectern/core/contract/syllabus';
import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/course-access.ts';
import { scalar, type Bindable } from '../../platform/database/queries.ts';
import type { ViewerNow } from '../../platform/item-access.ts';
import { isDoneBy } from '../progress/done.ts';
import { syllabusItems } from './tables.ts';

/** Through whose eyes a syllabus is read, once access to the course has been checked. */
export interface Reader extends Pick<ViewerNow, 'role' | 'now'> {
  /** Null for someone with no progress of their own: staff, a preview or the public. */
  memberId: string | null;
  /** False before enrolling, when only free previews open. */
  hasAccess: boolean;
}

export function readerFor({ clock }: Context, caller: Viewer, hasAccess = true): Reader {
  const { role, memberId } = caller;
  return { role, memberId: role === 'participant' ? memberId : null, hasAccess, now: clock.now() };
}

const columnsFor = ({ memberId, hasAccess }: Bindable<Reader>, kind: ItemKind) => ({
  courseId: syllabusItems.courseId,
  order: syllabusItems.position,
  sectionId: syllabusItems.sectionId,
  freePreview: syllabusItems.freePreview,
  locked: scalar<boolean>(sql`not (${hasAccess} or ${syllabusItems.freePreview})`),
  done: isDoneBy(sql`${memberId}::uuid`, kind),
});

/** The fields that every kind of item has. Select them together with the condition `shownTo`. */
export function itemColumns(
  reader: Bindable<Reader>,
  kind: ItemKind,
): ReturnType<typeof columnsFor> {
  return columnsFor(reader, kind);
}
