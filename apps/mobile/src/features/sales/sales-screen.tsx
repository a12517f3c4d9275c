import { describeCall } from '@lectern/core/client';
import { paymentMethods } from '@lectern/core/contract/enrollments';
import { sales, saleStatuses, type SalesFilter } from '@lectern/core/contract/sales';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDownload } from '@/features/assets/save-download';
import { DropButton } from '@/features/reports/parts/drop-button';
import { FilterBar } from '@/features/reports/parts/filter-bar';
import { useReportFilter } from '@/features/reports/parts/use-report-filter';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { http } from '@/platform/api/http';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { useTypedSearch } from '@/platform/use-typed-search';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { PickerSheet } from '@/ui/picker-sheet';
import { SearchInput } from '@/ui/search-input';
import { SaleCard } from './sale-card';
import { SalesTotals } from './sales-totals';

export function SalesScreen(): ReactNode {
  const { t } = useTranslation();
  const { input, search } = useTypedSearch();
  const params = useLocalSearchParams<{ status?: string; method?: string }>();
  const { courseId, from, to } = useReportFilter().filter;
  const status = saleStatuses.find((known) => known === params.status);
  const method = paymentMethods.find((known) => known === params.method);
  const filter: SalesFilter = { courseId, from, to, status, method, search: search || undefined };
  const query = usePagedQuery(api.sales.list, filter);
  const csv = useAction(saveCsv, { refresh: false });

  function saveCsv(): Promise<void> {
    const address = http.getUri({ ...describeCall(sales.exportCsv, filter), baseURL: '/api' });
    return saveDownload(address, `${t('navigation.sales')}.csv`);
  }

  return (
    <QueryListScreen
      query={query}
      title={t('navigation.sales')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('reports.export.label')}
          disabled={csv.busy}
          onPress={() => void csv.run()}
        />
      }
      toolbar={<SearchInput label={t('sales.search')} {...input} />}
      listHeader={
        <Stack>
          <Inline gap="sm" wrap>
            <FilterBar withoutGroups />
            <AddressFilter
              name="status"
              value={status}
              options={saleStatuses.map((value) => ({
                value,
                label: t(`sales.statuses.${value}`),
              }))}
            />
            <AddressFilter
              name="method"
              value={method}
              options={paymentMethods.map((value) => ({
                value,
                label: t(`sales.methods.${value}`),
              }))}
            />
          </Inline>
          <SalesTotals filter={filter} />
        </Stack>
      }
      renderItem={(sale) => <SaleCard key={sale.id} sale={sale} />}
      empty={
        <EmptyState
          icon="cash-outline"
          title={t('sales.emptyTitle')}
          message={t('sales.emptyMessage')}
        />
      }
    />
  );
}

interface FilterProps {
  name: 'status' | 'method';
  value: string | undefined;
  options: Option<string>[];
}

/** A choice that lives in the address, so that Home can link to it. */
function AddressFilter({ name, value = '', options }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const all = { value: '', label: t(`sales.all.${name}`) };
  const chosen = options.find((option) => option.value === value) ?? all;
  return (
    <>
      <DropButton label={t(`sales.${name}`)} value={chosen.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={t(`sales.${name}`)}
          options={[all, ...options]}
          value={value}
          onChange={(picked) => router.setParams({ [name]: picked || undefined })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
