import { distance } from 'fastest-levenshtein';
import { findBrands, findStyleCodes } from '../../product-matching';
import { computeSum } from '../statistics';
import type { Reading, TextLine } from '../text/text-line';

const DIGIT_BY_LETTER: Readonly<Record<string, string>> = {
  O: '0',
  I: '1',
  L: '1',
  S: '5',
  B: '8',
};
const LETTER_BY_DIGIT: Readonly<Record<string, string>> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };
const MAX_LETTER_PREFIX_LENGTH = 2;
const CODE_CAPTION_PATTERN = /\b(?:REF|REFERENCE|MODEL|STYLE|SKU|ART)\b/i;
const MAX_RIVAL_EDIT_COUNT = 2;

export interface StyleCodeTally {
  styleCode: string;
  /** The brand family whose format the code has. */
  brand: string;
  voteCount: number;
  /** Votes that needed no character replaced. */
  verbatimCount: number;
  maxConfidence: number;
  /** Votes for codes that differ from it by a character or two. */
  rivalCount: number;
  /** Set for a bare number with no caption or brand beside it, which may be a serial number. */
  needsCatalog: boolean;
}

type Vote = Pick<StyleCodeTally, 'styleCode' | 'brand' | 'needsCatalog'> & { isVerbatim: boolean };

export function hasCodeLikeText({ readings }: Pick<TextLine, 'readings'>): boolean {
  return readings.some(({ text }) => /\d{3}|[A-Z]\w?\d\w?\d/i.test(text));
}

function replaceCharacters(text: string, replacements: Readonly<Record<string, string>>): string {
  return text.replace(/./g, (character) => replacements[character] ?? character);
}

/** Codes are letters followed by digits, so each split of a word gives one corrected spelling. */
function listCorrections(text: string): string[] {
  return Array.from({ length: MAX_LETTER_PREFIX_LENGTH + 1 }, (_, prefixLength) =>
    text.toUpperCase().replace(/[A-Z\d]+/g, (word) => {
      if (!/^[A-Z]{0,2}[\dOILSB]+$/.test(word) || !/\d/.test(word)) return word;
      const splitIndex = word.length < 6 ? 0 : prefixLength;
      return (
        replaceCharacters(word.slice(0, splitIndex), LETTER_BY_DIGIT) +
        replaceCharacters(word.slice(splitIndex), DIGIT_BY_LETTER)
      );
    }),
  );
}

function findVotes({ text }: Reading, brandName: string | null): Vote[] {
  const hasCaption = CODE_CAPTION_PATTERN.test(text) || findBrands(text).length > 0;
  const votes = [text, ...listCorrections(text)].flatMap((spelling, index) =>
    findStyleCodes(spelling, brandName).map(({ styleCode, brand, startIndex, endIndex }) => ({
      styleCode,
      brand,
      isVerbatim: index === 0,
      needsCatalog: !hasCaption && /^\d+$/.test(text.slice(startIndex, endIndex)),
    })),
  );
  return votes.filter(
    (vote, index) => votes.findIndex(({ styleCode }) => styleCode === vote.styleCode) === index,
  );
}

/** Counts, over every pass and photo, the codes that fit the formats of `brandName`. */
export function tallyStyleCodes(
  lines: readonly Pick<TextLine, 'readings'>[],
  brandName: string | null,
): StyleCodeTally[] {
  const ballots = lines
    .flatMap(({ readings }) => readings)
    .map((reading) => ({ confidence: reading.confidence, votes: findVotes(reading, brandName) }));
  const brandByCode = new Map(
    ballots.flatMap(({ votes }) => votes.map(({ styleCode, brand }) => [styleCode, brand])),
  );

  return [...brandByCode].map(([styleCode, brand]) => {
    const isFor = (vote: Vote): boolean => vote.styleCode === styleCode;
    const supporting = ballots.filter(({ votes }) => votes.some(isFor));
    const votesFor = supporting.flatMap(({ votes }) => votes.filter(isFor));
    const rivals = ballots.filter(
      ({ votes }) =>
        !votes.some(isFor) &&
        votes.some((vote) => distance(vote.styleCode, styleCode) <= MAX_RIVAL_EDIT_COUNT),
    );
    return {
      styleCode,
      brand,
      voteCount: supporting.length,
      verbatimCount: computeSum(votesFor.map(({ isVerbatim }) => Number(isVerbatim))),
      maxConfidence: Math.max(...supporting.map(({ confidence }) => confidence)),
      rivalCount: rivals.length,
      needsCatalog: votesFor.every(({ needsCatalog }) => needsCatalog),
    };
  });
}

function isCertain(tally: StyleCodeTally): boolean {
  return (
    !tally.needsCatalog &&
    tally.verbatimCount >= 3 &&
    tally.maxConfidence >= 70 &&
    tally.verbatimCount >= 3 * tally.rivalCount
  );
}

/**
 * The one code that the passes agree on. A misreading rarely spells a code in the catalog, so a
 * code in `knownCodes` needs only a majority. Two different codes leave the result uncertain.
 */
export function selectStyleCode(
  tallies: readonly StyleCodeTally[],
  knownCodes: readonly string[],
): StyleCodeTally | null {
  const known = tallies.filter(
    (tally) => knownCodes.includes(tally.styleCode) && tally.voteCount > tally.rivalCount,
  );
  const accepted = known.length > 0 ? known : tallies.filter(isCertain);
  return accepted.length === 1 ? (accepted[0] ?? null) : null;
}
