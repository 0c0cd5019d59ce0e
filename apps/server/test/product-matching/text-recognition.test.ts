import { describe, expect, it } from 'vitest';
import {
  findBrand,
  findColors,
  findSize,
  findStyleCodes,
  inferCategory,
  normalizeBarcode,
  normalizeSize,
  normalizeStyleCode,
  resolveBrand,
} from '../../src/analysis/product-matching';

describe('findBrand', () => {
  it.each([
    ['HERMES Birkin 25', 'Hermès'],
    ['Vintage YSL clutch', 'Saint Laurent'],
    ['Nike Air Jordan 4', 'Jordan'],
    ['Dolce and Gabbana Sicily', 'Dolce & Gabbana'],
    ['Coach Tabby 26', 'Coach'],
    ['Wool coach jacket on sale', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(findBrand(text)?.name).toBe(expected);
  });

  it('does not resolve a name that only starts with an ordinary word', () => {
    expect(resolveBrand('Coach House')).toBeNull();
  });
});

describe('findStyleCodes', () => {
  it.each([
    ['Jordan 1 dz5485 612 size 10', 'DZ5485-612'],
    ['High top 555088-101', '555088-101'],
    ['adidas Samba B75806', 'B75806'],
    ['New Balance 990v6 M990GL6', 'M990GL6'],
    ['ASICS Gel-Kayano 14 1201A019.107', '1201A019-107'],
    ['Rolex M126610LN-0001', '126610LN'],
    ['Omega 31030425001001', '310.30.42.50.01.001'],
    ['ルミノールＰＡＭ１３１２', 'PAM01312'],
    ['Rolex Datejust $12500', undefined],
    ['Order AB1234', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(findStyleCodes(text)[0]?.styleCode).toBe(expected);
  });
});

describe('normalizeStyleCode', () => {
  it.each([
    ['Panerai', 'PAM 1312', 'pam01312'],
    ['IWC', '3716-05', 'IW371605'],
    ['Jaeger-LeCoultre', '136.84.20', 'Q1368420'],
    ['Oris', '733 7730 4135', '01 733 7730 4135'],
    ['Unlisted', 'Ref. ab-12/34', 'AB1234'],
  ])('gives %s one key for %s and %s', (brand, left, right) => {
    expect(normalizeStyleCode(left, brand)).toBe(normalizeStyleCode(right, brand));
  });
});

describe('normalizeBarcode', () => {
  it.each([
    ['036000291452', '00036000291452'],
    ['0 036000 291452', '00036000291452'],
    ['036000291453', null],
    ['000000000000', null],
  ])('reads %s as %s', (barcode, expected) => {
    expect(normalizeBarcode(barcode)).toBe(expected);
  });
});

describe('inferCategory', () => {
  it.each([
    ['Rolex Datejust Jubilee bracelet', 'watch'],
    ['Cartier Love bracelet', 'jewelry'],
    ['Gucci belt bag', 'bag'],
    ['Nike hoodie', 'apparel'],
    ['Gucci Horsebit', null],
  ])('reads %s as %s', (text, expected) => {
    expect(inferCategory(text)).toBe(expected);
  });
});

describe('findColors', () => {
  it('gives the basic colors of shades and translations in order', () => {
    expect(findColors('Navy/Blanc/Blue')).toEqual(['blue', 'white']);
  });
});

describe('sizes', () => {
  it.each([
    ['US 10 1/2', 'sneakers', 'US 10.5'],
    ['10,5 M', 'sneakers', 'US 10.5'],
    ["Women's 8", 'sneakers', 'US 8W'],
    ['5Y', 'sneakers', 'US 5Y'],
    ['9 UK', 'sneakers', 'UK 9'],
    ['42 2/3', 'sneakers', 'EU 42 2/3'],
    ['38,5 mm', 'watch', '38 mm'],
    ['Medium', 'apparel', 'M'],
    ['', 'sneakers', null],
  ] as const)('normalizes %s of %s to %s', (size, category, expected) => {
    expect(normalizeSize(size, category)).toBe(expected);
  });

  it.each([
    ['size 10.5 - Jordan 4', 'US 10.5'],
    ['Jordan 11 Concord', null],
  ])('finds in %s the size %s', (title, expected) => {
    expect(findSize(title, 'sneakers')).toBe(expected);
  });
});
