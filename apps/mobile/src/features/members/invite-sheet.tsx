import { contract } from '@lectern/core/contract';
import type { Invite } from '@lectern/core/contract/members';
import { roles, type Role } from '@lectern/core/contract/route';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { FormError, useApiForm } from '@/platform/forms';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CodeCard } from './code-card';

interface Props {
  /** Only an admin is offered the choice; a trainer invites participants. */
  suggestedRole: Role;
  onClose: () => void;
}

export function InviteSheet({ suggestedRole, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMe().member.role === 'admin';
  const [invite, setInvite] = useState<Invite>();
  const form = useApiForm({
    schema: contract.members.invite.input,
    defaultValues: { role: isAdmin ? suggestedRole : 'participant' },
    submit: api.members.invite,
    onSuccess: setInvite,
  });
  const role = useWatch({ control: form.control, name: 'role' });

  // One sheet serves both steps, because iOS drops a modal that opens as another closes.
  return (
    <Sheet
      title={t(isAdmin ? 'people.invite.title' : 'people.invite.participantTitle')}
      onClose={onClose}
      footer={
        invite ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button label={t('people.invite.create')} busy={form.busy} onPress={form.submit} />
        )
      }
    >
      {invite ? (
        <CodeCard
          label={t(`people.invite.label.${invite.role}`)}
          code={invite.code}
          detail={t('people.invite.validUntil', { date: format.date(invite.expiresAt) })}
        />
      ) : (
        <>
          <Text tone="muted">{t('people.invite.terms')}</Text>
          {isAdmin && (
            <ChoiceField
              control={form.control}
              name="role"
              label={t('people.invite.role')}
              hint={t(`people.abilities.${role}`)}
              options={roles.map((value) => ({ value, label: t(`navigation.roles.${value}`) }))}
            />
          )}
          <FormError error={form.error} />
        </>
      )}
    </Sheet>
  );
}
