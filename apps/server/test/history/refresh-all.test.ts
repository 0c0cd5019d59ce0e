import type { ClosetRefresh, ValueSnapshot } from '@worthrobe/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { addApprovedSource, buildProduct } from '../support/evidence';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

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
    for (let pieceCount = 1; pieceCount < 9; pieceCount += 1)
      await owner.createPiece({ list: 'wishlist' });
    const { id: pieceId } = await owner.createPiece();
    await owner.call('saveSale', {
      params: { pieceId },
      body: { salePriceCents: 100, saleDate: '2026-01-01' },
    });
    await owner.call('startClosetRefresh', request);
    await server.runJobs();

    expect(await getRefresh()).toEqual({ status: 'finished', completedCount: 9, totalCount: 9 });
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
