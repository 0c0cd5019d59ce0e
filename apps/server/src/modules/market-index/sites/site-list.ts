import { httpUrlSchema } from '@worthrobe/contract';
import { asc, count, eq } from 'drizzle-orm';
import { type Executor, getFirstRow } from '../../../infrastructure/database';
import { deleteProductIfUnused } from '../product-storage';
import { listings, sitePages, sites } from '../tables';
import { fetchRobotsText } from './crawl-policy';
import { refreshSitePages, type SiteDependencies, waitForRequest } from './sitemap-refresh';

export interface SiteSummary {
  origin: string;
  pageCount: number;
}

function parseSiteUrl(text: string): URL {
  if (!httpUrlSchema.safeParse(text).success || !URL.canParse(text)) {
    throw new Error(`${JSON.stringify(text)} is not an http or https URL.`);
  }
  return new URL(text);
}

/**
 * Lists a site, or reads a listed one again. `urlText` is the site's address or one of its sitemaps.
 * A new site whose sitemaps give no page is not listed.
 */
export async function addSite(
  dependencies: SiteDependencies,
  urlText: string,
): Promise<SiteSummary & { isTruncated: boolean }> {
  const { database, httpClient, clock } = dependencies;
  const { origin, pathname, href } = parseSiteUrl(urlText);
  const isNew = (await database.$count(sites, eq(sites.origin, origin))) === 0;
  const columns = {
    sitemapUrl: /sitemap|\.xml(?:\.gz)?$/i.test(pathname) ? href : null,
    robotsText: await fetchRobotsText(httpClient, origin),
  };
  const site = getFirstRow(
    await database
      .insert(sites)
      .values({ ...columns, origin, nextFetchAt: clock.now() })
      .onConflictDoUpdate({ target: sites.origin, set: columns })
      .returning(),
  );

  try {
    const { isTruncated } = await refreshSitePages(dependencies, site);
    const pageCount = await database.$count(sitePages, eq(sitePages.siteId, site.id));
    if (pageCount === 0)
      throw new Error(`No sitemap lists a page of ${origin} that robots.txt allows.`);
    return { origin, pageCount, isTruncated };
  } catch (error) {
    if (isNew) await database.delete(sites).where(eq(sites.id, site.id));
    throw error;
  }
}

/** Reads a listed site's robots.txt and sitemaps again, unless the site has asked for a pause. */
export async function refreshSite(dependencies: SiteDependencies, siteId: string): Promise<void> {
  const [site] = await dependencies.database.select().from(sites).where(eq(sites.id, siteId));
  if (site === undefined) return;
  await waitForRequest(dependencies, site);
  await addSite(dependencies, site.sitemapUrl ?? site.origin);
}

export function listSites(executor: Executor): Promise<(SiteSummary & { id: string })[]> {
  return executor
    .select({ id: sites.id, origin: sites.origin, pageCount: count(sitePages.urlHash) })
    .from(sites)
    .leftJoin(sitePages, eq(sitePages.siteId, sites.id))
    .groupBy(sites.id)
    .orderBy(asc(sites.origin));
}

/** Also removes the site's pages and the listings read from them. */
export async function removeSite(executor: Executor, urlText: string): Promise<string> {
  const { origin } = parseSiteUrl(urlText);
  await executor.transaction(async (transaction) => {
    const listedProducts = await transaction
      .selectDistinct({ productId: listings.productId })
      .from(listings)
      .innerJoin(sites, eq(sites.id, listings.siteId))
      .where(eq(sites.origin, origin));
    const removed = await transaction.delete(sites).where(eq(sites.origin, origin)).returning();
    if (removed.length === 0) throw new Error(`${origin} is not listed.`);
    for (const { productId } of listedProducts) await deleteProductIfUnused(transaction, productId);
  });
  return origin;
}

export async function hasListedSites(executor: Executor): Promise<boolean> {
  return (await executor.$count(sites)) > 0;
}
