import { httpUrlSchema, type LinkExtraction } from '@worthrobe/contract';
import { useDebouncedValue } from '../../components';
import { useApiQuery } from '../../sync';

const DEBOUNCE_DELAY_MS = 500;

export type LinkExtractionState = { status: 'idle' | 'loading' | 'unavailable' } | LinkExtraction;

/** Reads the page once `urlText` is a valid link and has stopped changing. */
export function useLinkExtraction(urlText: string): LinkExtractionState {
  const url = httpUrlSchema.safeParse(urlText).data;
  const debouncedUrl = useDebouncedValue(url, DEBOUNCE_DELAY_MS);

  const { data, isError } = useApiQuery(
    'extractLink',
    { body: { url: url ?? '', storeImage: false } },
    { enabled: url !== undefined && url === debouncedUrl, staleTime: Infinity, gcTime: 0 },
  );
  if (url === undefined) return { status: 'idle' };
  return data ?? { status: isError ? 'unavailable' : 'loading' };
}
