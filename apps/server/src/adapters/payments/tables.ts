import { paymentStatuses } from '@lectern/core/contract/enrollments';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../../platform/database/columns.ts';

/** The local gateway's own books, as a provider would keep them. No card detail is stored. */
export const localGatewayPayments = pgTable('local_gateway_payments', {
  id: primaryId(),
  enrollmentId: uuid().notNull().unique('local_gateway_payments_enrollment'),
  clientSecret: text().notNull(),
  status: text({ enum: paymentStatuses }).notNull(),
  failureReason: text(),
});
