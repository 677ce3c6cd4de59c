import type { RouteInput, RouteName, RouteReply } from '@sales-dashboard/contract/routes/index';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCompany } from '@/session/hooks';
import { requestRaw } from './client';
import { KEEP_OFFLINE } from './queryClient';
import { readJson } from './transport';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

type PagedRoute = { [Name in RouteName]: RouteReply<Name> extends Page<unknown> ? Name : never }[RouteName];

interface PagesOptions {
  keepOffline?: boolean;
  enabled?: boolean;
  /** Stands for the input in the cache, where a stored list must outlive a change of input such as the date. */
  key?: unknown;
}

/** Reads a list a page at a time. With `keepOffline`, its first page is stored on the device. */
export function usePages<Name extends PagedRoute>(
  name: Name,
  input: RouteInput<Name>,
  { keepOffline = false, enabled = true, key = input }: PagesOptions = {},
): Pages<RouteReply<Name>> {
  const companyId = useCompany().id;
  const { params, query } = input as { params?: object; query?: object };
  return useInfiniteQuery({
    queryKey: [companyId, name, key, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      requestRaw(
        name,
        { params, query: { ...query, cursor: pageParam ?? undefined }, companyId, signal },
        readJson<RouteReply<Name>>,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    subscribed: useIsFocused(),
    enabled,
    ...(keepOffline && KEEP_OFFLINE),
  });
}
