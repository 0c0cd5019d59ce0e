import { endpoints } from '@worthrobe/contract';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import { handleJob } from '../../infrastructure/job-queue';
import { researchPiecesJob } from '../pieces/jobs';
import { getOwnedPiece } from '../pieces/queries';
import { defineWriteRoute } from '../users/write-route';
import { propagateListing } from './index-sharing';
import { extractSourceJob, fetchPiecePagesJob, propagateListingJob } from './jobs';
import { extractSource } from './page-fetches';
import { refreshAllJobs, refreshAllRoutes } from './refresh-all';
import { researchPieceOnRequest, researchPieces, researchPieceWithFetches } from './research';
import { listSourcesOfPieces } from './source-queries';
import { markSourceSimilar, submitSource, updateSource, withdrawSource } from './submissions';

const RESEARCH_RATE_LIMIT = { name: 'research', maxCount: 300, windowSeconds: 60 };
const SUBMISSION_RATE_LIMIT = { name: 'submit_source', maxCount: 1000, windowSeconds: 3600 };

export const evidenceModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listSources, async ({ dependencies: { database }, user, params }) => {
      const { id, estimate } = await getOwnedPiece(database, user.id, params.pieceId);
      return { sources: await listSourcesOfPieces(database, [id]), estimate };
    }),
    defineRoute(
      endpoints.researchPiece,
      ({ dependencies, user, params }) =>
        researchPieceOnRequest(dependencies, { ownerId: user.id, pieceId: params.pieceId }),
      { rateLimit: RESEARCH_RATE_LIMIT },
    ),
    defineWriteRoute(
      endpoints.submitSource,
      ({ write, params, body }) => submitSource(write, params.pieceId, body),
      { rateLimit: SUBMISSION_RATE_LIMIT },
    ),
    defineWriteRoute(endpoints.updateSource, ({ write, params, body }) =>
      updateSource(write, params.sourceId, body),
    ),
    defineWriteRoute(endpoints.withdrawSource, ({ write, params }) =>
      withdrawSource(write, params.sourceId),
    ),
    defineWriteRoute(endpoints.markSourceSimilar, ({ write, params }) =>
      markSourceSimilar(write, params.sourceId),
    ),
    ...refreshAllRoutes,
  ],
  jobs: [
    handleJob(researchPiecesJob, (dependencies, { ownerId, pieceIds }) =>
      researchPieces(dependencies, ownerId, pieceIds),
    ),
    handleJob(fetchPiecePagesJob, researchPieceWithFetches),
    handleJob(extractSourceJob, extractSource),
    handleJob(propagateListingJob, propagateListing),
    ...refreshAllJobs,
  ],
};
