import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/platform/forms';
import { useMe } from '@/platform/sign-in';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { AccountField } from './fields';
import { useJoinForm } from './use-join-form';

/** Where an invite link leads someone who is signed in. Opening it changes nothing. */
export function JoinScreen({ invite }: { invite?: string }): ReactNode {
  const { t } = useTranslation();
  const { member, institution } = useMe();
  const form = useJoinForm(invite ?? '', () => router.replace('/'));

  return (
    <Screen title={t('accounts.invited.title')} back="/" width="narrow">
      <Stack gap="lg">
        <Stack gap="xs">
          <Text variant="strong">{t('storefront.enrol.signedInAs', { name: member.name })}</Text>
          <Text tone="muted">{t('accounts.invited.detail', { name: institution.name })}</Text>
        </Stack>
        <AccountField form={form} name="code" as="inviteCode" />
        <FormError error={form.error} />
        <Button label={t('accounts.institutions.join')} busy={form.busy} onPress={form.submit} />
      </Stack>
    </Screen>
  );
}
