import { expect, it } from 'vitest';
import { addApprovedSource, buildProduct } from '../support/evidence';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();

it("removes an approved listing that outlived its submitter's piece", async () => {
  const url = 'https://shop.example/items/wrong-price';
  const product = buildProduct();
  const owner = await server.createAccount();
  const moderator = await server.createAccount({ role: 'moderator' });
  const { id: pieceId } = await owner.createPiece(product);
  await addApprovedSource({ owner, moderator, pieceId }, { url });
  await owner.call('deletePiece', { params: { pieceId } });
  const params = { pieceId: (await moderator.createPiece(product)).id };
  expect((await moderator.call('researchPiece', { params })).sources).toHaveLength(1);

  await server.runCommand('listings', 'remove', `${url}?utm_source=share`);

  expect((await moderator.call('researchPiece', { params })).sources).toEqual([]);
});
