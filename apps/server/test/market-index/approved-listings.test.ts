import { describe, expect, it } from 'vitest';
import { findProductsByBarcode, removeApprovedListing } from '../../src/modules/market-index';
import { startTestServer } from '../support/test-server';
import { createTestIndex, PAGE_URL, PIECE } from './test-index';

const server = await startTestServer();
const { database } = server.dependencies;
const collector = await server.createAccount();
const { importRows, selectEvidence, selectPrices, approveListing } = createTestIndex(server);

describe('approved listings', () => {
  const confirmedProduct = {
    ...PIECE,
    title: "Dad's pair",
    brand: 'Nike',
    model: 'Cortez',
    colorway: 'Lagoon',
  };
  const searchCatalog = async (search: string): Promise<string[]> =>
    (await collector.call('searchProducts', { query: { search } })).products.map(
      ({ name }) => name,
    );

  it('serve every owner of the product that the moderator confirmed', async () => {
    await approveListing({ title: 'Great shoes' }, confirmedProduct);
    expect(await selectPrices('exact')).toEqual([500]);
  });

  it.each([
    [`${PAGE_URL}?size=10&sessionid=abc#top`, `${PAGE_URL}?size=10`],
    [
      'https://ebay.com/itm/123456789012?ssuid=abc&var=7',
      'https://ebay.com/itm/123456789012?var=7',
    ],
  ])('store %s as %s', async (url, expected) => {
    await approveListing({ url });
    expect(await selectEvidence()).toMatchObject([{ url: expected }]);
  });

  it('stay similar for an owner who marked the same page as not their piece', async () => {
    await importRows({ url: PAGE_URL, type: 'ask' });
    const [imported] = await selectEvidence();
    await approveListing({});
    expect(
      await selectPrices('similar', PIECE, { similarListingIds: [imported!.listingId] }),
    ).toEqual([500]);
  });

  it('are updated in place by URL', async () => {
    await approveListing({});
    await approveListing({ priceCents: 40_000 });
    expect(await selectPrices('exact')).toEqual([400]);
  });

  it("add the product to the catalog, without the owner's name for it", async () => {
    await approveListing({}, confirmedProduct);
    expect(await searchCatalog('lagoon')).toEqual(['Nike Cortez Lagoon']);
  });

  it('take their product out of the catalog when removed', async () => {
    await removeApprovedListing(database, await approveListing({}, confirmedProduct));
    expect(await searchCatalog('lagoon')).toEqual([]);
  });

  it('make a product findable by barcode', async () => {
    await approveListing({ barcode: '036000291452' }, confirmedProduct);
    expect(await findProductsByBarcode(database, '0036000291452')).toMatchObject([
      { colorway: 'Lagoon' },
    ]);
  });

  it('cannot remove an imported listing', async () => {
    await importRows({});
    const [imported] = await selectEvidence();
    await removeApprovedListing(database, imported!.listingId);
    expect(await selectPrices('exact')).toEqual([100]);
  });
});
