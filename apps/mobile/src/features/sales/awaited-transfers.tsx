import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Section } from '@/ui/section';
import { SaleCard } from './sale-card';

/** The newest few, for Home. */
export function AwaitedTransfers({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.sales.list, { status: 'awaiting', limit: 3 });
  return (
    <Section
      title={t('sales.toConfirm', { count })}
      action={{
        label: t('sales.seeAll'),
        onPress: () => router.navigate('/sales?status=awaiting'),
      }}
    >
      {data?.items.map((sale) => (
        <SaleCard key={sale.id} sale={sale} />
      ))}
    </Section>
  );
}
