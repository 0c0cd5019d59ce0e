import type { Point } from '../rotated-box';
import { computeMean } from '../statistics';
import type { Glyph } from './glyph-detection';
import type { LineAxis } from './line-box';

const MIN_ARC_GLYPH_COUNT = 4;
/** In glyph sizes. */
const MIN_RADIUS = 2.5;
/** In radians. A line that turns less is read as a straight one. */
const MIN_TURN = 0.2;

function centerPoints(chain: readonly Point[]): { centroid: Point; points: Point[] } {
  const centroid = {
    x: computeMean(chain.map(({ x }) => x)),
    y: computeMean(chain.map(({ y }) => y)),
  };
  return { centroid, points: chain.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y })) };
}

function listOutlinePoints({ outline }: Glyph): Point[] {
  return Array.from({ length: outline.length / 2 }, (_, index) => ({
    x: outline[2 * index] ?? 0,
    y: outline[2 * index + 1] ?? 0,
  }));
}

/** The principal axis of the glyph centers, or of a single glyph's outline, from -90° to 90°. */
export function fitStraightAxis(chain: readonly Glyph[]): LineAxis {
  const { centroid, points } = centerPoints(
    chain.length > 1 ? chain : chain.flatMap(listOutlinePoints),
  );
  const covariance = computeMean(points.map(({ x, y }) => x * y));
  const spread = computeMean(points.map(({ x, y }) => x * x - y * y));
  return { ...centroid, angle: Math.atan2(2 * covariance, spread) / 2 };
}

/** Kåsa's least-squares circle. Its values are not finite for collinear centers. */
function fitCircle(chain: readonly Glyph[]): Point & { radius: number } {
  const { centroid, points } = centerPoints(chain);
  const xx = computeMean(points.map(({ x }) => x * x));
  const yy = computeMean(points.map(({ y }) => y * y));
  const xy = computeMean(points.map(({ x, y }) => x * y));
  const xr = computeMean(points.map(({ x, y }) => x * (x * x + y * y)));
  const yr = computeMean(points.map(({ x, y }) => y * (x * x + y * y)));
  const divisor = 2 * (xx * yy - xy * xy);
  const x = (xr * yy - yr * xy) / divisor;
  const y = (yr * xx - xr * xy) / divisor;
  return { x: centroid.x + x, y: centroid.y + y, radius: Math.sqrt(x * x + y * y + xx + yy) };
}

/** The arc through the glyph centers, clockwise from the middle one; null for a straight chain. */
export function fitCurvedAxis(chain: readonly Glyph[]): LineAxis | null {
  const middle = chain[Math.floor(chain.length / 2)];
  if (middle === undefined || chain.length < MIN_ARC_GLYPH_COUNT) return null;
  const { x, y, radius } = fitCircle(chain);
  const glyphSize = computeMean(chain.map(({ size }) => size));
  const isArc = radius > MIN_RADIUS * glyphSize && (chain.length * glyphSize) / radius > MIN_TURN;
  if (!isArc) return null;

  const radialAngle = Math.atan2(middle.y - y, middle.x - x);
  return {
    x: x + radius * Math.cos(radialAngle),
    y: y + radius * Math.sin(radialAngle),
    angle: radialAngle + Math.PI / 2,
    curvature: 1 / radius,
  };
}
