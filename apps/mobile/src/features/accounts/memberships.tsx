import { contract } from '@lectern/core/contract';
import type { Me, SignedIn } from '@lectern/core/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '@/features/institutions/color-field';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { signIn, useMe } from '@/platform/sign-in';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import type { SheetProps } from './account-sheets';
import { AccountField } from './fields';
import { blankInstitution } from './new-institution';
import { useCreationOpen } from './use-creation-open';
import { useJoinForm } from './use-join-form';

async function moveTo(call: () => Promise<SignedIn>): Promise<void> {
  await signIn(call);
  router.navigate('/');
}

export function Memberships(): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useMe();
  const canCreate = useCreationOpen();
  const [sheet, setSheet] = useState<'join' | 'create'>();
  const close = (): void => setSheet(undefined);

  return (
    <Section title={t('accounts.institutions.title')}>
      {memberships.map((membership) => (
        <MembershipRow key={membership.memberId} {...membership} />
      ))}
      <ListRow
        icon="enter-outline"
        title={t('accounts.institutions.joinAnother')}
        onPress={() => setSheet('join')}
      />
      {canCreate && (
        <ListRow
          icon="add-circle-outline"
          title={t('accounts.institutions.createAnother')}
          onPress={() => setSheet('create')}
        />
      )}
      {sheet === 'join' && <JoinSheet onClose={close} />}
      {sheet === 'create' && <CreateSheet onClose={close} />}
    </Section>
  );
}

function MembershipRow({ memberId, institutionName, role }: Me['memberships'][number]): ReactNode {
  const { t } = useTranslation();
  const isCurrent = useMe().member.id === memberId;
  const change = useAction(() => moveTo(() => api.accounts.switchInstitution({ memberId })));

  return (
    <ListRow
      icon="school-outline"
      title={institutionName}
      detail={t(`navigation.roles.${role}`)}
      badge={isCurrent && <Badge tone="good" label={t('accounts.institutions.current')} />}
      trailing={
        !isCurrent && (
          <Button
            compact
            variant="secondary"
            label={t('accounts.institutions.switch')}
            accessibilityLabel={t('accounts.institutions.switchTo', { name: institutionName })}
            busy={change.busy}
            onPress={change.run}
          />
        )
      }
    />
  );
}

function JoinSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useJoinForm('', () => {
    onClose();
    router.navigate('/');
  });
  return (
    <FormSheet
      title={t('accounts.institutions.joinAnother')}
      form={form}
      submitLabel={t('accounts.institutions.join')}
      onClose={onClose}
    >
      <AccountField form={form} name="code" as="inviteCode" />
    </FormSheet>
  );
}

function CreateSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.accounts.foundInstitution.input,
    defaultValues: blankInstitution(),
    submit: (values) => moveTo(() => api.accounts.foundInstitution(values)),
  });
  return (
    <FormSheet
      title={t('accounts.institutions.createAnother')}
      form={form}
      submitLabel={t('accounts.institutions.create')}
      onClose={onClose}
    >
      <AccountField form={form} name="name" as="institutionName" />
      <ColorField control={form.control} name="primaryColor" />
    </FormSheet>
  );
}
