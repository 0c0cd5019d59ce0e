import { distance } from 'fastest-levenshtein';
import { findBrands, findStyleCodes } from '../../product-matching';
import { computeSum } from '../statistics';
import type { Reading, TextLine } from '../text/text-line';
import { hasAmbiguousPrefix, listCorrections, restoreFirstLetters } from './look-alikes';

const CODE_CAPTION_PATTERN = /\b(?:REF|REFERENCE|MODEL|STYLE|SKU|ART)\b/i;
const DATE_PATTERN = /\d\d\/[\d/]{2,5}/g;
export const MAX_RIVAL_EDIT_COUNT = 2;
const MIN_CONFIDENCE = 60;
const MIN_SINGLE_VOTE_CONFIDENCE = 75;
const MIN_VERBATIM_COUNT = 5;
const VOTES_PER_DISSENT = 1;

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
    /(?:\d\D?){4}|[A-Z]\w?\d\S?\d\S|^\W*\d{3}\W*$/.test(text.replace(DATE_PATTERN, '')),
  );
}

function findVotes(reading: Reading, brandName: string | null): Vote[] {
  const text = restoreFirstLetters(reading.text);
  const hasCaption = CODE_CAPTION_PATTERN.test(text) || findBrands(text).length > 0;
  const votes = [text, ...listCorrections(text)].flatMap((spelling, index) =>
    findStyleCodes(spelling, brandName).map(({ styleCode, brand, startIndex, endIndex }) => ({
      styleCode,
      brand,
      isVerbatim: index === 0,
      needsCatalog:
        hasAmbiguousPrefix(styleCode) ||
        (!hasCaption && /^\d+$/.test(text.slice(startIndex, endIndex))),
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

function hasMajority({ voteCount, rivalCount, maxConfidence }: StyleCodeTally): boolean {
  return voteCount > rivalCount && (voteCount > 1 || maxConfidence >= MIN_SINGLE_VOTE_CONFIDENCE);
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
    (tally) => knownCodes.includes(tally.styleCode) && hasMajority(tally),
  );
  const accepted = known.length > 0 ? known : tallies.filter(isCertain);
  return accepted.length === 1 ? (accepted[0] ?? null) : null;
}
