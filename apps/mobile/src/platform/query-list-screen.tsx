import type { ComponentProps, ReactNode } from 'react';
import { ListScreen } from '@/ui/list-screen';
import { isOnline } from './network';
import type { PagedQuery } from './queries';
import { dataToShow, QueryView } from './query-view';

type ListProps<Item> = Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'items' | 'keyOf' | 'onEndReached' | 'loadingMore' | 'onRefresh'
> & { query: PagedQuery<Item> };

/** A `ListScreen` over `usePagedQuery`. `empty` shows once the list is known to be empty. */
export function QueryListScreen<Item extends { id: string }>({
  query,
  empty,
  ...list
}: ListProps<Item>): ReactNode {
  // The last filter's rows bridge a short wait. Offline they would pass for this filter's.
  const shown = query.isPlaceholderData && query.isPaused ? { ...query, data: undefined } : query;

  function loadMore(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ListScreen
      {...list}
      items={dataToShow(shown)}
      keyOf={(item) => item.id}
      empty={<QueryView query={shown}>{() => empty}</QueryView>}
      onEndReached={loadMore}
      loadingMore={query.isFetchingNextPage}
      onRefresh={() => isOnline() && query.refetch()}
    />
  );
}
