import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { FormError } from './forms';
import { useLeaveGuard } from './navigation/use-leave-guard';

interface Props {
  title: string;
  /** From `useApiForm`. */
  form: { submit: () => void; busy: boolean; error: unknown; unsaved: boolean };
  submitLabel?: string;
  submitVariant?: ComponentProps<typeof Button>['variant'];
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with its error, its button and a question before input is lost. */
export function FormSheet({
  title,
  form,
  submitLabel,
  submitVariant,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveGuard(form.unsaved);
  return (
    <Sheet
      title={title}
      onClose={() => leave(onClose)}
      footer={
        <Button
          variant={submitVariant}
          label={submitLabel ?? t('common.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {children}
      <FormError error={form.error} />
    </Sheet>
  );
}
