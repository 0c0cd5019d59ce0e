import { renderProductPhoto } from '../../../apps/server/dev/seed/photos';
import { uploadPhotos } from '../../../apps/server/test/support/photo-upload';
import { scrollToCenter } from '../gestures';
import { captureRequestStates, SERVER_ERROR_RESPONSE } from '../request-states';
import { addPieces, createPublicAccount, LUXURY, STREETWEAR } from '../sample-closets';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

const FEED_URL_PATTERN = /\/discover(\?|$)/;

export const scenes: Scene[] = [
  {
    name: 'browse',
    async prepare(context) {
      await createPublicAccount(context, 'Sole Shelf', STREETWEAR);
      await createPublicAccount(context, 'Dial Days', LUXURY, { showPnlPublic: true });
    },
    async run(context) {
      const { page, pressButton, capture } = context;
      await page.getByRole('tab', { name: 'Discover' }).click();
      await page.getByText('Recently added').waitFor();
      await capture('discover');
      await pressButton(/^Save Burgundy/);
      await page.getByText('Saved to your Wishlist.').waitFor();
      await page.getByLabel('Search public closets').fill('varsity');
      await page.getByText('Newest matches').waitFor();
      await capture('discover-search');
      await page.getByLabel('Search public closets').fill('no such piece');
      await page.getByText('No public pieces match').waitFor();
      await capture('discover-no-match');
      await pressButton('Show everything');
      await pressButton(/^Green dial diver, Dial Days/);
      await page.getByText('Pieces', { exact: true }).waitFor();
      await capture('public-closet');
      await pressButton(/^Green dial diver, Rolex/);
      await capture('public-piece');
      await pressButton('Save to Wishlist');
      await pressButton('Report or block');
      await capture('safety-menu');
      await pressButton(/^Report this closet/);
      await pressButton('Stolen photos');
      await capture('report');
      await pressButton('Send report');
      await pressButton('Report or block');
      await pressButton(/^Block this collector/);
      await capture('block');
      await pressButton('Block');
      await openSetting(context, 'Blocked collectors');
      await page.getByText('Unblock').waitFor();
      await capture('blocked');
    },
  },
  {
    name: 'feed-states',
    async run(context) {
      const { page, capture } = context;
      await page
        .context()
        .route(FEED_URL_PATTERN, (route) =>
          route.fulfill({ json: { pieces: [], nextCursor: null } }),
        );
      await captureRequestStates(context, {
        name: 'discover',
        urlPattern: FEED_URL_PATTERN,
        openScreen: () => page.getByRole('tab', { name: 'Discover' }).click(),
      });
      await page.getByText('No public closets yet').waitFor();
      await capture('discover-empty');
    },
  },
  {
    name: 'closet-states',
    async run(context) {
      const { page, pressButton, capture } = context;
      const owner = await createPublicAccount(context, 'Rail Room', [
        { name: 'Camel overcoat', category: 'apparel', salePrices: [] },
      ]);
      await page.getByRole('tab', { name: 'Discover' }).click();
      await captureRequestStates(context, {
        name: 'public-closet',
        urlPattern: '**/discover/closets/**',
        openScreen: () => pressButton(/^Camel overcoat, Rail Room/),
      });
      await page.getByText('Pieces', { exact: true }).waitFor();
      await capture('public-closet-unvalued');
      await pressButton('Back');
      await page.context().setOffline(true);
      await capture('discover-cached');
      await page.context().setOffline(false);
      await page.route(FEED_URL_PATTERN, () => {});
      await owner.call('updateCloset', { params: owner, body: { visibility: 'private' } });
      await pressButton(/^Camel overcoat, Rail Room/);
      await page.getByText("This closet isn't public").waitFor();
      await capture('public-closet-private');
    },
  },
  {
    name: 'blocked-states',
    async run(context) {
      await captureRequestStates(context, {
        name: 'blocked',
        urlPattern: '**/blocks',
        openScreen: () => openSetting(context, 'Blocked collectors'),
      });
      await context.page.getByText('Nobody is blocked').waitFor();
      await context.capture('blocked-empty');
    },
  },
  {
    name: 'several-photos',
    async prepare(context) {
      const owner = await createPublicAccount(context, 'Box Fresh', []);
      const photos = await Promise.all(
        (['mocha', 'travisScott', 'bredFour'] as const).map(renderProductPhoto),
      );
      const photoKeys = await uploadPhotos(owner, photos);
      await addPieces(context, owner, [
        { name: 'Mocha high-top', brand: 'Jordan', photoKeys, salePrices: [410, 395] },
      ]);
    },
    async run({ page, pressButton, capture }) {
      await page.getByRole('tab', { name: 'Discover' }).click();
      await pressButton(/^Mocha high-top, Box Fresh/);
      await pressButton(/^Mocha high-top, Jordan/);
      await capture('public-piece-photos');
    },
  },
  {
    name: 'next-page',
    prepare: (context) =>
      createPublicAccount(context, 'Page Turner', [
        { name: 'Olive parka', category: 'apparel', salePrices: [] },
      ]),
    async run({ page, getAccount, capture }) {
      const { pieces } = await getAccount().call('listFeedPieces', { query: {} });
      const firstPage = { json: { pieces: pieces.slice(0, 1), nextCursor: 'next' } };
      await page.route(FEED_URL_PATTERN, (route) =>
        route.fulfill(
          route.request().url().includes('cursor=') ? SERVER_ERROR_RESPONSE : firstPage,
        ),
      );
      await page.getByRole('tab', { name: 'Discover' }).click();
      await scrollToCenter(page.getByRole('button', { name: 'Try again' }));
      await capture('discover-next-page-failed');
    },
  },
];
