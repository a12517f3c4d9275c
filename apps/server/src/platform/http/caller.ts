import type { IncomingMessage } from 'node:http';
import { admittedRoles, type Role } from '@lectern/core/contract/route';
import { headers } from '@lectern/core/contract/system';
import { and, eq, gt } from 'drizzle-orm';
import { signIns } from '../../features/accounts/tables.ts';
import { members } from '../../features/members/tables.ts';
import type { Caller, Context } from '../context.ts';
import { prepared } from '../database/queries.ts';
import { Problem } from '../problem.ts';
import { readClaims, type Claims } from './tokens.ts';

// Read for every request, so that a sign-out, a new role or a deactivation holds at once.
const findCaller = prepared<Claims & { now: Date }>()((db, { signInId, memberId, now }) =>
  db
    .select({
      signInId: signIns.id,
      userId: signIns.userId,
      memberId: members.id,
      institutionId: members.institutionId,
      role: members.role,
    })
    .from(signIns)
    .innerJoin(members, eq(members.userId, signIns.userId))
    .where(
      and(
        eq(signIns.id, signInId),
        gt(signIns.expiresAt, now),
        eq(members.id, memberId),
        members.active,
      ),
    ),
);

/** Tabs share one cookie, so a tab that still shows someone else must not act with it. */
export function assertExpectedMember(request: IncomingMessage, memberId: string): void {
  const expected = request.headers[headers.expectedMember.toLowerCase()];
  if (expected && expected !== memberId) throw new Problem('member_mismatch');
}

/** The signed-in member, if the route's access rule admits them. */
export async function admitCaller(
  context: Context,
  request: IncomingMessage,
  access: keyof typeof admittedRoles,
): Promise<Caller> {
  const claims = readClaims(context, request);
  if (!claims) throw new Problem('signed_out');
  await context.limits.requestsByMember.spend(claims.memberId);

  const [caller] = await findCaller(context.db, { ...claims, now: context.clock.now() });
  if (!caller) throw new Problem('signed_out');

  assertExpectedMember(request, caller.memberId);

  const admitted: readonly Role[] = admittedRoles[access];
  if (!admitted.includes(caller.role)) throw new Problem('not_allowed');
  return caller;
}
