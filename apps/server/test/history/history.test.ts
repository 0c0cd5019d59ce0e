import { randomUUID } from 'node:crypto';
import type { ClosetHistory, Estimate, NewPiece, PieceValue } from '@worthrobe/contract';
import { addDays, computeEstimate } from '@worthrobe/valuation';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertSnapshot,
  writeDailySnapshot,
  type SnapshotPiece,
} from '../../src/modules/history/snapshots';
import { pieces } from '../../src/modules/pieces/tables';
import type { TestAccount } from '../support/test-account';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { database } = server.dependencies;
let owner: TestAccount;

beforeEach(async () => {
  server.setTime('2026-06-30T12:00:00Z');
  owner = await server.createAccount({ membership: 'member' });
});

function buildEstimate(priceUsdCents: number): Estimate {
  const source = {
    status: 'active',
    match: 'exact',
    priceType: 'sold',
    priceUsdCents,
    priceConfirmed: true,
    priceDate: null,
    isOtherSize: false,
  } as const;
  return computeEstimate([source], '2026-01-01T00:00:00.000Z');
}

async function setEstimate(pieceId: string, estimateCents: number | null): Promise<void> {
  const estimate = estimateCents === null ? null : buildEstimate(estimateCents);
  await database.update(pieces).set({ estimate }).where(eq(pieces.id, pieceId));
}

async function addPiece(estimateCents: number | null, fields?: Partial<NewPiece>): Promise<string> {
  const { id } = await owner.createPiece({ purchasePriceCents: 10_000, ...fields });
  await setEstimate(id, estimateCents);
  return id;
}

const writeSnapshotOn = (date: string, closetId = owner.closetId): Promise<void> =>
  writeDailySnapshot(database, closetId, new Date(`${date}T12:00:00Z`));

const getHistory = (account = owner): Promise<ClosetHistory> =>
  account.call('getClosetHistory', { params: { closetId: account.closetId } });

async function getPieceValues(pieceId: string): Promise<PieceValue[]> {
  return (await owner.call('getPieceHistory', { params: { pieceId } })).values;
}

describe('snapshots', () => {
  it('totals only the owned pieces that have a price paid and an estimate', async () => {
    await addPiece(28_000, { purchasePriceCents: 20_000 });
    await addPiece(5_000, { purchasePriceCents: 0 });
    await addPiece(90_000, { purchasePriceCents: null });
    await addPiece(70_000, { list: 'wishlist' });
    await addPiece(null);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).snapshots).toMatchObject([
      {
        totalEstimateCents: 33_000,
        totalPaidCents: 20_000,
        valuedCount: 2,
        pieceCount: 4,
        limitedCount: 2,
      },
    ]);
  });

  it("never rewrites the day's snapshot", async () => {
    const pieceId = await addPiece(28_000);
    await writeSnapshotOn('2026-06-30');
    await setEstimate(pieceId, 99_000);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).snapshots).toMatchObject([{ totalEstimateCents: 28_000 }]);
  });

  it('writes one snapshot for concurrent refreshes', async () => {
    await addPiece(28_000);
    await Promise.all(Array.from({ length: 6 }, () => writeSnapshotOn('2026-06-30')));

    expect((await getHistory()).snapshots).toHaveLength(1);
  });

  it.each([
    ['Pacific/Auckland', '2026-07-01'],
    ['America/Los_Angeles', '2026-06-30'],
  ])('dates the snapshot by the time zone %s', async (timeZone, date) => {
    await owner.call('updateCurrentUser', { body: { timeZone } });
    await addPiece(28_000);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).snapshots).toMatchObject([{ date }]);
  });

  it('writes no snapshot before the latest one after the owner travels west', async () => {
    await addPiece(28_000);
    await writeSnapshotOn('2026-06-30');
    await writeSnapshotOn('2026-06-29');

    expect((await getHistory()).snapshots).toMatchObject([{ date: '2026-06-30' }]);
  });

  it('records a day with nothing valued as a gap', async () => {
    const pieceId = await addPiece(28_000);
    await writeSnapshotOn('2026-06-29');
    await setEstimate(pieceId, null);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).snapshots[1]).toMatchObject({
      totalEstimateCents: null,
      totalPaidCents: null,
    });
  });

  it("records a closet's first estimate on the day of an earlier, empty refresh", async () => {
    await writeSnapshotOn('2026-06-30');
    await addPiece(28_000);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).snapshots).toMatchObject([{ totalEstimateCents: 28_000 }]);
  });
});

describe('what moved the total', () => {
  it('splits the change into market moves, additions and removals', async () => {
    const repricedId = await addPiece(20_000);
    const deletedId = await addPiece(31_000);
    await writeSnapshotOn('2026-06-28');
    await setEstimate(repricedId, 25_001);
    await owner.call('deletePiece', { params: { pieceId: deletedId } });
    await addPiece(400_000);
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).ranges['1M'].movement).toEqual({
      startDate: '2026-06-28',
      endDate: '2026-06-30',
      market: { cents: 5_001, pieceCount: 1 },
      added: { cents: 400_000, pieceCount: 1 },
      removed: { cents: -31_000, pieceCount: 1 },
    });
  });

  it('counts entering a price paid as an addition, and not as a gain', async () => {
    const pieceId = await addPiece(50_000, { purchasePriceCents: null });
    await writeSnapshotOn('2026-06-29');
    await owner.call('updatePiece', { params: { pieceId }, body: { purchasePriceCents: 100 } });
    await writeSnapshotOn('2026-06-30');

    expect((await getHistory()).ranges.All.movement).toMatchObject({
      market: { cents: 0 },
      added: { cents: 50_000 },
    });
  });

  it('starts each range at its first snapshot', async () => {
    await addPiece(28_000);
    for (const date of ['2024-01-01', '2025-08-01', '2026-02-01', '2026-06-30']) {
      await writeSnapshotOn(date);
    }

    expect((await getHistory()).ranges).toMatchObject({
      '1M': { startDate: '2026-06-30', movement: null },
      '6M': { startDate: '2026-02-01' },
      '1Y': { startDate: '2025-08-01' },
      All: { startDate: '2024-01-01' },
    });
  });

  it('adds up to the change of the total in every range', async () => {
    const pieceState = fc.record({
      list: fc.constantFrom('owned', 'owned', 'wishlist', 'sold'),
      estimate: fc.option(fc.constantFrom(1, 9_999, 3_000_000_001).map(buildEstimate), { freq: 4 }),
      paidUsd: fc.option(
        fc.record({
          cents: fc.nat(2),
          basis: fc.constant('same_currency'),
          rateDate: fc.constant(null),
        }),
        { freq: 4 },
      ),
    });
    const days = fc.array(fc.array(pieceState, { maxLength: 4 }), { minLength: 20, maxLength: 20 });

    const property = fc.asyncProperty(days, async (statesByDay) => {
      const account = await server.createAccount();
      const pieceIds = Array.from({ length: 4 }, () => randomUUID());
      for (const [dayIndex, states] of statesByDay.entries()) {
        const dayPieces = states.map((state, index): SnapshotPiece => ({
          ...state,
          id: String(pieceIds[index]),
        }));
        await insertSnapshot(
          database,
          account.closetId,
          addDays('2026-06-30', (dayIndex - 19) * 25),
          dayPieces,
        );
      }

      const { snapshots, ranges } = await getHistory(account);
      const getTotal = (date: string): number =>
        snapshots.find((snapshot) => snapshot.date === date)?.totalEstimateCents ?? 0;
      const movements = Object.values(ranges).flatMap((range) => range.movement ?? []);
      expect(movements.length).toBeGreaterThan(0);
      for (const { market, added, removed, startDate, endDate } of movements) {
        expect(market.cents + added.cents + removed.cents).toBe(
          getTotal(endDate) - getTotal(startDate),
        );
      }
    });
    await fc.assert(property, { seed: 23, numRuns: 12 });
  });
});

describe("a piece's history", () => {
  it('has a value for each snapshot, and a gap while it had no estimate', async () => {
    const pieceId = await addPiece(null);
    const estimatesByDate = {
      '2026-06-27': 100,
      '2026-06-28': 100,
      '2026-06-29': null,
      '2026-06-30': 300,
    };
    for (const [date, estimateCents] of Object.entries(estimatesByDate)) {
      await setEstimate(pieceId, estimateCents);
      await writeSnapshotOn(date);
    }

    const values = await getPieceValues(pieceId);
    expect(values.map((value) => [value.date, value.estimateCents])).toEqual(
      Object.entries(estimatesByDate),
    );
  });

  it('has no price paid while the piece is on the wishlist', async () => {
    const pieceId = await addPiece(28_000, { list: 'wishlist' });
    await writeSnapshotOn('2026-06-30');

    expect(await getPieceValues(pieceId)).toMatchObject([
      { estimateCents: 28_000, paidCents: null },
    ]);
  });

  it('continues when the piece moves to another closet', async () => {
    const pieceId = await addPiece(28_000);
    const { id: closetId } = await owner.call('createCloset', { body: { name: 'Vault' } });
    await writeSnapshotOn('2026-06-29');
    await owner.call('updatePiece', { params: { pieceId }, body: { closetId } });
    await writeSnapshotOn('2026-06-30');
    await writeSnapshotOn('2026-06-30', closetId);

    expect(await getPieceValues(pieceId)).toMatchObject([
      { estimateCents: 28_000 },
      { estimateCents: 28_000 },
    ]);
  });
});
