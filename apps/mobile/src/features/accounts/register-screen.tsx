import { newInstitution } from '@lectern/core/contract/institutions';
import { inviteCode } from '@lectern/core/contract/members';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ColorField } from '@/features/institutions/color-field';
import { LogoField } from '@/features/institutions/logo-field';
import { saveLogo } from '@/features/institutions/save-logo';
import { FormError, useApiForm } from '@/platform/forms';
import type { LocalFile } from '@/platform/uploads';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/overlay-provider';
import { ThemeProvider } from '@/ui/theme-provider';
import { AuthScreen } from './auth-screen';
import { CredentialFields, newPerson, signUpWith } from './credentials';
import { AccountField, blankCredentials } from './fields';
import { blankInstitution } from './new-institution';
import { useCreationOpen } from './use-creation-open';

const destination = z.discriminatedUnion('goal', [
  z.object({ goal: z.literal('create'), institution: newInstitution }),
  z.object({ goal: z.literal('join'), inviteCode }),
]);

const schema = newPerson.and(destination);

export interface TextedCode {
  phone: string;
  code: string;
}

interface Props {
  invite?: string;
  /** A sign-in by phone that found no account carries on here. */
  newNumber?: TextedCode;
  onBack?: () => void;
}

export function RegisterScreen({ invite, newNumber, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [logo, setLogo] = useState<LocalFile | null>(null);

  async function createAccount(values: z.output<typeof schema>): Promise<void> {
    await signUpWith(values);
    // Only a member may upload, so the logo follows the account, while Home is already showing.
    if (logo && values.goal === 'create') {
      await saveLogo(logo).catch(() => toast(t('accounts.register.logoFailed')));
    }
  }

  const defaultValues = {
    ...blankCredentials,
    ...(newNumber && { way: 'phone' as const, ...newNumber }),
    name: '',
    goal: invite ? ('join' as const) : ('create' as const),
    institution: blankInstitution(),
    inviteCode: invite ?? '',
  };
  const form = useApiForm({
    schema,
    defaultValues,
    submit: createAccount,
    problemFields: { email_taken: 'email', wrong_code: 'code', invite_invalid: 'inviteCode' },
  });
  const { control, setValue } = form;
  const [goal, color] = useWatch({
    control,
    name: ['goal', 'institution.primaryColor'],
  });

  const canCreate = useCreationOpen();
  useEffect(() => {
    if (!canCreate) setValue('goal', 'join');
  }, [canCreate, setValue]);

  const toSignIn = (): void => router.dismissTo({ pathname: '/sign-in', params: { code: invite } });

  return (
    <ThemeProvider primaryColor={goal === 'create' ? color : null}>
      <AuthScreen
        title={t('accounts.register.title')}
        subtitle={t(canCreate ? 'accounts.register.subtitle' : 'accounts.register.joinOnly')}
        back={onBack ?? '/sign-in'}
        otherWay={{
          question: t('accounts.register.haveAccount'),
          label: t('accounts.signIn.title'),
          onPress: onBack ?? toSignIn,
        }}
      >
        {newNumber && <Notice message={t('accounts.register.newNumber')} />}
        <Stack gap="lg">
          <AccountField form={form} name="name" as="name" />
          <CredentialFields form={form} password="newPassword" />
        </Stack>
        <Stack gap="lg">
          {canCreate && (
            <ChoiceField
              control={control}
              name="goal"
              label={t('accounts.register.institution')}
              options={[
                { value: 'create', label: t('accounts.register.create') },
                { value: 'join', label: t('accounts.register.join') },
              ]}
            />
          )}
          {goal === 'create' ? (
            <>
              <AccountField form={form} name="institution.name" as="institutionName" />
              <LogoField logo={logo} onChange={setLogo} />
              <ColorField control={control} name="institution.primaryColor" />
            </>
          ) : (
            <AccountField form={form} name="inviteCode" as="inviteCode" />
          )}
        </Stack>
        <FormError error={form.error} />
        <Button label={t('accounts.register.title')} busy={form.busy} onPress={form.submit} />
      </AuthScreen>
    </ThemeProvider>
  );
}
