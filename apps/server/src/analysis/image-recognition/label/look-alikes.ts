// Characters that OCR confuses, above all in small print.
const DIGIT_BY_LETTER: Readonly<Record<string, string>> = {
  O: '0',
  I: '1',
  L: '1',
  S: '5',
  B: '8',
  Z: '2',
  G: '6',
  T: '7',
};
const LETTER_BY_DIGIT: Readonly<Record<string, string>> = {
  0: 'O',
  1: 'I',
  2: 'Z',
  5: 'S',
  6: 'G',
  8: 'B',
};
const PREFIX_LENGTHS = [0, 1, 2];
const MIN_PREFIXED_WORD_LENGTH = 6;

function replaceCharacters(text: string, replacements: Readonly<Record<string, string>>): string {
  return text.replace(/./g, (character) => replacements[character] ?? character);
}

function correctWord(word: string, prefixLength: number): string {
  if (!/^[A-Z]{0,2}[\dOILSBZGT]+$/.test(word) || !/\d/.test(word)) return word;
  const splitIndex = word.length < MIN_PREFIXED_WORD_LENGTH ? 0 : prefixLength;
  return (
    replaceCharacters(word.slice(0, splitIndex), LETTER_BY_DIGIT) +
    replaceCharacters(word.slice(splitIndex), DIGIT_BY_LETTER)
  );
}

/** Restores a code's first letter where no code has the character that was read. */
export function restoreFirstLetters(text: string): string {
  return text.replace(/\((?=[A-Z]\d{4})/g, 'C').replace(/\b1(?=[A-Z]\d{4}\b)/g, 'I');
}

/** Codes are letters followed by digits, so each split of a word gives one corrected spelling. */
export function listCorrections(text: string): string[] {
  const capitals = text.toUpperCase();
  // A small D loses its corners.
  const withD = capitals.replace(/O(?=[A-Z]?\d{4})/g, 'D');
  return [...new Set([capitals, withD])].flatMap((spelling) =>
    PREFIX_LENGTHS.map((prefixLength) =>
      spelling.replace(/[A-Z\d]+/g, (word) => correctWord(word, prefixLength)),
    ),
  );
}

/** Every pass reads a sans-serif I as 1, so "IB1234" and "181234" cannot be told apart. */
export function hasAmbiguousPrefix(styleCode: string): boolean {
  return /^1[0168]\d{4}-\d{3}$/.test(styleCode);
}
