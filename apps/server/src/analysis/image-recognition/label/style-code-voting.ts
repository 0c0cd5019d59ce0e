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
  Z: '2',
};
const LETTER_BY_DIGIT: Readonly<Record<string, string>> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };
const MAX_LETTER_PREFIX_LENGTH = 2;
const CODE_CAPTION_PATTERN = /\b(?:REF|REFERENCE|MODEL|STYLE|SKU|ART)\b/i;
const MAX_RIVAL_EDIT_COUNT = 2;
const MIN_CONFIDENCE = 60;
const MIN_VERBATIM_COUNT = 3;
const VOTES_PER_DISSENT = 1.5;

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
  /** Readings of nearly the same characters that are no vote for it, whether or not they fit a format. */
  dissentCount: number;
  /** Set for damaged print, and for a bare number, which may be a serial number. */
  needsCatalog: boolean;
}

type Vote = Pick<StyleCodeTally, 'styleCode' | 'brand' | 'needsCatalog'> & { isVerbatim: boolean };

export function hasCodeLikeText({ readings }: Pick<TextLine, 'readings'>): boolean {
  return readings.some(({ text }) =>
    /\d{4}|[A-Z]\w?\d\w?\d\w|^\W*\d{3}\W*$|\d[ -]\d{3}/.test(text),
  );
}

function replaceCharacters(text: string, replacements: Readonly<Record<string, string>>): string {
  return text.replace(/./g, (character) => replacements[character] ?? character);
}

/** Codes are letters followed by digits, so each split of a word gives one corrected spelling. */
function listCorrections(text: string): string[] {
  return Array.from({ length: MAX_LETTER_PREFIX_LENGTH + 1 }, (_, prefixLength) =>
    text
      .toUpperCase()
      .replace(/\((?=[A-Z]\d)/g, 'C')
      .replace(/[A-Z\d]+/g, (word) => {
        if (!/^[A-Z]{0,2}[\dOILSBZ]+$/.test(word) || !/\d/.test(word)) return word;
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

function removeSeparators(text: string): string {
  return text.toUpperCase().replace(/[\s.-]/g, '');
}

/** A scratched digit reads as another digit in some passes and as a symbol in others. */
function containsNearMiss(text: string, styleCode: string): boolean {
  const characters = removeSeparators(text);
  const code = removeSeparators(styleCode);
  return Array.from({ length: characters.length }, (_, start) =>
    characters.slice(start, start + code.length),
  ).some((window) => !characters.includes(code) && distance(window, code) <= MAX_RIVAL_EDIT_COUNT);
}

/** Every pass misreads a damaged character alike, so each part must also be in a line as detected. */
function isCleanlyPrinted(styleCode: string, readings: readonly Reading[]): boolean {
  const texts = readings
    .filter(({ isExtended }) => !isExtended)
    .map(({ text }) => removeSeparators(text));
  return styleCode
    .split(/[.-]/)
    .every((part) => texts.some((text) => text.includes(part.replace(/^[A-Z]+0*/, ''))));
}

/** Counts, over every pass and photo, the codes that fit the formats of `brandName`. */
export function tallyStyleCodes(
  lines: readonly Pick<TextLine, 'readings'>[],
  brandName: string | null,
): StyleCodeTally[] {
  const ballots = lines
    .flatMap(({ readings }) => readings)
    .map((reading) => ({ ...reading, votes: findVotes(reading, brandName) }));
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
      dissentCount: ballots.filter(
        (ballot) => !supporting.includes(ballot) && containsNearMiss(ballot.text, styleCode),
      ).length,
      needsCatalog:
        votesFor.every(({ needsCatalog }) => needsCatalog) || !isCleanlyPrinted(styleCode, ballots),
    };
  });
}

function isCertain(tally: StyleCodeTally): boolean {
  return (
    !tally.needsCatalog &&
    tally.maxConfidence >= MIN_CONFIDENCE &&
    tally.verbatimCount >= MIN_VERBATIM_COUNT + VOTES_PER_DISSENT * tally.dissentCount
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
