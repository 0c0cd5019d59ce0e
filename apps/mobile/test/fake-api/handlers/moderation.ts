import { randomUUID } from 'node:crypto';
import type { AuditEntry, PendingSource, Source } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { defineFeatureState, getById, type FakeState } from '../fake-state';
import { recomputeEvidence } from './evidence';

const getAuditEntries = defineFeatureState<(AuditEntry & { sourceId: string })[]>(() => []);

function toPendingSource(state: FakeState, source: Source): PendingSource {
  const { priceCents, currency, priceType, priceConfirmed, title } = source;
  const unknownDetails = {
    brand: null,
    styleCode: null,
    barcode: null,
    colorway: null,
    size: null,
  };
  return {
    ...source,
    revision: getAuditEntries(state).filter(({ sourceId }) => sourceId === source.id).length,
    piece: getById(state.pieces, source.pieceId),
    submitted: { priceCents, currency, priceType },
    extracted: priceConfirmed
      ? {
          ...{ ...unknownDetails, condition: null, category: null, saleDate: null },
          ...{ title, priceCents, currency, priceConfirmed },
          state: priceType === 'sold' ? 'sold' : 'ask',
        }
      : null,
    isBestOffer: false,
    submittedAt: source.observedAt,
  };
}

function changeSource(state: FakeState, sourceId: string, changes: Partial<Source>): Source {
  const source = Object.assign(getById(state.sources, sourceId), changes);
  recomputeEvidence(state, getById(state.pieces, source.pieceId));
  return source;
}

export const moderationHandlers: FakeHandlers = {
  listPendingSources(_request, { state }) {
    const pending = state.sources.filter((source) => source.status === 'pending');
    const groups = [...new Set(pending.map((source) => source.pieceId))].map((pieceId) => ({
      productKey: pieceId,
      sources: pending
        .filter((source) => source.pieceId === pieceId)
        .map((source) => toPendingSource(state, source)),
    }));
    return { groups, pendingCount: pending.length };
  },

  decideSources: ({ body }, { state, user }) => ({
    results: body.decisions.map((decision) => {
      const { sourceId } = decision;
      if (getById(state.sources, sourceId).status !== 'pending') {
        return { sourceId, outcome: 'already_decided', auditEntryId: null };
      }
      const source = changeSource(
        state,
        sourceId,
        decision.action === 'approve'
          ? { ...decision.values, status: 'active', priceUsdCents: decision.values.priceCents }
          : { status: 'rejected', rejectionReason: decision.reason },
      );
      const id = randomUUID();
      getAuditEntries(state).unshift({
        id,
        sourceId,
        action: `${decision.action}_source`,
        moderatorName: user.displayName,
        subject: source.title,
        summary: source.domain,
        canUndo: true,
        createdAt: new Date().toISOString(),
      });
      return { sourceId, outcome: 'decided', auditEntryId: id };
    }),
  }),

  undoDecisions({ body }, { state }) {
    const entries = body.auditEntryIds
      .map((id) => getById(getAuditEntries(state), id))
      .filter((entry) => entry.canUndo);
    for (const entry of entries) {
      entry.canUndo = false;
      changeSource(state, entry.sourceId, { status: 'pending', rejectionReason: null });
    }
    return { undoneCount: entries.length };
  },

  listAuditEntries: (_request, { state }) => ({
    entries: getAuditEntries(state),
    nextCursor: null,
  }),
};
