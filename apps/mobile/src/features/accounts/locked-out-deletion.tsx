import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetDrafts } from '@/features/submissions/drafts/forget';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { reportCrash } from '@/platform/crash-reports';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/overlay-provider';
import type { Credentials } from './credentials';

async function deleteWith(credentials: Credentials): Promise<void> {
  const { memberIds } =
    credentials.way === 'email'
      ? await api.accounts.deleteByPassword(credentials)
      : await api.accounts.deleteByCode(credentials);
  await forgetDrafts(memberIds).catch(reportCrash);
}

interface Props {
  credentials: Credentials;
  onDeleted: () => void;
}

/** For someone deactivated everywhere, who cannot reach their profile to delete the account. */
export function LockedOutDeletion({ credentials, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useAction(deleteWith, {
    confirmation: t('accounts.deletion.done'),
    onSuccess: onDeleted,
    refresh: false,
  });

  async function ask(): Promise<void> {
    const isSure = await confirm({
      title: t('accounts.deletion.title'),
      message: t('accounts.deletion.message'),
      confirmLabel: t('accounts.deletion.submit'),
      destructive: true,
    });
    if (isSure) await deletion.run(credentials);
  }

  return (
    <Button
      variant="danger"
      label={t('accounts.deletion.open')}
      busy={deletion.busy}
      onPress={() => void ask()}
    />
  );
}
