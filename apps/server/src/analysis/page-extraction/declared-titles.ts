import type { Page } from './page';
import { getSiteName } from './site-rules';
import { toComparisonKey } from './text-similarity';

const TITLE_SEPARATOR_PATTERN = /(\s+[-–—·•»:]\s+|\s*[|｜]\s*|:\s+|\.\s+|\s+(?:at|by|on|from)\s+)/;

function listSiteKeys(page: Page): string[] {
  return [getSiteName(page.url), page.meta.get('og:site_name') ?? '']
    .map(toComparisonKey)
    .filter((key) => key.length > 2);
}

export function isSiteName(page: Page, text: string): boolean {
  return listSiteKeys(page).includes(toComparisonKey(text));
}

/** Drops a leading or trailing part that names the site, and everything after the latter. */
export function removeSiteName(page: Page, title: string): string {
  const siteKeys = listSiteKeys(page);
  const namesSite = (part: string): boolean =>
    part.length < 40 && siteKeys.some((key) => toComparisonKey(part).startsWith(key));

  // Parts are at even indexes, with their separators between them.
  const parts = title.split(TITLE_SEPARATOR_PATTERN);
  const start = parts.length > 2 && /^\S+\.\w{2,3}$/.test(parts[0] ?? '') ? 2 : 0;
  const end = parts.findIndex((part, index) => index > start && index % 2 === 0 && namesSite(part));
  return parts.slice(start, end < 0 ? undefined : end - 1).join('');
}

/** The Open Graph title and the document's title, without the site's name. */
export function listDeclaredTitles(page: Page): string[] {
  return [page.meta.get('og:title'), page.documentTitle]
    .map((title) => removeSiteName(page, title ?? ''))
    .filter((title) => title !== '' && !isSiteName(page, title));
}
