import { contract } from '@lectern/core/contract';
import type { SavedRubric } from '@lectern/core/contract/library';
import type { Rubric } from '@lectern/core/contract/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { FormSheet } from '@/platform/form-sheet';
import { useApiForm } from '@/platform/forms';
import { usePagedQuery } from '@/platform/queries';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { useConfirm } from '@/ui/overlay-provider';
import { SearchInput } from '@/ui/search-input';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { SearchResults, useSearch } from './search-results';

interface PickerProps {
  onPick: (criteria: Rubric) => void;
  onClose: () => void;
}

export function RubricPicker({ onPick, onClose }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const { input, request } = useSearch();
  const query = usePagedQuery(api.library.rubrics, request);

  function pick({ criteria }: SavedRubric): void {
    onPick(criteria);
    onClose();
  }

  return (
    <Sheet
      title={t('library.rubrics.title')}
      subtitle={t('library.rubrics.subtitle')}
      toolbar={<SearchInput label={t('library.rubrics.search')} {...input} />}
      onClose={onClose}
    >
      <SearchResults
        query={query}
        search={request.search}
        empty={
          <EmptyState
            icon="grid-outline"
            title={t('library.rubrics.emptyTitle')}
            message={t('library.rubrics.emptyMessage')}
          />
        }
      >
        {(items) => items.map((item) => <RubricRow key={item.id} rubric={item} onPick={pick} />)}
      </SearchResults>
    </Sheet>
  );
}

function RubricRow(props: {
  rubric: SavedRubric;
  onPick: (rubric: SavedRubric) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, title, criteria, canDelete } = props.rubric;
  const confirm = useConfirm();
  const remove = useAction(api.library.removeRubric, {
    confirmation: t('library.rubrics.deleted'),
  });

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t('library.rubrics.deleteTitle', { title }),
      message: t('library.rubrics.deleteMessage'),
      confirmLabel: t('library.rubrics.deleteLabel'),
      destructive: true,
    });
    if (agreed) await remove.run({ id });
  }

  return (
    <ListRow
      title={title}
      detail={joinDetails(...criteria.map((criterion) => criterion.title))}
      disabled={remove.busy}
      onPress={() => props.onPick(props.rubric)}
      trailing={
        canDelete && (
          <IconButton
            plain
            icon="trash-outline"
            label={t('library.rubrics.delete', { title })}
            onPress={() => void askToDelete()}
          />
        )
      }
    />
  );
}

const naming = contract.library.saveRubric.input.pick({ title: true });

export function SaveRubricSheet(props: { criteria: Rubric; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { criteria, onClose } = props;
  const form = useApiForm({
    schema: naming,
    defaultValues: { title: '' },
    submit: ({ title }) => api.library.saveRubric({ title, criteria }),
    problemFields: { rubric_name_taken: 'title' },
    confirmation: t('library.rubrics.saved'),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={t('library.rubrics.save')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="title"
        label={t('library.rubrics.name')}
        hint={t('library.rubrics.nameHint')}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
