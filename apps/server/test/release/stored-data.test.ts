// The fixture is a database and a photo directory that release 1.0.0 wrote. Never regenerate it:
// every later release must migrate and open it.
import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { connectDatabase, migrateDatabase } from '../../src/infrastructure/database';
import { createLogger } from '../../src/infrastructure/logger';
import { createTemporaryEnvironment } from '../support/temporary-environment';
import { startTestServer } from '../support/test-server';

const FIXTURE_URL = new URL('1.0.0/', import.meta.url);

const environment = await createTemporaryEnvironment();
afterAll(() => environment.remove());
const client = new pg.Client(environment.variables.DATABASE_URL);
await client.connect();
await client.query(await readFile(new URL('database.sql', FIXTURE_URL), 'utf8'));
await client.end();
await cp(new URL('storage', FIXTURE_URL), String(environment.variables.STORAGE_DIRECTORY), {
  recursive: true,
});

const logger = createLogger('silent');
const database = connectDatabase(String(environment.variables.DATABASE_URL), 4, logger);
await migrateDatabase(database, logger);
await database.$client.end();

const server = await startTestServer({ environment: environment.variables });
const owner = await server.createAccount({ email: 'owner@example.com' });
const syncPage = await owner.call('pullChanges', { query: {} });
const findPiece = (name: string) => syncPage.pieces.find((piece) => piece.name === name)!;

describe('the data of release 1.0.0', () => {
  it('keeps the account and its closets', () => {
    expect(syncPage.account).toMatchObject({
      user: { membership: 'member' },
      closets: [
        { name: 'My Closet', visibility: 'public' },
        { name: 'Watches', visibility: 'private' },
      ],
    });
  });

  it('keeps a piece and its estimate', () => {
    expect(findPiece('Air Jordan 1 Chicago')).toMatchObject({
      purchasePriceCents: 20_000,
      purchaseDate: '2022-02-14',
      notes: 'Box has a dent',
      estimate: { valueCents: 28_000, confidence: 'good' },
    });
  });

  it('keeps approved and pending sources', () => {
    expect(
      syncPage.sources.map((source) => `${source.status} ${source.priceCents}`).sort(),
    ).toEqual(['active 25000', 'active 28000', 'active 30000', 'pending 31000']);
  });

  it('keeps a sale in another currency', () => {
    expect(findPiece('Speedmaster').sale).toMatchObject({
      salePriceCents: 600_000,
      currency: 'EUR',
      netUsd: { cents: 650_000, basis: 'owner' },
    });
  });

  it('keeps the value history', async () => {
    const history = await owner.call('getClosetHistory', { params: { closetId: owner.closetId } });

    expect(history.snapshots).toMatchObject([
      { totalEstimateCents: 28_000, totalPaidCents: 20_000 },
    ]);
  });

  it("finds a public piece in Discover's search", async () => {
    const viewer = await server.createAccount();

    const { pieces } = await viewer.call('listFeedPieces', { query: { search: 'chic jordan' } });

    expect(pieces).toMatchObject([{ name: 'Air Jordan 1 Chicago' }]);
  });

  it('keeps a photo', async () => {
    const [photoKey] = findPiece('Air Jordan 1 Chicago').photoKeys;
    const response = await owner.send('getPhoto', { params: { photoKey, variant: 'full' } });

    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      width: 64,
      height: 48,
    });
  });
});
