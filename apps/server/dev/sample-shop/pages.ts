import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  formatDate,
  formatMoney,
  formatPlainAmount,
} from '@worthrobe/valuation';
import { html, raw } from 'hono/html';
import { SAMPLE_LISTINGS } from './catalog';
import type { SampleListing } from './sample-listing';

type Markup = ReturnType<typeof html>;

export const BLOCKED_PATH = '/members/nike-air-max-90-infrared-ct1685-100';

const STYLESHEET = `
  * { box-sizing: border-box; margin: 0 }
  body { font: 16px/1.5 system-ui, sans-serif; background: #faf8f4; color: #1c1a17 }
  a { color: inherit; text-decoration: none }
  img { width: 100%; aspect-ratio: 1; display: block }
  h1, header a { font: 500 30px/1.15 Georgia, serif }
  header { padding: 20px; text-align: center; border-bottom: 1px solid #e2dcd0 }
  main { max-width: 1040px; margin: auto; padding: 28px 20px; display: grid; gap: 28px }
  dl { display: grid; grid-template-columns: 7em 1fr; gap: 8px; border-top: 1px solid #e2dcd0; padding-top: 16px }
  dt, small { color: #6b6459 }
  button { padding: 14px; border: 0; background: #1c1a17; color: #fff; font: inherit; opacity: .5 }
  .notice { padding: 8px 20px; background: #1c1a17; color: #faf8f4; text-align: center; font-size: 13px }
  .product { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 32px }
  .summary { display: grid; gap: 14px; align-content: start }
  .price { font-size: 26px; font-weight: 600 }
  .status { color: #8c2f1b; font-weight: 600 }
  .grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(150px, 1fr)); gap: 28px 16px }
  .grid a { display: grid; gap: 4px; align-content: start; font-size: 14px }
`;

const euroFormat = new Intl.NumberFormat('de-DE', {
  style: 'currency',
  currency: 'EUR',
  trailingZeroDisplay: 'stripIfInteger',
});

function formatPrice({ priceCents, currency }: SampleListing): string {
  return currency === 'EUR'
    ? euroFormat.format(priceCents / 100)
    : formatMoney(priceCents, currency);
}

function describeState({ state, saleDate }: SampleListing): string {
  if (state === 'sold') return saleDate ? `Sold on ${formatDate(saleDate)}` : 'This item has sold';
  return state === 'ask' ? 'In stock' : 'This listing has ended';
}

function renderLayout(title: string, content: Markup, head: Markup | '' = ''): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | Sample Shop</title>
        ${head}
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <p class="notice">Every price here is a sample, not market evidence.</p>
        <header><a href="/">Sample Shop</a></header>
        <main>${content}</main>
      </body>
    </html>`;
}

function renderJsonLd(listing: SampleListing, imagePath: string): Markup {
  const json = JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: listing.title,
    brand: { '@type': 'Brand', name: listing.brand },
    category: CATEGORY_LABELS[listing.category],
    mpn: listing.styleCode,
    image: imagePath,
    offers: {
      '@type': 'Offer',
      price: formatPlainAmount(listing.priceCents, listing.currency),
      priceCurrency: listing.currency,
      availability: `https://schema.org/${listing.state === 'ask' ? 'InStock' : 'SoldOut'}`,
    },
  });
  return raw(`<script type="application/ld+json">${json.replaceAll('<', '\\u003c')}</script>`);
}

export function renderListingPage(listing: SampleListing, imagePath: string): Markup {
  const attributes = Object.entries({
    Brand: listing.brand,
    'Style code': listing.styleCode,
    Colorway: listing.colorway,
    Size: listing.size,
    Condition: listing.condition ? CONDITION_LABELS[listing.condition] : null,
  }).filter(([, value]) => value);

  const content = html`<div class="product">
    <img src="${imagePath}" alt="${listing.title}" />
    <div class="summary">
      <h1>${listing.title}</h1>
      <p class="status">${describeState(listing)}</p>
      <p class="price">${formatPrice(listing)}</p>
      <small>${listing.isBestOffer ? 'Best offer accepted' : 'Sample price'}</small>
      ${listing.state === 'ask' ? html`<button disabled>Add to bag</button>` : ''}
      <dl>
        ${attributes.map(
          ([label, value]) =>
            html`<dt>${label}</dt>
              <dd>${value}</dd>`,
        )}
      </dl>
    </div>
  </div>`;
  return renderLayout(listing.title, content, renderJsonLd(listing, imagePath));
}

export function renderHomePage(): Markup {
  const cards = Object.entries<SampleListing>(SAMPLE_LISTINGS).map(
    ([slug, listing]) =>
      html`<a href="/products/${slug}">
        <img src="/products/${slug}/image.jpg" alt="" loading="lazy" />
        <span>${listing.title}</span>
        <b>${formatPrice(listing)}</b>
        <small>${describeState(listing)}</small>
      </a>`,
  );
  const content = html`<h1>All listings</h1>
    <p>
      Copy a listing's link into Worthrobe, or try
      <a href="${BLOCKED_PATH}"><u>a page that blocks servers</u></a
      >.
    </p>
    <div class="grid">${cards}</div>`;
  return renderLayout('All listings', content);
}

export function renderMessagePage(title: string, message: string): Markup {
  return renderLayout(
    title,
    html`<h1>${title}</h1>
      <p>${message}</p>`,
  );
}
