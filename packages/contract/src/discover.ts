import { z } from 'zod';
import { closetParamsSchema } from './closets';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { pieceParamsSchema, pieceSchema } from './pieces';
import {
  categorySchema,
  createRequiredTextSchema,
  createTextSchema,
  emptyResponseSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';

/** The allowlist: no other field of a piece reaches another user. */
export const publicPieceSchema = pieceSchema
  .pick({
    id: true,
    closetId: true,
    name: true,
    brand: true,
    model: true,
    colorway: true,
    styleCode: true,
    category: true,
    photoKeys: true,
    estimate: true,
    createdAt: true,
  })
  .extend({
    /** Null unless the closet shows P&L. It has no rate date, which would reveal the purchase date. */
    paid: z.object({ usdCents: z.int(), isApproximate: z.boolean() }).nullable(),
  });
export type PublicPiece = z.infer<typeof publicPieceSchema>;

export const feedPieceSchema = publicPieceSchema.extend({ ownerDisplayName: z.string() });
export type FeedPiece = z.infer<typeof feedPieceSchema>;

export const publicTotalsSchema = z.object({
  pieceCount: z.int(),
  valuedCount: z.int(),
  totalEstimateCents: z.int(),
  limitedCount: z.int(),
  unconfirmedCount: z.int(),
  /** Null unless the closet shows P&L. */
  pnl: z
    .object({
      totalPaidCents: z.int(),
      isPaidApproximate: z.boolean(),
      differenceCents: z.int(),
      percent: z.number().nullable(),
    })
    .nullable(),
});
export type PublicTotals = z.infer<typeof publicTotalsSchema>;

export const publicClosetSchema = z.object({
  id: idSchema,
  ownerDisplayName: z.string(),
  totals: publicTotalsSchema,
});
export type PublicCloset = z.infer<typeof publicClosetSchema>;

export const blockSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const reasonBodySchema = z.strictObject({
  reason: createRequiredTextSchema(LIMITS.maxReasonLength, 'Give a reason.'),
});

export const discoverEndpoints = {
  listFeedPieces: defineEndpoint({
    method: 'get',
    path: '/discover',
    summary: 'List recently added pieces from public closets',
    access: 'user',
    query: pageQuerySchema.extend({
      search: createTextSchema(LIMITS.maxSearchLength).optional(),
      category: categorySchema.optional(),
    }),
    response: z.object({ pieces: z.array(feedPieceSchema), nextCursor: nextCursorSchema }),
  }),
  getPublicCloset: defineEndpoint({
    method: 'get',
    path: '/discover/closets/{closetId}',
    summary: "Get a public closet's owner and totals",
    access: 'user',
    params: closetParamsSchema,
    response: publicClosetSchema,
  }),
  listPublicPieces: defineEndpoint({
    method: 'get',
    path: '/discover/closets/{closetId}/pieces',
    summary: "List a public closet's pieces, newest first",
    access: 'user',
    params: closetParamsSchema,
    query: pageQuerySchema,
    response: z.object({ pieces: z.array(publicPieceSchema), nextCursor: nextCursorSchema }),
  }),
  saveToWishlist: defineEndpoint({
    method: 'post',
    path: '/discover/pieces/{pieceId}/save',
    summary: "Copy a public piece to the caller's wishlist; saving again returns the same copy",
    access: 'user',
    params: pieceParamsSchema,
    /** The default is the caller's oldest closet. */
    body: z.strictObject({ closetId: idSchema.optional() }),
    response: pieceSchema,
  }),
  reportCloset: defineEndpoint({
    method: 'post',
    path: '/discover/closets/{closetId}/reports',
    summary: "Report a public closet; a second report replaces the caller's open one",
    access: 'user',
    params: closetParamsSchema,
    body: reasonBodySchema,
    response: emptyResponseSchema,
  }),
  blockCollector: defineEndpoint({
    method: 'post',
    path: '/blocks',
    summary: "Block the owner of a public closet; neither then sees the other's closets",
    access: 'user',
    body: z.strictObject({ closetId: idSchema }),
    response: emptyResponseSchema,
  }),
  listBlocks: defineEndpoint({
    method: 'get',
    path: '/blocks',
    summary: 'List the collectors that the caller has blocked, newest first',
    access: 'user',
    response: z.object({ blocks: z.array(blockSchema) }),
  }),
  unblockCollector: defineEndpoint({
    method: 'delete',
    path: '/blocks/{blockId}',
    summary: 'Remove a block',
    access: 'user',
    params: z.object({ blockId: idSchema }),
    response: emptyResponseSchema,
  }),
};
