import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { idSchema, timestampSchema } from './primitives';

export const cardStyleSchema = z.enum([
  'spotlight',
  'receipt',
  'ticker',
  'swing_tag',
  'gallery',
  'box_label',
  'trading_card',
  'magazine',
]);
export type CardStyle = z.infer<typeof cardStyleSchema>;

/** `photo` is an image on the owner's phone; it is never uploaded. */
export const cardBackgroundSchema = z.enum([
  'violet',
  'black',
  'ivory',
  'green',
  'burgundy',
  'navy',
  'photo',
]);
export type CardBackground = z.infer<typeof cardBackgroundSchema>;

export const FREE_CARD_STYLES: readonly CardStyle[] = ['spotlight', 'receipt', 'ticker'];

export const newShareCardSchema = z.strictObject({
  scope: z.enum(['piece', 'closet']),
  /** The id of the piece or the closet. */
  targetId: idSchema,
  style: cardStyleSchema,
  background: cardBackgroundSchema,
  unit: z.enum(['usd', 'pct']),
});
export type NewShareCard = z.infer<typeof newShareCardSchema>;

export const shareCardSchema = z.object({
  ...newShareCardSchema.shape,
  id: idSchema,
  createdAt: timestampSchema,
});
export type ShareCard = z.infer<typeof shareCardSchema>;

export function isMemberOnlyCard(card: Pick<ShareCard, 'style' | 'background'>): boolean {
  return !FREE_CARD_STYLES.includes(card.style) || card.background === 'photo';
}

export const shareCardEndpoints = {
  createShareCard: defineEndpoint({
    method: 'post',
    path: '/share-cards',
    summary: 'Record a shared card, if the membership allows its style and background',
    access: 'user',
    body: newShareCardSchema,
    response: shareCardSchema,
  }),
};
