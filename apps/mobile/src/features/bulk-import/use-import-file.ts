import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { LIMITS } from '@worthrobe/contract';
import { CsvFileError, parseImportTable, type ImportTable } from '@worthrobe/csv';
import { useDevice } from '../../device';
import { yieldToRenderer } from './yield-to-renderer';

/** Installed by `expo`; React Native's types do not declare it. */
declare const TextDecoder: new () => {
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
};

const DECODE_CHUNK_SIZE_BYTES = 32_768;

export interface ImportFile {
  id: string;
  fileName: string;
  table: ImportTable;
}

async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE_BYTES) {
    parts.push(
      decoder.decode(bytes.subarray(offset, offset + DECODE_CHUNK_SIZE_BYTES), { stream: true }),
    );
    await yieldToRenderer();
  }
  return parts.join('') + decoder.decode();
}

export function describeFileError(error: Error): string {
  return error instanceof CsvFileError
    ? error.userMessage
    : "That file couldn't be opened. Choose it again.";
}

/** Opens the system's file picker and parses the chosen file. Resolves to null on cancel. */
export function useImportFile(): UseMutationResult<ImportFile | null, Error, void> {
  const { documentPicker, fileSystem, generateUuid } = useDevice();
  return useMutation({
    gcTime: 0,
    async mutationFn() {
      const pickedFile = await documentPicker.pickCsvFile();
      if (pickedFile === null) return null;
      if (pickedFile.fileSizeBytes > LIMITS.maxImportSizeBytes) throw new CsvFileError('too_large');

      const text = await decodeUtf8(await fileSystem.readBytes(pickedFile.uri));
      return {
        id: generateUuid(),
        fileName: pickedFile.fileName,
        table: await parseImportTable(text, yieldToRenderer),
      };
    },
  });
}
