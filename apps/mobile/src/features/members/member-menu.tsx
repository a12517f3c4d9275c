import type { Member } from '@lectern/core/contract/members';
import { roles, type Role } from '@lectern/core/contract/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { useMe } from '@/platform/sign-in';
import { ActionMenuButton, type MenuAction } from '@/ui/action-menu';
import type { Question } from '@/ui/confirm-dialog';
import type { IconName } from '@/ui/icon';
import { useConfirm } from '@/ui/overlay-provider';
import { useDeskActions } from './use-desk-actions';

const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-checkmark-outline',
  trainer: 'easel-outline',
  participant: 'school-outline',
};

interface Props {
  member: Member;
  onRefused: (error: unknown) => void;
}

/** What an admin can do to a member. Each change asks first. */
export function MemberMenu({ member, onRefused }: Props): ReactNode {
  const { id, name, role, active } = member;
  const desk = useDeskActions(member);
  const { t } = useTranslation();
  const confirm = useConfirm();
  const disabled = !useIsOnline();
  const isMe = useMe().member.id === id;
  const update = useAction(api.members.update, {
    confirmation: t('common.saved'),
    onError: onRefused,
  });

  async function change(to: { role: Role } | { active: boolean }, ask: Question): Promise<void> {
    const message = isMe ? t('people.ownChange') : ask.message;
    if (await confirm({ ...ask, message })) await update.run({ id, ...to });
  }

  function roleAction(next: Role): MenuAction {
    const label = t(`people.make.${next}`);
    const detail = t(`people.abilities.${next}`);
    const title = t(`people.makeTitle.${next}`, { name });
    const question = { title, message: detail, confirmLabel: label };
    const onPress = (): void => void change({ role: next }, question);
    return { icon: ROLE_ICONS[next], label, detail, disabled, onPress };
  }

  function accessAction(): MenuAction {
    const verb = active ? 'deactivate' : 'reactivate';
    const question = {
      title: t(`people.${verb}Title`, { name }),
      message: t(`people.${verb}Message`),
      confirmLabel: t(`people.${verb}`),
      destructive: active,
    };
    return {
      icon: active ? 'person-remove-outline' : 'person-add-outline',
      label: question.confirmLabel,
      destructive: active,
      disabled,
      onPress: () => void change({ active: !active }, question),
    };
  }

  const otherRoles = active ? roles.filter((each) => each !== role) : [];
  return (
    <>
      <ActionMenuButton
        plain
        label={t('people.manage', { name })}
        title={name}
        actions={[...desk.actions, ...otherRoles.map(roleAction), accessAction()]}
      />
      {desk.sheets}
    </>
  );
}
