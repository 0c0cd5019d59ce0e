import type { EstimateBasis, Source } from '@worthrobe/contract';
import {
  CONDITION_LABELS,
  formatDate,
  formatMoney,
  formatRecentDate,
  selectBasisSources,
  toLocalCalendarDate,
} from '@worthrobe/valuation';
import { joinFacts } from '../pieces/piece-text';

export interface SourceEntry {
  source: Source;
  isInEstimate: boolean;
  /** Whether the price made the estimate, and why not. */
  note: string;
}

interface SourceSection {
  title: string;
  entries: SourceEntry[];
}

const SECTIONS: readonly { title: string; includes: (source: Source) => boolean }[] = [
  { title: 'Exact matches', includes: (source) => isActive(source) && source.match === 'exact' },
  {
    title: 'Similar products',
    includes: (source) => isActive(source) && source.match === 'similar',
  },
  { title: 'Awaiting review', includes: (source) => source.status === 'pending' },
  { title: 'Rejected', includes: (source) => source.status === 'rejected' },
];

function isActive(source: Source): boolean {
  return source.status === 'active';
}

function explainExclusion(source: Source, basisKind: EstimateBasis['kind'] | undefined): string {
  if (source.status === 'rejected') return source.rejectionReason ?? 'Not counted';
  if (source.priceCents === null) return 'Not counted: no price';
  if (source.status === 'pending') return 'Counts once a moderator approves it';
  if (source.priceUsdCents === null) return `Not counted: no exchange rate for ${source.currency}`;
  return source.match === 'exact' && basisKind === 'exact_sales'
    ? 'Not used: completed sales come first'
    : 'Not used: exact matches come first';
}

/** The prices in the estimate first, then the newest. */
function compareEntries(left: SourceEntry, right: SourceEntry): number {
  const leftDate = left.source.priceDate ?? '';
  const rightDate = right.source.priceDate ?? '';
  return (
    Number(right.isInEstimate) - Number(left.isInEstimate) ||
    Number(rightDate > leftDate) - Number(rightDate < leftDate)
  );
}

export function groupSources(sources: readonly Source[]): SourceSection[] {
  const basis = selectBasisSources(sources);
  const basisIds = new Set(basis?.sources.map((source) => source.id));
  const entries = sources.map((source) => {
    const isInEstimate = basisIds.has(source.id);
    const note = isInEstimate ? 'In the estimate' : explainExclusion(source, basis?.kind);
    return { source, isInEstimate, note };
  });
  return SECTIONS.map(({ title, includes }) => ({
    title,
    entries: entries.filter((entry) => includes(entry.source)).sort(compareEntries),
  })).filter((section) => section.entries.length > 0);
}

/** In USD where it converts, else as listed. */
export function formatSourcePrice({ priceUsdCents, priceCents, currency }: Source): string | null {
  if (priceUsdCents !== null) return formatMoney(priceUsdCents);
  return priceCents === null ? null : formatMoney(priceCents, currency);
}

/** "auctions.example · Dec 28 · US 10 · Good" */
export function describeSource(source: Source, today: string): string {
  const observedDate = toLocalCalendarDate(new Date(source.observedAt));
  const date = source.priceDate
    ? formatRecentDate(source.priceDate, today)
    : `Added ${formatRecentDate(observedDate, today)}`;
  const condition = source.condition ? CONDITION_LABELS[source.condition] : null;
  return joinFacts([source.domain, date, source.size, condition]);
}

/** "€5,300 × 1.1794 · ECB rate, Feb 6, 2026" */
export function describeConversion({ priceCents, currency, exchangeRate }: Source): string | null {
  if (priceCents === null || exchangeRate === null) return null;
  const rate = Number(Number(exchangeRate.usdPerUnit).toPrecision(5));
  return `${formatMoney(priceCents, currency)} × ${rate} · ECB rate, ${formatDate(exchangeRate.rateDate)}`;
}
