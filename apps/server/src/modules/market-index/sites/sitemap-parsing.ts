import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { httpUrlSchema } from '@worthrobe/contract';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';

export interface Sitemap {
  pageUrls: string[];
  sitemapUrls: string[];
}

/** The limit of the sitemap protocol, after decompression. */
export const MAX_SITEMAP_SIZE_BYTES = 50 * 1024 * 1024;

/** Reads a sitemap or a sitemap index: XML or one URL a line, gzipped or not. */
export async function parseSitemap(body: Buffer): Promise<Sitemap> {
  const isGzipped = body[0] === 0x1f && body[1] === 0x8b;
  const bytes = isGzipped
    ? await promisify(gunzip)(body, { maxOutputLength: MAX_SITEMAP_SIZE_BYTES })
    : body;
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trim();
  const listValidUrls = (texts: string[]): string[] =>
    texts
      .flatMap((url) => httpUrlSchema.safeParse(url).data ?? [])
      .filter((url) => URL.canParse(url));
  if (!text.startsWith('<'))
    return { pageUrls: listValidUrls(text.split(/[\r\n]+/)), sitemapUrls: [] };

  const locationsByParent: Record<string, string[]> = { 'url/loc': [], 'sitemap/loc': [] };
  const path: string[] = [];
  let content = '';
  new Parser(
    {
      onopentagname(name) {
        path.push(name.replace(/^.*:/, ''));
        content = '';
      },
      ontext(chunk) {
        content += chunk;
      },
      onclosetag(_name, isImplied) {
        if (!isImplied) locationsByParent[path.slice(-2).join('/')]?.push(content);
        path.pop();
      },
    },
    { xmlMode: true },
  ).end(text);
  return {
    pageUrls: listValidUrls(locationsByParent['url/loc'] ?? []),
    sitemapUrls: listValidUrls(locationsByParent['sitemap/loc'] ?? []),
  };
}
