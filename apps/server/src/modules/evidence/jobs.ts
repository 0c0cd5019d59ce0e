import { idSchema } from '@worthrobe/contract';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/job-queue';

export const extractSourceJob = defineJob({
  name: 'extract_source',
  payloadSchema: z.object({ ownerId: idSchema, sourceId: idSchema }),
});

export const fetchPiecePagesJob = defineJob({
  name: 'fetch_piece_pages',
  payloadSchema: z.object({
    ownerId: idSchema,
    pieceId: idSchema,
    /** How often a host's request limit has postponed the fetch. */
    deferralCount: z.int(),
  }),
});

/** A listing entered or left the market index through a source of `pieceId`. */
export const propagateListingJob = defineJob({
  name: 'propagate_listing',
  payloadSchema: z.object({ listingId: idSchema, pieceId: idSchema }),
});
