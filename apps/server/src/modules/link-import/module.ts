import { endpoints, type LinkExtraction } from '@worthrobe/contract';
import { suggestFromUrl } from '../../analysis/page-extraction';
import { defineRoute, type RouteContext } from '../../http/route';
import type { ServerModule } from '../../http/server-module';
import type { RateLimit } from '../../infrastructure/rate-limiter';
import { downloadImage } from '../media/image-download';
import { storeImage } from '../media/service';
import { fetchListing } from './fetch-listing';

export const USER_RATE_LIMIT: RateLimit = { name: 'link_user', maxCount: 60, windowSeconds: 600 };

/** The app gives up on a call after 10 s, so the image gets what the page left of this. */
const RESPONSE_DEADLINE_MS = 8500;
const MIN_IMAGE_TIMEOUT_MS = 1000;

async function extractLink({
  dependencies,
  user,
  body,
}: RouteContext<typeof endpoints.extractLink>): Promise<LinkExtraction> {
  const startTimeMs = performance.now();
  const result = await fetchListing(dependencies, body.url);
  if (result.status === 'failed') {
    return { status: 'failed', errorCode: result.errorCode, suggestion: suggestFromUrl(body.url) };
  }

  const { listing } = result;
  const remainingMs = Math.round(RESPONSE_DEADLINE_MS - (performance.now() - startTimeMs));
  const imageTimeoutMs = Math.max(remainingMs, MIN_IMAGE_TIMEOUT_MS);
  const photoKey =
    body.storeImage && listing.imageUrl !== null
      ? await downloadImage(
          dependencies.httpClient,
          { imageUrl: listing.imageUrl, timeoutMs: imageTimeoutMs },
          (bytes) => storeImage(dependencies, user.id, bytes),
        )
      : null;
  return { status: 'extracted', listing, photoKey };
}

export const linkImportModule: ServerModule = {
  routes: [defineRoute(endpoints.extractLink, extractLink, { rateLimit: USER_RATE_LIMIT })],
};
