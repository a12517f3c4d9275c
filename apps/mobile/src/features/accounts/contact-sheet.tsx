import { contract } from '@lectern/core/contract';
import type { Contact } from '@lectern/core/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { FormError, useApiForm } from '@/platform/forms';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import type { SheetProps } from './account-sheets';
import { AccountField, useCurrentPassword } from './fields';

/** Adds, changes or proves an e-mail address or a phone number, by a code that is sent to it. */
export function ContactSheet({
  kind,
  onClose,
}: SheetProps & { kind: 'email' | 'phone' }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMe();
  const { hasPassword, currentPassword } = useCurrentPassword();
  const [sentTo, setSentTo] = useState<string>();
  const channel: Contact['channel'] = kind === 'email' ? 'email' : 'sms';

  const request = useApiForm({
    schema: contract.accounts.requestContactCode.input,
    defaultValues: { channel, address: member[kind] ?? '', currentPassword },
    submit: (values) => api.accounts.requestContactCode(values).then(() => values.address),
    problemFields: {
      wrong_password: 'currentPassword',
      email_taken: 'address',
      phone_taken: 'address',
    },
    onSuccess: setSentTo,
    refresh: false,
  });

  const proof = useApiForm({
    schema: contract.accounts.proveContact.input.pick({ code: true }),
    defaultValues: { code: '' },
    submit: ({ code }) => api.accounts.proveContact({ channel, address: sentTo ?? '', code }),
    problemFields: { wrong_code: 'code' },
    confirmation: t('accounts.profile.confirmed'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t(`accounts.fields.${kind}`)}
      form={sentTo ? proof : request}
      submitLabel={t(sentTo ? 'accounts.profile.confirm' : 'accounts.code.send')}
      onClose={onClose}
    >
      <Text variant="subtitle">{t('accounts.profile.contactIntro')}</Text>
      <AccountField form={request} name="address" as={kind} />
      {hasPassword && !sentTo && (
        <AccountField form={request} name="currentPassword" as="currentPassword" />
      )}
      {sentTo && (
        <>
          <FormError error={request.error} />
          <Button
            variant="secondary"
            label={t('accounts.code.sendAgain')}
            busy={request.busy}
            onPress={request.submit}
          />
          <AccountField
            form={proof}
            name="code"
            as="code"
            hint={t('accounts.code.sentTo', { address: sentTo })}
            autoFocus
          />
        </>
      )}
    </FormSheet>
  );
}
