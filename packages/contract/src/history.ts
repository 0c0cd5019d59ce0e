import { z } from 'zod';
import { closetParamsSchema } from './closets';
import { defineEndpoint } from './endpoint';
import { confidenceSchema } from './estimates';
import { pieceParamsSchema } from './pieces';
import { calendarDateSchema, emptyResponseSchema, idSchema } from './primitives';

export const historyRangeSchema = z.enum(['1M', '6M', '1Y', 'All']);
export type HistoryRange = z.infer<typeof historyRangeSchema>;

/** Amounts are USD cents. The totals are null on a day with nothing valued. */
export const valueSnapshotSchema = z.object({
  id: idSchema,
  closetId: idSchema,
  date: calendarDateSchema,
  totalEstimateCents: z.int().nullable(),
  totalPaidCents: z.int().nullable(),
  isPaidApproximate: z.boolean(),
  pieceCount: z.int(),
  valuedCount: z.int(),
  limitedCount: z.int(),
  unconfirmedCount: z.int(),
});
export type ValueSnapshot = z.infer<typeof valueSnapshotSchema>;

const movementPartSchema = z.object({ cents: z.int(), pieceCount: z.int() });

/** The three parts add up to the change of the total estimate from `startDate` to `endDate`. */
export const valueMovementSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  /** Changes to the estimates of pieces while they were in the total. */
  market: movementPartSchema,
  /** Pieces that entered the total, at their estimate on that day. */
  added: movementPartSchema,
  /** Pieces that left the total, at their last estimate; zero or negative. */
  removed: movementPartSchema,
});
export type ValueMovement = z.infer<typeof valueMovementSchema>;

export const closetHistorySchema = z.object({
  /** Oldest first. */
  snapshots: z.array(valueSnapshotSchema),
  ranges: z.record(
    historyRangeSchema,
    z.object({
      /** The date of the range's first snapshot; null when it has none. */
      startDate: calendarDateSchema.nullable(),
      /** Null with fewer than two snapshots in the range. */
      movement: valueMovementSchema.nullable(),
    }),
  ),
});
export type ClosetHistory = z.infer<typeof closetHistorySchema>;

/** `estimateCents` is null on a day when the piece had no estimate. */
export const pieceValueSchema = z.object({
  date: calendarDateSchema,
  estimateCents: z.int().nullable(),
  paidCents: z.int().nullable(),
  isPaidApproximate: z.boolean(),
  confidence: confidenceSchema,
  hasUnconfirmedPrice: z.boolean(),
});
export type PieceValue = z.infer<typeof pieceValueSchema>;

export const closetRefreshSchema = z.object({
  /** `stalled` means that the work made no progress for two minutes: start it again. */
  status: z.enum(['running', 'finished', 'cancelled', 'stalled']),
  completedCount: z.int(),
  totalCount: z.int(),
});
export type ClosetRefresh = z.infer<typeof closetRefreshSchema>;

export const historyEndpoints = {
  getClosetHistory: defineEndpoint({
    method: 'get',
    path: '/closets/{closetId}/snapshots',
    summary: "Get a closet's daily snapshots and what moved its total in each range",
    access: 'user',
    params: closetParamsSchema,
    response: closetHistorySchema,
  }),
  getPieceHistory: defineEndpoint({
    method: 'get',
    path: '/pieces/{pieceId}/snapshots',
    summary: "Get a piece's value in each snapshot, oldest first",
    access: 'user',
    params: pieceParamsSchema,
    response: z.object({ values: z.array(pieceValueSchema) }),
  }),
  startClosetRefresh: defineEndpoint({
    method: 'post',
    path: '/closets/{closetId}/refresh',
    summary: "Research every unsold piece of a closet, then write the day's first snapshot",
    access: 'user',
    params: closetParamsSchema,
    response: closetRefreshSchema,
  }),
  getClosetRefresh: defineEndpoint({
    method: 'get',
    path: '/closets/{closetId}/refresh',
    summary: "Get the progress of a closet's latest refresh",
    access: 'user',
    params: closetParamsSchema,
    response: closetRefreshSchema,
  }),
  cancelClosetRefresh: defineEndpoint({
    method: 'delete',
    path: '/closets/{closetId}/refresh',
    summary: "Stop a closet's refresh without writing a snapshot",
    access: 'user',
    params: closetParamsSchema,
    response: emptyResponseSchema,
  }),
};
