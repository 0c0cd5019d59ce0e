import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import {
  createRequiredTextSchema,
  emptyResponseSchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const visibilitySchema = z.enum(['private', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

const closetNameSchema = createRequiredTextSchema(
  LIMITS.maxClosetNameLength,
  'Enter a name for the closet.',
);

export const closetSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  visibility: visibilitySchema,
  showPnlPublic: z.boolean(),
  /** Set while a moderator hides the closet, whatever its visibility. */
  hiddenReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Closet = z.infer<typeof closetSchema>;

export const closetChangesSchema = z
  .strictObject({
    name: closetNameSchema,
    visibility: visibilitySchema,
    showPnlPublic: z.boolean(),
  })
  .partial();
export type ClosetChanges = z.infer<typeof closetChangesSchema>;

export const closetParamsSchema = z.object({ closetId: idSchema });

/** After a downgrade, only the oldest closets within the membership's limit stay writable. */
export function isClosetWritable(
  closetId: string,
  closets: readonly Pick<Closet, 'id' | 'createdAt'>[],
  membership: keyof typeof LIMITS.maxClosetCount,
): boolean {
  return [...closets]
    .sort((left, right) => (left.createdAt + left.id < right.createdAt + right.id ? -1 : 1))
    .slice(0, LIMITS.maxClosetCount[membership])
    .some((closet) => closet.id === closetId);
}

export const closetEndpoints = {
  listClosets: defineEndpoint({
    method: 'get',
    path: '/closets',
    summary: "List the user's closets, oldest first",
    access: 'user',
    response: z.object({ closets: z.array(closetSchema) }),
  }),
  createCloset: defineEndpoint({
    method: 'post',
    path: '/closets',
    summary: 'Create a closet',
    access: 'user',
    body: z.strictObject({ id: idSchema.optional(), name: closetNameSchema }),
    response: closetSchema,
  }),
  updateCloset: defineEndpoint({
    method: 'patch',
    path: '/closets/{closetId}',
    summary: 'Rename a closet or change its privacy',
    access: 'user',
    params: closetParamsSchema,
    body: closetChangesSchema,
    response: closetSchema,
  }),
  deleteCloset: defineEndpoint({
    method: 'delete',
    path: '/closets/{closetId}',
    summary: 'Delete a closet and its pieces',
    access: 'user',
    params: closetParamsSchema,
    response: emptyResponseSchema,
  }),
};
