import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { photoKeysSchema } from './media';
import { productIdentitySchema } from './products';

export const candidateReasonSchema = z.enum([
  'barcode',
  'style_code',
  'same_image',
  'label_text',
  'looks_similar',
]);
export type CandidateReason = z.infer<typeof candidateReasonSchema>;

export const candidateSchema = productIdentitySchema.extend({
  name: z.string(),
  size: z.string().nullable(),
  barcode: z.string().nullable(),
  colors: z.array(z.string()),
  reason: candidateReasonSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

export const identificationSchema = z.object({
  /** While `analyzing`, repeat the request: the analysis continues on the server. */
  status: z.enum(['analyzing', 'complete']),
  analyzedPhotoCount: z.int(),
  candidates: z.array(candidateSchema),
  /** What the photos showed, also when there is no candidate. */
  recognized: z.object({
    brand: z.string().nullable(),
    styleCode: z.string().nullable(),
    barcode: z.string().nullable(),
    size: z.string().nullable(),
    colors: z.array(z.string()),
  }),
});
export type Identification = z.infer<typeof identificationSchema>;

export const identificationEndpoints = {
  identifyPhotos: defineEndpoint({
    method: 'post',
    path: '/identify',
    summary: 'Get up to 3 candidates for uploaded photos of one piece',
    access: 'user',
    body: z.object({ photoKeys: photoKeysSchema.min(1) }),
    response: identificationSchema,
  }),
};
