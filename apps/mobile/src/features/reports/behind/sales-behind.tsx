import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import { isCurrency } from '@lectern/core/rules/money';
import { sum } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { formatPercent, useFormat } from '@/platform/format';
import { useApiQuery } from '@/platform/queries';
import { useMe } from '@/platform/sign-in';
import type { Column } from '../parts/columns';
import { PeopleTable } from '../parts/people-table';
import { ReportBody } from '../parts/report-body';
import type { Filter } from '../parts/use-report-filter';
import { BehindFrame, Workings } from './behind-frame';
import type { SalesViewName } from './views';

type Sale = ReplyOf<Contract['reports']['enrollments']>['rows'][number];

interface Props {
  name: SalesViewName;
  filter: Filter;
  currency: string | undefined;
}

export function SalesBehind({ name, filter, currency: asked = '' }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { member, institution } = useMe();
  const currency = isCurrency(asked) ? asked : institution.currency;
  const isMoney = name !== 'enrollments';
  const params = isMoney ? { currency, isTest: name === 'testPayments' } : {};
  const query = useApiQuery(api.reports.enrollments, { ...filter, ...params });

  const date: Column<Sale> = {
    title: t('reports.columns.date'),
    text: (sale) => format.date(sale.enrolledAt),
    sortBy: (sale) => sale.enrolledAt,
  };
  const paid: Column<Sale> = {
    title: t('reports.columns.paid'),
    text({ payment }) {
      if (!payment) return formatPercent(null);
      const amount = format.money(payment.amountMinor, payment.currency);
      return payment.isTest ? t('reports.views.testAmount', { amount }) : amount;
    },
    sortBy: (sale) => sale.payment?.amountMinor ?? null,
  };

  function totalOf(sales: Sale[]): string {
    if (!isMoney) return t('reports.enrollmentCount', { count: sales.length });
    return format.money(sum(sales.map(({ payment }) => payment?.amountMinor ?? 0)), currency);
  }

  return (
    <BehindFrame
      title={t(`reports.views.${name}`, { currency })}
      report="enrollments"
      filter={filter}
      params={params}
    >
      <ReportBody query={query}>
        {({ rows }, refresh) => (
          <PeopleTable
            rows={rows}
            columns={member.role === 'admin' ? [date, paid] : [date]}
            detailOf={(sale) => sale.courseTitle}
            header={<Workings topic={isMoney ? 'revenue' : 'enrollments'} figure={totalOf(rows)} />}
            onRefresh={refresh}
          />
        )}
      </ReportBody>
    </BehindFrame>
  );
}
