import { tokenizeText } from '../../product-matching';
import { getBestReading } from '../text/text-line';
import type { Passage } from './passages';

/** Sellers leave these out: "Jordan 1", "Yeezy 350", "Samba". */
const OPTIONAL_WORDS = new Set(['air', 'boost', 'og']);
/** Printed on the dials of other models too. */
const SERIES_NAMES = new Set(['Oyster Perpetual']);
const MIN_UNDELIMITED_LENGTH = 5;

export interface ModelMatch {
  model: string;
  passage: Passage;
}

function listRequiredWords(name: string): string[] {
  const words = tokenizeText(name);
  const required = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return required.length > 0 ? required : words;
}

/**
 * OCR drops spaces and sellers insert words ("Jordan 1 Retro High"), so both are allowed. A number
 * must stay whole, or "Jordan 1" would match "Jordan 11".
 */
function buildNamePattern(name: string): RegExp {
  const parts = listRequiredWords(name).map((word, index) => {
    const isNumber = /^\d/.test(word);
    const isShort = word.length < MIN_UNDELIMITED_LENGTH;
    const gap = isNumber ? ' ?(?:(?:boost|retro) ?)?' : ' ?(?:[a-z]+ ){0,2}';
    const start = index > 0 ? gap : isShort ? String.raw`\b` : '';
    const end = /\d$/.test(word) ? String.raw`(?![\d.])` : isShort ? '(?![a-z])' : '';
    return start + word.replaceAll('.', String.raw`\.`) + end;
  });
  return new RegExp(parts.join(''));
}

export function containsName(text: string, name: string): boolean {
  return tokenizeText(name).length > 0 && buildNamePattern(name).test(tokenizeText(text).join(' '));
}

export function listPassageTexts({ line, lineBelow }: Passage): string[] {
  const textBelow = lineBelow ? getBestReading(lineBelow).text : '';
  return line.readings.map(({ text }) => tokenizeText(`${text} ${textBelow}`).join(' '));
}

function isPartOf(name: string, otherName: string): boolean {
  const words = tokenizeText(name);
  const otherWords = tokenizeText(otherName);
  return otherWords.length > words.length && words.every((word) => otherWords.includes(word));
}

/** The most specific of `models` that the photos name, preferring the larger type. */
export function matchModel(
  passages: readonly Passage[],
  models: readonly string[],
): ModelMatch | null {
  const patterns = models
    .filter((model) => tokenizeText(model).length > 0)
    .sort((left, right) => right.length - left.length)
    .map((model) => ({ model, pattern: buildNamePattern(model) }));

  const matches = passages.flatMap((passage) => {
    const texts = listPassageTexts(passage);
    const ownLength = Math.max(
      ...passage.line.readings.map(({ text }) => tokenizeText(text).join(' ').length),
    );
    return patterns
      .filter(({ pattern }) =>
        texts.some((text) => {
          const index = text.search(pattern);
          return index >= 0 && index < ownLength;
        }),
      )
      .map(({ model }) => ({ model, passage }));
  });
  const specific = matches.filter(
    ({ model }) => !matches.some((other) => isPartOf(model, other.model)),
  );
  return specific.find(({ model }) => !SERIES_NAMES.has(model)) ?? specific[0] ?? null;
}
