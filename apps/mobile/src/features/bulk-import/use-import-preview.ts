import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildImportPreview, type ImportOptions, type ImportPreview } from '@worthrobe/csv';
import { toLocalCalendarDate } from '@worthrobe/valuation';
import type { ImportFile } from './use-import-file';
import { yieldToRenderer } from './yield-to-renderer';

/** While the options change, the previous preview stays as placeholder data. */
export function useImportPreview(
  file: ImportFile,
  options: ImportOptions,
): UseQueryResult<ImportPreview> {
  return useQuery({
    queryKey: ['import-preview', file.id, options],
    queryFn: ({ signal }) =>
      buildImportPreview(file.table, options, toLocalCalendarDate(new Date()), () =>
        signal.aborted ? Promise.reject(new Error('The options changed')) : yieldToRenderer(),
      ),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
