import { z } from 'zod';
import type { Executor } from '../../infrastructure/database';
import { defineJob, enqueueJob, type Job } from '../../infrastructure/job-queue';

const payloadSchema = z.object({ ownerId: z.uuid(), photoKey: z.uuid() });
export type PhotoJobPayload = z.infer<typeof payloadSchema>;

/** Reads an uploaded photo's barcodes and text, and compares it with known images. */
export const analyzePhotoJob = defineJob({ name: 'analyze_photo', payloadSchema, maxAttempts: 3 });

/** Only makes an image findable as a near-duplicate. */
export const indexPhotoJob = defineJob({ name: 'index_photo', payloadSchema, maxAttempts: 3 });

/** Replaces a waiting job for the same photo. */
export function enqueuePhotoJob(
  executor: Executor,
  job: Job<PhotoJobPayload>,
  payload: PhotoJobPayload,
  priority: number,
): Promise<void> {
  return enqueueJob(executor, job, payload, {
    jobKey: `${job.name} ${payload.photoKey}`,
    priority,
  });
}
