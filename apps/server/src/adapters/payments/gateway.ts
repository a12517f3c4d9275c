import type { PaymentStatus } from '@lectern/core/contract/enrollments';

/** What the gateway says of a payment: as an event, or when asked. Events can repeat or be late. */
export interface PaymentReport {
  providerRef: string;
  status: PaymentStatus;
  failureReason: string | null;
}

/** Never call a gateway inside a transaction: it may be slow, and the local one needs a connection. */
export interface PaymentGateway {
  /** Whether its payments move no money. */
  isTest: boolean;
  /** Gives the same payment each time for one enrollment, so that nobody is charged twice. */
  createPayment(enrollmentId: string): Promise<{ providerRef: string; clientSecret: string }>;
  getStatus(providerRef: string): Promise<PaymentReport>;
}
