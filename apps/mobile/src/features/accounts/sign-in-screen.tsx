import { contract } from '@lectern/core/contract';
import { inviteCode } from '@lectern/core/contract/members';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api, hasCode } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { signIn } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { AuthScreen } from './auth-screen';
import { AccountField, blankCredentials, PhoneCodeFields, WayField } from './fields';
import { RegisterScreen, type TextedCode } from './register-screen';

const { login, verifyCode } = contract.accounts;

const schema = z
  .discriminatedUnion('way', [
    login.input.pick({ email: true, password: true }).extend({ way: z.literal('email') }),
    verifyCode.input.pick({ phone: true, code: true }).extend({ way: z.literal('phone') }),
  ])
  .and(z.object({ inviteCode: inviteCode.nullable().transform((code) => code ?? undefined) }));

function send(values: z.output<typeof schema>): Promise<void> {
  return signIn(() =>
    values.way === 'email' ? api.accounts.login(values) : api.accounts.verifyCode(values),
  );
}

export function SignInScreen({ invite }: { invite?: string }): ReactNode {
  const { t } = useTranslation();
  const [asksForInvite, setAsksForInvite] = useState(Boolean(invite));
  const [newNumber, setNewNumber] = useState<TextedCode>();

  const defaultValues = { ...blankCredentials, inviteCode: invite ?? null };
  const form = useApiForm({
    schema,
    defaultValues,
    submit: send,
    problemFields: { wrong_code: 'code', invite_invalid: 'inviteCode' },
    refresh: false,
    onError(error) {
      if (hasCode(error, 'deactivated', 'destination_needed')) setAsksForInvite(true);
      if (hasCode(error, 'sign_up_needed')) {
        setNewNumber({ phone: form.getValues('phone'), code: form.getValues('code') });
      }
    },
  });
  const way = useWatch({ control: form.control, name: 'way' });

  // Shown in place, because a one-time code does not belong in an address.
  if (newNumber) {
    const onBack = (): void => setNewNumber(undefined);
    return <RegisterScreen invite={invite} newNumber={newNumber} onBack={onBack} />;
  }

  return (
    <AuthScreen
      title={t('accounts.signIn.title')}
      subtitle={t('accounts.signIn.subtitle')}
      otherWay={{
        question: t('accounts.signIn.newHere'),
        label: t('accounts.register.title'),
        onPress: () => router.push({ pathname: '/register', params: { code: invite } }),
      }}
    >
      <Stack gap="lg">
        <WayField control={form.control} name="way" />
        {way === 'email' ? (
          <>
            <AccountField form={form} name="email" as="email" />
            <AccountField form={form} name="password" as="password" />
          </>
        ) : (
          <PhoneCodeFields form={form} phone="phone" code="code" />
        )}
        {asksForInvite && <AccountField form={form} name="inviteCode" as="inviteCode" nullable />}
        <FormError error={form.error} />
        <Button label={t('accounts.signIn.title')} busy={form.busy} onPress={form.submit} />
        {way === 'email' && (
          <Button
            variant="link"
            label={t('accounts.signIn.forgot')}
            onPress={() => router.push('/reset-password')}
          />
        )}
      </Stack>
    </AuthScreen>
  );
}
