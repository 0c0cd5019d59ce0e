import { describe, expect, it } from 'vitest';
import { hashUrl } from '../../src/modules/market-index';

describe('hashUrl', () => {
  it.each([
    ['https://shop.example/p/1', 'http://WWW.shop.example/p/1/?utm_source=mail&ref=home#reviews'],
    ['https://shop.example/p?size=9&color=red', 'https://shop.example/p?color=red&size=9'],
    ['https://shop.example/products/a', 'https://shop.example/collections/new/products/a'],
    ['https://www.ebay.com/itm/123456789012?hash=x', 'https://ebay.co.uk/itm/a-title/123456789012'],
    ['https://www.chrono24.com/a/b--id77.htm', 'https://www.chrono24.de/a/c--id77.htm?query=d'],
  ])('is equal for %s and %s', (left, right) => {
    expect(hashUrl(left)).toBe(hashUrl(right));
  });

  it.each([
    ['https://shop.example/p?size=9', 'https://shop.example/p?size=10'],
    ['https://shop.example/p?ref=126610LN', 'https://shop.example/p?ref=116500LN'],
    ['https://shop.example/p?variant=1', 'https://shop.example/p?variant=2'],
    ['https://ebay.com/itm/123456789012?var=1', 'https://ebay.com/itm/123456789012?var=2'],
  ])('differs for %s and %s', (left, right) => {
    expect(hashUrl(left)).not.toBe(hashUrl(right));
  });
});
