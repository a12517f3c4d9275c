import { institutions } from '@lectern/core/contract/institutions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { useLeaveGuard } from '@/platform/navigation/use-leave-guard';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';

export function PaymentInstructions({ instructions }: { instructions: string | null }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: institutions.setPaymentInstructions.input,
    defaultValues: { instructions: instructions ?? '' },
    submit: (values) => api.institutions.setPaymentInstructions(values),
    confirmation: t('settings.saved'),
  });
  useLeaveGuard(form.unsaved);
  return (
    <Section title={t('settings.payout.transfers')}>
      <TextField
        multiline
        control={form.control}
        name="instructions"
        label={t('settings.payout.instructions')}
        hint={t('settings.payout.instructionsHint')}
      />
      <FormError error={form.error} />
      <Button
        label={t('settings.payout.saveInstructions')}
        busy={form.busy}
        onPress={form.submit}
      />
    </Section>
  );
}
