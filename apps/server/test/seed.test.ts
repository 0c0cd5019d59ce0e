import { afterAll, describe, expect, it } from 'vitest';
import { startSampleShop } from '../dev/sample-shop';
import { seedDatabase } from '../dev/seed';
import { SEED_ACCOUNTS } from '../dev/seed/accounts';
import { sources } from '../src/modules/evidence/tables';
import { startTestServer } from './support/test-server';

const shop = await startSampleShop();
afterAll(() => shop.close());
const server = await startTestServer({ allowedOrigins: [shop.origin] });
await seedDatabase(server.dependencies, shop);

const account = await server.createAccount(SEED_ACCOUNTS.free);
const listPieces = async () => (await account.call('pullChanges', { query: {} })).pieces;

describe('the sample data', () => {
  it('shows every level of confidence in the free account', async () => {
    const confidences = (await listPieces()).map(({ estimate }) => estimate?.confidence);
    expect(new Set(confidences)).toEqual(new Set(['good', 'limited', 'none']));
  });

  it('links only to the sample shop', async () => {
    const rows = await server.dependencies.database.select().from(sources);
    expect(new Set(rows.map(({ url }) => new URL(url).origin))).toEqual(new Set([shop.origin]));
  });

  it('keeps its estimates through a refresh', async () => {
    const pieces = await listPieces();
    const actual = [];
    for (const { id: pieceId } of pieces) {
      actual.push(
        (await account.call('researchPiece', { params: { pieceId } })).estimate?.valueCents,
      );
    }
    expect(actual).toEqual(pieces.map(({ estimate }) => estimate?.valueCents));
  });
});
