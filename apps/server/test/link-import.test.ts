import type { IncomingMessage, ServerResponse } from 'node:http';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../dev/loopback-server';
import { SAMPLE_LISTINGS, startSampleShop, type SampleSlug } from '../dev/sample-shop';
import { fetchListing, HOST_RATE_LIMIT } from '../src/modules/link-import/fetch-listing';
import { USER_RATE_LIMIT } from '../src/modules/link-import/module';
import { startTestServer } from './support/test-server';

const blankImage = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
const BODIES: Record<string, string | Buffer> = {
  '/image.webp': await blankImage.clone().webp().toBuffer(),
  '/image.gif': await blankImage.clone().gif().toBuffer(),
  '/image.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  '/oversized': ' '.repeat(9 * 1024 * 1024),
};
const requestedPaths: string[] = [];

function handleRequest({ url = '' }: IncomingMessage, response: ServerResponse): void {
  requestedPaths.push(url);
  const [, route, argument = ''] = url.split('/');
  if (route === 'status') {
    response.writeHead(Number(argument), { 'retry-after': '120' }).end();
  } else if (route === 'products') {
    response.end(
      `<meta property="og:image" content="/${argument}"><h1>Tank</h1><p class="price">$90</p>`,
    );
  } else if (route === 'manual.pdf') {
    response.writeHead(200, { 'content-type': 'application/pdf' }).end('%PDF');
  } else {
    response.end(BODIES[url]);
  }
}

const shop = await startSampleShop();
const site = await startLoopbackServer(handleRequest);
const throttledSite = await startLoopbackServer(handleRequest);
const disallowedSite = await startLoopbackServer(handleRequest);
const server = await startTestServer({
  allowedOrigins: [shop.origin, site.origin, throttledSite.origin],
});
const collector = await server.createAccount();

afterAll(() =>
  Promise.all([shop, site, throttledSite, disallowedSite].map(({ close }) => close())),
);

function extractLink(url: string, storeImage = true) {
  return collector.call('extractLink', { body: { url, storeImage } });
}

async function extractReadableLink(url: string, storeImage = true) {
  const extraction = await extractLink(url, storeImage);
  if (extraction.status === 'failed') throw new Error(`extraction failed: ${extraction.errorCode}`);
  return extraction;
}

describe('POST /link/extract', () => {
  it.each(Object.keys(SAMPLE_LISTINGS) as SampleSlug[])(
    'extracts the sample listing %s',
    async (slug) => {
      const { colors, isBestOffer, ...expected } = SAMPLE_LISTINGS[slug];
      const { listing } = await extractReadableLink(shop.getListingUrl(slug), false);
      expect(listing).toMatchObject({ ...expected, priceConfirmed: !isBestOffer });
    },
  );

  it.each(['image.webp', 'image.gif'])("stores the page's %s as a JPEG photo", async (fileName) => {
    const { photoKey } = await extractReadableLink(`${site.origin}/products/${fileName}`);
    const response = await collector.send('getPhoto', {
      params: { photoKey: photoKey!, variant: 'full' },
    });
    expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('jpeg');
  });

  it('returns the listing without a photo when its image is no raster image', async () => {
    const extraction = await extractLink(`${site.origin}/products/image.svg`);
    expect(extraction).toMatchObject({ status: 'extracted', photoKey: null });
  });

  it.each([
    ['a dead link', 'link_not_found', `${shop.origin}/products/removed`],
    ['a site that blocks servers', 'link_blocked', shop.blockedUrl],
    ['a list of products', 'link_not_a_product', shop.origin],
    ['a PDF', 'link_not_a_product', `${site.origin}/manual.pdf`],
    ['a server error', 'link_unreachable', `${site.origin}/status/500`],
    ['a 9 MB page', 'link_too_large', `${site.origin}/oversized`],
    ['an address outside the policy', 'link_not_allowed', disallowedSite.origin],
  ])('reports %s as %s', async (_name, errorCode, url) => {
    expect(await extractLink(url)).toMatchObject({ status: 'failed', errorCode });
  });

  it('suggests the product from the URL of a blocked page', async () => {
    expect(await extractLink(shop.blockedUrl)).toMatchObject({
      suggestion: { name: 'Nike Air Max 90 Infrared', brand: 'Nike', styleCode: 'CT1685-100' },
    });
  });

  it('rejects a 2,049-character link', async () => {
    const url = `${site.origin}/`.padEnd(2049, 'a');
    const error = await collector.callForError('extractLink', { body: { url } });
    expect(error.fields).toEqual([
      { path: 'url', message: 'A link can have at most 2,048 characters.' },
    ]);
  });

  it('refuses a user past the rate limit', async () => {
    const account = await server.createAccount();
    for (let count = 0; count < USER_RATE_LIMIT.maxCount; count++) {
      await server.dependencies.rateLimiter.consume(USER_RATE_LIMIT, account.user.id);
    }
    const error = await account.callForError('extractLink', { body: { url: site.origin } });
    expect(error.code).toBe('rate_limited');
  });
});

describe('fetchListing', () => {
  it('fetches a page once for two calls', async () => {
    await fetchListing(server.dependencies, `${site.origin}/products/cached`);
    await fetchListing(server.dependencies, `${site.origin}/products/cached#details`);
    expect(requestedPaths.filter((path) => path === '/products/cached')).toHaveLength(1);
  });

  it("passes on a site's Retry-After", async () => {
    const result = await fetchListing(server.dependencies, `${site.origin}/status/429`);
    expect(result).toMatchObject({
      status: 'failed',
      errorCode: 'link_blocked',
      retryAfterSeconds: 120,
    });
  });

  it('sends nothing to a host past its rate limit', async () => {
    for (let count = 0; count < HOST_RATE_LIMIT.maxCount; count++) {
      await server.dependencies.rateLimiter.consume(
        HOST_RATE_LIMIT,
        new URL(throttledSite.origin).host,
      );
    }
    await fetchListing(server.dependencies, `${throttledSite.origin}/products/throttled`);
    expect(requestedPaths).not.toContain('/products/throttled');
  });
});
