import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { uploadPhotos } from './upload';

export const mediaModule: ServerModule = {
  routes: [
    defineRoute(
      endpoints.uploadPhotos,
      async ({ dependencies, user, request, query }) => ({
        photoKeys: await uploadPhotos(dependencies, user.id, request, query.photoKey),
      }),
      { rateLimit: { name: 'photo_uploads', maxCount: 600, windowSeconds: 3600 } },
    ),
  ],
};
