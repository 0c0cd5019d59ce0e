import { createHash } from 'node:crypto';

/** Unit vectors that summarize an image, so that a dot product is a cosine similarity. */
export interface AppearanceDescriptor {
  /** A histogram of oriented gradients. */
  shape: Float32Array;
  /** Co-occurrences of gradient directions. */
  contours: Float32Array;
  /** Local binary patterns. */
  texture: Float32Array;
  /** A Lab histogram of the foreground. */
  color: Float32Array;
}

type Weights = Record<keyof AppearanceDescriptor, number>;

/** Contours and texture differ little between images, so they need larger weights to count. */
const PRODUCT_WEIGHTS: Weights = { shape: 1, contours: 5, texture: 2, color: 0.2 };
/** A copy keeps its colors under cropping and compression, which disturb the other parts. */
const COPY_WEIGHTS: Weights = { shape: 1, contours: 2, texture: 0, color: 2 };

const MIN_CLOSE_RESEMBLANCE = 0.98;
const MIN_CLOSE_COLOR_SIMILARITY = 0.95;

export const SIGNATURE_BIT_COUNT = 256;

function computeDotProduct(left: Float32Array, right: Float32Array): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

function computeSimilarity(
  left: AppearanceDescriptor,
  right: AppearanceDescriptor,
  weights: Weights,
): number {
  const { shape, contours, texture, color } = weights;
  const weightedSum =
    shape * computeDotProduct(left.shape, right.shape) +
    contours * computeDotProduct(left.contours, right.contours) +
    texture * computeDotProduct(left.texture, right.texture) +
    color * computeDotProduct(left.color, right.color);
  return weightedSum / (shape + contours + texture + color);
}

/** How alike two products look, up to 1; `views` are one photo and its mirror image. */
export function scoreResemblance(
  views: readonly AppearanceDescriptor[],
  reference: AppearanceDescriptor,
): number {
  return Math.max(...views.map((view) => computeSimilarity(view, reference, PRODUCT_WEIGHTS)));
}

/** Close enough to name a product without any text. Shape alone would confuse colorways. */
export function isCloseResemblance(
  views: readonly AppearanceDescriptor[],
  reference: AppearanceDescriptor,
): boolean {
  return (
    views.every(
      ({ color }) => computeDotProduct(color, reference.color) >= MIN_CLOSE_COLOR_SIMILARITY,
    ) && scoreResemblance(views, reference) >= MIN_CLOSE_RESEMBLANCE
  );
}

/** Orders references for near-duplicate verification. */
export function scoreCopyLikelihood(
  query: AppearanceDescriptor,
  reference: AppearanceDescriptor,
): number {
  return computeSimilarity(query, reference, COPY_WEIGHTS);
}

/** A SimHash as a bit string: similar descriptors differ in few bits, which SQL can count. */
export function computeSignature({ shape, color }: AppearanceDescriptor): string {
  const values = [...shape, ...color];
  // A hash of a constant gives every process the same random hyperplanes.
  const signs = createHash('shake128', { outputLength: values.length * SIGNATURE_BIT_COUNT })
    .update('appearance signature')
    .digest();
  return Array.from({ length: SIGNATURE_BIT_COUNT }, (_, bit) => {
    const offset = bit * values.length;
    const projection = values.reduce(
      (sum, value, index) => sum + ((signs[offset + index] ?? 0) < 128 ? value : -value),
      0,
    );
    return projection > 0 ? '1' : '0';
  }).join('');
}
