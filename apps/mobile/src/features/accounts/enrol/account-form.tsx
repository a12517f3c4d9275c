import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { hasCode } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { Button } from '@/ui/button';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { CredentialFields, knownPerson, newPerson, signInWith, signUpWith } from '../credentials';
import { AccountField, blankCredentials } from '../fields';
import { openReset } from '../reset-email';

/** The name is out of sight then, and is not checked. */
const returningPerson = knownPerson.and(z.object({ name: z.string() }));

interface Props {
  coursePage: string;
  submitLabel: string;
  onSignedIn: () => void;
}

/** One form for signing up and signing in, so that turning to the other loses nothing typed. */
export function AccountForm({ coursePage, submitLabel, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const [isNew, setIsNew] = useState(true);
  const [isNewNumber, setIsNewNumber] = useState(false);

  const defaultValues = { ...blankCredentials, name: '' };
  const form = useApiForm({
    schema: isNew ? newPerson : returningPerson,
    defaultValues,
    submit: ({ name, ...credentials }: z.output<typeof newPerson>) =>
      isNew
        ? signUpWith({ ...credentials, name, coursePage })
        : signInWith({ ...credentials, coursePage }),
    problemFields: { email_taken: 'email', wrong_code: 'code' },
    refresh: false,
    onSuccess: onSignedIn,
    onError(error) {
      if (!hasCode(error, 'sign_up_needed')) return;
      turn();
      setIsNewNumber(true);
    },
  });

  function turn(): void {
    form.clearErrors();
    form.showError(undefined);
    setIsNewNumber(false);
    setIsNew(!isNew);
  }

  const resetPassword = (): void => openReset(form.getValues('email'), `/enrol/${coursePage}`);

  return (
    <Stack gap="lg">
      <Text variant="section" level={2}>
        {t(isNew ? 'storefront.enrol.signUp' : 'storefront.enrol.signIn')}
      </Text>
      {isNewNumber && <Notice message={t('accounts.register.newNumber')} />}
      {isNew && <AccountField form={form} name="name" as="name" />}
      <CredentialFields form={form} password={isNew ? 'newPassword' : 'password'} />
      <FormError error={form.error} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      {!isNew && (
        <Button variant="link" label={t('accounts.signIn.forgot')} onPress={resetPassword} />
      )}
      <Inline gap="xs" justify="center" wrap>
        <Text variant="subtitle">
          {t(isNew ? 'accounts.register.haveAccount' : 'accounts.signIn.newHere')}
        </Text>
        <Button
          variant="link"
          label={t(isNew ? 'accounts.signIn.title' : 'accounts.register.title')}
          onPress={turn}
        />
      </Inline>
    </Stack>
  );
}
