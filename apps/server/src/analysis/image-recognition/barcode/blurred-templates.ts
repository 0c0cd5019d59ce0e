import { standardize } from '../statistics';
import { SAMPLES_PER_MODULE } from './barcode-sampling';
import { type BarSymbol, type Segment, SEGMENTS } from './ean13';

/** In modules. */
const BLUR_SIGMAS = [0.35, 0.6, 0.85, 1.1];
/** How far ink spreads past each edge of a bar, in modules. */
const INK_SPREADS = [-0.15, 0, 0.15];
/** Beyond its neighbors, a module is as likely ink as paper. */
const UNKNOWN_INK = 0.5;

export interface Template {
  symbol: BarSymbol;
  /** Ink in standard deviations, as `sampleBarcodes` gives it. */
  samples: Float32Array;
}

/** For each segment of a barcode, the templates of its symbols. */
export type TemplateSet = Template[][];

interface Printing {
  blurSigma: number;
  inkSpread: number;
}

/** The logistic approximation of the normal distribution's CDF. */
function computeBlurredStep(distanceInSigmas: number): number {
  return 1 / (1 + Math.exp(-1.702 * distanceInSigmas));
}

/** The sum of a blurred step at each edge. */
function renderSymbol(segment: Segment, symbol: BarSymbol, printing: Printing): number[] {
  const known = `${segment.moduleBefore}${symbol.modules}${segment.moduleAfter}`;
  const modules = [UNKNOWN_INK, ...known.split('').map(Number), UNKNOWN_INK];
  return Array.from({ length: symbol.modules.length * SAMPLES_PER_MODULE }, (_, sampleIndex) => {
    const position = 1 + segment.moduleBefore.length + (sampleIndex + 0.5) / SAMPLES_PER_MODULE;
    let ink = UNKNOWN_INK;
    for (const [index, module] of modules.entries()) {
      const step = module - (modules[index - 1] ?? module);
      const edge = index - Math.sign(step) * printing.inkSpread;
      ink += step * computeBlurredStep((position - edge) / printing.blurSigma);
    }
    return ink;
  });
}

function renderTemplateSet(printing: Printing): TemplateSet {
  const distinctSegments = [...new Set(SEGMENTS)];
  const digitInk = distinctSegments
    .filter(({ symbols }) => symbols.length > 1)
    .flatMap((segment) =>
      segment.symbols.flatMap((symbol) => renderSymbol(segment, symbol, printing)),
    );
  const templateLists = distinctSegments.map((segment) =>
    segment.symbols.map((symbol) => ({
      symbol,
      samples: standardize(renderSymbol(segment, symbol, printing), digitInk),
    })),
  );
  return SEGMENTS.map((segment) => templateLists[distinctSegments.indexOf(segment)] ?? []);
}

/** How each symbol looks at every degree of blur and of ink spread. */
export const TEMPLATE_SETS: readonly TemplateSet[] = BLUR_SIGMAS.flatMap((blurSigma) =>
  INK_SPREADS.map((inkSpread) => renderTemplateSet({ blurSigma, inkSpread })),
);

export const TYPICAL_TEMPLATE_SET = renderTemplateSet({ blurSigma: 0.85, inkSpread: 0 });
