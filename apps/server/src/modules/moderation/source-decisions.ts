import type { DecisionResult, SourceDecision } from '@worthrobe/contract';
import { addDays, formatMoney, PRICE_TYPE_LABELS, toUtcCalendarDate } from '@worthrobe/valuation';
import { eq } from 'drizzle-orm';
import { describePiece } from '../../analysis/product-matching';
import { createFieldError } from '../../http/api-error';
import type { Dependencies } from '../../infrastructure/dependencies';
import { isMatchStale } from '../evidence/source-match';
import { findPieceSource, getDomain, type PieceSource } from '../evidence/source-queries';
import { applyDecision, returnToReview } from '../evidence/source-review';
import { beginUserWrite, type UserWrite } from '../users/user-write';
import { recordAuditEntry } from './audit-log';
import { auditEntries } from './tables';

/**
 * Runs `action` under the lock of the source's owner, which serializes concurrent decisions and
 * the owner's edits. Returns null when the source no longer exists.
 */
function runSourceWrite<Result>(
  { database, clock }: Dependencies,
  sourceId: string,
  action: (write: UserWrite, pieceSource: PieceSource) => Promise<Result>,
): Promise<Result | null> {
  return database.transaction(async (transaction) => {
    const ownerId = (await findPieceSource(transaction, sourceId))?.piece.ownerId;
    const write = ownerId ? await beginUserWrite(transaction, ownerId, clock.now()) : null;
    const pieceSource = write && (await findPieceSource(transaction, sourceId));
    return write && pieceSource ? action(write, pieceSource) : null;
  });
}

function summarizeDecision(decision: SourceDecision, url: string): string {
  if (decision.action === 'reject') return `${getDomain(url)} · ${decision.reason}`;
  const { priceCents, currency, priceType, match, isPriceSeen, isBestOffer } = decision.values;
  return [
    getDomain(url),
    formatMoney(priceCents, currency),
    PRICE_TYPE_LABELS[priceType],
    match === 'exact' ? 'Exact' : 'Similar',
    ...(isPriceSeen ? ['Price seen'] : []),
    ...(isBestOffer ? ['Best offer'] : []),
  ].join(' · ');
}

async function decideSource(
  dependencies: Dependencies,
  moderatorId: string,
  decision: SourceDecision,
): Promise<DecisionResult> {
  const { sourceId } = decision;
  const result = await runSourceWrite(
    dependencies,
    sourceId,
    async (write, pieceSource): Promise<DecisionResult> => {
      const { status, revision, url } = pieceSource.source;
      if (status !== 'pending') return { sourceId, outcome: 'already_decided', auditEntryId: null };
      // A change to the piece reaches `revision` only when its research job has run.
      const hasPieceChanged = isMatchStale(pieceSource.source, describePiece(pieceSource.piece));
      if (revision !== decision.revision || hasPieceChanged) {
        return { sourceId, outcome: 'edited', auditEntryId: null };
      }

      const auditEntryId = await recordAuditEntry(write.transaction, {
        action: decision.action === 'approve' ? 'approve_source' : 'reject_source',
        moderatorId,
        sourceId,
        sourceRevision: await applyDecision(write, pieceSource, decision),
        summary: summarizeDecision(decision, url),
        createdAt: write.now,
      });
      return { sourceId, outcome: 'decided', auditEntryId };
    },
  );
  return result ?? { sourceId, outcome: 'withdrawn', auditEntryId: null };
}

/** Each decision commits on its own, so one stale decision does not block the others. */
export async function decideSources(
  dependencies: Dependencies,
  moderatorId: string,
  decisions: readonly SourceDecision[],
): Promise<DecisionResult[]> {
  // The submitter's time zone can be up to a day ahead of UTC.
  const latestDate = addDays(toUtcCalendarDate(dependencies.clock.now()), 1);
  for (const decision of decisions) {
    if (decision.action === 'approve' && (decision.values.priceDate ?? '') > latestDate) {
      throw createFieldError('priceDate', "The date can't be in the future.");
    }
  }

  const results: DecisionResult[] = [];
  for (const decision of decisions) {
    results.push(await decideSource(dependencies, moderatorId, decision));
  }
  return results;
}

async function undoDecision(
  dependencies: Dependencies,
  moderatorId: string,
  auditEntryId: string,
): Promise<boolean> {
  const [entry] = await dependencies.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.id, auditEntryId));
  if (!entry?.sourceId) return false;

  const isUndone = await runSourceWrite(
    dependencies,
    entry.sourceId,
    async (write, pieceSource) => {
      if (pieceSource.source.revision !== entry.sourceRevision) return false;
      await returnToReview(write, pieceSource);
      await recordAuditEntry(write.transaction, {
        action: 'undo_decision',
        moderatorId,
        sourceId: entry.sourceId,
        summary: entry.summary,
        createdAt: write.now,
      });
      return true;
    },
  );
  return isUndone === true;
}

/** Returns how many were undone. */
export async function undoDecisions(
  dependencies: Dependencies,
  moderatorId: string,
  auditEntryIds: readonly string[],
): Promise<number> {
  let undoneCount = 0;
  for (const auditEntryId of auditEntryIds) {
    if (await undoDecision(dependencies, moderatorId, auditEntryId)) undoneCount++;
  }
  return undoneCount;
}
