import { useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import type { ApiForm } from '@/platform/forms';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { TextField } from '@/ui/text-field';
import type { Binding } from '@/ui/use-field';

export const blankCredentials = {
  way: 'email',
  email: '',
  password: '',
  phone: '',
  code: '',
} as const;

/** Chooses between an e-mail with a password, and a phone with a code. */
export function WayField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: 'email', label: t('accounts.ways.email') },
    { value: 'phone', label: t('accounts.ways.phone') },
  ];
  return <ChoiceField {...binding} label={t('accounts.ways.label')} options={options} />;
}

/** A change to the account asks for the password, unless there is none. This is its start value. */
export function useCurrentPassword(): { hasPassword: boolean; currentPassword?: string } {
  const { hasPassword } = useMe().account;
  return { hasPassword, currentPassword: hasPassword ? '' : undefined };
}

/** How each of these fields is labelled and typed into, on every form that has it. */
const FIELDS = {
  name: { kind: 'name' },
  email: { kind: 'email' },
  phone: { kind: 'phone', hintKey: 'phoneHint' },
  password: { kind: 'password' },
  currentPassword: { kind: 'password' },
  newPassword: { kind: 'newPassword', hintKey: 'passwordHint' },
  code: { kind: 'oneTimeCode' },
  inviteCode: { autoCapitalize: 'characters', autoCorrect: false, hintKey: 'inviteCodeHint' },
  institutionName: { autoCapitalize: 'words' },
} as const;

interface AccountFieldProps<Values extends FieldValues, Output> {
  form: ApiForm<Values, Output>;
  name: FieldPath<Values>;
  as: keyof typeof FIELDS;
  label?: string;
  hint?: string;
  nullable?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function AccountField<Values extends FieldValues, Output>({
  form,
  as,
  ...rest
}: AccountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { hintKey, ...input } = { hintKey: undefined, ...FIELDS[as] };
  return (
    <TextField
      control={form.control}
      label={t(`accounts.fields.${as}`)}
      hint={hintKey && t(`accounts.fields.${hintKey}`)}
      onSubmit={form.submit}
      {...input}
      {...rest}
    />
  );
}

interface PhoneCodeProps<Values extends FieldValues, Output> {
  form: ApiForm<Values, Output>;
  phone: FieldPath<Values>;
  code: FieldPath<Values>;
}

/** A phone number, the button that texts it a code, and the box for that code. */
export function PhoneCodeFields<Values extends FieldValues, Output>({
  form,
  phone,
  code,
}: PhoneCodeProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();

  const send = useAction(
    async () => {
      form.showError(undefined);
      if (!(await form.trigger(phone))) return;
      const address: string = form.getValues(phone);
      await api.accounts.requestCode({ phone: address });
      setSentTo(address);
      form.setFocus(code);
    },
    { onError: form.showError },
  );

  return (
    <>
      <AccountField form={form} name={phone} as="phone" onSubmit={send.run} />
      <Button
        variant="secondary"
        label={t(sentTo ? 'accounts.code.sendAgain' : 'accounts.code.send')}
        busy={send.busy}
        onPress={send.run}
      />
      <AccountField
        form={form}
        name={code}
        as="code"
        hint={sentTo && t('accounts.code.sentTo', { address: sentTo })}
      />
    </>
  );
}
