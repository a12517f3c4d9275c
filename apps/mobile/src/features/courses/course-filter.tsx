import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { ChipGroup } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Columns } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { SearchInput } from '@/ui/search-input';

const TYPING_PAUSE_MS = 250;
const LONGEST_SEARCH = 120;
const ALL = 'all';

interface Props {
  search: string | undefined;
  /** The parameter that the chips set. */
  by: 'mode' | 'status';
  chosen: string | undefined;
  options: Option[];
}

/** A search box and chips. Both are kept in the address, so they outlast a reload and Back. */
export function CourseFilter({ search = '', by, chosen = ALL, options }: Props): ReactNode {
  const { t } = useTranslation();
  // Not the router, which would set the search on whichever screen is in front after the pause.
  const navigation = useNavigation<{ setParams: (params: { search?: string }) => void }>();
  // The box shows what is being typed, and after a pause the address again.
  const [draft, setDraft] = useState<string>();
  if (draft === search) setDraft(undefined);

  const apply = useDebouncedCallback(
    (text: string) => navigation.setParams({ search: text || undefined }),
    TYPING_PAUSE_MS,
  );

  function type(typed: string): void {
    const text = typed.slice(0, LONGEST_SEARCH);
    setDraft(text);
    apply(text);
  }

  return (
    <Columns gap="md">
      <SearchInput label={t('courses.list.search')} value={draft ?? search} onChange={type} />
      <ChipGroup
        label={t(`courses.list.${by}`)}
        options={[{ value: ALL, label: t('courses.list.all') }, ...options]}
        value={chosen}
        onChange={(value) => router.setParams({ [by]: value === ALL ? undefined : value })}
      />
    </Columns>
  );
}

export function NoMatches({ by }: Pick<Props, 'by'>): ReactNode {
  const { t } = useTranslation();
  const showAll = (): void => router.setParams({ search: undefined, [by]: undefined });
  return (
    <EmptyState
      icon="search-outline"
      title={t('courses.list.noMatches')}
      action={{ label: t('courses.list.showAll'), onPress: showAll }}
    />
  );
}
