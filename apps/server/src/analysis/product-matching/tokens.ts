import { normalizeSearchText } from '@worthrobe/valuation';

/** Lowercase words and numbers without diacritics. A decimal such as "10.5" stays one token. */
export function tokenizeText(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/ß/g, 'ss')
      .replace(/ł/g, 'l')
      .replace(/['’`]/g, '')
      .match(/\d+\.\d(?![\d.a-ln-z])(?:mm)?|[a-z\d]+|[^\P{L}a-z]+/gu) ?? []
  );
}

export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export type PhraseFinder<Value> = (tokens: readonly string[]) => PhraseMatch<Value>[];

/** Finds dictionary phrases in tokens, left to right; the longest phrase at a position wins. */
export function createPhraseFinder<Value>(
  entries: Iterable<readonly [phrase: string, value: Value]>,
): PhraseFinder<Value> {
  const valuesByPhrase = new Map<string, Value>();
  const maxLengthByFirstToken = new Map<string, number>();
  for (const [phrase, value] of entries) {
    const tokens = tokenizeText(phrase);
    const firstToken = tokens[0] ?? '';
    valuesByPhrase.set(tokens.join(' '), value);
    maxLengthByFirstToken.set(
      firstToken,
      Math.max(tokens.length, maxLengthByFirstToken.get(firstToken) ?? 0),
    );
  }

  function findAt(tokens: readonly string[], startIndex: number): PhraseMatch<Value> | null {
    const maxLength = maxLengthByFirstToken.get(tokens[startIndex] ?? '') ?? 0;
    const maxEndIndex = Math.min(tokens.length, startIndex + maxLength);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
      const value = valuesByPhrase.get(tokens.slice(startIndex, endIndex).join(' '));
      if (value !== undefined) return { value, startIndex, endIndex };
    }
    return null;
  }

  return (tokens) => {
    const matches: PhraseMatch<Value>[] = [];
    let index = 0;
    while (index < tokens.length) {
      const match = findAt(tokens, index);
      if (match !== null) matches.push(match);
      index = match?.endIndex ?? index + 1;
    }
    return matches;
  };
}

/** Builds a finder from comma-separated phrases keyed by the value that they stand for. */
export function createVocabularyFinder<Value extends string>(
  phrasesByValue: Partial<Record<Value, string>>,
): PhraseFinder<Value> {
  const entries = Object.entries(phrasesByValue) as [Value, string][];
  return createPhraseFinder(
    entries.flatMap(([value, phrases]) =>
      phrases.split(',').map((phrase) => [phrase, value] as const),
    ),
  );
}

export function listDistinctValues<Value>(matches: readonly PhraseMatch<Value>[]): Value[] {
  return [...new Set(matches.map((match) => match.value))];
}
