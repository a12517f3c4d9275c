import { formatMoney } from '@lectern/core/rules/money';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only, prepared } from '../../platform/database/queries.ts';
import { courses } from '../courses/tables.ts';
import type { EnrollmentRow } from '../enrollments/tables.ts';
import { notify } from './notify.ts';

const findCourse = prepared<{ courseId: string }>()((db, { courseId }) =>
  db.select({ title: courses.title }).from(courses).where(eq(courses.id, courseId)),
);

export async function notifyOfEnrollment(
  context: Context,
  { id, institutionId, courseId, memberId }: EnrollmentRow,
  /** Everyone who was enrolled in the same step. */
  recipients = [memberId],
): Promise<void> {
  const { title } = only(await findCourse(context.db, { courseId }));
  await notify(context, {
    institutionId,
    recipients,
    kind: 'enrollmentConfirmed',
    key: `enrolled:${id}`,
    title: `You are enrolled: ${title}`,
    body: `Your seat in ${title} is confirmed.`,
    link: `/courses/${courseId}`,
  });
}

/** The reason is the institution's own note, and is not passed on. */
export async function notifyOfRefund(
  context: Context,
  { id, institutionId, courseId, memberId, priceMinor, currency }: EnrollmentRow,
): Promise<void> {
  const { title } = only(await findCourse(context.db, { courseId }));
  const amount = formatMoney(priceMinor, currency, 'en-GB');
  await notify(context, {
    institutionId,
    recipients: [memberId],
    kind: 'paymentRefunded',
    key: `refunded:${id}`,
    title: `Refunded: ${title}`,
    body: `Your payment of ${amount} for ${title} is being paid back to you, and the seat that it paid for is cancelled.`,
    link: '/purchases',
  });
}
