import { addDays } from '@worthrobe/valuation';
import { eq } from 'drizzle-orm';
import type { Database } from '../../src/infrastructure/database';
import { listClosets } from '../../src/modules/closets/queries';
import { insertSnapshot, type SnapshotPiece } from '../../src/modules/history/snapshots';
import { pieces, type PieceRow } from '../../src/modules/pieces/tables';
import { createNoise } from './noise';

const HISTORY_DAY_COUNT = 366;
const DAILY_DAY_COUNT = 31;
const SNAPSHOT_INTERVAL_DAYS = 4;

/** Daily for the last month, and sparser before. Today's snapshot is left to the first Refresh. */
const SNAPSHOT_AGES = Array.from(
  { length: HISTORY_DAY_COUNT },
  (_, index) => HISTORY_DAY_COUNT - index,
).filter((ageDays) => ageDays <= DAILY_DAY_COUNT || ageDays % SNAPSHOT_INTERVAL_DAYS === 2);

/** A slow drift and two waves, which all end at today's estimate. */
function getPastValueRatio(name: string, ageDays: number): number {
  const yearlyGrowth = 0.1 + 0.12 * createNoise(`${name}:growth`);
  const computeWave = (periodDays: number): number => {
    const phase = Math.PI * createNoise(`${name}:${periodDays}`);
    return Math.sin(phase + (2 * Math.PI * ageDays) / periodDays) - Math.sin(phase);
  };
  return 1 - (yearlyGrowth * ageDays) / 365 + 0.025 * computeWave(130) + 0.008 * computeWave(37);
}

function toPastPiece(piece: PieceRow, ageDays: number, date: string): SnapshotPiece[] {
  if (piece.createdAt > new Date(date)) return [];
  const { estimate, sale } = piece;
  const list = sale && sale.saleDate > date ? 'owned' : piece.list;
  if (!estimate?.valueCents) return [{ ...piece, list }];

  const valueCents =
    Math.round((estimate.valueCents * getPastValueRatio(piece.name, ageDays)) / 100) * 100;
  return [{ ...piece, list, estimate: { ...estimate, valueCents } }];
}

export async function seedHistory(
  database: Database,
  ownerId: string,
  today: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const { id: closetId } of await listClosets(transaction, ownerId)) {
      const closetPieces = await transaction
        .select()
        .from(pieces)
        .where(eq(pieces.closetId, closetId));
      for (const ageDays of SNAPSHOT_AGES) {
        const date = addDays(today, -ageDays);
        const pastPieces = closetPieces.flatMap((piece) => toPastPiece(piece, ageDays, date));
        await insertSnapshot(transaction, closetId, date, pastPieces);
      }
    }
  });
}
