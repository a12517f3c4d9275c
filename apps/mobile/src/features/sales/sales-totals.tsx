import type { SalesFilter } from '@lectern/core/contract/sales';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { HeroCard } from '@/ui/hero-card';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

export function SalesTotals({ filter }: { filter: SalesFilter }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { data } = useApiQuery(api.sales.totals, filter, { placeholderData: keepPreviousData });

  return data?.totals.map(({ currency, isTest, keptMinor, awaitedMinor, refundedMinor }) =>
    isTest ? (
      <Notice
        key={`test-${currency}`}
        icon="flask-outline"
        message={t('sales.testTotal', { amount: money(keptMinor, currency) })}
      />
    ) : (
      <HeroCard
        key={currency}
        eyebrow={t('sales.received', { currency })}
        figure={money(keptMinor, currency)}
      >
        {awaitedMinor > 0 && (
          <ProgressBar
            onHero
            percent={(100 * keptMinor) / (keptMinor + awaitedMinor)}
            label={t('sales.receivedShare')}
          />
        )}
        <Text variant="subtitle" tone="onPrimary">
          {t('sales.awaitedAndRefunded', {
            awaited: money(awaitedMinor, currency),
            refunded: money(refundedMinor, currency),
          })}
        </Text>
      </HeroCard>
    ),
  );
}
