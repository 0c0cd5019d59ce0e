import { describe, expect, it } from 'vitest';
import {
  extractProduct,
  renderJsonLd,
  renderOffer,
  renderPrice,
  renderProduct,
  TITLE,
  type PageFixture,
} from './page-fixtures';

describe('the visible price', () => {
  it.each([
    ['1.226 €', 122_600, 'EUR'],
    ['€ 1,106.18', 110_618, 'EUR'],
    ['1&nbsp;770&nbsp;€', 177_000, 'EUR'],
    ['68<sup>50</sup> €', 6850, 'EUR'],
    ['68€<sup>50</sup>', 6850, 'EUR'],
    ["CHF 12'500.–", 1_250_000, 'CHF'],
    ['¥33,000', 33_000, 'JPY'],
    ['33,000円', 33_000, 'JPY'],
    ['<span>$</span><span>1,087</span><span class="cents">11</span>', 108_711, 'USD'],
    ['<span>1.087</span><span>,11</span> <span>€</span>', 108_711, 'EUR'],
    ['$45.00 AUD', 4500, 'AUD'],
    ['HK$ 118,750', 11_875_000, 'HKD'],
  ])('reads %s as %i %s', (text, priceCents, currency) => {
    const listing = extractProduct({ body: renderPrice(text) });
    expect(listing).toMatchObject({ priceCents, currency, priceConfirmed: true });
  });

  it.each([
    '<p>512 GB</p>',
    '<p>Free shipping over $35</p>',
    '<p>4 payments of $45</p>',
    '<p>Pay $45/month</p>',
    '<p>Get $20 off your first order</p>',
    '<p>Estimate $600 - $1,600</p>',
    '<p>Retail price: $5,900</p>',
    '<p>Estimate</p><p class="price">8,000 - 12,000 USD</p>',
    '<p class="price">$12k</p>',
    '<p class="price">$1.2 million</p>',
    '<p class="price">$1,2345</p>',
    '<p class="price">12万8000円</p>',
    '<script id="__NEXT_DATA__">{"slug":"diver","name":"Diver","price":18000,"currency":"USD"}</script>',
    '<p class="price">$0.00</p>',
    '<p class="price" style="display: none">$45</p>',
    '<div class="related-products"><p class="price">$45</p></div>',
    '<a href="/products/strap"><span class="price">$45</span></a>',
  ])('finds no price in %s', (body) => {
    expect(extractProduct({ body }).priceCents).toBeNull();
  });

  it.each([
    '<p class="price"><del>$240</del> <ins>$180</ins></p>',
    '<p class="price">Was $240 Now $180</p>',
    '<p class="price"><span>$240</span> <span>$180</span></p>',
    '<p class="price">$180 <span>Save $60</span></p>',
    '<p>Free shipping over $35</p><p class="price">$180</p><p>or 4 payments of $45</p>',
    '<p class="price">$180</p><p>Approximately €165</p>',
  ])('takes 180 USD from %s', (body) => {
    expect(extractProduct({ body }).priceCents).toBe(18_000);
  });

  it.each([
    ['https://shop.example.ca/products/diver', '$45', 'CAD'],
    ['https://shop.example.com/en-au/products/diver', '$45', 'AUD'],
    ['https://shop.example.dk/products/diver', '450 kr.', 'DKK'],
    ['https://shop.example.de/products/diver', '$45', 'USD'],
  ])('on %s reads %s as %s', (url, text, currency) => {
    expect(extractProduct({ url, body: renderPrice(text) }).currency).toBe(currency);
  });
});

describe('an amount that is not in a price element', () => {
  it('is no price inside the title', () => {
    expect(extractProduct({ heading: 'Diver, new for $9,000, full set' }).priceCents).toBeNull();
  });

  it('is confirmed as the last bid of an auction that sold', () => {
    const body = '<p>This lot has sold</p><p>$300</p><p>14 bids</p>';
    expect(extractProduct({ body })).toMatchObject({ state: 'sold', priceConfirmed: true });
  });
});

describe('the price in markup', () => {
  it.each<[string, PageFixture]>([
    ['an offer', { head: renderOffer('2879.2') }],
    ['a serialized float', { head: renderOffer(2879.199999999) }],
    ['three decimals', { head: renderOffer('2879.200') }],
    [
      'a price specification',
      {
        head: renderProduct({
          offers: {
            priceSpecification: [
              { priceType: 'https://schema.org/ListPrice', price: 3100, priceCurrency: 'USD' },
              { price: 2879.2, priceCurrency: 'USD' },
            ],
          },
        }),
      },
    ],
    [
      'a graph with references',
      {
        head: renderJsonLd({
          '@graph': [
            { '@type': 'Product', name: TITLE, offers: { '@id': '#offer' } },
            { '@type': 'Offer', '@id': '#offer', price: 2879.2, priceCurrency: 'USD' },
          ],
        }),
      },
    ],
    [
      'invalid JSON',
      { head: renderOffer(2879.2).replace('}}', ',},}').replace('Diver', 'Di\nver') },
    ],
    [
      'one of several products',
      {
        head:
          renderProduct({ name: 'Leather strap', offers: { price: 90, priceCurrency: 'USD' } }) +
          renderOffer(2879.2),
      },
    ],
    [
      'microdata',
      {
        body: `<div itemscope itemtype="https://schema.org/Product"><div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
      <meta itemprop="price" content="2879.20"><meta itemprop="priceCurrency" content="USD"></div></div>`,
      },
    ],
    [
      'meta tags',
      {
        head: '<meta property="product:price:amount" content="2,879.20"><meta property="product:price:currency" content="USD">',
      },
    ],
    [
      'Next.js data',
      {
        url: 'https://shop.example.com/listings/123456-diver',
        head: `<script id="__NEXT_DATA__" type="application/json">
      {"similar":[{"id":654321,"title":"Strap","price":90}],"listing":{"id":123456,"title":"${TITLE}","price":2879.2,"currency":"USD"}}</script>`,
      },
    ],
  ])('comes from %s, unconfirmed while the page does not show it', (_name, fixture) => {
    expect(extractProduct(fixture)).toMatchObject({
      priceCents: 287_920,
      currency: 'USD',
      priceConfirmed: false,
    });
  });

  it('is confirmed when the page shows it', () => {
    const listing = extractProduct({ head: renderOffer('2879.2'), body: '<p>$2,879.20</p>' });
    expect(listing.priceConfirmed).toBe(true);
  });

  it("settles the currency of a page's $", () => {
    const head = renderOffer(45, { priceCurrency: 'SGD' });
    expect(extractProduct({ head, body: renderPrice('$45') }).currency).toBe('SGD');
  });

  it.each<[string, PageFixture]>([
    ['the markup disagrees', { head: renderOffer(150), body: renderPrice('$180') }],
    [
      'the markup has the price before a discount',
      { head: renderOffer(240), body: renderPrice('<s>$240</s> $180') },
    ],
    ['it starts a range with one symbol', { body: renderPrice('$180 - 260') }],
    [
      'a sold listing invited offers',
      { body: `<p>This item has sold</p>${renderPrice('$180')}<p>or Best Offer</p>` },
    ],
    ['it starts a range', { body: renderPrice('$180 – $260') }],
    ['it is a "from" price', { head: renderOffer(180), body: renderPrice('From $180') }],
    [
      'the offer is an aggregate',
      {
        head: renderProduct({ offers: { lowPrice: 180, highPrice: 260, priceCurrency: 'USD' } }),
        body: renderPrice('$180'),
      },
    ],
    [
      'an auction is running',
      { body: `<p>Current bid:</p>${renderPrice('$180')}<button>Place bid</button>` },
    ],
    [
      'a best offer was accepted',
      { body: `<p>This item has sold</p>${renderPrice('$180')}<p>Best offer accepted</p>` },
    ],
    ['it has no currency symbol', { head: renderOffer(180), body: renderPrice('180.00') }],
    [
      'only another product shows it',
      { head: renderOffer(180), body: `<div class="related">${renderPrice('$180')}</div>` },
    ],
  ])('leaves 180 USD unconfirmed when %s', (_name, fixture) => {
    expect(extractProduct(fixture)).toMatchObject({ priceCents: 18_000, priceConfirmed: false });
  });
});

describe('the variant that the URL names', () => {
  const url = 'https://shop.example.com/products/diver?variant=22';
  const buildVariant = (id: number, size: string, price: number) => ({
    '@type': 'Product',
    size,
    offers: { url: `/products/diver?variant=${id}`, price, priceCurrency: 'USD' },
  });
  const productGroup = renderProduct({
    '@type': 'ProductGroup',
    hasVariant: [buildVariant(21, '38 mm', 100), buildVariant(22, '42 mm', 140)],
  });

  it('is selected from a product group', () => {
    const listing = extractProduct({ url, head: productGroup, body: renderPrice('$140') });
    expect(listing).toMatchObject({ priceCents: 14_000, size: '42 mm', priceConfirmed: true });
  });

  it('is unconfirmed while the page shows the default variant', () => {
    const listing = extractProduct({ url, head: productGroup, body: renderPrice('$100') });
    expect(listing).toMatchObject({ priceCents: 14_000, priceConfirmed: false });
  });

  it("is selected from Shopify's data", () => {
    const head = `<script>Shopify.currency = {"active":"GBP"};</script><script>
      var meta = {"product":{"variants":[{"id":21,"price":10000},{"id":22,"price":14050}]}};</script>`;
    expect(extractProduct({ url, head })).toMatchObject({ priceCents: 14_050, currency: 'GBP' });
  });
});
