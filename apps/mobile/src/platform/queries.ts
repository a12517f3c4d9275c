import type { Page } from '@lectern/core/contract/fields';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useIsFocused } from 'expo-router';
import { api } from './api';
import { queryClient } from './cache';
import { useMe } from './sign-in';

type Call<Request, Reply> = (request: Request, config?: AxiosRequestConfig) => Promise<Reply>;

type Options<Reply> = Pick<
  UseQueryOptions<Reply>,
  'enabled' | 'refetchInterval' | 'staleTime' | 'placeholderData'
>;

/** The request may be left out where the route needs nothing. */
type Arguments<Request, Settings> = undefined extends Request
  ? [request?: Request, options?: Settings]
  : [request: Request, options?: Settings];

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const callNames = new Map<unknown, string>(
  Object.entries(api).flatMap(([feature, calls]) =>
    Object.entries(calls).map(([name, call]) => [call, `${feature}.${name}`] as const),
  ),
);

/**
 * The member's id leads each key, so that nobody is shown another's data. A screen out of sight
 * is unsubscribed: writes only mark its data stale, and it reads again when it regains focus.
 */
function useScope(call: unknown, request: unknown): { queryKey: QueryKey; subscribed: boolean } {
  const { member } = useMe();
  const name = callNames.get(call);
  if (!name) throw new Error('Pass a function of `api` itself, such as api.courses.get.');
  return { queryKey: [member.id, name, request ?? {}], subscribed: useIsFocused() };
}

/** Reads a route, as in `useApiQuery(api.courses.get, { id })`. */
export function useApiQuery<Request, Reply>(
  call: Call<Request, Reply>,
  ...[request, options]: NoInfer<Arguments<Request, Options<Reply>>>
): UseQueryResult<Reply> {
  return useQuery({
    ...options,
    ...useScope(call, request),
    queryFn: ({ signal }) => call(request as Request, { signal }),
  });
}

/** Gives a function that puts a write's reply in place of a read, which saves reading again. */
export function useReplyCache<Request, Reply>(
  call: Call<Request, Reply>,
  request: NoInfer<Request>,
): (reply: Reply) => void {
  const { queryKey } = useScope(call, request);
  return (reply) => {
    queryClient.setQueryData(queryKey, reply);
    // A read under way may be older than the reply.
    if (queryClient.isFetching({ queryKey })) void queryClient.invalidateQueries({ queryKey });
  };
}

/** Reads a list page by page. `data` holds the items so far, and stays while a filter changes. */
export function usePagedQuery<Request, Item>(
  call: Call<Request, Page<Item>>,
  ...[request, options]: NoInfer<Arguments<Request, { enabled?: boolean }>>
): PagedQuery<Item> {
  const { queryKey, subscribed } = useScope(call, request);
  return useInfiniteQuery({
    ...options,
    queryKey: [...queryKey, 'pages'],
    subscribed,
    queryFn: ({ pageParam, signal }) =>
      call({ ...request, cursor: pageParam } as Request, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: itemsOf<Item>,
    placeholderData: keepPreviousData,
  });
}

function itemsOf<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
