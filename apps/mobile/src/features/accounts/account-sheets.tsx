import { contract } from '@lectern/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetDrafts } from '@/features/submissions/drafts/forget';
import { api } from '@/platform/api';
import { reportCrash } from '@/platform/crash-reports';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { signOut, useMe } from '@/platform/sign-in';
import { Text } from '@/ui/text';
import { AccountField, useCurrentPassword } from './fields';

export interface SheetProps {
  onClose: () => void;
}

export function NameSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.accounts.updateProfile.input,
    defaultValues: { name: useMe().member.name },
    submit: api.accounts.updateProfile,
    confirmation: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={t('accounts.profile.name')} form={form} onClose={onClose}>
      <AccountField form={form} name="name" as="name" />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasPassword, currentPassword } = useCurrentPassword();
  const form = useApiForm({
    schema: contract.accounts.changePassword.input,
    defaultValues: { currentPassword, password: '' },
    submit: api.accounts.changePassword,
    problemFields: { wrong_password: 'currentPassword' },
    confirmation: t('accounts.profile.passwordSaved'),
    onSuccess: onClose,
  });
  const title = t(hasPassword ? 'accounts.profile.changePassword' : 'accounts.profile.setPassword');
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {hasPassword && <AccountField form={form} name="currentPassword" as="currentPassword" />}
      <AccountField form={form} name="password" as="newPassword" />
    </FormSheet>
  );
}

export function DeleteAccountSheet({ onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasPassword, currentPassword } = useCurrentPassword();
  const memberIds = useMe().memberships.map(({ memberId }) => memberId);
  const form = useApiForm({
    schema: contract.accounts.deleteAccount.input,
    defaultValues: { currentPassword },
    async submit(values) {
      await api.accounts.deleteAccount(values);
      await signOut();
      await forgetDrafts(memberIds).catch(reportCrash);
    },
    problemFields: { wrong_password: 'currentPassword' },
    confirmation: t('accounts.deletion.done'),
    refresh: false,
  });
  return (
    <FormSheet
      title={t('accounts.deletion.title')}
      form={{ ...form, unsaved: false }}
      submitLabel={t('accounts.deletion.submit')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text tone="muted">{t('accounts.deletion.message')}</Text>
      {hasPassword && <AccountField form={form} name="currentPassword" as="currentPassword" />}
    </FormSheet>
  );
}
