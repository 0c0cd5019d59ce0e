import { z } from 'zod';
import { closetParamsSchema } from './closets';
import { defineEndpoint } from './endpoint';
import { estimateSchema } from './estimates';
import { usdValueSchema } from './exchange-rates';
import { LIMITS } from './limits';
import { photoKeysSchema } from './media';
import {
  calendarDateSchema,
  categorySchema,
  centsSchema,
  conditionSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  emptyResponseSchema,
  httpUrlSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';

export const pieceListSchema = z.enum(['owned', 'sold', 'wishlist']);
export type PieceList = z.infer<typeof pieceListSchema>;

export const pieceStatusSchema = z.enum(['pending_identification', 'identified', 'manual']);
export type PieceStatus = z.infer<typeof pieceStatusSchema>;

export const saleSchema = z.object({
  pieceId: idSchema,
  salePriceCents: z.int(),
  feesCents: z.int(),
  currency: z.string(),
  saleDate: calendarDateSchema,
  /** Sale price minus fees; null when the currency has no exchange rate. */
  netUsd: usdValueSchema.nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

export const saleInputSchema = z.strictObject({
  salePriceCents: centsSchema,
  feesCents: centsSchema.default(0),
  currency: currencySchema.default('USD'),
  saleDate: calendarDateSchema,
  /** The owner's own USD value for sale price minus fees, in place of a converted one. */
  netUsdOverrideCents: centsSchema.nullable().default(null),
});
export type SaleInput = z.infer<typeof saleInputSchema>;

export const pieceSchema = z.object({
  id: idSchema,
  closetId: idSchema,
  list: pieceListSchema,
  status: pieceStatusSchema,
  name: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  colorway: z.string().nullable(),
  styleCode: z.string().nullable(),
  barcode: z.string().nullable(),
  serialNumber: z.string().nullable(),
  category: categorySchema,
  size: z.string().nullable(),
  condition: conditionSchema,
  purchasePriceCents: z.int().nullable(),
  currency: z.string(),
  purchaseDate: calendarDateSchema.nullable(),
  /** Null when the price is blank or its currency has no exchange rate. */
  paidUsd: usdValueSchema.nullable(),
  notes: z.string(),
  photoKeys: z.array(idSchema),
  sourceUrl: z.string().nullable(),
  /** Null until the first research has finished. */
  estimate: estimateSchema.nullable(),
  sale: saleSchema.nullable(),
  savedFromPieceId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Piece = z.infer<typeof pieceSchema>;

const attributeSchema = createTextSchema(LIMITS.maxAttributeLength).nullable();

/** Every field that the owner can write. A piece enters the sold list only through its sale. */
export const pieceFieldsSchema = z.strictObject({
  closetId: idSchema,
  list: pieceListSchema.exclude(['sold']),
  status: pieceStatusSchema,
  name: createRequiredTextSchema(LIMITS.maxPieceNameLength, 'Enter a name.'),
  brand: attributeSchema,
  model: attributeSchema,
  colorway: attributeSchema,
  styleCode: attributeSchema,
  barcode: attributeSchema,
  serialNumber: attributeSchema,
  category: categorySchema,
  size: createTextSchema(LIMITS.maxSizeLength).nullable(),
  condition: conditionSchema,
  purchasePriceCents: centsSchema.nullable(),
  currency: currencySchema,
  purchaseDate: calendarDateSchema.nullable(),
  /** The owner's own USD value for the purchase, in place of a converted one. */
  paidUsdOverrideCents: centsSchema.nullable(),
  notes: createTextSchema(LIMITS.maxNotesLength),
  photoKeys: photoKeysSchema,
  sourceUrl: httpUrlSchema.nullable(),
});
export type PieceFields = z.infer<typeof pieceFieldsSchema>;

export const PIECE_DEFAULTS = {
  list: 'owned',
  status: 'manual',
  brand: null,
  model: null,
  colorway: null,
  styleCode: null,
  barcode: null,
  serialNumber: null,
  size: null,
  purchasePriceCents: null,
  currency: 'USD',
  purchaseDate: null,
  paidUsdOverrideCents: null,
  notes: '',
  photoKeys: [],
  sourceUrl: null,
} satisfies Partial<PieceFields>;

export const pieceChangesSchema = pieceFieldsSchema.partial();
export type PieceChanges = z.infer<typeof pieceChangesSchema>;

/** Omitted fields take PIECE_DEFAULTS. */
export const newPieceSchema = pieceChangesSchema
  .required({ closetId: true, name: true, category: true, condition: true })
  .extend({ id: idSchema.optional() });
export type NewPiece = z.infer<typeof newPieceSchema>;

export const pieceParamsSchema = z.object({ pieceId: idSchema });

export const pieceEndpoints = {
  listPieces: defineEndpoint({
    method: 'get',
    path: '/closets/{closetId}/pieces',
    summary: "List a closet's pieces, newest first",
    access: 'user',
    params: closetParamsSchema,
    query: pageQuerySchema,
    response: z.object({ pieces: z.array(pieceSchema), nextCursor: nextCursorSchema }),
  }),
  createPiece: defineEndpoint({
    method: 'post',
    path: '/pieces',
    summary: 'Create a piece',
    access: 'user',
    body: newPieceSchema,
    response: pieceSchema,
  }),
  getPiece: defineEndpoint({
    method: 'get',
    path: '/pieces/{pieceId}',
    summary: 'Get a piece with its estimate',
    access: 'user',
    params: pieceParamsSchema,
    response: pieceSchema,
  }),
  updatePiece: defineEndpoint({
    method: 'patch',
    path: '/pieces/{pieceId}',
    summary: 'Change the given fields of a piece',
    access: 'user',
    params: pieceParamsSchema,
    body: pieceChangesSchema,
    response: pieceSchema,
  }),
  deletePiece: defineEndpoint({
    method: 'delete',
    path: '/pieces/{pieceId}',
    summary: 'Delete a piece',
    access: 'user',
    params: pieceParamsSchema,
    response: emptyResponseSchema,
  }),
  saveSale: defineEndpoint({
    method: 'put',
    path: '/pieces/{pieceId}/sale',
    summary: 'Mark a piece sold, or edit its sale',
    access: 'user',
    params: pieceParamsSchema,
    body: saleInputSchema,
    response: pieceSchema,
  }),
  deleteSale: defineEndpoint({
    method: 'delete',
    path: '/pieces/{pieceId}/sale',
    summary: 'Undo a sale and return the piece to the owned list',
    access: 'user',
    params: pieceParamsSchema,
    response: pieceSchema,
  }),
};
