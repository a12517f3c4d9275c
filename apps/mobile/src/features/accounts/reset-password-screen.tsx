import { contract } from '@lectern/core/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { signIn } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AuthScreen } from './auth-screen';
import { AccountField } from './fields';
import { emailForReset, forgetEmailForReset } from './reset-email';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const request = useApiForm({
    schema: contract.accounts.requestReset.input,
    defaultValues: { email: emailForReset() },
    submit: ({ email }) => api.accounts.requestReset({ email }).then(() => email),
    onSuccess: setSentTo,
  });
  useEffect(() => forgetEmailForReset(), []);

  return (
    <AuthScreen
      title={t('accounts.reset.title')}
      subtitle={t('accounts.reset.subtitle')}
      back="/sign-in"
    >
      <Stack gap="lg">
        <AccountField form={request} name="email" as="email" />
        <FormError error={request.error} />
        <Button
          variant={sentTo ? 'secondary' : 'primary'}
          label={t(sentTo ? 'accounts.code.sendAgain' : 'accounts.code.send')}
          busy={request.busy}
          onPress={request.submit}
        />
        {sentTo && <NewPasswordForm email={sentTo} />}
      </Stack>
    </AuthScreen>
  );
}

function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.accounts.resetPassword.input.omit({ email: true }),
    defaultValues: { code: '', password: '' },
    submit: (values) => signIn(() => api.accounts.resetPassword({ ...values, email })),
    problemFields: { wrong_code: 'code' },
    refresh: false,
  });

  return (
    <>
      <Notice message={t('accounts.reset.sentTo', { address: email })} />
      <AccountField form={form} name="code" as="code" autoFocus />
      <AccountField form={form} name="password" as="newPassword" />
      <FormError error={form.error} />
      <Button label={t('accounts.reset.submit')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
