import { useTranslation } from 'react-i18next';
import { signOut } from '@/platform/sign-in';
import { useConfirm } from '@/ui/overlay-provider';
import { hasWaitingFiles } from './files';
import { currentDrafts, needsSending } from './store';

/** Signs out, after a warning if there is work that the server does not have yet. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () => {
    const hasUnsentWork = currentDrafts().edits.some(needsSending) || hasWaitingFiles();
    const warning = {
      title: t('submissions.sync.signOutTitle'),
      message: t('submissions.sync.signOutMessage'),
      confirmLabel: t('submissions.sync.signOutAnyway'),
      destructive: true,
    };
    if (!hasUnsentWork || (await confirm(warning))) await signOut();
  };
}
