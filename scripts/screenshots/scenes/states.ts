import type { Scene } from '../scene';

const FEED_URL_PATTERN = '**/discover*';

/** The empty, loading, error and offline states of the screens that need the server. */
export const scenes: Scene[] = [
  {
    name: 'unavailable',
    account: { role: 'moderator', membership: 'member' },
    async run({ page, pressButton, capture }) {
      await page.route(FEED_URL_PATTERN, () => {});
      await page.getByRole('tab', { name: 'Discover' }).click();
      await capture('discover-loading');
      await page.getByText('Needs a connection').waitFor();
      await capture('discover-timeout');
      await page.route(FEED_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
      await pressButton('Try again');
      await page.getByText("That didn't load").waitFor();
      await capture('discover-failed');
      await page.route(FEED_URL_PATTERN, (route) =>
        route.fulfill({ json: { pieces: [], nextCursor: null } }),
      );
      await pressButton('Try again');
      await page.getByText('No public closets yet').waitFor();
      await capture('discover-empty');

      await page.getByRole('tab', { name: 'Settings' }).click();
      await pressButton('Blocked collectors');
      await page.getByText('Nobody is blocked').waitFor();
      await capture('blocked-empty');
      await pressButton('Back');

      await page.context().setOffline(true);
      for (const name of ['Moderation', 'Membership', 'Bulk import', 'Export', 'Privacy']) {
        await pressButton(new RegExp(`^${name}`));
        await capture(`${name.toLowerCase().replace(' ', '-')}-offline`);
        await pressButton('Back');
      }
      await pressButton('Add a piece');
      await pressButton(/^Add from link,/);
      await capture('link-offline');
    },
  },
];
