const URL_PATTERN = /https?:\/\/[^\s<>"“”「」、。]+/i;
const SCHEMELESS_URL_PATTERN = /^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+$/i;

/** Punctuation after a link belongs to the sentence, unless it closes a bracket in the link. */
function trimPunctuation(url: string): string {
  const trimmed = url.replace(/[.,;:!?'’]+$/, '');
  return trimmed.endsWith(')') && !trimmed.includes('(') ? trimmed.slice(0, -1) : trimmed;
}

/** The link inside text that an app's share sheet produced; text with no link is only trimmed. */
export function findUrlInText(text: string): string {
  const trimmedText = text.trim();
  const url = URL_PATTERN.exec(trimmedText)?.[0];
  if (url !== undefined) return url === trimmedText ? url : trimPunctuation(url);
  return SCHEMELESS_URL_PATTERN.test(trimmedText) ? `https://${trimmedText}` : trimmedText;
}

/** "stockx.com" for "https://www.stockx.com/a". */
export function getDisplayHost(url: string): string {
  return /^https?:\/\/(?:www\.)?([^/?#:]*)/i.exec(url)?.[1]?.toLowerCase() ?? '';
}
