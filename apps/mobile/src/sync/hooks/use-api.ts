import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { endpoints, type Endpoint, type EndpointName } from '@worthrobe/contract';
import type { z } from 'zod';
import type { ApiClient, ApiRequest, ApiResponse, JsonEndpointName } from '../../api';
import { fetchPersistedQuery } from '../cache/persisted-query';
import { getApiQueryKey } from '../query-keys';
import { useSyncRuntime } from './use-sync-runtime';

type PagedEndpointName = {
  [Name in JsonEndpointName]: ApiResponse<Name> extends { nextCursor: string | null }
    ? Name
    : never;
}[JsonEndpointName];

interface ApiQueryOptions<Response> extends Pick<
  UseQueryOptions<Response>,
  'enabled' | 'staleTime' | 'gcTime' | 'refetchInterval' | 'placeholderData'
> {
  /** Stores the response on the phone and shows it while offline. */
  isPersisted?: boolean;
}

interface ApiMutationOptions<Name extends JsonEndpointName> extends Pick<
  UseMutationOptions<ApiResponse<Name>, Error, ApiRequest<Name>>,
  'onSuccess' | 'onError'
> {
  /** Endpoints whose queries the call makes stale. */
  invalidates?: EndpointName[];
  /** The call touches synced data: send the outbox before it, and pull before it resolves. */
  syncs?: boolean;
  timeoutMs?: number;
}

export function useApiClient(): ApiClient {
  return useSyncRuntime().client;
}

export function useApiQuery<Name extends JsonEndpointName>(
  name: Name,
  request: ApiRequest<Name>,
  { isPersisted = false, ...options }: ApiQueryOptions<ApiResponse<Name>> = {},
): UseQueryResult<ApiResponse<Name>> {
  const { client, databases, queryClient } = useSyncRuntime();
  const queryKey = getApiQueryKey(name, request);
  return useQuery({
    ...options,
    queryKey,
    meta: { isPersisted },
    queryFn: ({ signal }) => {
      const fetchResponse = (): Promise<ApiResponse<Name>> =>
        client.call(name, request, { signal });
      if (!isPersisted) return fetchResponse();
      const endpoint: Endpoint = endpoints[name];
      const schema = endpoint.response as z.ZodType<ApiResponse<Name>>;
      const storage = databases.cache;
      return fetchPersistedQuery({ storage, queryClient, queryKey, schema, fetchResponse });
    },
  });
}

/** For endpoints that take `query.cursor` and return `nextCursor`. */
export function useApiInfiniteQuery<Name extends PagedEndpointName>(
  name: Name,
  request: ApiRequest<Name> & { query: object },
  options: { enabled?: boolean; staleTime?: number } = {},
): UseInfiniteQueryResult<InfiniteData<ApiResponse<Name>>> {
  const client = useApiClient();
  return useInfiniteQuery({
    ...options,
    queryKey: [...getApiQueryKey(name, request), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      client.call(name, { ...request, query: { ...request.query, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
}

export function useApiMutation<Name extends JsonEndpointName>(
  name: Name,
  { invalidates = [], syncs = false, timeoutMs, ...options }: ApiMutationOptions<Name> = {},
): UseMutationResult<ApiResponse<Name>, Error, ApiRequest<Name>> {
  const runtime = useSyncRuntime();
  return useMutation({
    ...options,
    async mutationFn(request) {
      const account = syncs ? runtime.getAccount() : undefined;
      if (account?.engine.getView().outboxEntries.some((entry) => entry.status === 'pending')) {
        await account.engine.syncChanges();
      }
      const response = await runtime.client.call(name, request, { timeoutMs });
      await account?.scheduler.syncNow();
      for (const staleName of invalidates) {
        void runtime.queryClient.invalidateQueries({ queryKey: getApiQueryKey(staleName) });
      }
      return response;
    },
  });
}
