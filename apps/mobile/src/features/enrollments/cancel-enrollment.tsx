import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { IconButton } from '@/ui/icon-button';
import { useConfirm } from '@/ui/overlay-provider';

export function CancelEnrollment({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancel = useAction(api.desk.cancel, { confirmation: t('desk.cancel.done') });

  async function ask(): Promise<void> {
    const question = {
      title: t('desk.cancel.title', { name }),
      message: t('desk.cancel.message'),
      confirmLabel: t('desk.cancel.label'),
      cancelLabel: t('desk.cancel.keep'),
      destructive: true,
    };
    if (await confirm(question)) await cancel.run({ id });
  }

  return (
    <IconButton
      plain
      icon="person-remove-outline"
      label={t('desk.cancel.labelFor', { name })}
      onPress={() => void ask()}
    />
  );
}
