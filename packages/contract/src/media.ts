import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { LIMITS } from './limits';
import { idSchema } from './primitives';

export const photoKeysSchema = z
  .array(idSchema)
  .max(LIMITS.maxPhotosPerPiece, `A piece can have up to ${LIMITS.maxPhotosPerPiece} photos.`);

export const photoVariantSchema = z.enum(['thumbnail', 'full']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const mediaEndpoints = {
  uploadPhotos: defineEndpoint({
    method: 'post',
    path: '/media',
    summary: 'Upload up to 4 photos of at most 10 MB each',
    access: 'user',
    /** A client-generated key for a single file: a retry then stores nothing twice. */
    query: z.object({ photoKey: idSchema.optional() }),
    fileFieldName: 'photos',
    response: z.object({ photoKeys: z.array(idSchema) }),
  }),
  getPhoto: defineEndpoint({
    method: 'get',
    path: '/media/{photoKey}/{variant}',
    summary: 'Download a photo or its thumbnail',
    access: 'user',
    params: z.object({ photoKey: idSchema, variant: photoVariantSchema }),
    response: { mediaType: 'image/jpeg' },
  }),
};
