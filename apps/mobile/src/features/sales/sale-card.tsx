import type { Sale } from '@lectern/core/contract/sales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GiveSeatButton } from '@/features/enrollments/give-seat-button';
import { useFormat } from '@/platform/format';
import { Button } from '@/ui/button';
import { isUnpaid, PurchaseCard } from './purchase-card';
import { ConfirmSheet, RefundSheet } from './sale-sheets';

/** A sale with the admin's next steps. */
export function SaleCard({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'confirm' | 'refund'>();
  const { status, memberName: name, recordedByName, refundedAt } = sale;
  const step = isUnpaid(sale) ? 'confirm' : 'refund';
  const close = (): void => setSheet(undefined);
  const notes = [
    status !== 'refunded' && sale.hasOtherPayment ? t('sales.otherPayment') : null,
    recordedByName && t('sales.recordedBy', { name: recordedByName }),
    refundedAt &&
      t('sales.refundedBy', {
        date: format.date(refundedAt),
        name: sale.refundedByName ?? '',
        reason: sale.refundReason ?? '',
      }),
  ];

  return (
    <>
      <PurchaseCard purchase={sale} title={name} subtitle={sale.courseTitle} notes={notes}>
        {status !== 'refunded' && (
          <Button
            compact
            variant={status === 'awaiting' ? 'primary' : 'secondary'}
            label={t(`sales.${step}.short`)}
            accessibilityLabel={t(`sales.${step}.named`, { name })}
            onPress={() => setSheet(step)}
          />
        )}
        {status === 'needsSeat' && <GiveSeatButton id={sale.id} name={name} />}
      </PurchaseCard>
      {sheet === 'confirm' && <ConfirmSheet sale={sale} onClose={close} />}
      {sheet === 'refund' && <RefundSheet sale={sale} onClose={close} />}
    </>
  );
}
