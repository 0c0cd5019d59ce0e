/**
 * A regular expression's alternation from comma-separated lowercase phrases, which may hold
 * pattern syntax. It matches text that has passed through `normalizeSearchText`.
 */
export function joinPhrases(phrases: string): string {
  const withoutDiacritics = phrases.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return `(?:${withoutDiacritics.split(/,\s+/).join('|')})`;
}
