import { describe, expect, it } from 'vitest';
import { buildBatchRequest, buildImportedPiece } from './support/import-batch';
import type { TestAccount } from './support/test-account';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

const createMember = () => server.createAccount({ membership: 'member' });

async function listPieces(owner: TestAccount) {
  return (await owner.call('listPieces', { params: { closetId: owner.closetId }, query: {} }))
    .pieces;
}

describe('an import', () => {
  it('needs a membership', async () => {
    const owner = await server.createAccount();

    expect(
      await owner.callForError('saveImportBatch', buildBatchRequest(owner.closetId)),
    ).toMatchObject({ code: 'membership_required' });
  });

  it('makes two pieces of two identical rows', async () => {
    const owner = await createMember();
    await owner.call(
      'saveImportBatch',
      buildBatchRequest(owner.closetId, [buildImportedPiece(), buildImportedPiece()]),
    );

    expect(await listPieces(owner)).toHaveLength(2);
  });

  it('stores a sale', async () => {
    const owner = await createMember();
    const sale = {
      salePriceCents: 15000,
      feesCents: 1000,
      currency: 'USD',
      saleDate: '2024-01-05',
      netUsdOverrideCents: null,
    };
    await owner.call(
      'saveImportBatch',
      buildBatchRequest(owner.closetId, [buildImportedPiece({ list: 'sold', sale })]),
    );

    expect(await listPieces(owner)).toMatchObject([
      { list: 'sold', sale: { netUsd: { cents: 14000 } } },
    ]);
  });

  it('researches its pieces in the background', async () => {
    const owner = await createMember();
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId));
    await server.runJobs();

    expect(await listPieces(owner)).toMatchObject([{ estimate: { confidence: 'none' } }]);
  });

  it('adds nothing when a batch is repeated concurrently', async () => {
    const owner = await createMember();
    const request = buildBatchRequest(owner.closetId);
    await Promise.all([1, 2, 3].map(() => owner.call('saveImportBatch', request)));

    expect(await listPieces(owner)).toHaveLength(1);
  });

  it('detects the same file under another default condition', async () => {
    const owner = await createMember();
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId));
    const request = buildBatchRequest(owner.closetId, [buildImportedPiece({ condition: 'new' })]);

    expect(await owner.callForError('saveImportBatch', request)).toMatchObject({
      code: 'duplicate_import',
    });
  });

  it.each([
    ['skip', 1],
    ['import', 2],
  ] as const)('with the policy %s leaves %i pieces', async (onDuplicate, pieceCount) => {
    const owner = await createMember();
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId));
    await owner.call('saveImportBatch', buildBatchRequest(owner.closetId, undefined, onDuplicate));

    expect(await listPieces(owner)).toHaveLength(pieceCount);
  });

  it('is listed with the pieces of all its batches', async () => {
    const owner = await createMember();
    const { params, body } = buildBatchRequest(owner.closetId);
    await owner.call('saveImportBatch', { params, body });
    await owner.call('saveImportBatch', { params, body: { ...body, batchIndex: 1 } });

    expect((await owner.call('listImports', {})).imports).toMatchObject([
      { id: params.importId, fileName: 'closet.csv', pieceCount: 2 },
    ]);
  });

  it('deletes only its own pieces on undo', async () => {
    const owner = await createMember();
    const request = buildBatchRequest(owner.closetId);
    await owner.createPiece({ name: 'Added by hand' });
    await owner.call('saveImportBatch', request);
    await owner.call('undoImport', { params: request.params });

    expect(await listPieces(owner)).toMatchObject([{ name: 'Added by hand' }]);
  });

  it('accepts the same file after an undo', async () => {
    const owner = await createMember();
    const request = buildBatchRequest(owner.closetId);
    await owner.call('saveImportBatch', request);
    await owner.call('undoImport', { params: request.params });

    expect(await owner.call('saveImportBatch', buildBatchRequest(owner.closetId))).toEqual({
      importedCount: 1,
    });
  });
});
