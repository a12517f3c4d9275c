import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { useTypedSearch } from '@/platform/use-typed-search';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

interface Search {
  input: { value: string; onChange: (typed: string) => void };
  request: { search: string; limit: number };
}

export function useSearch(): Search {
  const { input, search } = useTypedSearch();
  return { input, request: { search, limit: 50 } };
}

interface Props<Item> {
  query: PagedQuery<Item>;
  search: string;
  /** Shown when there is nothing, even without a search. */
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function SearchResults<Item>({ query, search, empty, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const noMatches = <Text tone="muted">{t('common.noMatches', { query: search })}</Text>;
  const nothing = search ? noMatches : empty;
  return (
    <>
      <QueryView query={query}>{(items) => (items.length ? children(items) : nothing)}</QueryView>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('library.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
