import { cv, type Mat, withAllocations } from '../opencv';

const MIN_GLYPH_SIZE = 9;
const MAX_GLYPH_SIZE_FRACTION = 0.3;
const MIN_GLYPH_AREA = 18;
const MAX_OUTLINE_ROW_COUNT = 16;
const STATS_COLUMN_COUNT = 5;

/** A connected component that may be a character, or several that touch. */
export interface Glyph {
  x: number;
  y: number;
  /** The longer side of the bounding box. */
  size: number;
  /** Alternating x and y of boundary points, to measure the glyph along any direction. */
  outline: number[];
  /** The fraction of scan lines that cross several strokes: high for letters, 0 for spots and bars. */
  complexity: number;
}

interface Component {
  label: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

function measureGlyph(labels: Int32Array, stride: number, component: Component): Glyph {
  const { label, left, top, width, height } = component;
  const outline: number[] = [];
  const columnStrokeCounts = new Uint8Array(width);
  const outlineStep = Math.ceil(height / MAX_OUTLINE_ROW_COUNT);
  let complexRowCount = 0;

  for (let row = 0; row < height; row += 1) {
    const offset = (top + row) * stride + left;
    let strokeCount = 0;
    let firstColumn = -1;
    let lastColumn = -2;
    for (let column = 0; column < width; column += 1) {
      if (labels[offset + column] !== label) continue;
      if (firstColumn < 0) firstColumn = column;
      if (lastColumn !== column - 1) strokeCount += 1;
      if (labels[offset + column - stride] !== label) {
        columnStrokeCounts[column] = (columnStrokeCounts[column] ?? 0) + 1;
      }
      lastColumn = column;
    }
    if (strokeCount > 1) complexRowCount += 1;
    if (row % outlineStep === 0 || row === height - 1) {
      outline.push(left + firstColumn, top + row, left + lastColumn, top + row);
    }
  }

  const complexColumnCount = columnStrokeCounts.filter((count) => count > 1).length;
  return {
    x: left + (width - 1) / 2,
    y: top + (height - 1) / 2,
    size: Math.max(width, height),
    outline,
    complexity: Math.max(complexRowCount / height, complexColumnCount / width),
  };
}

export function detectGlyphs(binary: Mat): Glyph[] {
  return withAllocations((track) => {
    const labelMat = track(new cv.Mat());
    const statsMat = track(new cv.Mat());
    const labelCount = cv.connectedComponentsWithStats(
      binary,
      labelMat,
      statsMat,
      track(new cv.Mat()),
    );
    const labels = labelMat.data32S;
    const stats = statsMat.data32S;
    const stride = binary.cols;
    const maxSize = Math.max(binary.cols, binary.rows) * MAX_GLYPH_SIZE_FRACTION;

    const glyphs: Glyph[] = [];
    for (let label = 1; label < labelCount; label += 1) {
      const offset = label * STATS_COLUMN_COUNT;
      if ((stats[offset + cv.CC_STAT_AREA] ?? 0) < MIN_GLYPH_AREA) continue;
      const [left = 0, top = 0, width = 0, height = 0] = stats.subarray(offset, offset + 4);
      const size = Math.max(width, height);
      if (size < MIN_GLYPH_SIZE || size > maxSize) continue;
      glyphs.push(measureGlyph(labels, stride, { label, left, top, width, height }));
    }
    return glyphs;
  });
}
