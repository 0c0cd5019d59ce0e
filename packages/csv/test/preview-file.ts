import {
  buildImportPreview,
  listImportedPieces,
  parseImportTable,
  suggestImportOptions,
  type ImportOptions,
} from '../src';

const skipYield = () => Promise.resolve();

export async function previewFile(
  lines: string | string[],
  overrides: Partial<ImportOptions> = {},
) {
  const table = await parseImportTable([lines].flat().join('\n'), skipYield);
  const options = { ...suggestImportOptions(table), ...overrides };
  const preview = await buildImportPreview(table, options, '2027-01-10', skipYield);
  return {
    ...preview,
    table,
    options,
    pieces: listImportedPieces(preview.validRows),
    errors: preview.failedRows.flatMap((row) => row.errors),
  };
}
