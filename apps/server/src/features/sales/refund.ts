import type { Contract } from '@lectern/core/contract';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { ensureRevoked } from '../certificates/issue.ts';
import { certificates, isValid } from '../certificates/tables.ts';
import { refund } from '../enrollments/refund.ts';

export async function refundSale(
  context: Context,
  caller: Caller,
  id: string,
  { reason, revokeCertificate }: InputOf<Contract['sales']['refund']>,
): Promise<void> {
  const isFirst = await refund(context, caller, id, reason);
  if (!isFirst || !revokeCertificate) return;
  const [held] = await context.db
    .select({ id: certificates.id })
    .from(certificates)
    .where(and(eq(certificates.enrollmentId, id), isValid));
  if (held) await ensureRevoked(context, caller, held.id);
}
