import { describe, expect, it } from 'vitest';
import { suggestFromUrl } from '../../src/analysis/page-extraction';

describe('suggestFromUrl', () => {
  it.each([
    [
      'https://stockx.com/air-jordan-1-retro-high-og-chicago-reimagined?size=10',
      'Air Jordan 1 Retro High OG Chicago Reimagined',
      'Jordan',
      'sneakers',
      null,
    ],
    [
      'https://www.goat.com/sneakers/dunk-low-black-white-dd1391-100',
      'Dunk Low Black White',
      'Nike',
      'sneakers',
      'DD1391-100',
    ],
    [
      'https://www.chrono24.com/rolex/submariner-date-126610ln--id31234567.htm',
      'Submariner Date',
      'Rolex',
      'watch',
      '126610LN',
    ],
    [
      'https://www.vestiairecollective.com/women-bags/handbags/hermes/gold-leather-birkin-30-hermes-handbag-41234567.shtml',
      'Gold Leather Birkin 30 Hermes Handbag',
      'Hermès',
      'bag',
      null,
    ],
    [
      'https://www.nike.com/t/air-max-90-mens-shoes-6n3vKB/CN8490-100',
      'Air Max 90 Mens Shoes',
      'Nike',
      'sneakers',
      'CN8490-100',
    ],
    ['https://www.ebay.com/itm/123456789012', null, null, null, null],
    ['https://shop.example.com/%E0%A4%A', null, null, null, null],
  ])('reads %s', (url, name, brand, category, styleCode) => {
    expect(suggestFromUrl(url)).toEqual({ name, brand, category, styleCode });
  });
});
