import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { scalar } from '../../platform/database/queries.ts';
import { attendance, attended } from '../attendance/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { itemProgress } from './tables.ts';

/** Whether a member has done an item; null if it does not count. For a query on `syllabusItems`. */
export function isDoneBy(memberId: SQLWrapper): SQL<boolean | null> {
  const isCancelled = sql`exists (select from ${sessions}
    where ${sessions.id} = ${syllabusItems.id} and ${sessions.status} = 'cancelled')`;
  const finished = sql`exists (select from ${itemProgress}
    where ${itemProgress.itemId} = ${syllabusItems.id} and ${itemProgress.memberId} = ${memberId}
      and ${itemProgress.doneAt} is not null)`;
  const wasThere = sql`exists (select from ${attendance}
    where ${attendance.sessionId} = ${syllabusItems.id} and ${attendance.memberId} = ${memberId}
      and ${attended})`;
  return scalar(sql`case when not ${isCancelled} then ${finished} or ${wasThere} end`);
}
