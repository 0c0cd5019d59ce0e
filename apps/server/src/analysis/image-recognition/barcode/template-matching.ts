// ZXing measures the widths of bars, which blur merges. This compares gray values with blurred
// templates of each digit instead, after Gallo and Manduchi, "Reading 1-D Barcodes with Mobile Phones
// Using Deformable Templates" (2011).
import { withAllocations } from '../opencv';
import type { Raster } from '../raster';
import { PADDING_MODULE_COUNT, sampleBarcodes, SAMPLES_PER_MODULE } from './barcode-sampling';
import {
  type Template,
  TEMPLATE_SETS,
  TYPICAL_TEMPLATE_SET,
  type TemplateSet,
} from './blurred-templates';
import { type BarSymbol, GUARD_MARGIN_MODULE_COUNT, MODULE_COUNT, toDigits } from './ean13';
import { averageScanLines } from './scan-lines';

const SCAN_LINE_COUNT = 9;
/** Perspective and curvature shift the segments. These are in samples. */
const MAX_SHIFT = 16;
const MAX_END_SHIFT = SAMPLES_PER_MODULE;
const SHIFT_CHANGES = [-2, -1, 0, 1, 2];
const SHIFT_CHANGE_COST = 0.4;
/** A shadow over a whole segment costs only this fraction of an equal error in its shape. */
const SHADOW_WEIGHT = 0.5;
/** A mean squared error of 0.15 for each sample. */
const MAX_COST = 0.15 * MODULE_COUNT * SAMPLES_PER_MODULE;
/** The right templates lower the typical ones' cost by less than this. */
const MAX_TYPICAL_COST = 2 * MAX_COST;

interface Match {
  symbols: BarSymbol[];
  cost: number;
}

function measureCost(samples: Float32Array, start: number, template: Float32Array): number {
  let errorSum = 0;
  let squaredErrorSum = 0;
  for (let index = 0; index < template.length; index += 1) {
    const error = (samples[start + index] ?? 0) - (template[index] ?? 0);
    errorSum += error;
    squaredErrorSum += error * error;
  }
  return squaredErrorSum - ((1 - SHADOW_WEIGHT) * errorSum ** 2) / template.length;
}

function selectCheapest<Item extends { cost: number }>(items: readonly Item[]): Item | null {
  return items.reduce<Item | null>(
    (best, item) => (item.cost < (best?.cost ?? Infinity) ? item : best),
    null,
  );
}

/** Extends the best match that can reach `shift` by the best of `templates`. */
function extendMatch(
  matchesByShift: ReadonlyMap<number, Match>,
  shift: number,
  templates: readonly Template[],
  measure: (template: Template) => number,
): Match | null {
  const previous = selectCheapest(
    SHIFT_CHANGES.flatMap((change) => {
      const match = matchesByShift.get(shift - change);
      return match ? { ...match, cost: match.cost + SHIFT_CHANGE_COST * change ** 2 } : [];
    }),
  );
  if (previous === null) return null;
  const next = selectCheapest(
    templates.map((template) => ({ template, cost: previous.cost + measure(template) })),
  );
  return next && { symbols: [...previous.symbols, next.template.symbol], cost: next.cost };
}

/** The Viterbi algorithm over the segments' shifts. */
function matchTemplateSet(samples: Float32Array, templateSet: TemplateSet): Match | null {
  const shifts = Array.from({ length: 2 * MAX_SHIFT + 1 }, (_, index) => index - MAX_SHIFT);
  const endShifts = shifts.filter((shift) => Math.abs(shift) <= MAX_END_SHIFT);
  let matchesByShift = new Map<number, Match>(
    endShifts.map((shift) => [shift, { symbols: [], cost: 0 }]),
  );
  let start = (PADDING_MODULE_COUNT - GUARD_MARGIN_MODULE_COUNT) * SAMPLES_PER_MODULE;

  for (const templates of templateSet) {
    const extendedByShift = new Map<number, Match>();
    for (const shift of shifts) {
      const match = extendMatch(matchesByShift, shift, templates, (template) =>
        measureCost(samples, start + shift, template.samples),
      );
      if (match !== null) extendedByShift.set(shift, match);
    }
    matchesByShift = extendedByShift;
    start += templates[0]?.samples.length ?? 0;
  }
  return selectCheapest(endShifts.flatMap((shift) => matchesByShift.get(shift) ?? []));
}

/** Only the best match counts. Searching on for a valid check digit would always find one. */
function matchScanLine(line: Float32Array): string | null {
  const sampling = selectCheapest(
    sampleBarcodes(line).map((samples) => ({
      samples,
      cost: matchTemplateSet(samples, TYPICAL_TEMPLATE_SET)?.cost ?? Infinity,
    })),
  );
  if (sampling === null || sampling.cost > MAX_TYPICAL_COST) return null;
  const best = selectCheapest(
    TEMPLATE_SETS.flatMap((templateSet) => matchTemplateSet(sampling.samples, templateSet) ?? []),
  );
  return best !== null && best.cost <= MAX_COST ? toDigits(best.symbols) : null;
}

/** The 13 digits of each scan line that resembles a barcode. */
export function matchScanLines(bars: Raster): string[] {
  const values = withAllocations((track) =>
    track(averageScanLines(bars, SCAN_LINE_COUNT)).data32F.slice(),
  );
  return Array.from({ length: SCAN_LINE_COUNT }, (_, row) =>
    values.subarray(row * bars.width, (row + 1) * bars.width),
  ).flatMap((line) => matchScanLine(line) ?? []);
}
