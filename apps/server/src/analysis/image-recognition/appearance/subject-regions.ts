import { cv, type Mat, resizeMat, withAllocations } from '../opencv';

const LAYOUT_SIDE_LENGTH = 640;
const MAX_PLAIN_DIFFERENCE = 14;
const MIN_TRIMMED_LENGTH = 12;
const EDGE_THRESHOLD = 10;
const MIN_PICTURE_AREA_FRACTION = 0.015;
const MAX_PICTURE_ASPECT_RATIO = 3.5;
const MAX_PICTURE_COUNT = 2;

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

function getArea({ width, height }: Region): number {
  return width * height;
}

function isPlainLine(pixels: Uint8Array, start: number, step: number, length: number): boolean {
  for (let index = 1; index < length - 3; index += 1) {
    const offset = start + index * step;
    const difference = (pixels[offset] ?? 0) - (pixels[offset + 2 * step] ?? 0);
    if (Math.abs(difference) > MAX_PLAIN_DIFFERENCE) return false;
  }
  return true;
}

/** Repeats until nothing changes, so that a frame inside a margin goes too. */
function trimPlainBorders(gray: Mat, region: Region): Region {
  const { data, cols } = gray;
  let { x, y, width, height } = region;
  const isPlainRow = (row: number): boolean =>
    height > MIN_TRIMMED_LENGTH && isPlainLine(data, row * cols + x, 1, width);
  const isPlainColumn = (column: number): boolean =>
    width > MIN_TRIMMED_LENGTH && isPlainLine(data, y * cols + column, cols, height);

  for (let area = Infinity; width * height < area;) {
    area = width * height;
    if (isPlainRow(y)) [y, height] = [y + 1, height - 1];
    if (isPlainRow(y + height - 1)) height -= 1;
    if (isPlainColumn(x)) [x, width] = [x + 1, width - 1];
    if (isPlainColumn(x + width - 1)) width -= 1;
  }
  return { x, y, width, height };
}

/** Large blocks of detail, which in a screenshot are its pictures. */
function findPictures(gray: Mat): Region[] {
  return withAllocations((track) => {
    const kernel = track(cv.getStructuringElement(cv.MORPH_RECT, new cv.Size(3, 3)));
    const edges = track(new cv.Mat());
    cv.morphologyEx(gray, edges, cv.MORPH_GRADIENT, kernel);
    cv.threshold(edges, edges, EDGE_THRESHOLD, 255, cv.THRESH_BINARY);
    const contours = track(new cv.MatVector());
    cv.findContours(edges, contours, track(new cv.Mat()), cv.RETR_EXTERNAL, cv.CHAIN_APPROX_SIMPLE);

    return Array.from({ length: contours.size() }, (_, index): Region =>
      cv.boundingRect(track(contours.get(index))),
    )
      .filter(
        ({ width, height }) =>
          width * height >= gray.cols * gray.rows * MIN_PICTURE_AREA_FRACTION &&
          Math.max(width / height, height / width) <= MAX_PICTURE_ASPECT_RATIO,
      )
      .sort((left, right) => getArea(right) - getArea(left));
  });
}

/** The whole image without plain borders, and the main pictures inside it, if it has any. */
export function findSubjectRegions(rgb: Mat): { whole: Region; pictures: Region[] } {
  return withAllocations((track) => {
    const scale = Math.min(1, LAYOUT_SIDE_LENGTH / Math.max(rgb.cols, rgb.rows));
    const gray = track(resizeMat(rgb, rgb.cols * scale, rgb.rows * scale));
    cv.cvtColor(gray, gray, cv.COLOR_RGB2GRAY);

    const whole = trimPlainBorders(gray, { x: 0, y: 0, width: gray.cols, height: gray.rows });
    const pictures = findPictures(gray)
      // Smaller pictures are thumbnails of other products.
      .filter((picture, _, [largest = picture]) => getArea(picture) > getArea(largest) / 2)
      .slice(0, MAX_PICTURE_COUNT)
      .map((picture) => trimPlainBorders(gray, picture))
      .filter((picture) => getArea(picture) < getArea(whole) * 0.8);

    const scaleX = rgb.cols / gray.cols;
    const scaleY = rgb.rows / gray.rows;
    const toImageRegion = ({ x, y, width, height }: Region): Region => ({
      x: Math.floor(x * scaleX),
      y: Math.floor(y * scaleY),
      width: Math.floor(width * scaleX),
      height: Math.floor(height * scaleY),
    });
    return { whole: toImageRegion(whole), pictures: pictures.map(toImageRegion) };
  });
}
