import type { RouteInput, RouteName, RouteReply } from '@sales-dashboard/contract/routes/index';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCompany } from '@/session/hooks';
import { request } from './client';
import { KEEP_OFFLINE } from './queryClient';

export interface ReadOptions<Data> extends Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval'> {
  /** Stores the reply on the device. Use it only where the input is always the same. */
  keepOffline?: boolean;
}

/** Reads from the active company. A screen that is out of sight does not refetch until it returns. */
export function useCompanyQuery<Data>(
  key: readonly unknown[],
  load: (context: { companyId: string; signal: AbortSignal }) => Promise<Data>,
  { keepOffline, ...options }: ReadOptions<Data> = {},
): UseQueryResult<Data> {
  const companyId = useCompany().id;
  return useQuery({
    queryKey: [companyId, ...key],
    queryFn: ({ signal }) => load({ companyId, signal }),
    subscribed: useIsFocused(),
    ...(keepOffline && KEEP_OFFLINE),
    ...options,
  });
}

export function useRead<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options?: ReadOptions<RouteReply<Name>>,
): UseQueryResult<RouteReply<Name>> {
  return useCompanyQuery([name, input], (context) => request(name, { ...input, ...context }), options);
}
