/** Both sides state something, and they share nothing. */
export function areDisjoint(left: readonly string[], right: readonly string[]): boolean {
  return left.length > 0 && right.length > 0 && !left.some((value) => right.includes(value));
}

export function subtract(left: readonly string[], right: readonly string[]): string[] {
  return left.filter((value) => !right.includes(value));
}

function joinNeighbors(words: readonly string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

/** The words that `otherWords` lacks. "Turtle Dove" and "Turtledove" are one name. */
export function listMissingWords(
  words: readonly string[],
  otherWords: readonly string[],
): string[] {
  const otherSpellings = [...otherWords, ...joinNeighbors(otherWords)];
  const isJoinedInOther = joinNeighbors(words).map((joinedWord) => otherWords.includes(joinedWord));
  return words.filter(
    (word, index) =>
      !otherSpellings.includes(word) && !isJoinedInOther[index - 1] && !isJoinedInOther[index],
  );
}
