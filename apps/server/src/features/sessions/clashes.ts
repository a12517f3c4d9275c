import type { Booking, Clash } from '@lectern/core/contract/sessions';
import { sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse, managedBy } from '../../platform/course-access.ts';
import { isKept } from '../syllabus/tables.ts';

/** For each booking, the first other session that has its room, and the first that has its trainer. */
export async function findClashes(
  context: Context,
  caller: Caller,
  courseId: string,
  bookings: Booking[],
): Promise<Clash[]> {
  await assertManagesCourse(context, caller, courseId);
  const wanted = bookings.map(({ id, type, startsAt, durationMin, location }, index) => ({
    index,
    id,
    starts_at: startsAt,
    minutes: durationMin,
    room: type === 'inPerson' ? location : null,
  }));

  const { rows } = await context.db.execute<Clash>(sql`
    with wanted as (
      select * from json_to_recordset(${JSON.stringify(wanted)}::json)
        as booking(index int, id uuid, starts_at timestamptz, minutes int, room text)
    )
    select distinct on (wanted.index, shared.what)
      wanted.index, shared.what, shared.name,
      case when ${managedBy(caller)} then courses.title end as "courseTitle"
    from wanted
    join sessions on sessions.institution_id = ${caller.institutionId}
      -- No session is longer than a day; this lets the index skip the past.
      and sessions.starts_at > wanted.starts_at - interval '24 hours'
      and sessions.starts_at < wanted.starts_at + wanted.minutes * interval '1 minute'
      and sessions.starts_at + sessions.duration_min * interval '1 minute' > wanted.starts_at
    join syllabus_items on syllabus_items.id = sessions.id and ${isKept}
    join courses on courses.id = sessions.course_id and courses.status <> 'archived'
    cross join lateral (
      select 'course' as what, courses.title as name where courses.id = ${courseId}
      union all
      select 'room', wanted.room
      where courses.id <> ${courseId}
        and sessions.type = 'inPerson' and lower(sessions.location) = lower(wanted.room)
      union all
      select 'trainer', members.name
      from course_trainers ours
      join course_trainers theirs using (member_id)
      join members on members.id = ours.member_id
      where ours.course_id = ${courseId} and theirs.course_id = courses.id
        and courses.id <> ${courseId}
    ) shared
    where sessions.type <> 'archive' and sessions.status <> 'cancelled'
      and sessions.id not in (select id from wanted where id is not null)
    order by wanted.index, shared.what, sessions.starts_at, shared.name`);
  return rows;
}
