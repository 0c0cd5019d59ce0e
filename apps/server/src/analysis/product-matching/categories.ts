import type { Category } from '@worthrobe/contract';
import { findBrand, resolveBrand } from './brands';
import { createVocabularyFinder, tokenizeText } from './tokens';

export const CATEGORY_PHRASES: Partial<Record<Category, string>> = {
  sneakers: `sneaker, sneakers, trainer, trainers, shoe, shoes, cleats, high top, low top, schuh,
    schuhe, herrenschuhe, damenschuhe, chaussure, chaussures, baskets, scarpe, scarpa, zapatillas,
    schoenen, スニーカー`,
  watch: `watch, watches, wristwatch, timepiece, chronograph, chronometer, uhr, armbanduhr, herrenuhr,
    damenuhr, montre, orologio, reloj, horloge, 腕時計`,
  jewelry: `jewelry, jewellery, ring, necklace, bracelet, bangle, earring, earrings, pendant, brooch,
    choker, anklet, bague, collier, halskette, ohrringe`,
  bag: `bag, bags, handbag, purse, tote, clutch, backpack, satchel, crossbody, hobo, pochette, duffle,
    briefcase, suitcase, wallet on chain, belt bag, sac, tasche, handtasche, borsa, bolso, バッグ`,
  apparel: `jacket, coat, hoodie, sweatshirt, sweater, jumper, cardigan, shirt, tshirt, tee, dress,
    skirt, jeans, pants, trousers, shorts, blazer, vest, parka, puffer, jersey, blouse, knitwear`,
  accessory: `wallet, cardholder, card holder, card case, belt, scarf, sunglasses, hat, cap, beanie,
    gloves, tie, cufflinks, keychain, key ring, bag charm`,
};

const findCategoryPhrases = createVocabularyFinder(CATEGORY_PHRASES);

/** Words of these categories also describe parts of other products: a watch has a bracelet. */
const PART_CATEGORIES: readonly Category[] = ['jewelry', 'accessory', 'apparel'];

/** The category that the text names, or else the one that its brand is known for. */
export function inferCategory(text: string, brandName?: string | null): Category | null {
  const brand = (brandName ? resolveBrand(brandName) : null) ?? findBrand(text);
  const [usualCategory, ...otherCategories] = brand?.categories ?? [];
  const named = findCategoryPhrases(tokenizeText(text)).map((match) => match.value);

  const productCategory = named.find((category) => !PART_CATEGORIES.includes(category));
  if (productCategory !== undefined) return productCategory;
  if (usualCategory === 'watch' && otherCategories.length === 0) return 'watch';
  if (named.length > 0) return named.at(-1) ?? null;
  if (usualCategory === undefined) return null;
  return otherCategories.length === 0 || usualCategory === 'sneakers' ? usualCategory : null;
}
