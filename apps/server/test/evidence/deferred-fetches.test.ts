import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { startSampleShop } from '../../dev/sample-shop';
import { fetchPiecePagesJob } from '../../src/modules/evidence/jobs';
import { researchPieceWithFetches } from '../../src/modules/evidence/research';
import { RESEARCH_HOST_RATE_LIMIT } from '../../src/modules/link-import/fetch-listing';
import { startTestServer } from '../support/test-server';

const shop = await startSampleShop();
afterAll(() => shop.close());
const server = await startTestServer({ allowedOrigins: [shop.origin] });
const { database, rateLimiter } = server.dependencies;
const owner = await server.createAccount();

for (let count = 0; count < RESEARCH_HOST_RATE_LIMIT.maxCount; count++) {
  // A window of a day, which cannot end during the tests.
  const rateLimit = { ...RESEARCH_HOST_RATE_LIMIT, windowSeconds: 86_400 };
  await rateLimiter.consume(rateLimit, new URL(shop.origin).host);
}

async function deferLinkFetch(deferralCount: number): Promise<string> {
  const sourceUrl = shop.getListingUrl('rolex-submariner-126610ln');
  const { id: pieceId } = await owner.createPiece({ sourceUrl });
  const payload = { ownerId: owner.user.id, pieceId, deferralCount };
  await researchPieceWithFetches(server.dependencies, payload);
  return pieceId;
}

describe("research past a host's request limit", () => {
  it('does not take the link for unreadable', async () => {
    const pieceId = await deferLinkFetch(0);

    expect((await owner.call('listSources', { params: { pieceId } })).sources).toEqual([]);
  });

  it('does not block a user who adds a link from that host', async () => {
    const body = { url: shop.getListingUrl('cartier-love-ring-b4084600'), storeImage: false };

    expect(await owner.call('extractLink', { body })).toMatchObject({ status: 'extracted' });
  });

  it('spreads repeated retries over several minutes', async () => {
    for (let count = 0; count < 8; count++) await deferLinkFetch(6);

    const { rows } = await database.execute(sql`
      select distinct date_trunc('minute', run_at) from graphile_worker.jobs
      where task_identifier = ${fetchPiecePagesJob.name}`);

    expect(rows.length).toBeGreaterThan(2);
  });
});
