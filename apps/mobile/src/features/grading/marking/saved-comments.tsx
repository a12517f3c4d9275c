import { contract } from '@lectern/core/contract';
import type { SavedComment } from '@lectern/core/contract/grading';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useToast } from '@/ui/overlay-provider';
import { Sheet } from '@/ui/sheet';
import { ChipStrip } from '../chip-strip';

/** They are read once in a round of grading, not for each hand-in. */
const FRESH_MS = 10 * 60_000;
const MOST_CHIPS = 8;
const CHIP_LETTERS = 28;

function shortened(body: string): string {
  const letters = [...body.replace(/\s+/g, ' ')];
  return letters.slice(0, CHIP_LETTERS).join('') + (letters.length > CHIP_LETTERS ? '…' : '');
}

interface Props {
  feedback: string;
  disabled: boolean;
  onChange: (feedback: string) => void;
}

/** My saved comments, as chips that add to the feedback. */
export function SavedComments({ feedback, disabled, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [showsAll, setShowsAll] = useState(false);
  const query = useApiQuery(api.grading.savedComments, undefined, { staleTime: FRESH_MS });
  const comments = query.data?.items ?? [];

  const save = useAction(api.grading.saveComment, {
    confirmation: t('grading.saved.confirmation'),
    refresh: false,
    onSuccess: () => void query.refetch(),
  });
  const remove = useAction(deleteWithUndo, {
    refresh: false,
    onSuccess: () => void query.refetch(),
  });

  async function deleteWithUndo({ id, body }: SavedComment): Promise<void> {
    await api.grading.deleteSavedComment({ id });
    const action = { label: t('common.undo'), onPress: () => void save.run({ body }) };
    toast(t('grading.saved.deleted'), { action });
  }

  const insert = (body: string): void => onChange(`${feedback.trimEnd()} ${body}`.trimStart());
  const typed = contract.grading.saveComment.input.safeParse({ body: feedback }).data;
  const isNew = typed && !comments.some(({ body }) => body === typed.body);
  if (comments.length === 0 && !isNew && !showsAll) return null;

  return (
    <ChipStrip>
      {comments.slice(0, MOST_CHIPS).map(({ id, body }) => (
        <Chip
          key={id}
          label={shortened(body)}
          accessibilityLabel={t('grading.saved.insert', { body })}
          disabled={disabled}
          onPress={() => insert(body)}
        />
      ))}
      {isNew && (
        <Chip
          icon="bookmark-outline"
          label={t('grading.saved.save')}
          disabled={save.busy}
          onPress={() => void save.run(typed)}
        />
      )}
      {comments.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('grading.saved.manage')}
          disabled={disabled}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && (
        <Sheet title={t('grading.saved.title')} onClose={() => setShowsAll(false)}>
          {comments.length === 0 && (
            <EmptyState
              icon="bookmark-outline"
              title={t('grading.saved.empty')}
              message={t('grading.saved.emptyMessage')}
            />
          )}
          <Stack gap="sm">
            {comments.map((comment) => (
              <ListRow
                key={comment.id}
                title={comment.body}
                trailing={
                  <IconButton
                    plain
                    icon="trash-outline"
                    label={t('grading.saved.delete', { body: comment.body })}
                    onPress={() => void remove.run(comment)}
                  />
                }
                onPress={() => {
                  insert(comment.body);
                  setShowsAll(false);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </ChipStrip>
  );
}
