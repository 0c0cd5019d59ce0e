import { idSchema } from '@worthrobe/contract';
import { z } from 'zod';
import { defineJob } from '../../infrastructure/job-queue';

/** Enqueued when a stored listing has an image, which identification then learns. */
export const listingImageJob = defineJob({
  name: 'index_listing_image',
  payloadSchema: z.object({ listingId: idSchema }),
  maxAttempts: 3,
});

export const refreshSiteJob = defineJob({
  name: 'refresh_site',
  payloadSchema: z.object({ siteId: idSchema }),
  maxAttempts: 3,
});
