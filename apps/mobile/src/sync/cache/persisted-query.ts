import { hashKey, type QueryClient } from '@tanstack/query-core';
import type { z } from 'zod';
import { isConnectionError } from '../../api/api-error';
import { parseJson } from '../../api/parse-json';
import type { KeyValueStorage } from '../key-value-storage';

interface PersistedQuery<Response> {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  queryKey: readonly unknown[];
  /** Discards a stored response whose shape belongs to another release. */
  schema: z.ZodType<Response>;
  fetchResponse: () => Promise<Response>;
}

/** Shows the stored response while the request runs, and keeps it when there is no connection. */
export async function fetchPersistedQuery<Response>(
  query: PersistedQuery<Response>,
): Promise<Response> {
  const { storage, queryClient, queryKey, schema, fetchResponse } = query;
  const storageKey = `responses/${hashKey(queryKey)}`;
  const knownResponse =
    queryClient.getQueryData<Response>(queryKey) ??
    queryClient.setQueryData<Response>(
      queryKey,
      parseJson(await storage.getItem(storageKey), schema),
    );

  try {
    const response = await fetchResponse();
    await storage.setMany({ [storageKey]: JSON.stringify(response) });
    return response;
  } catch (error) {
    if (knownResponse === undefined || !isConnectionError(error)) throw error;
    return knownResponse;
  }
}
