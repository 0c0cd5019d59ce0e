import { randomUUID } from 'node:crypto';
import type { NewPiece } from '@worthrobe/contract';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { startLoopbackServer } from '../../dev/loopback-server';
import type { SampleListing } from '../../dev/sample-shop';
import { renderListingPage } from '../../dev/sample-shop/pages';
import { researchPieces } from '../../src/modules/evidence/research';
import { valueSnapshots } from '../../src/modules/history/tables';
import { addApprovedSource, buildApproval, buildProduct, sendDecision } from '../support/evidence';
import { startTestServer } from '../support/test-server';

const DAY_MS = 86_400_000;

/** A path with no listing answers 403. A promise holds the response back. */
const listingsByPath = new Map<string, SampleListing | Promise<SampleListing>>();
const shop = await startLoopbackServer(async (request, response) => {
  const listing = await listingsByPath.get(request.url ?? '');
  response.writeHead(listing ? 200 : 403, { 'content-type': 'text/html' });
  response.end(listing && String(renderListingPage(listing, '/image.jpg')));
});
afterAll(() => shop.close());

const server = await startTestServer({ allowedOrigins: [shop.origin] });
const moderator = await server.createAccount({ role: 'moderator' });
afterEach(() => server.setTime(null));

async function createOwner(fields: Partial<NewPiece>) {
  const owner = await server.createAccount();
  const { id: pieceId } = await owner.createPiece(fields);
  const params = { pieceId };
  return {
    owner,
    moderator,
    pieceId,
    params,
    research: () => owner.call('researchPiece', { params }),
    async runJobsAndGetEvidence() {
      await server.runJobs();
      return owner.call('listSources', { params });
    },
  };
}

async function createLinkOwner(
  page: Partial<SampleListing> | null,
  fields: Partial<NewPiece> = {},
) {
  const product = buildProduct();
  const path = `/items/${randomUUID()}`;
  const buildListing = (changes: Partial<SampleListing>): SampleListing => ({
    ...product,
    ...{ title: product.name, priceCents: 32_000, currency: 'USD', state: 'ask' },
    ...changes,
  });
  if (page) listingsByPath.set(path, buildListing(page));
  const sourceUrl = shop.origin + path;
  return {
    ...(await createOwner({ ...product, sourceUrl, ...fields })),
    product,
    path,
    buildListing,
  };
}

function advanceDays(dayCount: number): void {
  server.setTime(new Date(Date.now() + dayCount * DAY_MS));
  // The page cache belongs to a client and expires by the system's time, so this empties it.
  server.dependencies.httpClient = { ...server.dependencies.httpClient };
}

describe("a piece's own link", () => {
  it('counts after the piece is saved, as the type that the page shows', async () => {
    const { runJobsAndGetEvidence } = await createLinkOwner({ state: 'ended' });
    expect(await runJobsAndGetEvidence()).toMatchObject({
      sources: [
        { origin: 'research', match: 'exact', priceType: 'historical', priceConfirmed: true },
      ],
      estimate: { valueCents: 32_000, confidence: 'limited' },
    });
  });

  it('does not count for another owner of the product', async () => {
    const { product, runJobsAndGetEvidence } = await createLinkOwner({});
    await runJobsAndGetEvidence();
    expect((await (await createOwner(product)).research()).sources).toEqual([]);
  });

  it('counts as similar for a piece with a nickname', async () => {
    const { research } = await createLinkOwner({}, { name: 'Wedding pair', styleCode: null });
    expect((await research()).sources).toMatchObject([{ status: 'active', match: 'similar' }]);
  });

  it('does not count when the page is a replica', async () => {
    const { research } = await createLinkOwner({ title: 'Replica Nike Dunk Low' });
    expect((await research()).estimate?.valueCents).toBeNull();
  });

  it('is kept as a pending source when it cannot be read', async () => {
    const { runJobsAndGetEvidence } = await createLinkOwner(null);
    expect((await runJobsAndGetEvidence()).sources).toMatchObject([
      { status: 'pending', priceCents: null, extractionErrorCode: 'link_blocked' },
    ]);
  });

  it('counts with an added price once a moderator approves it', async () => {
    const { owner, research } = await createLinkOwner(null);
    const sourceId = (await research()).sources[0]!.id;
    await owner.call('updateSource', { params: { sourceId }, body: { priceCents: 25_000 } });
    await sendDecision(moderator, { ...buildApproval(sourceId), revision: 1 });
    expect((await research()).estimate?.valueCents).toBe(25_000);
  });

  it('stays withdrawn while it cannot be read', async () => {
    const { owner, research } = await createLinkOwner(null);
    await owner.call('withdrawSource', { params: { sourceId: (await research()).sources[0]!.id } });
    advanceDays(2);
    expect((await research()).sources).toEqual([]);
  });

  it('takes the new price when the page changes', async () => {
    const { research, path, buildListing } = await createLinkOwner({});
    await research();
    listingsByPath.set(path, buildListing({ priceCents: 30_000 }));
    advanceDays(2);
    expect((await research()).estimate?.valueCents).toBe(30_000);
  });

  it('keeps its price and date when a later fetch fails', async () => {
    const { research, path } = await createLinkOwner({});
    const { sources: expected } = await research();
    listingsByPath.delete(path);
    advanceDays(2);
    expect((await research()).sources).toEqual(expected);
  });

  it('is removed with the link', async () => {
    const { owner, params, research, runJobsAndGetEvidence } = await createLinkOwner({});
    await research();
    await owner.call('updatePiece', { params, body: { sourceUrl: null } });
    expect((await runJobsAndGetEvidence()).sources).toEqual([]);
  });

  it('counts once when the index holds the same page', async () => {
    const { product, path, research } = await createLinkOwner({});
    await addApprovedSource(await createOwner(product), { url: shop.origin + path });
    expect((await research()).estimate?.exactCount).toBe(1);
  });

  it('finishes in a job when the page is slow', async () => {
    const { path, buildListing, research, runJobsAndGetEvidence } = await createLinkOwner(null);
    let releasePage = (): void => {};
    listingsByPath.set(
      path,
      new Promise((resolve) => (releasePage = () => resolve(buildListing({})))),
    );

    const { isFetching } = await research();
    releasePage();

    expect(isFetching).toBe(true);
    expect((await runJobsAndGetEvidence()).estimate?.valueCents).toBe(32_000);
  });
});

describe('a listing approved for another owner', () => {
  async function createSharedListing(url?: string) {
    const product = buildProduct();
    const otherOwner = await createOwner(product);
    await server.runJobs();
    const submitter = await createOwner(product);
    const decision = await addApprovedSource(submitter, { url });
    return {
      ...otherOwner,
      submitter,
      decision,
      evidence: await otherOwner.runJobsAndGetEvidence(),
    };
  }

  it('reaches the piece without a refresh', async () => {
    expect((await createSharedListing()).evidence).toMatchObject({
      sources: [{ origin: 'research', match: 'exact', priceType: 'sold' }],
      estimate: { valueCents: 25_000 },
    });
  });

  it('leaves the piece when the approval is undone', async () => {
    const { decision, runJobsAndGetEvidence } = await createSharedListing();
    await moderator.call('undoDecisions', { body: { auditEntryIds: [decision.auditEntryId!] } });
    expect(await runJobsAndGetEvidence()).toMatchObject({
      sources: [],
      estimate: { valueCents: null },
    });
  });

  it("returns to the first approval's price when a second approval of the page is undone", async () => {
    const product = buildProduct();
    const url = `https://shop.example/items/${randomUUID()}`;
    const [first, second] = [await createOwner(product), await createOwner(product)];
    await addApprovedSource(first, { url, priceCents: 25_000 });
    const { auditEntryId } = await addApprovedSource(second, { url, priceCents: 99_000 });

    await moderator.call('undoDecisions', { body: { auditEntryIds: [auditEntryId!] } });

    expect((await (await createOwner(product)).research()).estimate?.valueCents).toBe(25_000);
  });

  it('reaches an owner whose day is behind UTC', async () => {
    server.setTime('2026-05-02T03:00:00Z');
    const product = buildProduct();
    await addApprovedSource(await createOwner(product));
    const { owner, research } = await createOwner(product);
    await owner.call('updateCurrentUser', { body: { timeZone: 'America/Los_Angeles' } });
    expect((await research()).estimate?.valueCents).toBe(25_000);
  });

  it("stays when the submitter's piece is deleted", async () => {
    const { submitter, research } = await createSharedListing();
    await submitter.owner.call('deletePiece', { params: submitter.params });
    expect((await research()).estimate?.valueCents).toBe(25_000);
  });

  it('is a duplicate when this owner submits it', async () => {
    const url = `https://shop.example/items/${randomUUID()}`;
    const { owner, params } = await createSharedListing(url);
    const error = await owner.callForError('submitSource', { params, body: { url } });
    expect(error.code).toBe('duplicate_source');
  });

  it('stays similar through a refresh after "Not my piece"', async () => {
    const { owner, evidence, research } = await createSharedListing();
    await owner.call('markSourceSimilar', { params: { sourceId: evidence.sources[0]!.id } });
    expect((await research()).estimate).toMatchObject({ exactCount: 0, similarCount: 1 });
  });

  it('is similar when it is new and the piece is used', async () => {
    const { product, path, runJobsAndGetEvidence } = await createLinkOwner({});
    const submitter = await createOwner(product);
    await addApprovedSource(submitter, { url: shop.origin + path });
    await runJobsAndGetEvidence();
    const { research } = await createOwner({ ...product, condition: 'good' });
    expect((await research()).sources).toMatchObject([
      { match: 'similar', matchReason: 'New; yours is used' },
    ]);
  });

  it('cannot be edited by this owner', async () => {
    const { owner, evidence } = await createSharedListing();
    const request = { params: { sourceId: evidence.sources[0]!.id }, body: { priceCents: 100 } };
    expect((await owner.callForError('updateSource', request)).code).toBe('conflict');
  });
});

describe('research', () => {
  const countSnapshots = (closetId: string) =>
    server.dependencies.database.$count(valueSnapshots, eq(valueSnapshots.closetId, closetId));

  it('says what to add to an ambiguous name', async () => {
    const { research } = await createOwner({ name: 'Jordan 1' });
    expect((await research()).estimate?.identityHint).toContain('style code');
  });

  it("writes the day's snapshot on request", async () => {
    const { owner, research } = await createLinkOwner({}, { purchasePriceCents: 20_000 });
    await research();
    expect(await countSnapshots(owner.closetId)).toBe(1);
  });

  it('writes no snapshot when it runs automatically', async () => {
    const { owner, runJobsAndGetEvidence } = await createLinkOwner(
      {},
      { purchasePriceCents: 20_000 },
    );
    await runJobsAndGetEvidence();
    expect(await countSnapshots(owner.closetId)).toBe(0);
  });

  it('does not sync a piece again when automatic research changes nothing', async () => {
    const { owner, pieceId, runJobsAndGetEvidence } = await createLinkOwner({ currency: 'EUR' });
    await runJobsAndGetEvidence();
    const { cursor } = await owner.call('pullChanges', { query: {} });
    await researchPieces(server.dependencies, owner.user.id, [pieceId]);
    expect((await owner.call('pullChanges', { query: { cursor } })).pieces).toEqual([]);
  });
});
