import type { ReplyOf } from '@lectern/core/client';
import { contract, type Contract } from '@lectern/core/contract';
import type { Contact } from '@lectern/core/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { FormError, useApiForm } from '@/platform/forms';
import { signIn } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { ChoiceField } from '@/ui/choice-field';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { AuthScreen } from './auth-screen';
import { AccountField } from './fields';
import { openReset } from './reset-email';

type Places = ReplyOf<Contract['accounts']['findPlaces']>;
type Proof = Contact & { code: string };

/** For someone whom staff have listed: prove the address, see the place, and accept it. */
export function ClaimScreen(): ReactNode {
  const { t } = useTranslation();
  const [sent, setSent] = useState<{ contact: Contact; count: number }>();
  const request = useApiForm({
    schema: contract.accounts.requestClaimCode.input,
    defaultValues: { channel: 'email', address: '' },
    submit: (contact) => api.accounts.requestClaimCode(contact).then(() => contact),
    onSuccess: (contact) => setSent({ contact, count: (sent?.count ?? 0) + 1 }),
  });
  const channel = useWatch({ control: request.control, name: 'channel' });

  return (
    <AuthScreen
      title={t('desk.claim.title')}
      subtitle={t('desk.claim.subtitle')}
      back="/sign-in"
      otherWay={{
        question: t('desk.claim.haveCode'),
        label: t('desk.claim.useCode'),
        onPress: () => router.push('/register'),
      }}
    >
      <Stack gap="lg">
        <ChoiceField
          control={request.control}
          name="channel"
          label={t('accounts.ways.label')}
          options={[
            { value: 'email', label: t('accounts.ways.email') },
            { value: 'sms', label: t('accounts.ways.phone') },
          ]}
        />
        <AccountField form={request} name="address" as={channel === 'sms' ? 'phone' : 'email'} />
        <FormError error={request.error} />
        <Button
          variant={sent ? 'secondary' : 'primary'}
          label={t(sent ? 'accounts.code.sendAgain' : 'accounts.code.send')}
          busy={request.busy}
          onPress={request.submit}
        />
        {sent && <ProofForm key={sent.count} contact={sent.contact} />}
      </Stack>
    </AuthScreen>
  );
}

function ProofForm({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const [found, setFound] = useState<{ proof: Proof; places: Places }>();
  const form = useApiForm({
    schema: contract.accounts.findPlaces.input,
    defaultValues: { ...contact, code: '' },
    submit: async (proof) => ({ proof, places: await api.accounts.findPlaces(proof) }),
    problemFields: { wrong_code: 'code' },
    onSuccess: setFound,
  });

  if (found) return <AcceptForm {...found} />;
  return (
    <>
      <Notice message={t('desk.claim.sentTo', { address: contact.address })} />
      <AccountField form={form} name="code" as="code" autoFocus />
      <FormError error={form.error} />
      <Button label={t('desk.claim.find')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function AcceptForm({ proof, places }: { proof: Proof; places: Places }): ReactNode {
  const { t } = useTranslation();
  const { items, hasPassword } = places;
  const isByEmail = proof.channel === 'email';
  const form = useApiForm({
    schema: contract.accounts.acceptPlace.input,
    defaultValues: { ...proof, memberId: items[0]?.memberId, password: isByEmail ? '' : undefined },
    submit: (values) => signIn(() => api.accounts.acceptPlace(values)),
    problemFields: { wrong_password: 'password' },
    refresh: false,
  });

  if (items.length === 0) return <Notice tone="warning" message={t('desk.claim.gone')} />;
  return (
    <>
      <ChoiceField
        control={form.control}
        name="memberId"
        variant="chips"
        label={t('desk.claim.place')}
        options={items.map((place) => ({
          value: place.memberId,
          label: t('desk.claim.placeOf', place),
        }))}
      />
      {isByEmail && !hasPassword && <AccountField form={form} name="password" as="newPassword" />}
      {hasPassword && (
        <AccountField form={form} name="password" as="password" hint={t('desk.claim.hasAccount')} />
      )}
      <FormError error={form.error} />
      <Button label={t('desk.claim.accept')} busy={form.busy} onPress={form.submit} />
      {hasPassword && (
        <Button
          variant="link"
          label={t('accounts.signIn.forgot')}
          onPress={() => openReset(isByEmail ? proof.address : '')}
        />
      )}
    </>
  );
}
