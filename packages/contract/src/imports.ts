import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { pieceFieldsSchema, saleInputSchema } from './pieces';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const IMPORT_BATCH_SIZE = 200;
/** The longest name that the phones' file systems allow. */
const MAX_FILE_NAME_LENGTH = 255;

export const importedPieceSchema = pieceFieldsSchema
  .omit({ closetId: true, status: true, photoKeys: true, list: true })
  .extend({ list: z.enum(['owned', 'sold', 'wishlist']), sale: saleInputSchema.nullable() })
  .refine((piece) => (piece.list === 'sold') === (piece.sale !== null), {
    path: ['sale'],
    error: 'A sold piece needs a sale price and a sale date.',
  });
export type ImportedPiece = z.infer<typeof importedPieceSchema>;

/** What to do with a batch that an earlier import already holds. */
export const duplicatePolicySchema = z.enum(['reject', 'skip', 'import']);
export type DuplicatePolicy = z.infer<typeof duplicatePolicySchema>;

export const pieceImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  /** The imported pieces that still exist. */
  pieceCount: z.int(),
  createdAt: timestampSchema,
});
export type PieceImport = z.infer<typeof pieceImportSchema>;

const importParamsSchema = z.object({ importId: idSchema });
const MAX_BATCH_INDEX = LIMITS.maxImportRowCount / IMPORT_BATCH_SIZE - 1;

export const importEndpoints = {
  saveImportBatch: defineEndpoint({
    method: 'post',
    path: '/imports/{importId}/batches',
    summary: 'Import one batch of pieces; repeating a batch adds nothing',
    access: 'user',
    params: importParamsSchema,
    body: z.strictObject({
      batchIndex: z.int().min(0).max(MAX_BATCH_INDEX),
      closetId: idSchema,
      fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
      onDuplicate: duplicatePolicySchema.default('reject'),
      pieces: z.array(importedPieceSchema).min(1).max(IMPORT_BATCH_SIZE),
    }),
    response: z.object({ importedCount: z.int() }),
  }),
  listImports: defineEndpoint({
    method: 'get',
    path: '/imports',
    summary: 'List the recent imports, newest first',
    access: 'user',
    response: z.object({ imports: z.array(pieceImportSchema) }),
  }),
  undoImport: defineEndpoint({
    method: 'delete',
    path: '/imports/{importId}',
    summary: 'Delete every piece that an import created',
    access: 'user',
    params: importParamsSchema,
    response: z.object({ deletedCount: z.int() }),
  }),
};
