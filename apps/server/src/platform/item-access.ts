import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { assessments } from '../features/assessments/tables.ts';
import { isKept, sections, syllabusItems } from '../features/syllabus/tables.ts';
import type { Caller, Context } from './context.ts';
import { openTo, visibleTo, type Viewer } from './course-access.ts';
import type { Bindable } from './database/queries.ts';

// Who may see and open an item. Each condition is for a query that has `syllabusItems` in it.

export type ViewerNow = Viewer & { now: Date };

export function viewerNow({ clock }: Context, caller: Caller): ViewerNow {
  return { ...caller, now: clock.now() };
}

/** Whether the item exists for participants yet. */
export function isReleased(now: Date | Placeholder): SQL {
  const waitsForItsSection = sql`exists (select from ${sections}
    where ${sections.id} = ${syllabusItems.sectionId} and ${sections.releaseAt} > ${now})`;
  const isDraft = sql`${syllabusItems.kind} = 'assessment' and exists (select from ${assessments}
    where ${assessments.id} = ${syllabusItems.id} and ${assessments.isDraft})`;
  return sql`(${isKept} and not ${waitsForItsSection} and not (${isDraft}))`;
}

/** Whether the viewer sees the item listed, given that they see its course. */
export function shownTo({ role, now }: Bindable<Pick<ViewerNow, 'role' | 'now'>>): SQL {
  return sql`(case when ${role} = 'participant' then ${isReleased(now)} else ${isKept} end)`;
}

/** Whether the viewer may open the item's content and files. The query also needs `courses`. */
export function openableBy(viewer: Bindable<ViewerNow>): SQL {
  const asPreview = sql`${syllabusItems.freePreview} and ${visibleTo(viewer)}`;
  return sql`(${shownTo(viewer)} and (${openTo(viewer)} or (${asPreview})))`;
}
