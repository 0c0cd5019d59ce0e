import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { handleJob } from '../../infrastructure/job-queue';
import { listingImageJob } from '../market-index';
import { analyzePhotoJob, indexPhotoJob } from '../media/jobs';
import { indexListingImage } from './listing-images';
import { analyzePhoto, indexPhoto } from './photo-analysis';
import { identifyPhotos } from './service';

export const identificationModule: ServerModule = {
  routes: [
    defineRoute(
      endpoints.identifyPhotos,
      ({ dependencies, user, body }) => identifyPhotos(dependencies, user.id, body.photoKeys),
      { rateLimit: { name: 'identification', maxCount: 120, windowSeconds: 60 } },
    ),
  ],
  jobs: [
    handleJob(analyzePhotoJob, analyzePhoto),
    handleJob(indexPhotoJob, indexPhoto),
    handleJob(listingImageJob, indexListingImage),
  ],
};
