import type { Page } from '../page';
import type { MarkupProduct } from './markup-product';

/** Open Graph and Twitter card tags. The title is left out: it usually names the site too. */
export function readMetaProduct({ meta }: Page): MarkupProduct {
  const getContent = (...keys: string[]): string | undefined =>
    keys.map((key) => meta.get(key)).find(Boolean);

  const offers = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'].flatMap(
    (prefix) => {
      const amount = meta.get(`${prefix}:amount`);
      return amount === undefined ? [] : [{ amount, currency: meta.get(`${prefix}:currency`) }];
    },
  );
  return {
    brand: getContent('product:brand', 'og:brand', 'og:product:brand'),
    imageUrl: getContent('og:image:secure_url', 'og:image', 'twitter:image', 'twitter:image:src'),
    manufacturerCode: getContent('product:mfr_part_no'),
    barcode: getContent('product:ean', 'product:upc', 'product:gtin', 'og:upc'),
    color: getContent('product:color'),
    condition: getContent('product:condition', 'og:condition'),
    category: getContent('product:category'),
    offers,
  };
}
