import { contract } from '@lectern/core/contract';
import type { Destination } from '@lectern/core/contract/accounts';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { api } from '@/platform/api';
import type { ApiForm } from '@/platform/forms';
import { signIn } from '@/platform/sign-in';
import { AccountField, PhoneCodeFields, WayField } from './fields';

const { login, register, verifyCode } = contract.accounts;

const byEmail = { way: z.literal('email') };
const byPhone = verifyCode.input
  .pick({ phone: true, code: true })
  .extend({ way: z.literal('phone') });

export const knownPerson = z.discriminatedUnion('way', [
  login.input.pick({ email: true, password: true }).extend(byEmail),
  byPhone,
]);
export type Credentials = z.output<typeof knownPerson>;

export const newPerson = register.input
  .pick({ name: true })
  .and(
    z.discriminatedUnion('way', [
      register.input.pick({ email: true, password: true }).extend(byEmail),
      byPhone,
    ]),
  );

export function signInWith(values: Credentials & Destination): Promise<void> {
  return signIn(() =>
    values.way === 'email' ? api.accounts.login(values) : api.accounts.verifyCode(values),
  );
}

export function signUpWith(values: z.output<typeof newPerson> & Destination): Promise<void> {
  return signIn(() =>
    values.way === 'email' ? api.accounts.register(values) : api.accounts.verifyCode(values),
  );
}

interface Props<Values extends FieldValues, Output> {
  /** A form whose values start from `blankCredentials`. */
  form: ApiForm<Values, Output>;
  password: 'password' | 'newPassword';
}

/** An e-mail with a password, or a phone with a code. */
export function CredentialFields<Values extends FieldValues, Output>({
  form,
  password,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const field = (name: 'way' | 'email' | 'password' | 'phone' | 'code'): FieldPath<Values> =>
    name as FieldPath<Values>;
  const way: unknown = useWatch({ control: form.control, name: field('way') });

  return (
    <>
      <WayField control={form.control} name={field('way')} />
      {way === 'email' ? (
        <>
          <AccountField form={form} name={field('email')} as="email" />
          <AccountField
            form={form}
            name={field('password')}
            as={password}
            label={t('accounts.fields.password')}
          />
        </>
      ) : (
        <PhoneCodeFields form={form} phone={field('phone')} code={field('code')} />
      )}
    </>
  );
}
