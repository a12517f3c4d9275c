import type { EnrollmentDetail } from '@lectern/core/contract/enrollments';
import { priceText } from '@lectern/core/rules/money';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useConfirm } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';
import { CheckoutFrame, returnToCourse } from './checkout-frame';
import { PaymentSheet } from './payment-sheet';
import { TestPaymentNotice } from './test-payment-notice';
import { TransferDetails } from './transfer-details';

interface Props {
  enrollment: EnrollmentDetail;
  /** When the enrollment was last read from the server. */
  readAt: number;
  heldUntil: string;
  now: Date;
}

/** The checkout while the seat is held and unpaid. */
export function HeldSeat({ enrollment, readAt, heldUntil, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [sentAt, setSentAt] = useState<number>();
  const { id, courseId, priceMinor, currency, payment } = enrollment;
  const { transferReference: reference, paymentInstructions: instructions } = enrollment;
  const isByCard = !reference && !instructions;
  const minutesLeft = Math.max(1, differenceInMinutes(heldUntil, now, { roundingMethod: 'round' }));

  const chooseTransfer = useAction(api.enrollments.chooseTransfer);
  const release = useAction(api.enrollments.releaseHold, {
    confirmation: t('enrollments.checkout.gaveUp'),
    onSuccess: () => returnToCourse(courseId),
  });

  async function askToGiveUp(): Promise<void> {
    const isSure = await confirm({
      title: t('enrollments.checkout.giveUpTitle'),
      message: t(`enrollments.${reference ? 'transfer' : 'checkout'}.giveUpMessage`),
      confirmLabel: t('enrollments.checkout.giveUpConfirm'),
      cancelLabel: t('enrollments.checkout.keepSeat'),
      destructive: true,
    });
    if (isSure) await release.run({ id });
  }

  function awaitVerdict(): void {
    setSheetOpen(false);
    setSentAt(Date.now());
  }

  // A failure that was read before the card was sent belongs to an earlier try.
  const failure = readAt > (sentAt ?? 0) && payment?.failureReason;
  const isSent = sentAt !== undefined && !failure;
  const footer = (
    <>
      {!isOnline && (
        <Text variant="detail" align="center">
          {t('enrollments.checkout.offlineMessage')}
        </Text>
      )}
      {isByCard ? (
        <Button
          icon="card-outline"
          label={
            isSent ? t('enrollments.checkout.confirming') : t('enrollments.checkout.payByCard')
          }
          busy={isSent}
          disabled={!isOnline}
          onPress={() => setSheetOpen(true)}
        />
      ) : (
        <Button
          icon="business-outline"
          label={t('enrollments.transfer.choose')}
          busy={chooseTransfer.busy}
          disabled={!isOnline}
          onPress={() => void chooseTransfer.run({ id })}
        />
      )}
    </>
  );

  return (
    <CheckoutFrame courseId={courseId} footer={reference ? undefined : footer}>
      <Stack>
        <HeroCard
          eyebrow={t('enrollments.checkout.total', { currency })}
          figure={format.money(priceMinor, currency)}
        />
        <Notice
          icon="time-outline"
          message={t('enrollments.heldUntil', { time: format.until(heldUntil) })}
          detail={
            isByCard
              ? t('enrollments.checkout.minutesLeft', { count: minutesLeft })
              : t(`enrollments.transfer.${reference ? 'awaited' : 'offer'}`)
          }
        />
        {isByCard && <TestPaymentNotice />}
        {reference && (
          <TransferDetails
            reference={reference}
            amount={priceText(priceMinor, currency)}
            instructions={instructions}
          />
        )}
        {isByCard && failure && !isSheetOpen && (
          <Notice tone="bad" message={t('enrollments.checkout.lastFailure', { reason: failure })} />
        )}
        <Button
          variant="link"
          label={t('enrollments.checkout.giveUp')}
          busy={release.busy}
          disabled={!isOnline || isSent}
          onPress={() => void askToGiveUp()}
        />
      </Stack>
      {isSheetOpen && (
        <PaymentSheet
          enrollment={enrollment}
          onSent={awaitVerdict}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </CheckoutFrame>
  );
}
