import { randomBytes } from 'node:crypto';
import { testCards, type Card } from '@lectern/core/contract/enrollments';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/open.ts';
import { only } from '../../platform/database/queries.ts';
import type { PaymentGateway, PaymentReport } from './gateway.ts';
import { localGatewayPayments as books } from './tables.ts';

/** A gateway that knows two test cards and moves no money. */
export interface LocalGateway extends PaymentGateway {
  /** What a provider's payment sheet does. Gives the event that the provider would then send. */
  charge(providerRef: string, card: Card, now: Date): Promise<PaymentReport>;
}

function reasonToDecline({ cardNumber, expiry }: Card, now: Date): string | null {
  const [month = 0, year = 0] = expiry.split('/').map(Number);
  const expiresAt = Date.UTC(2000 + (year % 100), month);
  if (now.getTime() >= expiresAt) return 'The card has expired.';
  if (cardNumber === testCards.declined) return 'The bank declined the card.';
  return cardNumber === testCards.succeeds ? null : 'Only the test cards work here.';
}

export function createLocalGateway(db: Db): LocalGateway {
  const getStatus = async (providerRef: string): Promise<PaymentReport> =>
    only(
      await db
        .select({ providerRef: books.id, status: books.status, failureReason: books.failureReason })
        .from(books)
        .where(eq(books.id, providerRef)),
    );

  return {
    isTest: true,
    getStatus,

    async createPayment(enrollmentId) {
      const clientSecret = randomBytes(24).toString('base64url');
      return only(
        await db
          .insert(books)
          .values({ enrollmentId, clientSecret, status: 'pending' })
          .onConflictDoUpdate({ target: books.enrollmentId, set: { enrollmentId } })
          .returning({ providerRef: books.id, clientSecret: books.clientSecret }),
      );
    },

    async charge(providerRef, card, now) {
      const failureReason = reasonToDecline(card, now);
      await db
        .update(books)
        .set({ status: failureReason ? 'failed' : 'succeeded', failureReason })
        .where(and(eq(books.id, providerRef), inArray(books.status, ['pending', 'failed'])));
      return getStatus(providerRef);
    },
  };
}
