import { contract } from '@lectern/core/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useFormat } from '@/platform/format';
import { useApiForm } from '@/platform/forms';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { useConfirm } from '@/ui/overlay-provider';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function Notes({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [isWriting, setWriting] = useState(false);
  const query = useApiQuery(api.members.notes, { id: memberId });
  const remove = useAction(api.members.removeNote);

  async function askToRemove(id: string): Promise<void> {
    const question = {
      title: t('participant.notes.deleteTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id });
  }

  return (
    <Section
      title={t('participant.notes.title')}
      detail={t('participant.notes.who')}
      action={{ icon: 'add', label: t('participant.notes.add'), onPress: () => setWriting(true) }}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text variant="subtitle">{t('participant.notes.none')}</Text>
            </Card>
          ) : (
            items.map(({ id, text, authorName, createdAt }) => (
              <Card key={id}>
                <Inline align="flex-start">
                  <Stack grow gap="xs">
                    <Text selectable>{text}</Text>
                    <Text variant="detail">{`${authorName} · ${format.date(createdAt)}`}</Text>
                  </Stack>
                  <IconButton
                    plain
                    icon="trash-outline"
                    tone="muted"
                    label={t('participant.notes.delete', { date: format.dateTime(createdAt) })}
                    onPress={() => void askToRemove(id)}
                  />
                </Inline>
              </Card>
            ))
          )
        }
      </QueryView>
      {isWriting && <NoteSheet memberId={memberId} onClose={() => setWriting(false)} />}
    </Section>
  );
}

function NoteSheet({ memberId, onClose }: { memberId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: contract.members.addNote.input,
    defaultValues: { text: '' },
    submit: ({ text }) => api.members.addNote({ id: memberId, text }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={t('participant.notes.add')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('participant.notes.label')}
        hint={t('participant.notes.who')}
      />
    </FormSheet>
  );
}
