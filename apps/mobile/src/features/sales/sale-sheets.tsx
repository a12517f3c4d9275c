import { deskMethods } from '@lectern/core/contract/enrollments';
import { sales, type Sale } from '@lectern/core/contract/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useFormat } from '@/platform/format';
import { useApiForm } from '@/platform/forms';
import { ChoiceField } from '@/ui/choice-field';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SwitchField } from '@/ui/switch-field';
import { TextField } from '@/ui/text-field';

interface Props {
  sale: Sale;
  onClose: () => void;
}

export function ConfirmSheet({ sale, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().money(sale.amountMinor, sale.currency);
  const form = useApiForm({
    schema: sales.confirm.input,
    defaultValues: { method: 'transfer' },
    submit: ({ method }) => api.sales.confirm({ id: sale.id, method }),
    confirmation: t('sales.confirm.done'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('sales.confirm.title', { amount })}
      form={form}
      submitLabel={t('sales.confirm.submit')}
      onClose={onClose}
    >
      <ListRow
        title={sale.memberName}
        detail={joinDetails(
          sale.courseTitle,
          sale.reference && t('sales.reference', { reference: sale.reference }),
        )}
      />
      {sale.hasOtherPayment && (
        <Notice tone="bad" message={t('sales.otherPayment')} detail={t('sales.confirm.twice')} />
      )}
      {sale.status === 'lapsed' && <Notice tone="warning" message={t('sales.confirm.lapsed')} />}
      <ChoiceField
        control={form.control}
        name="method"
        label={t('sales.method')}
        options={deskMethods.map((value) => ({ value, label: t(`sales.methods.${value}`) }))}
      />
    </FormSheet>
  );
}

export function RefundSheet({ sale, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const amount = useFormat().money(sale.amountMinor, sale.currency);
  const form = useApiForm({
    schema: sales.refund.input,
    defaultValues: { reason: '', revokeCertificate: true },
    submit: (values) => api.sales.refund({ id: sale.id, ...values }),
    confirmation: t('sales.refund.done'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('sales.refund.title', { amount, name: sale.memberName })}
      form={form}
      submitLabel={t('sales.refund.submit')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Notice
        tone="warning"
        message={t(sale.status === 'paid' ? 'sales.refund.message' : 'sales.refund.withoutSeat')}
        detail={t('sales.refund.detail')}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('sales.refund.reason')}
        hint={t('sales.refund.reasonHint')}
      />
      {sale.hasCertificate && (
        <SwitchField
          control={form.control}
          name="revokeCertificate"
          label={t('sales.refund.revoke')}
          detail={t('sales.refund.revokeDetail')}
        />
      )}
    </FormSheet>
  );
}
