import { inviteCode } from '@lectern/core/contract/members';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { hasCode } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { lazyCode, LazyView } from '@/platform/lazy-code';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { AuthScreen } from './auth-screen';
import { CredentialFields, knownPerson, signInWith, type Credentials } from './credentials';
import { AccountField, blankCredentials } from './fields';
import { LockedOutDeletion } from './locked-out-deletion';
import type { TextedCode } from './register-screen';
import { openReset } from './reset-email';

const registerCode = lazyCode(() => import('./register-screen'));

const schema = knownPerson.and(
  z.object({ inviteCode: inviteCode.nullable().transform((code) => code ?? undefined) }),
);

export function SignInScreen({ invite }: { invite?: string }): ReactNode {
  const { t } = useTranslation();
  const [asksForInvite, setAsksForInvite] = useState(Boolean(invite));
  const [newNumber, setNewNumber] = useState<TextedCode>();
  const [lockedOut, setLockedOut] = useState<Credentials>();

  const defaultValues = { ...blankCredentials, inviteCode: invite ?? null };
  const form = useApiForm({
    schema,
    defaultValues,
    submit: signInWith,
    problemFields: { wrong_code: 'code', invite_invalid: 'inviteCode' },
    refresh: false,
    onError(error) {
      // With an invite, the refusal is that one institution's, and others may still be open.
      const isLockedOut = hasCode(error, 'deactivated') && !form.getValues('inviteCode');
      setLockedOut(isLockedOut ? knownPerson.safeParse(form.getValues()).data : undefined);
      if (hasCode(error, 'deactivated', 'destination_needed')) setAsksForInvite(true);
      if (hasCode(error, 'sign_up_needed')) {
        setNewNumber({ phone: form.getValues('phone'), code: form.getValues('code') });
      }
    },
  });
  const way = useWatch({ control: form.control, name: 'way' });

  function startOver(): void {
    setLockedOut(undefined);
    setAsksForInvite(false);
    form.showError(undefined);
    form.reset(defaultValues);
  }

  // Shown in place, because a one-time code does not belong in an address.
  if (newNumber) {
    const onBack = (): void => setNewNumber(undefined);
    return (
      <LazyView code={registerCode}>
        {(code) => <code.RegisterScreen invite={invite} newNumber={newNumber} onBack={onBack} />}
      </LazyView>
    );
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
        <CredentialFields form={form} password="password" />
        {asksForInvite && <AccountField form={form} name="inviteCode" as="inviteCode" nullable />}
        <FormError error={form.error} />
        <Button label={t('accounts.signIn.title')} busy={form.busy} onPress={form.submit} />
        {lockedOut && <LockedOutDeletion credentials={lockedOut} onDeleted={startOver} />}
        {way === 'email' && (
          <Button
            variant="link"
            label={t('accounts.signIn.forgot')}
            onPress={() => openReset(form.getValues('email'))}
          />
        )}
        <Button
          variant="link"
          label={t('accounts.signIn.claim')}
          onPress={() => router.push('/claim')}
        />
      </Stack>
    </AuthScreen>
  );
}
