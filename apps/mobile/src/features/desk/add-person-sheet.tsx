import { contract } from '@lectern/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, hasCode } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { SwitchField } from '@/ui/switch-field';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function AddPersonSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isTaken, setTaken] = useState(false);
  const form = useApiForm({
    schema: contract.desk.addPerson.input,
    defaultValues: { name: '', email: null, phone: null, group: null },
    submit: (person) => api.desk.addPerson(person),
    confirmation: t('desk.add.done'),
    problemFields: { unproved_member: 'email' },
    onSuccess: onClose,
    onError: (error) => setTaken((was) => was || hasCode(error, 'unproved_member')),
  });
  const field = { control: form.control, onSubmit: form.submit };

  return (
    <FormSheet
      title={t('desk.add.open')}
      form={form}
      submitLabel={t('desk.add.submit')}
      onClose={onClose}
    >
      <Text variant="detail">{t('desk.add.note')}</Text>
      <TextField {...field} name="name" autoCapitalize="words" label={t('desk.add.name')} />
      <TextField {...field} name="email" kind="email" nullable label={t('accounts.fields.email')} />
      {isTaken && (
        <SwitchField
          control={form.control}
          name="listApart"
          label={t('desk.add.listApart')}
          detail={t('desk.add.listApartDetail')}
        />
      )}
      <TextField
        {...field}
        name="phone"
        kind="phone"
        nullable
        label={t('accounts.fields.phone')}
        hint={t('desk.add.phoneHint')}
      />
      <TextField {...field} name="group" nullable label={t('desk.add.group')} />
    </FormSheet>
  );
}
