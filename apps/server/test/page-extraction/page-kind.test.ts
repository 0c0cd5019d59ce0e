import { describe, expect, it } from 'vitest';
import {
  extractPage,
  renderJsonLd,
  renderOffer,
  renderPrice,
  renderProduct,
  type PageFixture,
} from './page-fixtures';

const PRICE = renderPrice('$180');

describe('a page that is no product', () => {
  const cards = [120, 180, 240]
    .map((amount) => `<li><a href="/p/${amount}">Diver ${renderPrice(`$${amount}`)}</a></li>`)
    .join('');
  const unlinkedCards = [120, 180, 240]
    .map((amount) => `<li><h3>Model ${amount}</h3>${renderPrice(`$${amount}`)}</li>`)
    .join('');
  const url = 'https://shop.example.com/divers';

  it.each<[string, string, PageFixture]>([
    ['a bot challenge', 'link_blocked', { heading: 'Just a moment...' }],
    [
      'a challenge script',
      'link_blocked',
      { heading: 'Example', head: '<script src="/c.js">captcha-delivery.com</script>' },
    ],
    ['an error page', 'link_not_found', { heading: 'Page not found' }],
    ['a category', 'link_not_a_product', { url, heading: 'Divers', body: `<ul>${cards}</ul>` }],
    [
      'a category with unlinked cards',
      'link_not_a_product',
      { url, heading: 'Divers', body: `<ul>${unlinkedCards}</ul>` },
    ],
    [
      'a category marked up as a product',
      'link_not_a_product',
      {
        url: 'https://shop.example.com/collections/divers',
        head: renderProduct({ offers: { lowPrice: 120, highPrice: 240, priceCurrency: 'USD' } }),
        body: cards,
      },
    ],
    [
      'search results',
      'link_not_a_product',
      {
        url: 'https://shop.example.com/search?q=omega',
        head: renderOffer(120),
        body: renderPrice('$120'),
      },
    ],
    [
      'an article',
      'link_not_a_product',
      { url, head: renderJsonLd({ '@type': 'NewsArticle' }), body: '<p>It sold for $180.</p>' },
    ],
    [
      'an article with no markup',
      'link_not_a_product',
      {
        url,
        body: '<p>The diver that we reviewed last year now costs $180, which is more than many collectors expected.</p>',
      },
    ],
    ['a home page', 'link_not_a_product', { url: 'https://shop.example.com/', body: PRICE }],
    [
      "a marketplace's model page",
      'link_not_a_product',
      {
        url: 'https://www.chrono24.com/omega/seamaster--mod66.htm',
        head: renderOffer(180),
        body: PRICE,
      },
    ],
  ])('is rejected: %s gives %s', (_name, errorCode, fixture) => {
    expect(extractPage(fixture)).toEqual({ status: 'failed', errorCode });
  });

  it('is not assumed of an auction lot that has only an estimate', () => {
    expect(extractPage({ url, body: '<p>Estimate</p><p>8,000 - 12,000 USD</p>' }).status).toBe(
      'extracted',
    );
  });

  it('is not assumed of a product named "Lost and Not Found"', () => {
    expect(extractPage({ heading: 'Lost and Not Found hoodie', body: PRICE }).status).toBe(
      'extracted',
    );
  });
});
