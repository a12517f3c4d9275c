import type { ItemKind } from '@lectern/core/contract/syllabus';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { scalar } from '../../platform/database/queries.ts';
import { assessments } from '../assessments/tables.ts';
import { attendance, attended } from '../attendance/tables.ts';
import { allowances } from '../grading/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { isHandedIn, submissions } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { itemProgress } from './tables.ts';

/**
 * Whether a member has done an item, for a query on `syllabusItems`. Null if it does not count:
 * a cancelled session, excused work, or a survey, which progress must not tie to a person.
 * A query of one kind of item names it, which spares the database the tests for the others.
 */
export function isDoneBy(memberId: SQLWrapper, kind?: ItemKind): SQL<boolean | null> {
  const itemId = syllabusItems.id;
  const finished = sql`exists (select from ${itemProgress} where ${itemProgress.itemId} = ${itemId}
    and ${itemProgress.memberId} = ${memberId} and ${itemProgress.doneAt} is not null)`;

  const isCancelled = sql`exists (select from ${sessions}
    where ${sessions.id} = ${itemId} and ${sessions.status} = 'cancelled')`;
  const wasThere = sql`exists (select from ${attendance} where ${attendance.sessionId} = ${itemId}
    and ${attendance.memberId} = ${memberId} and ${attended})`;

  const isSurvey = sql`exists (select from ${assessments}
    where ${assessments.id} = ${itemId} and ${assessments.kind} = 'survey')`;
  const isExcused = sql`exists (select from ${allowances} where ${allowances.assessmentId} = ${itemId}
    and ${allowances.memberId} = ${memberId} and ${allowances.excused})`;
  const handedIn = sql`exists (select from ${submissions} where ${submissions.assessmentId} = ${itemId}
    and ${submissions.memberId} = ${memberId} and ${isHandedIn}
    and ${submissions.source} <> 'missing' and ${submissions.returnedAt} is null)`;

  return scalar(sql`case ${kind ? sql.raw(`'${kind}'`) : syllabusItems.kind}
    when 'session' then case when not ${isCancelled} then ${wasThere} or ${finished} end
    when 'assessment' then case when not (${isSurvey} or ${isExcused}) then ${handedIn} end
    else ${finished} end`);
}
