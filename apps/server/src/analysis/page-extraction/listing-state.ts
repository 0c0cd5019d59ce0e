import type { ExtractedListing } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';
import { getMarkupValue } from './markup/page-markup';
import { listVisibleLines } from './page';
import { isInPeripheralBlock, type PageContext } from './page-context';
import { joinPhrases } from './phrase-patterns';
import type { SelectedPrice } from './price/select-price';
import { findSaleDate, MONTH_PATTERN } from './sale-date';

export interface ListingState extends Pick<ExtractedListing, 'state' | 'saleDate'> {
  /** The amount is a running bid, or the ask of an item that sold for an undisclosed offer. */
  isPriceProvisional: boolean;
}

function compileLinePattern(phrases: string): RegExp {
  return new RegExp(`^[\\s\\p{P}\\p{S}]*${joinPhrases(phrases)}`, 'u');
}

/** Statements that this very item was bought. "Sold out", "sold by" and "37 sold" are none. */
const SOLD_PATTERN = compileLinePattern(
  `(?:this )?(?:item|listing|lot) (?:has been |has |was |is )?sold(?:\\W*$| on | for | at ),
  sold (?:on |at \\S*\\d\\S* on )?(?=(?:\\w{3},?\\s)?(?:${MONTH_PATTERN} \\d|\\d\\d? ${MONTH_PATTERN})|\\d+[-./]\\d+[-./]\\d+),
  dieses angebot wurde (?:am .+ )?verkauft,
  この商品は.{0,12}で売れました, 購入日時`,
);
const SOLD_BADGE_PATTERN = compileLinePattern(
  '(?:sold|vendue?|verkauft|vendido|venduto|verkocht|sprzedane|売り切れました)\\W*$',
);
const ENDED_PATTERN = compileLinePattern(
  `(?:this |the )?(?:listing|auction|bidding|lot) (?:has |was |is )?(?:ended|closed|expired),
  (?:ended|unsold|not sold|passed|beendet|terminée?)\\W*$, this listing is no longer available,
  dieses angebot wurde .*beendet, cette (?:vente|annonce) (?:est|a été) terminée,
  このオークションは終了`,
);
const UNSOLD_PATTERN = compileLinePattern('reserve (?:price )?not met, 0 bids');
const BIDDING_PATTERN = compileLinePattern(
  '(?:place|submit) (?:a |your )?bid, bid now, \\d+ (?:bids?|gebote?)\\b, bieten$, enchérir, 入札する',
);
const BEST_OFFER_PATTERN = /(?:best )?offer accepted|preisvorschlag (?:angenommen|akzeptiert)/;
/** A sold listing that invited offers keeps showing its ask, whatever the buyer paid. */
const OPEN_TO_OFFERS_PATTERN = /\bor best offer|oder preisvorschlag|ou offre directe/;
const DATE_LABEL_PATTERN = compileLinePattern('ended, bidding ended, closed, sale date, 終了日時');

const WINDOW_BEFORE_LENGTH = 700;
const WINDOW_AFTER_LENGTH = 900;
/** A sale's banner can precede a page of other listings. */
const MARKETPLACE_WINDOW_BEFORE_LENGTH = 20_000;
const MAX_STATUS_LENGTH = 140;

function listStatusLines(context: PageContext, beforeLength: number): string[] {
  const { page, heading } = context;
  if (!heading) return [];
  return listVisibleLines(page, heading.start, beforeLength, WINDOW_AFTER_LENGTH)
    .filter(
      ({ text, start }) =>
        text.length < MAX_STATUS_LENGTH && (start < heading.start || start >= heading.end),
    )
    .filter(({ element }) => !isInPeripheralBlock(context, element))
    .map(({ text }) => normalizeSearchText(text));
}

function findDate(lines: string[], today: string): string | null {
  const dates = lines.map((line, index) => {
    if (!SOLD_PATTERN.test(line) && !DATE_LABEL_PATTERN.test(line)) return null;
    return findSaleDate(`${line} ${lines[index + 1] ?? ''}`, today);
  });
  return dates.find(Boolean) ?? null;
}

export function detectListingState(
  context: PageContext,
  price: SelectedPrice | undefined,
  today: string,
): ListingState {
  const { markup, siteRule } = context;
  const nearbyLines = listStatusLines(context, WINDOW_BEFORE_LENGTH);
  const bannerLines = siteRule?.isPeerToPeer
    ? listStatusLines(context, MARKETPLACE_WINDOW_BEFORE_LENGTH).filter((line) =>
        /^this |^bidding /.test(line),
      )
    : [];
  const lines = [...bannerLines, ...nearbyLines];
  const hasLine = (pattern: RegExp): boolean => lines.some((line) => pattern.test(line));

  const availability = getMarkupValue(markup, 'availability') ?? '';
  // A shop's page for an item on offer can list earlier sales of the same product.
  const isOnOffer = siteRule?.isPeerToPeer !== true && /InStock/i.test(availability);
  const hasSoldBadge = hasLine(SOLD_BADGE_PATTERN) && !isOnOffer;
  const isSold =
    price?.role === 'sale_result' ||
    getMarkupValue(markup, 'isSold') === true ||
    (hasLine(SOLD_PATTERN) && !isOnOffer) ||
    (siteRule?.isPeerToPeer === true && hasSoldBadge) ||
    (siteRule?.soldAvailability?.test(availability) ?? false);

  if (isSold && price !== undefined && !hasLine(UNSOLD_PATTERN)) {
    const saleDate =
      findDate(lines, today) ?? findSaleDate(getMarkupValue(markup, 'saleDate') ?? '', today);
    const isPriceProvisional =
      siteRule?.hasPrivateOffers === true ||
      hasLine(BEST_OFFER_PATTERN) ||
      hasLine(OPEN_TO_OFFERS_PATTERN);
    return { state: 'sold', saleDate, isPriceProvisional };
  }
  // A dealer's "Sold" badge stands beside the last ask, which need not be what the buyer paid.
  const state = isSold || hasSoldBadge || hasLine(ENDED_PATTERN) ? 'ended' : 'ask';
  const isBid = price?.role === 'bid' || hasLine(BIDDING_PATTERN);
  return { state, saleDate: null, isPriceProvisional: isBid || hasLine(BEST_OFFER_PATTERN) };
}
