import { z } from 'zod';
import { reasonBodySchema } from './discover';
import { defineEndpoint } from './endpoint';
import { linkErrorCodeSchema } from './errors';
import { extractedListingSchema } from './link-import';
import { pieceSchema } from './pieces';
import {
  calendarDateSchema,
  currencySchema,
  idSchema,
  matchSchema,
  nextCursorSchema,
  pageQuerySchema,
  priceTypeSchema,
  timestampSchema,
} from './primitives';
import { sourceChangesSchema, sourcePriceCentsSchema, sourceSchema } from './sources';

export const MAX_DECISION_BATCH_SIZE = 100;

/** An allowlist: a moderator never sees what was paid, notes, a serial number or a photo. */
export const reviewedPieceSchema = pieceSchema.pick({
  name: true,
  brand: true,
  model: true,
  colorway: true,
  styleCode: true,
  category: true,
  size: true,
  condition: true,
});
export type ReviewedPiece = z.infer<typeof reviewedPieceSchema>;

/** The top-level price, type, match and date are the server's suggestion. */
export const pendingSourceSchema = sourceSchema
  .pick({
    id: true,
    url: true,
    domain: true,
    title: true,
    priceCents: true,
    currency: true,
    priceType: true,
    priceConfirmed: true,
    priceDate: true,
    match: true,
    matchReason: true,
  })
  .extend({
    /** Increments when the source changes under review; a decision on an older one is refused. */
    revision: z.int(),
    piece: reviewedPieceSchema,
    submitted: sourceChangesSchema,
    extracted: extractedListingSchema.omit({ imageUrl: true }).nullable(),
    extractionErrorCode: linkErrorCodeSchema.nullable(),
    /** The page shows a sale by best offer, whose price stays unconfirmed. */
    isBestOffer: z.boolean(),
    submittedAt: timestampSchema,
  });
export type PendingSource = z.infer<typeof pendingSourceSchema>;

export const sourceQueueSchema = z.object({
  /** One group for each product, the longest waiting first. */
  groups: z.array(z.object({ productKey: z.string(), sources: z.array(pendingSourceSchema) })),
  /** The whole queue, of which `groups` holds the first part. */
  pendingCount: z.int(),
});
export type SourceQueue = z.infer<typeof sourceQueueSchema>;

export const approvedValuesSchema = z.strictObject({
  priceCents: sourcePriceCentsSchema,
  currency: currencySchema,
  priceType: priceTypeSchema,
  priceDate: calendarDateSchema.nullable(),
  match: matchSchema,
  /** "I saw this price" */
  isPriceSeen: z.boolean(),
  /** "Best offer accepted": the price stays unconfirmed, whatever `isPriceSeen` says. */
  isBestOffer: z.boolean().optional(),
});
export type ApprovedValues = z.infer<typeof approvedValuesSchema>;

const decisionTargetSchema = z.strictObject({ sourceId: idSchema, revision: z.int().min(0) });

export const sourceDecisionSchema = z.discriminatedUnion('action', [
  decisionTargetSchema.extend({ action: z.literal('approve'), values: approvedValuesSchema }),
  decisionTargetSchema.extend({ action: z.literal('reject'), ...reasonBodySchema.shape }),
]);
export type SourceDecision = z.infer<typeof sourceDecisionSchema>;

export const decisionResultSchema = z.object({
  sourceId: idSchema,
  outcome: z.enum(['decided', 'already_decided', 'edited', 'withdrawn']),
  /** Set when the outcome is `decided`; pass it to undo the decision. */
  auditEntryId: idSchema.nullable(),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;

export const auditActionSchema = z.enum([
  'approve_source',
  'reject_source',
  'undo_decision',
  'hide_closet',
  'unhide_closet',
  'dismiss_report',
  'grant_role',
  'revoke_role',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: idSchema,
  action: auditActionSchema,
  /** Null for an operator's command or a deleted account. */
  moderatorName: z.string().nullable(),
  /** The title of the source or the name of the account, while it exists. */
  subject: z.string().nullable(),
  /** What was decided, in the moderator's words. */
  summary: z.string(),
  canUndo: z.boolean(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const moderationEndpoints = {
  listPendingSources: defineEndpoint({
    method: 'get',
    path: '/moderation/sources',
    summary: 'List the sources that await review, grouped by product',
    access: 'moderator',
    response: sourceQueueSchema,
  }),
  decideSources: defineEndpoint({
    method: 'post',
    path: '/moderation/decisions',
    summary: 'Approve or reject sources; each decision has its own outcome',
    access: 'moderator',
    body: z.object({
      decisions: z.array(sourceDecisionSchema).min(1).max(MAX_DECISION_BATCH_SIZE),
    }),
    response: z.object({ results: z.array(decisionResultSchema) }),
  }),
  undoDecisions: defineEndpoint({
    method: 'post',
    path: '/moderation/decisions/undo',
    summary: 'Return decided sources to the queue',
    access: 'moderator',
    body: z.object({ auditEntryIds: z.array(idSchema).min(1).max(MAX_DECISION_BATCH_SIZE) }),
    /** A decision cannot be undone after its source was edited, withdrawn or decided again. */
    response: z.object({ undoneCount: z.int() }),
  }),
  listAuditEntries: defineEndpoint({
    method: 'get',
    path: '/moderation/audit-log',
    summary: 'List moderation actions, newest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: z.object({ entries: z.array(auditEntrySchema), nextCursor: nextCursorSchema }),
  }),
};
