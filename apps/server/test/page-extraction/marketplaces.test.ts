import { describe, expect, it } from 'vitest';
import { extractPage, extractProduct, renderOffer, renderPrice } from './page-fixtures';

const POSHMARK_URL = 'https://poshmark.com/listing/Omega-Diver-609710852b46b502a60b0194';
const DEPOP_URL = 'https://www.depop.com/products/dialdays-omega-diver-8828/';
const VESTIAIRE_URL =
  'https://us.vestiairecollective.com/men-accessories/watches/omega/steel-omega-watch-66869227.shtml';

const IN_STOCK = renderOffer(180, { availability: 'https://schema.org/InStock' });
const OUT_OF_STOCK = renderOffer(180, { availability: 'https://schema.org/OutOfStock' });
const PRICE = renderPrice('$180');

describe('a marketplace', () => {
  it.each([POSHMARK_URL, DEPOP_URL, VESTIAIRE_URL])('has a live listing at %s', (url) => {
    expect(extractProduct({ url, head: IN_STOCK, body: PRICE })).toMatchObject({
      state: 'ask',
      priceCents: 18_000,
      priceConfirmed: true,
    });
  });

  it.each([
    'https://poshmark.com/closet/dialdays',
    'https://www.depop.com/dialdays/',
    'https://us.vestiairecollective.com/women-bags/p-2/',
  ])('has no product at %s, despite a price', (url) => {
    expect(extractPage({ url, body: PRICE })).toEqual({
      status: 'failed',
      errorCode: 'link_not_a_product',
    });
  });
});

describe('Poshmark', () => {
  const body = '<p class="h1"><span>$180</span><span>$450</span></p>';

  it('gives the listing price, not the retail price beside it', () => {
    expect(extractProduct({ url: POSHMARK_URL, head: IN_STOCK, body }).priceCents).toBe(18_000);
  });

  it('gives a sale an unconfirmed price, since the buyer may have made an offer', () => {
    const beforeHeading = '<h1 class="listing__status-banner__title--sold">This item is sold</h1>';

    expect(
      extractProduct({ url: POSHMARK_URL, head: OUT_OF_STOCK, beforeHeading, body }),
    ).toMatchObject({ state: 'sold', priceCents: 18_000, priceConfirmed: false });
  });
});

describe('Depop', () => {
  it('counts "Sold" as ended, since a seller can set it without a sale', () => {
    const body = `${PRICE}<button>Sold</button>`;

    expect(extractProduct({ url: DEPOP_URL, head: OUT_OF_STOCK, body }).state).toBe('ended');
  });
});

describe('Vestiaire Collective', () => {
  it('gives a sale with its price and date', () => {
    const body =
      '<div class="product-price_productPrice__YKAe0">Sold at <span>$180</span> on Jan 3, 2026</div>';

    expect(extractProduct({ url: VESTIAIRE_URL, head: OUT_OF_STOCK, body })).toMatchObject({
      state: 'sold',
      priceCents: 18_000,
      saleDate: '2026-01-03',
    });
  });

  it('does not take a retail price in the description for a sale', () => {
    const body = `${PRICE}<p>Sold at $450 on the brand's website</p>`;

    expect(extractProduct({ url: VESTIAIRE_URL, body }).state).toBe('ask');
  });
});
