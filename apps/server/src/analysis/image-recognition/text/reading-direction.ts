import { flipBox } from './line-box';
import { type AddReading, type ReadLine, scoreLine } from './line-reading';
import type { DetectedLine } from './line-scoring';
import { FIRST_PASS } from './ocr-passes';

const MAX_VOTING_LINE_COUNT = 6;
/** Most photos are upright, and upside-down capitals can read as words. */
const UPRIGHT_PRIOR = 3;
const DECISIVE_SCORE = 7;
/** In radians. */
const MIN_CIRCLE_TURN = 0.5;
const MAX_PERPENDICULAR_ALIGNMENT = 0.5;

interface Vector {
  x: number;
  y: number;
}

/** The cosine between a line and the reading direction. */
function measureAlignment({ angle }: DetectedLine, { x, y }: Vector): number {
  return Math.cos(angle - Math.atan2(y, x));
}

/** Text around a badge or a case back runs in every direction. */
function isOnCircle({ curvature = 0, width }: DetectedLine): boolean {
  return Math.abs(curvature) * width > MIN_CIRCLE_TURN;
}

/**
 * Detection gives a line's axis but not its direction. The first lines are read both ways and vote;
 * the others follow the vote, unless they are nearly perpendicular to it.
 */
export async function readInBestDirection(
  detectedLines: readonly DetectedLine[],
  addReading: AddReading,
): Promise<ReadLine[]> {
  const direction = { x: UPRIGHT_PRIOR, y: 0 };
  const readLine = (line: DetectedLine): Promise<ReadLine> =>
    addReading({ ...line, readings: [] }, FIRST_PASS);
  const pairs: [ReadLine, ReadLine | null][] = [];

  for (const [index, detected] of detectedLines.entries()) {
    const alignment = measureAlignment(detected, direction);
    const line = await readLine(alignment < 0 ? flipBox(detected) : detected);
    const isVoting =
      index < MAX_VOTING_LINE_COUNT && Math.hypot(direction.x, direction.y) < DECISIVE_SCORE;
    const isInDoubt =
      isVoting || isOnCircle(detected) || Math.abs(alignment) < MAX_PERPENDICULAR_ALIGNMENT;
    const flipped =
      isInDoubt && scoreLine(line) < DECISIVE_SCORE ? await readLine(flipBox(line)) : null;
    if (isVoting) {
      const lead = scoreLine(line) - (flipped ? scoreLine(flipped) : 0);
      direction.x += lead * Math.cos(line.angle);
      direction.y += lead * Math.sin(line.angle);
    }
    pairs.push([line, flipped]);
  }

  const scoreWithVote = (line: ReadLine): number =>
    scoreLine(line) + (measureAlignment(line, direction) * UPRIGHT_PRIOR) / 2;
  return pairs.map(([line, flipped]) =>
    flipped && scoreWithVote(flipped) > scoreWithVote(line) ? flipped : line,
  );
}
