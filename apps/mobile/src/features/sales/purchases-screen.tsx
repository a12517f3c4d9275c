import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openCheckout } from '@/features/enrollments/open-checkout';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PurchaseCard } from './purchase-card';

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.sales.purchases, {});
  return (
    <QueryListScreen
      query={query}
      title={t('sales.purchases.title')}
      back="/my-courses"
      renderItem={(purchase) => (
        <PurchaseCard purchase={purchase} title={purchase.courseTitle}>
          {purchase.status === 'awaiting' && (
            <Button
              compact
              label={t('sales.purchases.howToPay')}
              onPress={() => openCheckout(purchase.courseId)}
            />
          )}
        </PurchaseCard>
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('sales.purchases.emptyTitle')}
          message={t('sales.purchases.emptyMessage')}
        />
      }
    />
  );
}
