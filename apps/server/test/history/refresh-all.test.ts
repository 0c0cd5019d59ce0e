import type { ClosetRefresh, NewPiece, ValueSnapshot } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FETCH_COUNT_PER_BATCH } from '../../src/modules/evidence/refresh-all/batch-research';
import { PIECES_PER_TRANSACTION } from '../../src/modules/evidence/research';
import { createSourceRow } from '../../src/modules/evidence/source-rows';
import { researchStates, sources } from '../../src/modules/evidence/tables';
import { saveApprovedListing } from '../../src/modules/market-index';
import { addApprovedSource, buildProduct } from '../support/evidence';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const LISTING = {
  url: 'https://shop.example/items/cortez',
  priceCents: 9000,
  currency: 'USD',
  priceType: 'sold',
  priceConfirmed: true,
  priceDate: '2026-05-30',
  observedAt: new Date('2026-05-30'),
} as const;

const server = await startTestServer();
let owner: TestAccount;
let moderator: TestAccount;
let request: { params: { closetId: string } };

/** Adds a piece, and then a $250 sale to the market index that only new research can find. */
async function addPieceWithNewListing(): Promise<void> {
  const product = buildProduct();
  await owner.createPiece({ ...product, purchasePriceCents: 20_000 });
  await server.runJobs();
  const submitter = await server.createAccount();
  const { id: pieceId } = await submitter.createPiece(product);
  await addApprovedSource({ owner: submitter, moderator, pieceId });
}

async function createPieces(pieceCount: number, fields: Partial<NewPiece>): Promise<void> {
  for (let index = 0; index < pieceCount; index++) await owner.createPiece(fields);
}

const getRefresh = (): Promise<ClosetRefresh> => owner.call('getClosetRefresh', request);

async function listSnapshots(): Promise<ValueSnapshot[]> {
  return (await owner.call('getClosetHistory', request)).snapshots;
}

async function runDailyJobAt(time: string): Promise<void> {
  server.setTime(time);
  await server.runScheduledJob('start_daily_refreshes');
  await server.runJobs();
}

beforeEach(async () => {
  server.setTime('2026-06-01T12:00:00Z');
  owner = await server.createAccount({ timeZone: 'Pacific/Auckland' });
  moderator = await server.createAccount({ role: 'moderator' });
  request = { params: { closetId: owner.closetId } };
  await addPieceWithNewListing();
});

describe('Refresh all', () => {
  it('writes a snapshot of the new estimates when it ends', async () => {
    await owner.call('startClosetRefresh', request);
    expect(await listSnapshots()).toEqual([]);
    await server.runJobs();

    expect(await listSnapshots()).toMatchObject([
      { totalEstimateCents: 25_000, totalPaidCents: 20_000 },
    ]);
  });

  it('covers every unsold piece across batches', async () => {
    await createPieces(PIECES_PER_TRANSACTION, { list: 'wishlist' });
    const { id: pieceId } = await owner.createPiece();
    await owner.call('saveSale', {
      params: { pieceId },
      body: { salePriceCents: 100, saleDate: '2026-01-01' },
    });
    await owner.call('startClosetRefresh', request);
    await server.runJobs();

    const pieceCount = PIECES_PER_TRANSACTION + 1;
    expect(await getRefresh()).toEqual({
      status: 'finished',
      completedCount: pieceCount,
      totalCount: pieceCount,
    });
  });

  it('reads every due link when they are more than one batch fetches', async () => {
    const linkCount = 2 * MAX_FETCH_COUNT_PER_BATCH + 1;
    await createPieces(linkCount, { sourceUrl: 'https://shop.example/items/1' });
    await server.runJobs();
    const refreshTime = new Date('2026-06-02T12:00:00Z');
    server.setTime(refreshTime);
    await owner.call('startClosetRefresh', request);
    await server.runJobs();

    const isFetched = eq(researchStates.linkFetchedAt, refreshTime);
    expect(await server.dependencies.database.$count(researchStates, isFetched)).toBe(linkCount);
  });

  it('finishes when a piece is deleted during the run', async () => {
    const { id: pieceId } = await owner.createPiece();
    await owner.call('startClosetRefresh', request);
    await owner.call('deletePiece', { params: { pieceId } });
    await server.runJobs();

    expect(await getRefresh()).toMatchObject({ status: 'finished' });
  });

  it('researches the other pieces of a batch in which one fails', async () => {
    const { database } = server.dependencies;
    const { id: pieceId } = await owner.createPiece();
    // A URL that does not parse makes the research of its piece throw.
    const columns = { pieceId, url: 'invalid', createdAt: new Date() };
    await server.runJobs();
    await database
      .insert(sources)
      .values(createSourceRow({ ...columns, origin: 'user', status: 'pending' }));
    const listing = { ...LISTING, title: 'Nike Cortez Lagoon' };
    await owner.createPiece({ name: listing.title, purchasePriceCents: 100 });
    await server.runJobs();
    await saveApprovedListing(database, { listing, confirmedProduct: null });
    await owner.call('startClosetRefresh', request);
    await server.runJobs();

    expect(await listSnapshots()).toMatchObject([
      { totalEstimateCents: 25_000 + LISTING.priceCents },
    ]);
  });

  it('writes no snapshot once cancelled', async () => {
    await owner.call('startClosetRefresh', request);
    await owner.call('cancelClosetRefresh', request);
    await server.runJobs();

    expect(await getRefresh()).toMatchObject({ status: 'cancelled' });
    expect(await listSnapshots()).toEqual([]);
  });

  it('reports a run that no worker continues as stalled', async () => {
    await owner.call('startClosetRefresh', request);
    server.setTime('2026-06-01T12:03:00Z');

    expect(await getRefresh()).toMatchObject({ status: 'stalled' });
  });
});

describe('the daily refresh', () => {
  it.each([
    ['02:05', '2026-06-01T14:05:00Z', []],
    ['03:05', '2026-06-01T15:05:00Z', ['2026-06-02']],
    ['17:05, after an outage', '2026-06-02T05:05:00Z', ['2026-06-02']],
    ['03:05, after 91 days without the owner', '2026-08-31T15:05:00Z', []],
  ])("writes the due snapshots at the owner's %s", async (_description, time, expectedDates) => {
    await runDailyJobAt(time);

    expect((await listSnapshots()).map((snapshot) => snapshot.date)).toEqual(expectedDates);
  });

  it('runs once a day', async () => {
    await runDailyJobAt('2026-06-01T15:05:00Z');
    server.setTime('2026-06-01T20:05:00Z');
    await server.runScheduledJob('start_daily_refreshes');

    expect(await getRefresh()).toMatchObject({ status: 'finished' });
  });

  it('runs again on the next day', async () => {
    await runDailyJobAt('2026-06-01T15:05:00Z');
    await runDailyJobAt('2026-06-02T15:05:00Z');

    expect(await listSnapshots()).toHaveLength(2);
  });
});
