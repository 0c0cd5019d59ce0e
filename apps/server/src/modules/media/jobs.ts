import { z } from 'zod';
import { defineJob } from '../../infrastructure/job-queue';

const payloadSchema = z.object({ ownerId: z.uuid(), photoKey: z.uuid() });
export type PhotoJobPayload = z.infer<typeof payloadSchema>;

/** Reads an uploaded photo's barcodes and text, and compares it with known images. */
export const analyzePhotoJob = defineJob({ name: 'analyze_photo', payloadSchema, maxAttempts: 3 });

/** Only makes an image findable as a near-duplicate. */
export const indexPhotoJob = defineJob({ name: 'index_photo', payloadSchema, maxAttempts: 3 });
