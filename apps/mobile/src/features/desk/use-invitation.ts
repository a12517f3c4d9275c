import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useConfirm, useToast } from '@/ui/overlay-provider';

/** Gives a function that asks first, and then invites listed people to claim their places. */
export function useInvitation(): (memberIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const invite = useAction(api.desk.invite, {
    onSuccess: ({ invited }) => toast(t('desk.invitation.done', { count: invited })),
  });

  return async (memberIds) => {
    const question = {
      title: t('desk.invitation.title'),
      message: t('desk.invitation.message'),
      confirmLabel: t('desk.invitation.send'),
    };
    if (await confirm(question)) await invite.run({ memberIds });
  };
}
