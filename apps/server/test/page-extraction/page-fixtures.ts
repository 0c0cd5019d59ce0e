import type { ExtractedListing } from '@worthrobe/contract';
import { extractListing, type PageExtraction } from '../../src/analysis/page-extraction';

export const TITLE = 'Omega Seamaster Diver 300M';

export interface PageFixture {
  url?: string;
  title?: string;
  head?: string;
  /** Markup between the page's navigation and its heading. */
  beforeHeading?: string;
  heading?: string;
  body?: string;
}

export function renderJsonLd(data: unknown): string {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

export function renderProduct(properties: object): string {
  return renderJsonLd({ '@type': 'Product', name: TITLE, ...properties });
}

export function renderOffer(price: string | number, properties: object = {}): string {
  return renderProduct({
    offers: { '@type': 'Offer', price, priceCurrency: 'USD', ...properties },
  });
}

export function renderPrice(text: string): string {
  return `<p class="price">${text}</p>`;
}

export function extractPage(fixture: PageFixture): PageExtraction {
  const {
    url = 'https://shop.example.com/products/diver',
    heading = TITLE,
    title = heading,
  } = fixture;
  const html = `<!doctype html><html><head><title>${title}</title>${fixture.head ?? ''}</head><body>
    <nav><a href="/">Home</a></nav>
    <main>${fixture.beforeHeading ?? ''}<h1>${heading}</h1>${fixture.body ?? ''}</main></body></html>`;
  return extractListing({ bytes: Buffer.from(html), url, today: '2026-03-10' });
}

export function extractProduct(fixture: PageFixture): ExtractedListing {
  const extraction = extractPage(fixture);
  if (extraction.status === 'failed') throw new Error(`extraction failed: ${extraction.errorCode}`);
  return extraction.listing;
}
