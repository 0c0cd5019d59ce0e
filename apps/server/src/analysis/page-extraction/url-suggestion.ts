import { unescape } from 'node:querystring';
import { LIMITS, type UrlSuggestion } from '@worthrobe/contract';
import { findBrand, findStyleCodes, inferCategory, resolveBrand } from '../product-matching';
import { getSiteName } from './site-rules';
import { toComparisonKey } from './text-similarity';

const LOWERCASE_WORDS = new Set('a and de for in of the with x'.split(' '));
const UPPERCASE_WORDS = new Set('gm gmt gs ii iii iv mm og pm qs sb se sp uk us xl'.split(' '));
/** Listing ids: a long number, "id123456", or a long run of hexadecimal digits. */
const IDENTIFIER_PATTERN = /^(?:[a-z]{0,2}\d{7,}|(?=.*\d)[\da-f]{12,})$/i;
/** A random token, such as "6n3vKB". */
const TOKEN_PATTERN = /^(?=.*[a-z][A-Z\d])(?=.*[A-Z])(?=.*\d)\w{6,}$/;
const WORD_PATTERN = /^\p{L}{2,}$/u;

function splitSegment(segment: string): string[] {
  return unescape(segment)
    .replace(/\.(?:s?html?|php|aspx?|jsp)$/i, '')
    .split(/[^\p{L}\p{N}.&']+/u)
    .filter((word) => word !== '' && !IDENTIFIER_PATTERN.test(word) && !TOKEN_PATTERN.test(word));
}

function countWords(words: string[]): number {
  return words.filter((word) => WORD_PATTERN.test(word)).length;
}

function capitalizeWord(word: string, index: number): string {
  if (word !== word.toLowerCase() || (index > 0 && LOWERCASE_WORDS.has(word))) return word;
  if (UPPERCASE_WORDS.has(word) || /\d[a-z]{2}\d|[a-z]\d|\d{4}/.test(word))
    return word.toUpperCase();
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Drops the words that spell the style code, which has a field of its own. */
function removeStyleCode(words: string[], styleCode: string | null): string[] {
  const codeKey = toComparisonKey(styleCode ?? '');
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + 6); end++) {
      if (toComparisonKey(words.slice(start, end).join('')) === codeKey) {
        return words.toSpliced(start, end - start);
      }
    }
  }
  return words;
}

/** What a product's URL says about it, for a page that could not be read. */
export function suggestFromUrl(urlText: string): UrlSuggestion {
  const url = URL.parse(urlText);
  if (!url) return { name: null, brand: null, category: null, styleCode: null };

  const segments = url.pathname.split('/').map(splitSegment);
  // The slug is the segment with the most words; of equals, the last.
  const slugWords = segments.reduce((best, words) =>
    countWords(words) >= countWords(best) ? words : best,
  );
  const slugText = slugWords.join(' ');
  const pathText = segments.flat().join(' ');
  const namedBrand = findBrand(slugText) ?? findBrand(pathText) ?? resolveBrand(getSiteName(url));
  const [codeMatch] = [url.pathname, pathText].flatMap((text) =>
    findStyleCodes(text, namedBrand?.name),
  );
  const brand = namedBrand?.name ?? codeMatch?.brand ?? null;
  const styleCode = codeMatch?.styleCode ?? null;

  const isDescriptive = countWords(slugWords) >= 2 || (brand !== null && slugWords.length >= 2);
  const name = removeStyleCode(slugWords, styleCode).map(capitalizeWord).join(' ');
  return {
    name: isDescriptive ? name.slice(0, LIMITS.maxPieceNameLength).trim() : null,
    brand,
    category: inferCategory(slugText, brand) ?? inferCategory(pathText, brand),
    styleCode,
  };
}
