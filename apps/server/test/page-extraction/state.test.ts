import { describe, expect, it } from 'vitest';
import { extractProduct, renderOffer, renderPrice, TITLE, type PageFixture } from './page-fixtures';

const PRICE = renderPrice('$180');
const EBAY_URL = 'https://www.ebay.com/itm/123456789012';
const EBAY_PRICE = '<div class="x-price-primary">US $180.00</div>';
const OTHER_LISTINGS = `<div>${'<a href="/itm/1">Another diver with box and papers $90</a>'.repeat(40)}</div>`;

describe('the state of a listing', () => {
  it.each<[string, PageFixture]>([
    ['a sale statement', { body: `<p>This item has sold</p>${PRICE}` }],
    [
      'a sale result',
      { body: '<p>Price realised</p><p>USD 180</p><p>Estimate USD 100 – USD 150</p>' },
    ],
    [
      "eBay's banner above other listings",
      {
        url: EBAY_URL,
        beforeHeading: `<div>This listing sold on Sun, Nov 2 at 9:12 PM.</div>${OTHER_LISTINGS}`,
        body: EBAY_PRICE,
      },
    ],
    [
      'a won eBay auction',
      {
        url: EBAY_URL,
        beforeHeading: '<p>Bidding has ended on this item.</p>',
        body: `<p>Winning bid:</p>${EBAY_PRICE}<p>12 bids</p>`,
      },
    ],
    [
      "Vinted's badge",
      {
        url: 'https://www.vinted.fr/items/1234567-diver',
        body: '<div>Vendu</div><div data-testid="item-price">180,00 $</div>',
      },
    ],
    [
      "Mercari's availability",
      {
        url: 'https://www.mercari.com/us/item/m1234567/',
        head: renderOffer(180, { availability: 'https://schema.org/SoldOut' }),
      },
    ],
    [
      "Grailed's sold price",
      {
        url: 'https://www.grailed.com/listings/123456-diver',
        head: `<script id="__NEXT_DATA__">{"listing":{"id":123456,"title":"${TITLE}","price":250,"sold":true,"soldPrice":180,"currency":"USD"}}</script>`,
      },
    ],
    [
      "Christie's lot data",
      {
        url: 'https://www.christies.com/en/lot/lot-1234567',
        head: '<script>window.chrComponents.lotHeader_1 = {"data":{"lots":[{"price_realised_txt":"USD 180"}]}};</script>',
      },
    ],
  ])('is a sale at 180 USD by %s', (_name, fixture) => {
    expect(extractProduct(fixture)).toMatchObject({ state: 'sold', priceCents: 18_000 });
  });

  it.each<[string, PageFixture]>([
    [
      '"SOLD OUT everywhere" in the title',
      { heading: `SOLD OUT everywhere ${TITLE}`, body: PRICE },
    ],
    ['"Sold out"', { body: `${PRICE}<button>Sold out</button>` }],
    ['"This item is sold out"', { body: `${PRICE}<p>This item is sold out</p>` }],
    ['"Sold by" a seller', { body: `${PRICE}<p>Sold by Dial Days</p>` }],
    ['"Sold on" a marketplace', { body: `${PRICE}<p>Sold on eBay 24 hours a day</p>` }],
    ['a count of units sold', { url: EBAY_URL, body: `${EBAY_PRICE}<p>37 sold</p>` }],
    [
      'SoldOut availability',
      { head: renderOffer(180, { availability: 'https://schema.org/SoldOut' }), body: PRICE },
    ],
    [
      'hidden text that says it ended',
      { url: EBAY_URL, body: `${EBAY_PRICE}<p hidden>This listing has ended.</p>` },
    ],
    [
      'a sold badge on another listing',
      { url: EBAY_URL, body: `${EBAY_PRICE}<a href="/itm/2"><p>Sold</p></a>` },
    ],
    [
      'a history of other sales',
      {
        head: renderOffer(180, { availability: 'InStock' }),
        body: `${PRICE}<p>Last sold for $150</p><p>Sold on Mar 3, 2026</p>`,
      },
    ],
  ])('is an ask despite %s', (_name, fixture) => {
    expect(extractProduct(fixture)).toMatchObject({ state: 'ask', priceCents: 18_000 });
  });

  it.each<[string, PageFixture]>([
    [
      'the seller ended it',
      {
        url: EBAY_URL,
        beforeHeading: '<p>This listing was ended by the seller on Sun, Nov 2.</p>',
        body: EBAY_PRICE,
      },
    ],
    [
      'the reserve was not met',
      { url: EBAY_URL, body: `<p>Winning bid:</p>${EBAY_PRICE}<p>Reserve not met</p>` },
    ],
    ['a dealer marks the last ask as sold', { body: `<p>Sold</p>${PRICE}` }],
    ['it sold for a price that the page withholds', { body: '<p>This lot has sold</p>' }],
  ])('is ended when %s', (_name, fixture) => {
    expect(extractProduct(fixture).state).toBe('ended');
  });
});

describe('the date of a sale', () => {
  it.each([
    ['Sold on Jan 3, 2026', '2026-01-03'],
    ['Sold on 3 January 2026', '2026-01-03'],
    ['This listing sold on Sun, Nov 2 at 9:12 PM.', '2025-11-02'],
    ['This listing sold on Sat, 2 Nov at 9:12 PM.', '2024-11-02'],
    ['This listing sold on Nov 2.', null],
    ['Sold on 03/02/2026', null],
    ['Sold on Jan 3, 2030', null],
  ])('in "%s" is %s', (text, saleDate) => {
    expect(extractProduct({ body: `<p>${text}</p>${PRICE}` })).toMatchObject({
      state: 'sold',
      saleDate,
    });
  });
});
