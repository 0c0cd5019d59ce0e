import type { Category } from '@worthrobe/contract';
import { findStyleCodes, toStyleCodeKey, toStyleCodeText } from './style-codes';

export interface CodeMentions {
  /** Keys of what looks like a style code or reference number, in order of appearance. */
  codeKeys: string[];
  /** The subset of `codeKeys` that has a known format of the brand. */
  formattedCodeKeys: string[];
  /** `codeKeys`, and every shorter or spaced run of characters that could be a code. */
  candidateKeys: string[];
  /** The text with `codeKeys` blanked. */
  remainingText: string;
}

const MIN_CANDIDATE_LENGTH = 3;
const MAX_CHUNKS_PER_CANDIDATE = 8;

/** Measurements, prices, calibers, serial numbers and edition counts, which resemble codes. */
const NON_CODE_PATTERN = new RegExp(
  [
    String.raw`[$€£¥] ?(?:\d{1,3} (?=\d{3}\b))?\d[\d.,]*`,
    String.raw`(?<![A-Z\d./-])\d{1,4}\.00\b(?![-./]\d)`,
    String.raw`(?<![A-Z\d.,/-])\d[\d.,]*(?: 00)? ?(?:[$€£¥%円本]|(?:EUR|USD|PLN|CHF|PCS|PIECES|ATM|BAR)\b)`,
    String.raw`(?<![A-Z\d./-])\d{1,2}(?:[.,]\d+)?(?:MM)?(?: ?X ?\d{2}(?:[.,]\d+)?)? ?MM\b`,
    String.raw`\b(?:CAL|CALIB(?:ER|RE|RO)|KALIBER|VALJOUX|ETA|SERIAL|SKU|STOCK|N#)[.:# ]*[A-Z]{0,2}[. ]?\d[\d-]+[A-Z]?\b`,
  ].join('|'),
  'g',
);
const CHUNK_PATTERN = /[A-Z\d]+(?:[-./_][A-Z\d]+)*/g;
const LABEL_PREFIX_PATTERN = /\bREF(?:ERENCE|ERENZ)?[-.:]*(?=[A-Z]{0,4}\d)|(?<=\bREF)\./g;
const QUANTITY_PATTERN =
  /^(?:(?:19|20)\d\d(?:S|[-/]\d+)?|\d{1,2}[-./](?:19|20)\d\d|\d+0(?:M|MT|FT|TH)|\d+[-.]?[A-Z]{4,}|[A-Z]{5,}[-.]?\d{1,4})$/;

function resemblesCode(chunk: string, category: Category | null): boolean {
  const key = toStyleCodeKey(chunk);
  const digitCount = key.replace(/\D/g, '').length;
  if (QUANTITY_PATTERN.test(chunk)) return false;
  return category === 'watch'
    ? key.length >= 5 && digitCount >= 2
    : key.length >= 6 && digitCount >= 5;
}

/** Sellers put spaces inside codes ("RM 011", "733 7730 4135"), so neighboring chunks are joined. */
function listCandidateKeys(codeText: string): string[] {
  const runs = codeText.match(
    /(?:\b[A-Z]{1,4} )?(?:[A-Z\d./_-]*\d[A-Z\d./_-]* ?)+(?:[A-Z]{1,4}\b)?/g,
  );
  return (runs ?? []).flatMap((run) => {
    const chunks = run.split(' ').map(toStyleCodeKey);
    return chunks
      .flatMap((_chunk, startIndex) =>
        chunks
          .slice(startIndex, startIndex + MAX_CHUNKS_PER_CANDIDATE)
          .map((_next, offset, following) => following.slice(0, offset + 1).join('')),
      )
      .filter((key) => key.length >= MIN_CANDIDATE_LENGTH && /\d/.test(key));
  });
}

function blankText(text: string): string {
  return '¦'.repeat(text.length);
}

export function findCodeMentions(
  text: string,
  brandName: string | null,
  category: Category | null,
): CodeMentions {
  const codeText = toStyleCodeText(text)
    .replace(LABEL_PREFIX_PATTERN, ' ')
    .replace(/(?<=\b\d\dMM)(?=[A-Z]{2})/g, ' ');
  const formatted = findStyleCodes(codeText, brandName);
  const unformattedText = formatted.reduce(
    (rest, { startIndex, endIndex }) =>
      rest.slice(0, startIndex) +
      blankText(rest.slice(startIndex, endIndex)) +
      rest.slice(endIndex),
    codeText,
  );
  const searchableText = unformattedText.replace(NON_CODE_PATTERN, blankText);
  const unformatted = [...searchableText.matchAll(CHUNK_PATTERN)]
    .filter(([chunk]) => resemblesCode(chunk, category))
    .map((match) => ({ styleCode: match[0], startIndex: match.index }));

  const toKeys = (mentions: { styleCode: string }[]): string[] => [
    ...new Set(mentions.map((mention) => toStyleCodeKey(mention.styleCode))),
  ];
  const codeKeys = toKeys(
    [...formatted, ...unformatted].sort((left, right) => left.startIndex - right.startIndex),
  );
  return {
    codeKeys,
    formattedCodeKeys: toKeys(formatted),
    candidateKeys: [...new Set([...codeKeys, ...listCandidateKeys(searchableText)])],
    remainingText: unformatted.reduce(
      (rest, { styleCode }) => rest.replace(styleCode, ' '),
      searchableText,
    ),
  };
}
