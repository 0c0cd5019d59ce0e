import { computeDateLabels, computeValueAxis } from './chart-axes';
import {
  computeChartGeometry,
  computeValueDomain,
  type ChartGeometry,
  type ChartPoint,
  type PlotArea,
} from './chart-geometry';
import { summarizeChart } from './chart-summary';

/** Keeps a marker at the edge of the plot inside the drawing. */
export const PLOT_INSET = 5;
/** The top value label sits above its grid line. */
const TOP_LABEL_HEIGHT = 18;
/** Four of the longest date labels, with room between them. */
const FOUR_DATE_LABELS_LENGTH = 36;

interface ChartLayout {
  plotArea: PlotArea;
  geometry: ChartGeometry;
  valueTicks: { y: number; label: string }[];
  dateLabels: string[];
  summary: string;
}

interface ChartSize {
  width: number;
  height: number;
  labelCharacterWidth: number;
}

/** `points` is not empty and is sorted by date. */
export function computeChartLayout(points: readonly ChartPoint[], size: ChartSize): ChartLayout {
  const valueAxis = computeValueAxis(computeValueDomain(points));
  const labelLength = Math.max(...valueAxis.ticks.map((tick) => tick.label.length));
  const plotArea = {
    left: Math.round((labelLength + 1) * size.labelCharacterWidth),
    right: size.width - PLOT_INSET,
    top: TOP_LABEL_HEIGHT,
    bottom: size.height - PLOT_INSET,
  };
  const plotLength = (plotArea.right - plotArea.left) / size.labelCharacterWidth;
  const dateLabelCount = plotLength >= FOUR_DATE_LABELS_LENGTH ? 4 : 3;
  const geometry = computeChartGeometry(points, valueAxis, plotArea);
  return {
    plotArea,
    geometry,
    valueTicks: valueAxis.ticks.map(({ cents, label }) => ({ y: geometry.getY(cents), label })),
    dateLabels: computeDateLabels(points[0]?.date ?? '', points.at(-1)?.date ?? '', dateLabelCount),
    summary: summarizeChart(points),
  };
}
