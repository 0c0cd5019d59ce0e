import { Hono, type Context } from 'hono';
import { renderIllustration } from '../illustrations/render-illustration';
import type { LoopbackServer } from '../loopback-server';
import { serveOnLoopback } from '../serve-app';
import { SAMPLE_LISTINGS, type SampleSlug } from './catalog';
import { BLOCKED_PATH, renderHomePage, renderListingPage, renderMessagePage } from './pages';
import { decodeSampleListing, type SampleListing } from './sample-listing';

export { SAMPLE_LISTINGS, type SampleSlug } from './catalog';
export { createSampleListingUrl, type SampleListing } from './sample-listing';

export interface SampleShop extends LoopbackServer {
  getListingUrl: (slug: SampleSlug) => string;
  /** Answers 403, as resale sites do. */
  blockedUrl: string;
}

const listingsBySlug = new Map<string, SampleListing>(Object.entries(SAMPLE_LISTINGS));

function findListing(context: Context): SampleListing | undefined {
  const { slug = '', token } = context.req.param() as Record<string, string | undefined>;
  return token === undefined ? listingsBySlug.get(slug) : decodeSampleListing(token);
}

function createShopApp(): Hono {
  const app = new Hono();

  app.get('/', (context) => context.html(renderHomePage()));

  app.on('GET', ['/products/:slug', '/archive/:token/:slug'], (context) => {
    const listing = findListing(context);
    if (!listing) return context.notFound();
    return context.html(renderListingPage(listing, `${context.req.path}/image.jpg`));
  });

  app.on(
    'GET',
    ['/products/:slug/image.jpg', '/archive/:token/:slug/image.jpg'],
    async (context) => {
      const listing = findListing(context);
      if (!listing) return context.notFound();
      const image = await renderIllustration(listing.category, listing.colors);
      return context.body(new Uint8Array(image), 200, { 'content-type': 'image/jpeg' });
    },
  );

  app.get('/members/*', (context) =>
    context.html(renderMessagePage('Access denied', 'This page blocks automated visitors.'), 403),
  );

  app.get('/robots.txt', (context) => {
    const { origin } = new URL(context.req.url);
    return context.text(`User-agent: *\nDisallow: /members/\n\nSitemap: ${origin}/sitemap.xml\n`);
  });

  app.get('/sitemap.xml', (context) => {
    const { origin } = new URL(context.req.url);
    const entries = [...listingsBySlug.keys()].map(
      (slug) => `<url><loc>${origin}/products/${slug}</loc></url>`,
    );
    const xml = `<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries.join('\n')}</urlset>`;
    return context.body(xml, 200, { 'content-type': 'application/xml' });
  });

  app.notFound((context) =>
    context.html(renderMessagePage('Page not found', 'This listing does not exist.'), 404),
  );
  return app;
}

/** Port 0 takes any free port. */
export async function startSampleShop(port = 0): Promise<SampleShop> {
  const server = await serveOnLoopback(createShopApp(), port);
  return {
    ...server,
    getListingUrl: (slug) => `${server.origin}/products/${slug}`,
    blockedUrl: server.origin + BLOCKED_PATH,
  };
}
