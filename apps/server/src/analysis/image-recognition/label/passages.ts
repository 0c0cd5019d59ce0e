import { findLineBelow, getBestReading, type Reading, type TextLine } from '../text/text-line';

const MIN_AGREEING_CONFIDENCE = 60;
const MIN_SINGLE_CONFIDENCE = 85;

/** A line with the one under it, since names and titles wrap. */
export interface Passage {
  line: TextLine;
  lineBelow: TextLine | null;
}

/** Ordered by type size, because a title is larger than the text around it. */
export function listPassages(linesByPhoto: readonly (readonly TextLine[])[]): Passage[] {
  return linesByPhoto
    .flatMap((lines) => lines.map((line) => ({ line, lineBelow: findLineBelow(line, lines) })))
    .sort((left, right) => right.line.height - left.line.height);
}

/** Label borders read as bars and brackets at the ends of a line. */
function trimPunctuation({ text }: Reading): string {
  return text.replace(/^[^\p{L}\d$€£¥]+|[^\p{L}\d'’"”)€]+$/gu, '').replace(/\s+/g, ' ');
}

/** Passes differ in case and spacing even on clear print. */
function toComparisonKey(reading: Reading): string {
  return trimPunctuation(reading).toLowerCase().replaceAll(' ', '');
}

/** Text that is safe to copy into a form: read with high confidence, or alike by two passes. */
export function getTrustedText(line: TextLine | null): string | null {
  if (line === null) return null;
  const best = getBestReading(line);
  const text = trimPunctuation(best);
  const agreeingCount = line.readings.filter(
    (reading) => toComparisonKey(reading) === toComparisonKey(best),
  ).length;
  const minConfidence = agreeingCount > 1 ? MIN_AGREEING_CONFIDENCE : MIN_SINGLE_CONFIDENCE;
  return best.confidence >= minConfidence && text !== '' ? text : null;
}
