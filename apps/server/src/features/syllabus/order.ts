import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';

/** A position beyond every real one. Add an index to it to append several rows in order. */
export const LAST = 1_000_000;

/**
 * Makes a course's positions 0, 1, 2… in reading order: items in no section, then each section's,
 * with a session's materials right after it, and last the feedback survey. Deleted rows keep a
 * place, to which undo returns them.
 */
export async function renumber({ db }: Context, courseId: string): Promise<void> {
  await db.execute(sql`
    update sections set position = ranked.rank
    from (
      select id, row_number() over (order by position, id) - 1 as rank
      from sections where course_id = ${courseId}
    ) ranked
    where sections.id = ranked.id and sections.position <> ranked.rank`);

  await db.execute(sql`
    update syllabus_items set position = ranked.rank
    from (
      select item.id, row_number() over (
        order by survey.id nulls first, section.position nulls first,
          coalesce(session.position, item.position), coalesce(session.id, item.id),
          item.session_id nulls first, item.position, item.id
      ) - 1 as rank
      from syllabus_items item
      left join sections section on section.id = item.section_id
      left join syllabus_items session on session.id = item.session_id
      left join assessments survey on survey.id = item.id and survey.is_feedback
      where item.course_id = ${courseId}
    ) ranked
    where syllabus_items.id = ranked.id and syllabus_items.position <> ranked.rank`);
}
