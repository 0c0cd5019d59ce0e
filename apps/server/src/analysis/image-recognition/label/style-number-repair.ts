import { computeSum } from '../statistics';
import type { StyleCodeTally } from './style-code-voting';

/** Nike's style number, which all colorways of a model share, and its color number. */
const NIKE_CODE_PATTERN = /^\w{6}-\d{3}$/;
const STYLE_NUMBER_LENGTH = 6;
/** Variants of one model have consecutive style numbers, so the last two digits are never repaired. */
const REPAIRABLE_INDEXES = [0, 1, 2, 3];
const MIN_VOTE_COUNT = 3;

function removeCharacter(text: string, index: number): string {
  return text.slice(0, index) + text.slice(index + 1);
}

/**
 * Settles one character that the passes read differently, such as a scratched one, from the style
 * numbers in `modelCodes`: the catalog's codes for the model that the label names.
 */
export function repairStyleNumber(
  tallies: readonly StyleCodeTally[],
  modelCodes: readonly string[],
): string | null {
  const readings = tallies.filter(
    ({ styleCode, verbatimCount }) => verbatimCount > 0 && NIKE_CODE_PATTERN.test(styleCode),
  );
  const [leader] = readings.toSorted((left, right) => right.verbatimCount - left.verbatimCount);
  if (leader === undefined) return null;

  const repairs = REPAIRABLE_INDEXES.flatMap((index) => {
    const rest = removeCharacter(leader.styleCode, index);
    const disputing = readings.filter(
      ({ styleCode }) => removeCharacter(styleCode, index) === rest,
    );
    const voteCount = computeSum(disputing.map((tally) => tally.voteCount));
    const isOnlyDispute = voteCount === leader.voteCount + leader.rivalCount;
    if (disputing.length < 2 || voteCount < MIN_VOTE_COUNT || !isOnlyDispute) return [];
    return modelCodes
      .map(
        (code) => code.slice(0, STYLE_NUMBER_LENGTH) + leader.styleCode.slice(STYLE_NUMBER_LENGTH),
      )
      .filter((code) => removeCharacter(code, index) === rest);
  });
  return new Set(repairs).size === 1 ? (repairs[0] ?? null) : null;
}
