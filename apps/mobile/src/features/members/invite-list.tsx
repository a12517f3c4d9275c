import type { Invite } from '@lectern/core/contract/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { ActionMenuButton } from '@/ui/action-menu';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { useConfirm } from '@/ui/overlay-provider';
import type { ScreenFrameProps } from '@/ui/screen-frame';
import { Section } from '@/ui/section';
import { JoinCodePanel } from './join-code';
import { useCodeSharing } from './use-code-sharing';

export function InviteList({ frame }: { frame: ScreenFrameProps }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.members.listInvites);
  return (
    <QueryListScreen
      {...frame}
      query={query}
      listHeader={
        <>
          <JoinCodePanel />
          <Section title={t('people.invite.unused')} />
        </>
      }
      renderItem={(invite) => <InviteRow invite={invite} />}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t('people.invite.none')}
          message={t('people.invite.noneMessage')}
        />
      }
    />
  );
}

function InviteRow({ invite: { id, code, role, expiresAt } }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const sharing = useCodeSharing(code);
  const revoke = useAction(api.members.revokeInvite, {
    confirmation: t('people.invite.withdrawn'),
  });

  async function withdraw(): Promise<void> {
    const confirmed = await confirm({
      title: t('people.invite.withdrawTitle', { code }),
      message: t('people.invite.withdrawMessage'),
      confirmLabel: t('people.invite.withdraw'),
      destructive: true,
    });
    if (confirmed) await revoke.run({ id });
  }

  return (
    <ListRow
      icon="ticket-outline"
      title={code}
      detail={t('people.invite.row', {
        role: t(`navigation.roles.${role}`),
        date: format.date(expiresAt),
      })}
      trailing={
        <ActionMenuButton
          plain
          label={t('people.invite.manage', { code })}
          title={code}
          actions={[
            ...sharing,
            {
              icon: 'trash-outline',
              label: t('people.invite.withdraw'),
              destructive: true,
              disabled: !isOnline,
              onPress: () => void withdraw(),
            },
          ]}
        />
      }
    />
  );
}
