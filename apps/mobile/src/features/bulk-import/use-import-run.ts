import { useMutation, useQueryClient } from '@tanstack/react-query';
import { IMPORT_BATCH_SIZE, type DuplicatePolicy, type ImportedPiece } from '@worthrobe/contract';
import { useEffect, useRef, useState } from 'react';
import { getApiQueryKey, useApiClient, useSyncNow } from '../../sync';

const BATCH_TIMEOUT_MS = 30_000;

export interface ImportJob {
  importId: string;
  closetId: string;
  fileName: string;
  pieces: ImportedPiece[];
  failedRowCount: number;
  formatFailedRows: () => string;
}

export interface ImportRun {
  /** Includes the pieces that were skipped as already imported. */
  sentCount: number;
  importedCount: number;
  isRunning: boolean;
  error: Error | null;
  resumeImport: (onDuplicate?: DuplicatePolicy) => void;
  /** Takes effect after the batch in flight. */
  stopImport: () => void;
}

/** Starts on mount and sends one batch at a time. The server ignores a repeated batch. */
export function useImportRun({ importId, closetId, fileName, pieces }: ImportJob): ImportRun {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  const [progress, setProgress] = useState({ sentCount: 0, importedCount: 0 });
  const isStoppedRef = useRef(false);

  const { mutate, isPending, isIdle, error, variables } = useMutation({
    async mutationFn(onDuplicate: DuplicatePolicy) {
      isStoppedRef.current = false;
      let { sentCount, importedCount } = progress;
      while (sentCount < pieces.length && !isStoppedRef.current) {
        const batch = pieces.slice(sentCount, sentCount + IMPORT_BATCH_SIZE);
        const body = {
          batchIndex: sentCount / IMPORT_BATCH_SIZE,
          closetId,
          fileName,
          onDuplicate,
          pieces: batch,
        };
        const response = await client.call(
          'saveImportBatch',
          { params: { importId }, body },
          { timeoutMs: BATCH_TIMEOUT_MS },
        );
        sentCount += batch.length;
        importedCount += response.importedCount;
        setProgress({ sentCount, importedCount });
      }
    },
    onSettled() {
      void syncNow();
      void queryClient.invalidateQueries({ queryKey: getApiQueryKey('listImports') });
    },
  });

  useEffect(() => mutate('reject'), [mutate]);

  return {
    ...progress,
    isRunning: isIdle || isPending,
    error,
    resumeImport: (onDuplicate = variables ?? 'reject') => mutate(onDuplicate),
    stopImport: () => {
      isStoppedRef.current = true;
    },
  };
}
