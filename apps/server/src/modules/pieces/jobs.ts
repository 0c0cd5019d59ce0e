import { idSchema } from '@worthrobe/contract';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/job-queue';

/** Enqueued for a new piece and after a change to its identity, link, size or condition. */
export const researchPiecesJob = defineJob({
  name: 'research_pieces',
  payloadSchema: z.object({ ownerId: idSchema, pieceIds: z.array(idSchema) }),
});

/** Enqueued for saved copies whose original is deleted. */
export const detachSavedCopiesJob = defineJob({
  name: 'detach_saved_copies',
  payloadSchema: z.object({ ownerId: idSchema, pieceIds: z.array(idSchema) }),
  maxAttempts: 25,
});
