import type { LinkErrorCode } from '@worthrobe/contract';
import { getElementText, listVisibleLines } from './page';
import type { PageContext } from './page-context';
import type { SelectedPrice } from './price/select-price';

export type PageErrorCode = Extract<
  LinkErrorCode,
  'link_blocked' | 'link_not_found' | 'link_not_a_product'
>;

const CHALLENGE_PATTERN =
  /just a moment|access (?:to this page has been )?denied|attention required|captcha|robot check|not a (?:ro)?bot|are you (?:a )?(?:human|robot)|verif\w+ (?:that )?you|security (?:check|measure|verification)|pardon our interruption|unusual traffic|request (?:was )?(?:blocked|unsuccessful)|checking your browser|enable js and|continue shopping|press (?:&|and) hold|forbidden/i;
const ERROR_PATTERN =
  /^(?:error\W+)?404\b|\b404 (?:error|not)|not found|error page|page (?:is missing|(?:does not|doesn.t) exist)|nicht gefunden|introuvable|non trovata|no encontrada|見つかりません/i;
const CHALLENGE_SCRIPT_PATTERN = /_cf_chl_opt|captcha-delivery\.com|_pxCaptcha|_Incapsula_Resource/;
const MAX_INTERSTITIAL_LENGTH = 1500;

const INDEX_PATH_PATTERN =
  /^\/(?:[a-z]{2}(?:[-_][a-z]{2})?\/?)?$|\/(?:search|sch|s|cart|login|signin|blogs?|news|magazine|stories|journal)(?:[/.]|$)|\/(?:collections|categor(?:y|ies)|product-category|brands?|designers)(?:\/[^/]+)?\/?$/i;
const PRODUCT_PATH_PATTERN = /\/(?:products?|items?|itm|listings?|lots?|dp|p|pd)\/[^/]/i;
const SEARCH_PARAMETERS = ['q', 's', 'query', 'search', 'keyword'];
const NON_PRODUCT_TYPE_PATTERN = /^(?:collectionpage|searchresultspage|newsarticle|blogposting)$/;
const RESULT_COUNT_PATTERN =
  /^\W*(?:showing .*?)?\d[\d,.+ ]* (?:results?|products|items|listings|styles|ergebnisse|résultats)\b|^sort(?:ed)? by\b|^filter(?:s| by)\b/i;
const BUY_BUTTON_PATTERN =
  /^(?:add to (?:shopping )?(?:cart|bag|basket)|buy (?:it )?now|place bid|in den warenkorb|ajouter au panier|aggiungi al carrello|añadir a)/i;

const ITEM_NUMBER_PATTERN =
  /^\W*(?:sku|estimate\b|lot \d|(?:item|product|article|stock|lot) (?:code|number|no|id)|artikelnummer|商品(?:編號|番号|コード))/i;

function findInterstitialError({ page, heading }: PageContext): PageErrorCode | undefined {
  const titles = `${page.documentTitle}\n${heading ? getElementText(page, heading) : ''}`;
  if (page.text.length < MAX_INTERSTITIAL_LENGTH) {
    const hasChallengeScript = page.scripts.some(({ source }) =>
      CHALLENGE_SCRIPT_PATTERN.test(source),
    );
    if (hasChallengeScript || CHALLENGE_PATTERN.test(`${titles}\n${page.text}`))
      return 'link_blocked';
  }
  return ERROR_PATTERN.test(titles) ? 'link_not_found' : undefined;
}

function isProductPage(context: PageContext, price: SelectedPrice | undefined): boolean {
  const { page, markup, siteRule, heading } = context;
  const { pathname, searchParams } = page.url;
  if (siteRule) return siteRule.listingPath.test(pathname);

  const hasProductPath = PRODUCT_PATH_PATTERN.test(pathname);
  const isIndex = INDEX_PATH_PATTERN.test(pathname) && !hasProductPath;
  const isSearch = SEARCH_PARAMETERS.some((name) => searchParams.has(name));
  if (markup.hasMainProduct && price?.isConfirmed && !isSearch) return true;
  if (isIndex && (pathname !== '/' || page.url.search === '' || isSearch)) return false;

  const hasNonProductType = [...markup.schemaTypes].some((type) =>
    NON_PRODUCT_TYPE_PATTERN.test(type),
  );
  if (markup.hasMainProduct) return !hasNonProductType || hasProductPath;
  if (hasNonProductType) return false;
  if (/^(?:og:)?product(?:\.item)?$/i.test(page.meta.get('og:type') ?? '')) return true;
  if (!heading) return hasProductPath && price !== undefined;

  const nearbyLines = listVisibleLines(page, heading.start, 100, 600).map(({ text }) => text);
  if (nearbyLines.some((line) => RESULT_COUNT_PATTERN.test(line))) return false;
  // A list has a button or a label for each of its products.
  const hasOneLine = (pattern: RegExp): boolean =>
    nearbyLines.filter((line) => pattern.test(line)).length === 1;
  return (
    price !== undefined ||
    hasProductPath ||
    hasOneLine(BUY_BUTTON_PATTERN) ||
    hasOneLine(ITEM_NUMBER_PATTERN)
  );
}

/** Why the page is no product page, whatever its HTTP status was; undefined when it is one. */
export function findPageError(
  context: PageContext,
  price: SelectedPrice | undefined,
): PageErrorCode | undefined {
  const hasOffer = context.markup.hasMainProduct || price?.isConfirmed;
  const interstitialError = hasOffer ? undefined : findInterstitialError(context);
  return interstitialError ?? (isProductPage(context, price) ? undefined : 'link_not_a_product');
}
