import type { Piece } from '@worthrobe/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { updatePieceRow } from '../../src/modules/pieces/queries';
import { users } from '../../src/modules/users/tables';
import { runUserWrite } from '../../src/modules/users/user-write';
import { changeCloset, createPublicAccount, storePhoto } from '../support/public-closet';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

let owner: TestAccount;
let viewer: TestAccount;

beforeEach(async () => {
  await server.dependencies.database.delete(users);
  server.setTime('2024-06-15T12:00:00Z');
  owner = await createPublicAccount(server);
  viewer = await server.createAccount();
});

function savePiece(piece: Piece): Promise<Piece> {
  return viewer.call('saveToWishlist', { params: { pieceId: piece.id }, body: {} });
}

describe('a saved copy', () => {
  it('takes the identity and no price, even from a closet that shows P&L', async () => {
    await changeCloset(owner, { showPnlPublic: true });
    const original = await owner.createPiece({ brand: 'Nike', purchasePriceCents: 20_000 });

    expect(await savePiece(original)).toMatchObject({
      closetId: viewer.closetId,
      list: 'wishlist',
      brand: 'Nike',
      savedFromPieceId: original.id,
      purchasePriceCents: null,
      paidUsd: null,
    });
  });

  it('is made once by parallel saves', async () => {
    const original = await owner.createPiece();

    const [first, second] = await Promise.all([savePiece(original), savePiece(original)]);

    expect(second.id).toBe(first.id);
  });

  it('loses its photo and back-reference in the next sync after the original is deleted', async () => {
    const original = await owner.createPiece({ photoKeys: [await storePhoto(server, owner)] });
    await savePiece(original);
    await server.runJobs();
    const { cursor } = await viewer.call('pullChanges', { query: {} });
    await owner.call('deletePiece', { params: { pieceId: original.id } });
    await server.runJobs();

    const { pieces } = await viewer.call('pullChanges', { query: { cursor } });

    expect(pieces).toMatchObject([{ name: original.name, photoKeys: [], savedFromPieceId: null }]);
  });

  it("does not deadlock two owners who delete each other's originals at once", async () => {
    await changeCloset(viewer, { visibility: 'public' });
    await savePiece(await owner.createPiece());
    const params = { pieceId: (await viewer.createPiece()).id };
    await owner.call('saveToWishlist', { params, body: {} });

    const responses = await Promise.all(
      [owner, viewer].map((account) => account.send('deleteAccount')),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  it("does not make the original's deletion wait for a write of the copy's owner", async () => {
    const original = await owner.createPiece();
    const copy = await savePiece(original);

    const response = await runUserWrite(server.dependencies, viewer.user.id, async (write) => {
      await updatePieceRow(write, copy.id, { notes: 'Locked' });
      return owner.send('deletePiece', { params: { pieceId: original.id } });
    });

    expect(response.status).toBe(200);
  });

  it('can be duplicated with its photo', async () => {
    const photoKeys = [await storePhoto(server, owner)];
    await savePiece(await owner.createPiece({ photoKeys }));

    expect((await viewer.createPiece({ photoKeys })).photoKeys).toEqual(photoKeys);
  });
});
