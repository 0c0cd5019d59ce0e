import { z } from 'zod';
import { closetSchema } from './closets';
import { defineEndpoint } from './endpoint';
import { pieceSchema } from './pieces';
import { idSchema, pageQuerySchema } from './primitives';
import { sourceSchema } from './sources';
import { userSchema } from './users';

export const syncPageSchema = z.object({
  /** Null when nothing changed after the cursor; otherwise the user and all of their closets. */
  account: z.object({ user: userSchema, closets: z.array(closetSchema) }).nullable(),
  pieces: z.array(pieceSchema),
  /** Every source of every piece in this page. */
  sources: z.array(sourceSchema),
  deletedPieceIds: z.array(idSchema),
  /** Opaque. Omit it for the first pull. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor was unusable, as after a database restore: this page starts a full pull. */
  isReset: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncEndpoints = {
  pullChanges: defineEndpoint({
    method: 'get',
    path: '/sync',
    summary: 'Get one page of changes after a cursor',
    access: 'user',
    query: pageQuerySchema,
    response: syncPageSchema,
  }),
};
