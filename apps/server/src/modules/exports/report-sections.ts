import {
  formatCount,
  formatDate,
  formatInteger,
  formatMoney,
  MISSING_VALUE,
  type ListTotals,
} from '@worthrobe/valuation';
import {
  applyTextStyle,
  COLORS,
  CONTENT_WIDTH,
  drawBlocks,
  FULL_WIDTH,
  measureBlocks,
  PAGE,
  reserveHeight,
  type Column,
  type ReportDocument,
  type TextBlock,
} from './report-document';
import type { EvidenceLine, ReportEntry } from './report-entry';
import { toPrintableText } from './report-font';

const PHOTO_SIZE = 84;
const GAP = 14;
const EVIDENCE_LINE_HEIGHT = 12;
const DATE_WIDTH = 62;
const PRICE_WIDTH = 80;
const VALUE_WIDTH = 124;

const BODY: Column = { x: PAGE.margin + PHOTO_SIZE + GAP, width: CONTENT_WIDTH - PHOTO_SIZE - GAP };
const DETAILS: Column = { x: BODY.x, width: BODY.width - VALUE_WIDTH - GAP };
const VALUE: Column = {
  x: PAGE.width - PAGE.margin - VALUE_WIDTH,
  width: VALUE_WIDTH,
  align: 'right',
};

const DISCLAIMER =
  'This is not an appraisal, an authentication or a guaranteed resale price. The owner entered the details and prices paid. Each estimate is the median of the market prices listed with it, and its range is their middle half. Asking and historical prices may differ from completed sales.';

function describeCoverage({
  valuedCount,
  pieceCount,
  limitedCount,
  unconfirmedCount,
}: ListTotals): string {
  return [
    `Covers ${formatInteger(valuedCount)} of ${formatCount(pieceCount, 'owned piece')}.`,
    limitedCount > 0 && `Limited evidence: ${formatCount(limitedCount, 'piece')}.`,
    unconfirmedCount > 0 && `Unconfirmed price: ${formatCount(unconfirmedCount, 'piece')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function drawSummary(
  document: ReportDocument,
  ownerLabel: string,
  today: string,
  totals: ListTotals,
): void {
  const titleBlocks: TextBlock[] = [
    { text: 'Worthrobe', size: 11, isBold: true, color: COLORS.accent },
    { text: 'Insurance report', size: 26, isBold: true },
    { text: `${ownerLabel} · ${formatDate(today)}`, size: 10, color: COLORS.secondary },
  ];
  drawBlocks(document, titleBlocks, FULL_WIDTH, document.y);

  const totalBlocks: TextBlock[] = [
    { text: 'TOTAL ESTIMATE, USD', size: 8, color: COLORS.secondary },
    {
      text: totals.valuedCount === 0 ? MISSING_VALUE : formatMoney(totals.totalEstimateCents),
      size: 22,
      isBold: true,
    },
    { text: describeCoverage(totals), size: 10 },
  ];
  const inset: Column = { x: PAGE.margin + GAP, width: CONTENT_WIDTH - 2 * GAP };
  const top = document.y + GAP;
  const height = measureBlocks(document, totalBlocks, inset) + 2 * GAP;
  document.roundedRect(PAGE.margin, top, CONTENT_WIDTH, height, 10).fill(COLORS.surface);
  drawBlocks(document, totalBlocks, inset, top + GAP);
  drawBlocks(
    document,
    [{ text: DISCLAIMER, size: 9, color: COLORS.secondary }],
    FULL_WIDTH,
    top + height + GAP,
  );
}

export function drawClosetHeading(document: ReportDocument, closetName: string): void {
  // Keeps the heading on the page of its first piece.
  reserveHeight(document, 3 * PHOTO_SIZE);
  drawBlocks(
    document,
    [{ text: closetName, size: 15, isBold: true }],
    FULL_WIDTH,
    document.y + GAP,
  );
  document.y += GAP / 2;
}

function drawPhoto(document: ReportDocument, photo: Uint8Array | null, top: number): void {
  document.save().roundedRect(PAGE.margin, top, PHOTO_SIZE, PHOTO_SIZE, 8).clip();
  document.rect(PAGE.margin, top, PHOTO_SIZE, PHOTO_SIZE).fill(COLORS.surface);
  if (photo === null) {
    applyTextStyle(document, { size: 8, color: COLORS.secondary }).text(
      'No photo',
      PAGE.margin,
      top + PHOTO_SIZE / 2 - 5,
      { width: PHOTO_SIZE, align: 'center' },
    );
  } else {
    document.image(Buffer.from(photo), PAGE.margin, top, {
      fit: [PHOTO_SIZE, PHOTO_SIZE],
      align: 'center',
      valign: 'center',
    });
  }
  document.restore();
}

function drawEvidenceLine(document: ReportDocument, line: EvidenceLine, top: number): void {
  const descriptionWidth = BODY.width - DATE_WIDTH - PRICE_WIDTH;
  applyTextStyle(document, { size: 8, color: COLORS.secondary })
    .text(line.date, BODY.x, top, { width: DATE_WIDTH })
    .text(toPrintableText(line.description), BODY.x + DATE_WIDTH, top, {
      width: descriptionWidth,
      height: EVIDENCE_LINE_HEIGHT,
      ellipsis: true,
    })
    .link(BODY.x, top, BODY.width, EVIDENCE_LINE_HEIGHT, line.url);
  applyTextStyle(document, { size: 8 }).text(line.price, BODY.x + BODY.width - PRICE_WIDTH, top, {
    width: PRICE_WIDTH,
    align: 'right',
  });
}

export function drawEntry(
  document: ReportDocument,
  entry: ReportEntry,
  photo: Uint8Array | null,
): void {
  const detailBlocks: TextBlock[] = [
    { text: entry.name, size: 12, isBold: true },
    { text: entry.identity, size: 9, color: COLORS.secondary },
    ...entry.details.map((text) => ({ text, size: 9 })),
  ];
  const valueBlocks: TextBlock[] = [
    { text: entry.estimate, size: 14, isBold: true },
    { text: entry.range ?? '', size: 8, color: COLORS.secondary },
    ...entry.labels.map((text) => ({
      text,
      size: 9,
      isBold: true,
      color: entry.isEvidenceWeak ? COLORS.warning : COLORS.accent,
    })),
  ];
  const explanationBlocks: TextBlock[] = [
    { text: entry.explanation, size: 8, color: COLORS.secondary },
  ];

  const headerHeight =
    Math.max(
      measureBlocks(document, detailBlocks, DETAILS),
      measureBlocks(document, valueBlocks, VALUE),
    ) +
    GAP / 2;
  const evidenceOffset = headerHeight + measureBlocks(document, explanationBlocks, BODY);
  const height = Math.max(
    PHOTO_SIZE,
    evidenceOffset + entry.evidenceLines.length * EVIDENCE_LINE_HEIGHT,
  );
  reserveHeight(document, GAP + height);

  document.rect(PAGE.margin, document.y, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  const top = document.y + GAP;
  drawPhoto(document, photo, top);
  drawBlocks(document, detailBlocks, DETAILS, top);
  drawBlocks(document, valueBlocks, VALUE, top);
  drawBlocks(document, explanationBlocks, BODY, top + headerHeight);
  entry.evidenceLines.forEach((line, index) =>
    drawEvidenceLine(document, line, top + evidenceOffset + index * EVIDENCE_LINE_HEIGHT),
  );
  document.y = top + height + GAP;
}
