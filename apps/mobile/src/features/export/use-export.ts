import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toLocalCalendarDate } from '@worthrobe/valuation';
import { ApiError, type ApiErrorCode } from '../../api';
import { useDevice } from '../../device';
import { useApiClient, useSyncNow } from '../../sync';

const EXPORT_FILES = {
  exportPieces: { baseName: 'worthrobe-pieces', extension: 'csv', mimeType: 'text/csv' },
  exportInsuranceReport: {
    baseName: 'worthrobe-insurance-report',
    extension: 'pdf',
    mimeType: 'application/pdf',
  },
};

/** A native download gives the status code alone. */
const ERROR_CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  403: 'membership_required',
  404: 'not_found',
  429: 'rate_limited',
};

interface ExportRequest {
  endpointName: keyof typeof EXPORT_FILES;
  closetId: string | undefined;
}

export function useExport(): UseMutationResult<void, Error, ExportRequest> {
  const client = useApiClient();
  const syncNow = useSyncNow();
  const { fileSystem, shareSheet } = useDevice();

  return useMutation({
    async mutationFn({ endpointName, closetId }) {
      // The server makes the file, so it needs the changes that are still in the outbox.
      await syncNow();
      const { baseName, extension, mimeType } = EXPORT_FILES[endpointName];
      const fileName = `${baseName}-${toLocalCalendarDate(new Date())}.${extension}`;
      const { uri: url, headers } = await client.getFileSource(endpointName, {
        query: { closetId },
      });
      const { statusCode, uri } = await fileSystem.downloadTemporaryFile({
        url,
        headers,
        fileName,
      });
      if (statusCode !== 200) {
        throw new ApiError(
          ERROR_CODE_BY_STATUS[statusCode] ?? 'internal_error',
          `${endpointName} returned statusCode ${statusCode}`,
        );
      }
      await shareSheet.shareFile({ uri, mimeType, fileName });
    },
  });
}
