import type { Piece, Source } from '@worthrobe/contract';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  explainEstimate,
  formatCount,
  formatDate,
  formatMoney,
  getEvidenceLabels,
  isApproximate,
  MISSING_VALUE,
  PRICE_TYPE_LABELS,
  selectBasisSources,
  UNCONFIRMED_PRICE_LABEL,
} from '@worthrobe/valuation';

const MAX_EVIDENCE_LINE_COUNT = 10;

export interface EvidenceLine {
  date: string;
  description: string;
  price: string;
  url: string;
}

/** Everything that the report prints about one piece. */
export interface ReportEntry {
  name: string;
  identity: string;
  details: string[];
  estimate: string;
  range: string | null;
  labels: string[];
  isEvidenceWeak: boolean;
  explanation: string;
  evidenceLines: EvidenceLine[];
}

function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describePurchase({ purchasePriceCents, currency, paidUsd, purchaseDate }: Piece): string {
  const date = purchaseDate === null ? null : `bought ${formatDate(purchaseDate)}`;
  if (purchasePriceCents === null) return joinParts(['Price paid not recorded', date]);
  if (purchasePriceCents === 0)
    return joinParts(['Gift', purchaseDate && formatDate(purchaseDate)]);

  const conversion =
    currency === 'USD' || paidUsd === null
      ? ''
      : ` (${isApproximate(paidUsd) ? 'approx. ' : ''}${formatMoney(paidUsd.cents)})`;
  return joinParts([`Paid ${formatMoney(purchasePriceCents, currency)}${conversion}`, date]);
}

function toEvidenceLine(source: Source & { priceUsdCents: number }): EvidenceLine {
  const isConverted = source.currency !== 'USD' && source.priceCents !== null;
  return {
    date: source.priceDate === null ? 'Undated' : formatDate(source.priceDate),
    description: joinParts([
      PRICE_TYPE_LABELS[source.priceType],
      source.match === 'similar' && 'Similar product',
      !source.priceConfirmed && UNCONFIRMED_PRICE_LABEL,
      isConverted && `from ${formatMoney(source.priceCents ?? 0, source.currency)}`,
      source.domain,
      source.title,
    ]),
    price: formatMoney(source.priceUsdCents),
    url: source.url,
  };
}

export function buildReportEntry(piece: Piece, sources: Source[], today: string): ReportEntry {
  const { valueCents = null, lowCents = null, highCents = null } = piece.estimate ?? {};
  const { summary, caveats } = explainEstimate(piece.estimate, today);
  const basisSources = (selectBasisSources(sources)?.sources ?? []).toSorted((left, right) =>
    (right.priceDate ?? '').localeCompare(left.priceDate ?? ''),
  );
  const omittedCount = basisSources.length - MAX_EVIDENCE_LINE_COUNT;
  const omissionNotes =
    omittedCount > 0
      ? [`${formatCount(omittedCount, 'older price is', 'older prices are')} not listed.`]
      : [];
  const labels = getEvidenceLabels(piece.estimate);

  return {
    name: piece.name,
    identity: joinParts([piece.brand, piece.model, piece.colorway, piece.styleCode]),
    details: [
      joinParts([
        CATEGORY_LABELS[piece.category],
        piece.size && `Size ${piece.size}`,
        CONDITION_LABELS[piece.condition],
      ]),
      joinParts([
        piece.serialNumber && `Serial ${piece.serialNumber}`,
        piece.barcode && `Barcode ${piece.barcode}`,
      ]),
      describePurchase(piece),
    ].filter(Boolean),
    estimate: valueCents === null ? MISSING_VALUE : formatMoney(valueCents),
    range:
      lowCents === null || highCents === null
        ? null
        : `${formatMoney(lowCents)} to ${formatMoney(highCents)}`,
    labels,
    isEvidenceWeak: piece.estimate?.confidence !== 'good' || labels.length > 1,
    explanation: [summary, ...caveats, ...omissionNotes].join(' '),
    evidenceLines: basisSources.slice(0, MAX_EVIDENCE_LINE_COUNT).map(toEvidenceLine),
  };
}
