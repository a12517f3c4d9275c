import { useTranslation } from 'react-i18next';
import { hasWaitingFiles } from '@/features/submissions/drafts/files';
import { currentDrafts, needsSending } from '@/features/submissions/drafts/store';
import { hasKeptEdits } from '@/platform/autosave/kept-edits';
import { signOut, useMe } from '@/platform/sign-in';
import { useConfirm } from '@/ui/overlay-provider';

/** Signs out, after a warning if there is work that the server does not have yet. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useConfirm();

  return async () => {
    const hasUnsentWork = currentDrafts().edits.some(needsSending) || hasWaitingFiles();
    const reasons = [
      hasUnsentWork && t('submissions.sync.signOutMessage'),
      (await hasKeptEdits(me)) && t('autosave.lostOnSignOut'),
    ].filter(Boolean);
    const warning = {
      title: t('submissions.sync.signOutTitle'),
      message: reasons.join('\n\n'),
      confirmLabel: t('submissions.sync.signOutAnyway'),
      destructive: true,
    };
    if (reasons.length === 0 || (await confirm(warning))) await signOut();
  };
}
