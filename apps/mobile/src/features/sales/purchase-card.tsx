import { describeCall } from '@lectern/core/client';
import { contract } from '@lectern/core/contract';
import type { Purchase, SaleStatus } from '@lectern/core/contract/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { printPage } from '@/features/reports/print/print-page';
import { useAction } from '@/platform/actions';
import { http } from '@/platform/api/http';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, space, type Tone } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';

const TONES: Record<SaleStatus, Tone> = {
  awaiting: 'warning',
  needsSeat: 'bad',
  paid: 'good',
  cancelled: 'warning',
  refunded: 'neutral',
  lapsed: 'neutral',
};

export function isUnpaid({ status }: Purchase): boolean {
  return status === 'awaiting' || status === 'lapsed';
}

async function printReceipt(id: string): Promise<void> {
  const { data } = await http.request<string>(describeCall(contract.sales.receipt, { id }));
  await printPage(data);
}

interface Props {
  purchase: Purchase;
  title: string;
  /** Lines before and after the payment's own. */
  subtitle?: string;
  notes?: (string | null)[];
  /** Buttons beside the receipt's. */
  children?: ReactNode;
}

export function PurchaseCard({
  purchase,
  title,
  subtitle,
  notes = [],
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const print = useAction(printReceipt, { refresh: false });
  const { id, status, reference, receiptNumber: number } = purchase;
  const facts = [
    joinDetails(format.date(purchase.at), t(`sales.methods.${purchase.method}`)),
    joinDetails(
      number !== null && t('sales.receiptNumber', { number }),
      reference && t('sales.reference', { reference }),
    ),
  ];
  const lines = [...(isWide ? [joinDetails(...facts)] : facts), ...notes].filter(Boolean);
  const details = <Text variant="detail">{lines.join('\n')}</Text>;
  const buttons = (
    <Inline gap="sm" wrap justify="flex-end" style={isWide ? styles.buttons : styles.besideDetails}>
      {!isUnpaid(purchase) && (
        <Button
          compact
          variant="secondary"
          icon="print-outline"
          label={t('sales.receipt')}
          accessibilityLabel={t('sales.printReceipt', { about: title })}
          busy={print.busy}
          onPress={() => void print.run(id)}
        />
      )}
      {children}
    </Inline>
  );

  return (
    <Card>
      <Inline wrap={!isWide} align={isWide ? 'center' : 'flex-start'}>
        <Stack gap="xs" style={styles.words}>
          <Text variant="cardTitle">{title}</Text>
          {subtitle && <Text variant="detail">{subtitle}</Text>}
          {isWide && details}
        </Stack>
        <Stack gap="xs" align="flex-end" style={styles.amount}>
          <Text variant="cardTitle">{format.money(purchase.amountMinor, purchase.currency)}</Text>
          <Inline wrap gap="xs" justify="flex-end" style={styles.amount}>
            {purchase.isTest && <Badge tone="note" label={t('sales.test')} />}
            <Badge tone={TONES[status]} label={t(`sales.statuses.${status}`)} />
          </Inline>
        </Stack>
        {isWide && buttons}
      </Inline>
      {!isWide && (
        <Inline wrap gap="sm" style={styles.foot}>
          <Stack style={styles.facts}>{details}</Stack>
          {buttons}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  amount: { maxWidth: '100%', marginLeft: 'auto' },
  foot: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
  facts: { maxWidth: '100%' },
  buttons: { width: 220 },
  besideDetails: { flexGrow: 1, flexShrink: 1 },
});
