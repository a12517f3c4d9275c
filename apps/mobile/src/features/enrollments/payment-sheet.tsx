import { cardFields, type Card, type Enrollment } from '@lectern/core/contract/enrollments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useFormat } from '@/platform/format';
import { useApiForm } from '@/platform/forms';
import { Inline } from '@/ui/layout';
import { TextInput, type TextInputProps } from '@/ui/text-field';
import { useField, type Binding, type Unbound } from '@/ui/use-field';
import { formatCardNumber, formatCvc, formatExpiry } from './card-format';
import { TestPaymentNotice } from './test-payment-notice';

interface Props {
  enrollment: Enrollment;
  /** The gateway has taken the card. Whether that gave a seat is for the server to say. */
  onSent: () => void;
  onClose: () => void;
}

/** The card lives in this form's memory alone, and goes when the sheet closes. */
export function PaymentSheet({ enrollment, onSent, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, priceMinor, currency } = enrollment;
  const amount = useFormat().money(priceMinor, currency);

  const form = useApiForm({
    schema: cardFields,
    defaultValues: { cardNumber: '', expiry: '', cvc: '' },
    async submit(card) {
      const { clientSecret } = await api.enrollments.startPayment({ id });
      await api.enrollments.payByTestCard({ id, clientSecret, ...card });
    },
    onSuccess: onSent,
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('enrollments.card.title')}
      form={form}
      submitLabel={form.error ? t('common.retry') : t('enrollments.card.pay', { amount })}
      onClose={onClose}
    >
      <TestPaymentNotice />
      <CardField
        control={control}
        name="cardNumber"
        label={t('enrollments.card.number')}
        autoComplete="cc-number"
        format={formatCardNumber}
      />
      <Inline align="flex-start">
        <CardField
          grow
          control={control}
          name="expiry"
          label={t('enrollments.card.expiry')}
          placeholder={t('enrollments.card.expiryPlaceholder')}
          autoComplete="cc-exp"
          format={formatExpiry}
        />
        <CardField
          grow
          control={control}
          name="cvc"
          label={t('enrollments.card.cvc')}
          autoComplete="cc-csc"
          format={formatCvc}
          onSubmit={form.submit}
        />
      </Inline>
    </FormSheet>
  );
}

type CardFieldProps = Binding<Card, Card> &
  Unbound<TextInputProps> & { format: (typed: string) => string };

function CardField({ control, name, format, ...input }: CardFieldProps): ReactNode {
  const { value, onChange, focusRef, ...field } = useField<string, Card, Card>({ control, name });
  return (
    <TextInput
      {...input}
      {...field}
      ref={focusRef}
      inputMode="numeric"
      autoCorrect={false}
      value={value ?? ''}
      onChange={(typed) => onChange(format(typed))}
    />
  );
}
