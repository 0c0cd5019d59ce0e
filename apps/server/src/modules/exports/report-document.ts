import PDFDocument from 'pdfkit';
import { FONT_PATHS, toPrintableText } from './report-font';

export const PAGE = { width: 612, height: 792, margin: 48, footerHeight: 28 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLORS = {
  text: '#111116',
  secondary: '#5E5E6A',
  border: '#DEDEE4',
  surface: '#F4F4F7',
  accent: '#5B34D6',
  warning: '#865700',
};

export type ReportDocument = PDFKit.PDFDocument;

export interface TextBlock {
  text: string;
  size: number;
  isBold?: boolean;
  color?: string;
}

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export const FULL_WIDTH: Column = { x: PAGE.margin, width: CONTENT_WIDTH };

const LINE_GAP = 2;

export function applyTextStyle(
  document: ReportDocument,
  { size, isBold, color = COLORS.text }: Omit<TextBlock, 'text'>,
): ReportDocument {
  return document
    .font(isBold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(color);
}

export function measureBlocks(
  document: ReportDocument,
  blocks: TextBlock[],
  { width }: Column,
): number {
  return blocks.reduce(
    (height, block) =>
      height +
      applyTextStyle(document, block).heightOfString(toPrintableText(block.text), {
        width,
        lineGap: LINE_GAP,
      }),
    0,
  );
}

/** Draws the blocks below one another, and leaves `document.y` under the last. */
export function drawBlocks(
  document: ReportDocument,
  blocks: TextBlock[],
  { x, width, align }: Column,
  top: number,
): void {
  document.y = top;
  for (const block of blocks) {
    applyTextStyle(document, block).text(toPrintableText(block.text), x, document.y, {
      width,
      align,
      lineGap: LINE_GAP,
    });
  }
}

export function reserveHeight(document: ReportDocument, height: number): void {
  if (document.y + height > PAGE.height - PAGE.margin - PAGE.footerHeight) document.addPage();
}

export function createReportDocument(footerText: string): ReportDocument {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: 0 },
    autoFirstPage: false,
    lang: 'en-US',
    info: { Title: 'Insurance report', Creator: 'Worthrobe' },
  });
  document.registerFont('regular', FONT_PATHS.regular);
  document.registerFont('bold', FONT_PATHS.bold);

  let pageNumber = 0;
  document.on('pageAdded', () => {
    pageNumber += 1;
    const top = PAGE.height - PAGE.margin;
    const style = { size: 8, color: COLORS.secondary };
    drawBlocks(document, [{ ...style, text: footerText }], FULL_WIDTH, top);
    drawBlocks(
      document,
      [{ ...style, text: `Page ${pageNumber}` }],
      { ...FULL_WIDTH, align: 'right' },
      top,
    );
    document.y = PAGE.margin;
  });
  return document.addPage();
}
