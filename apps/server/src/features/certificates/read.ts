import type { Contract } from '@lectern/core/contract';
import type { Page } from '@lectern/core/contract/fields';
import { isStaff } from '@lectern/core/contract/route';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse, managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { certificates, isValid, type CertificateRow } from './tables.ts';

export const CHECK_PATH = '/verify';
const SERIAL_DIGITS = 5;

const newestFirst = keyset(certificates.number, certificates.id, 'desc');

/** Staff see those of the courses they manage, and a participant their own. */
export function seenBy(caller: Caller): SQL {
  if (!isStaff(caller.role)) return eq(certificates.memberId, caller.memberId);
  const managed = sql`(select ${courses.id} from ${courses} where ${managedBy(caller)})`;
  return inArray(certificates.courseId, managed);
}

/** The year of issue and the number, as in `2027-00042`. */
export function serialOf(row: Pick<CertificateRow, 'issuedOn' | 'number'>): string {
  return `${row.issuedOn.slice(0, 4)}-${String(row.number).padStart(SERIAL_DIGITS, '0')}`;
}

export function present(
  row: CertificateRow,
  origin: string,
): ResultOf<Contract['certificates']['get']> {
  return {
    ...row,
    serial: serialOf(row),
    revoked: row.status === 'revoked',
    checkUrl: `${origin}${CHECK_PATH}/${row.checkKey}`,
  };
}

export async function readCertificate(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<CertificateRow> {
  const thisOne = and(eq(certificates.id, id), seenBy(caller));
  return found(await db.select().from(certificates).where(thisOne));
}

export async function listCertificates(
  { db }: Context,
  caller: Caller,
  { courseId, cursor, limit }: InputOf<Contract['certificates']['list']>,
): Promise<Page<CertificateRow>> {
  const rows = await db
    .select({ row: certificates, cursor: newestFirst.cursor })
    .from(certificates)
    .where(
      and(
        seenBy(caller),
        courseId ? eq(certificates.courseId, courseId) : undefined,
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit);
  return { items: items.map(({ row }) => row), nextCursor };
}

export async function listValid(
  context: Context,
  caller: Caller,
  courseId: string,
  memberId: string | undefined,
): Promise<CertificateRow[]> {
  await assertManagesCourse(context, caller, courseId);
  const theirs = memberId ? eq(certificates.memberId, memberId) : undefined;
  return context.db
    .select()
    .from(certificates)
    .where(and(eq(certificates.courseId, courseId), isValid, theirs))
    .orderBy(certificates.number);
}
