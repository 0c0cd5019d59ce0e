import { createHash, randomUUID } from 'node:crypto';
import type { Endpoints, ImportedPiece, ValidatedRequest } from '@worthrobe/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApiError } from '../../http/api-error';
import { assertMember } from '../membership/access';
import { createPieces } from '../pieces/creation';
import { deletePieces } from '../pieces/deletion';
import { saveSale } from '../pieces/sales';
import { pieces } from '../pieces/tables';
import type { UserWrite } from '../users/user-write';
import { hasBatchWithHash, isBatchOfImport } from './queries';
import { importBatches } from './tables';

type ImportBatch = ValidatedRequest<Endpoints['saveImportBatch']>['body'];

/** Leaves out the fields that the preview's options change, such as the condition. */
function computeContentHash({ batchIndex, pieces: batchPieces }: ImportBatch): string {
  const content = batchPieces.map((piece) => [piece.name, piece.size, piece.purchasePriceCents]);
  return createHash('sha256')
    .update(JSON.stringify([batchIndex, content]))
    .digest('base64url');
}

async function createImportedPieces(
  write: UserWrite,
  closetId: string,
  importedPieces: ImportedPiece[],
): Promise<string[]> {
  const entries = importedPieces.map(({ sale, list, ...fields }) => ({
    sale,
    input: {
      ...fields,
      id: randomUUID(),
      closetId,
      list: list === 'sold' ? ('owned' as const) : list,
    },
  }));
  await createPieces(
    write,
    entries.map(({ input }) => input),
  );
  for (const { input, sale } of entries) {
    if (sale !== null) await saveSale(write, input.id, sale);
  }
  return entries.map(({ input }) => input.id);
}

/** Returns the number of pieces that the batch holds; a repeated batch returns it again. */
export async function saveImportBatch(
  write: UserWrite,
  importId: string,
  batch: ImportBatch,
): Promise<number> {
  const { transaction, user, now } = write;
  const { batchIndex, closetId, fileName, onDuplicate } = batch;
  assertMember(user);

  const contentHash = computeContentHash(batch);
  const [savedBatch] = await transaction
    .select()
    .from(importBatches)
    .where(and(isBatchOfImport(user.id, importId), eq(importBatches.batchIndex, batchIndex)));
  if (savedBatch) {
    if (savedBatch.contentHash === contentHash) return savedBatch.pieceIds.length;
    throw new ApiError('conflict', `batchIndex ${batchIndex} was saved with other pieces`);
  }

  if (onDuplicate !== 'import' && (await hasBatchWithHash(transaction, user.id, contentHash))) {
    if (onDuplicate === 'skip') return 0;
    throw new ApiError(
      'duplicate_import',
      `An earlier import holds the pieces of batchIndex ${batchIndex}`,
    );
  }

  const pieceIds = await createImportedPieces(write, closetId, batch.pieces);
  await transaction.insert(importBatches).values({
    ownerId: user.id,
    importId,
    batchIndex,
    fileName,
    contentHash,
    pieceIds,
    createdAt: now,
  });
  return pieceIds.length;
}

/** Returns the number of deleted pieces. It needs no membership, like any other deletion. */
export async function undoImport(write: UserWrite, importId: string): Promise<number> {
  const { transaction, user } = write;
  const isInImport = isBatchOfImport(user.id, importId);
  if ((await transaction.$count(importBatches, isInImport)) === 0) {
    throw new ApiError('not_found', `importId ${importId} does not exist`);
  }

  const importedIds = transaction
    .select({ id: sql`unnest(${importBatches.pieceIds})` })
    .from(importBatches)
    .where(isInImport);
  const isImported = inArray(pieces.id, importedIds);
  const deletedCount = await transaction.$count(pieces, isImported);
  await deletePieces(write, isImported);
  await transaction.delete(importBatches).where(isInImport);
  return deletedCount;
}
