import { countDaysBetween } from '@worthrobe/valuation';

/** A longer interval without a snapshot is drawn as a gap, and not as a steady change. */
const MAX_CONNECTED_DAY_COUNT = 31;

/** `estimateCents` is null on a day with nothing valued. */
export interface ChartPoint {
  date: string;
  estimateCents: number | null;
  paidCents: number | null;
  isPaidApproximate?: boolean;
  /** Spoken with the estimate by a screen reader. */
  evidenceLabels?: readonly string[];
}

export interface Position {
  x: number;
  y: number;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueDomain {
  minCents: number;
  maxCents: number;
}

export interface ChartGeometry {
  /** One for each point; `y` is null for a day with nothing valued. */
  positions: { x: number; y: number | null }[];
  estimatePath: string;
  areaPath: string;
  paidPath: string;
  /** Points with no neighbor, which a line cannot show. */
  isolatedPositions: Position[];
  getY(cents: number): number;
}

interface PlottedPoint extends Position {
  paidY: number | null;
}

/** Covers every estimate and price paid. It has a height even when all amounts are equal. */
export function computeValueDomain(points: readonly ChartPoint[]): ValueDomain {
  const amounts = points
    .flatMap((point) => [point.estimateCents, point.paidCents])
    .filter((cents) => cents !== null);
  const minCents = amounts.length === 0 ? 0 : Math.min(...amounts);
  const maxCents = Math.max(0, ...amounts);
  // A change of a few cents must not fill the chart's height.
  const minSpanCents = Math.max(maxCents * 0.04, 200);
  const spanCents = maxCents - minCents;
  // The least padding keeps a line off the outermost grid lines.
  const paddingCents = Math.max(spanCents * 0.01, (minSpanCents - spanCents) / 2);
  return { minCents: Math.max(0, minCents - paddingCents), maxCents: maxCents + paddingCents };
}

const roundCoordinate = (coordinate: number): number => Math.round(coordinate * 10) / 10;

function buildLinePath(segment: readonly Position[]): string {
  return `M${segment.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** What was paid changes in steps, on the days when pieces come and go. */
function buildPaidPath(segment: readonly PlottedPoint[], plotArea: PlotArea | null): string {
  let path = '';
  let previousY: number | null = null;
  for (const { x, paidY } of segment) {
    if (paidY === previousY) continue;
    if (previousY !== null) path += `H${x}`;
    if (paidY !== null)
      path += previousY === null ? `M${plotArea?.left ?? x} ${paidY}` : `V${paidY}`;
    previousY = paidY;
  }
  return previousY === null ? path : `${path}H${plotArea?.right ?? segment.at(-1)?.x}`;
}

export function computeChartGeometry(
  points: readonly ChartPoint[],
  { minCents, maxCents }: ValueDomain,
  plotArea: PlotArea,
): ChartGeometry {
  const { left, right, top, bottom } = plotArea;
  const startDate = points[0]?.date ?? '';
  const spanDayCount = countDaysBetween(startDate, points.at(-1)?.date ?? '');
  const getY = (cents: number): number =>
    roundCoordinate(bottom - ((cents - minCents) / (maxCents - minCents)) * (bottom - top));

  const segments: PlottedPoint[][] = [];
  let previousValuedDay = -Infinity;
  const positions = points.map(({ date, estimateCents, paidCents }) => {
    const day = countDaysBetween(startDate, date);
    const x = roundCoordinate(
      left + (spanDayCount > 0 ? day / spanDayCount : 0.5) * (right - left),
    );
    if (estimateCents === null) {
      previousValuedDay = -Infinity;
      return { x, y: null };
    }
    const plottedPoint = {
      x,
      y: getY(estimateCents),
      paidY: paidCents === null ? null : getY(paidCents),
    };
    if (day - previousValuedDay > MAX_CONNECTED_DAY_COUNT) segments.push([]);
    segments.at(-1)?.push(plottedPoint);
    previousValuedDay = day;
    return plottedPoint;
  });

  const lines = segments.filter((segment) => segment.length > 1);
  const linePaths = lines.map(buildLinePath);
  // With a single point, the price paid spans the chart so that it can be seen.
  const paidSpan = points.length === 1 ? plotArea : null;
  return {
    positions,
    estimatePath: linePaths.join(''),
    areaPath: lines.map((line, index) => `${linePaths[index]}V${bottom}H${line[0]?.x}Z`).join(''),
    paidPath: segments.map((segment) => buildPaidPath(segment, paidSpan)).join(''),
    isolatedPositions: segments.filter((segment) => segment.length === 1).flat(),
    getY,
  };
}

export function findNearestIndex(positions: readonly { x: number }[], x: number): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  positions.forEach((position, index) => {
    const distance = Math.abs(position.x - x);
    if (distance <= nearestDistance) [nearestIndex, nearestDistance] = [index, distance];
  });
  return nearestIndex;
}
