import { addDays } from '@worthrobe/valuation';
import { computeCategoryTotals } from '../../src/features/history/category-totals';
import { computeDateLabels, computeValueAxis } from '../../src/features/history/chart/chart-axes';
import {
  computeChartGeometry,
  findNearestIndex,
  type ChartGeometry,
  type ChartPoint,
} from '../../src/features/history/chart/chart-geometry';
import { computeChartLayout } from '../../src/features/history/chart/chart-layout';
import { describeChartPoint, summarizeChart } from '../../src/features/history/chart/chart-summary';
import { createPiecePoint, createSnapshotPoint } from '../../src/features/history/chart-points';
import { buildEstimate, buildPiece } from '../fake-api/fixtures';
import { buildSnapshot } from '../fake-api/handlers/history';

type DayValues = [day: number, estimateCents: number | null, paidCents?: number];

function buildPoints(...days: DayValues[]): ChartPoint[] {
  return days.map(([day, estimateCents, paidCents = null]) => ({
    date: addDays('2026-01-01', day),
    estimateCents,
    paidCents,
  }));
}

function computeGeometry(...days: DayValues[]): ChartGeometry {
  const plotArea = { left: 0, right: 100, top: 0, bottom: 100 };
  return computeChartGeometry(buildPoints(...days), { minCents: 0, maxCents: 100 }, plotArea);
}

describe('chart geometry', () => {
  it('spaces points by their dates', () => {
    expect(computeGeometry([0, 10], [1, 20], [10, 30]).estimatePath).toBe('M0 90L10 80L100 70');
  });

  it('breaks the line at a day with nothing valued', () => {
    const { estimatePath } = computeGeometry([0, 10], [1, 10], [2, null], [3, 10], [4, 10]);

    expect(estimatePath).toBe('M0 90L25 90M75 90L100 90');
  });

  it('breaks the line across more than a month without snapshots', () => {
    expect(computeGeometry([0, 10], [10, 10], [100, 50])).toMatchObject({
      estimatePath: 'M0 90L10 90',
      isolatedPositions: [{ x: 100, y: 50 }],
    });
  });

  it('draws the price paid in steps', () => {
    expect(computeGeometry([0, 50, 10], [1, 50, 10], [2, 90, 40], [4, 90, 40]).paidPath).toBe(
      'M0 90H50V60H100',
    );
  });

  it('centers a single point over a full-width price paid', () => {
    expect(computeGeometry([0, 50, 10])).toMatchObject({
      positions: [{ x: 50, y: 50 }],
      paidPath: 'M0 90H100',
    });
  });

  it('draws nothing without points', () => {
    expect(computeGeometry()).toMatchObject({ estimatePath: '', areaPath: '', paidPath: '' });
  });

  it.each([
    [-20, 0],
    [34, 1],
    [400, 2],
  ])('selects for a touch at x %i the point %i', (x, expected) => {
    expect(findNearestIndex([{ x: 0 }, { x: 10 }, { x: 100 }], x)).toBe(expected);
  });

  it.each<[string, DayValues[]]>([
    [
      'a flat line',
      [
        [0, 28_000, 28_000],
        [1, 28_000, 28_000],
      ],
    ],
    ['a gift worth one cent', [[0, 1, 0]]],
    ['a loss', [[0, 100, 3_000_000_000]]],
    ['ten years', Array.from({ length: 3653 }, (_, day) => [day, 100_000 + day * 7_001, 90_000])],
  ])('keeps %s inside the plot', (_description, days) => {
    const size = { width: 350, height: 200, labelCharacterWidth: 7 };
    const { geometry, plotArea } = computeChartLayout(buildPoints(...days), size);
    const coordinates = days.flatMap(([, ...amounts]) =>
      amounts.map((cents) => geometry.getY(cents ?? 0)),
    );

    expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(plotArea.top);
    expect(Math.max(...coordinates)).toBeLessThanOrEqual(plotArea.bottom);
  });
});

describe('chart axes', () => {
  it.each([
    [980_000, 1_486_200, ['$9k', '$12k', '$15k']],
    [19_900, 28_100, ['$150', '$200', '$250', '$300']],
    [98_000, 102_000, ['$980', '$1k', '$1.02k']],
    [100_300, 100_600, ['$1,003', '$1,004', '$1,005', '$1,006']],
    [0, 3_000_000_000, ['$0', '$10M', '$20M', '$30M']],
  ])('labels %i to %i cents without rounding', (minCents, maxCents, expected) => {
    expect(computeValueAxis({ minCents, maxCents }).ticks.map((tick) => tick.label)).toEqual(
      expected,
    );
  });

  it.each([
    ['2026-01-07', ['Jan 7']],
    ['2026-01-05', ['Jan 5', 'Jan 7']],
    ['2025-12-08', ['Dec 8', 'Dec 18', 'Dec 28', 'Jan 7']],
    ['2025-07-08', ['Jul', 'Sep', 'Nov', 'Jan']],
    ['2016-01-07', ['Jan ’16', 'May ’19', 'Sep ’22', 'Jan ’26']],
  ])('labels the dates from %s', (startDate, expected) => {
    expect(computeDateLabels(startDate, '2026-01-07', 4)).toEqual(expected);
  });
});

it('summarizes a chart without counting a gap as zero', () => {
  expect(summarizeChart(buildPoints([0, 20_000], [1, null], [2, 31_000], [3, 28_000]))).toBe(
    'Value history. From $200 on Jan 1, 2026 to $280 on Jan 4, 2026. Low $200, high $310.',
  );
});

it("totals categories over the closet's valued pieces, largest first", () => {
  const pieces = [
    buildPiece({ purchasePriceCents: 100, estimate: buildEstimate(2_500) }),
    buildPiece({ category: 'watch', purchasePriceCents: 100, estimate: buildEstimate(7_500) }),
    buildPiece({ category: 'watch', estimate: buildEstimate(90_000) }),
    buildPiece({ category: 'bag', list: 'wishlist', estimate: buildEstimate(90_000) }),
  ];

  expect(computeCategoryTotals(pieces)).toMatchObject([
    { category: 'watch', totalEstimateCents: 7_500, share: 0.75, valuedCount: 1, pieceCount: 2 },
    { category: 'sneakers', totalEstimateCents: 2_500, share: 0.25 },
  ]);
});

describe("a day's description for screen readers", () => {
  it("has the evidence counts of a closet's total", () => {
    const snapshot = buildSnapshot('2024-01-03', 29_000, { limitedCount: 2, unconfirmedCount: 1 });

    expect(describeChartPoint(createSnapshotPoint(snapshot))).toBe(
      'Jan 3, 2024: estimate $290, Limited evidence: 2, Unconfirmed price: 1, paid $200',
    );
  });

  it("has the labels of a piece's estimate and price paid", () => {
    const point = createPiecePoint({
      date: '2024-01-03',
      estimateCents: 29_000,
      paidCents: 20_000,
      isPaidApproximate: true,
      confidence: 'limited',
      hasUnconfirmedPrice: true,
    });

    expect(describeChartPoint(point)).toBe(
      'Jan 3, 2024: estimate $290, Limited evidence, Unconfirmed price, paid approx. $200',
    );
  });
});
