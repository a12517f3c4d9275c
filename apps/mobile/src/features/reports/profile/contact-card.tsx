import { contract } from '@lectern/core/contract';
import { matchesSearch } from '@lectern/core/rules/search';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { useApiQuery } from '@/platform/queries';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChipGroup } from '@/ui/chip';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { Profile } from './profile';

const SUGGESTED_GROUPS = 12;

export function ContactCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const { name, email, phone, group } = profile;
  const open = useAction((address: string) => Linking.openURL(address), { refresh: false });
  return (
    <Card>
      <Inline gap="lg">
        <Avatar name={name} size={56} />
        <Stack grow gap="xs">
          <Text variant="label">{t('participant.group.label')}</Text>
          <Text variant="cardTitle" tone={group ? 'default' : 'muted'}>
            {group ?? t('participant.group.none')}
          </Text>
        </Stack>
        <Button
          variant="link"
          label={t('common.edit')}
          accessibilityLabel={t('participant.group.change')}
          onPress={() => setEditing(true)}
        />
      </Inline>
      {email && (
        <ListRow
          inner
          icon="mail-outline"
          title={email}
          onPress={() => void open.run(mailto(email))}
        />
      )}
      {phone && (
        <ListRow
          inner
          icon="call-outline"
          title={phone}
          onPress={() => void open.run(`tel:${phone}`)}
        />
      )}
      {isEditing && <GroupSheet profile={profile} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function mailto(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

function GroupSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: inUse } = useApiQuery(api.members.groups);
  const form = useApiForm({
    schema: contract.members.setGroup.input,
    defaultValues: { group: profile.group },
    submit: ({ group }) => api.members.setGroup({ id: profile.memberId, group }),
    onSuccess: onClose,
  });
  const typed = useWatch({ control: form.control, name: 'group' }) ?? '';
  const search = typed === profile.group ? '' : typed;
  const suggestions = (inUse?.items ?? [])
    .filter(({ name }) => matchesSearch(name, search))
    .slice(0, SUGGESTED_GROUPS);

  return (
    <FormSheet title={t('participant.group.change')} form={form} onClose={onClose}>
      <TextField
        nullable
        control={form.control}
        name="group"
        label={t('participant.group.label')}
        hint={t('participant.group.hint')}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('participant.group.inUse')}
          options={suggestions.map(({ name }) => ({ value: name, label: name }))}
          value={typed}
          onChange={(name) => form.setValue('group', name, { shouldDirty: true })}
        />
      )}
    </FormSheet>
  );
}
