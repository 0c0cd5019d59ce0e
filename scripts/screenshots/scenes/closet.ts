import type { Route } from '@playwright/test';
import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import { closeSheet, scrollToCenter } from '../gestures';
import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene } from '../scene';

const SYNC_URL_PATTERN = '**/sync*';

export const scenes: Scene[] = [
  {
    name: 'empty',
    async run({ page, pressButton, capture }) {
      await page.getByText('Add your first piece').waitFor();
      await capture('empty');
      await page.getByRole('tab', { name: /^Sold/ }).click();
      await capture('empty-sold');
      await page.getByRole('tab', { name: /^Wishlist/ }).click();
      await capture('empty-wishlist');
      await pressButton('Add a piece');
      await capture('add-menu');
    },
  },
  {
    name: 'lists',
    account: { email: SEED_ACCOUNTS.free.email },
    async run(context) {
      const { page, pressButton, capture } = context;
      await page.getByText('Air Jordan 1 Chicago').waitFor();
      await capture('owned');
      await page.getByRole('tab', { name: /^Sold/ }).click();
      await capture('sold');
      await page.getByRole('tab', { name: /^Wishlist/ }).click();
      await capture('wishlist');
      await page.getByRole('tab', { name: /^Owned/ }).click();
      const refreshRoute = new Promise<Route>((resolve) => void page.route('**/refresh', resolve));
      await pressButton('Refresh all');
      await pressButton(/^Sort:/);
      await page.getByText('Sort by').waitFor();
      await (await refreshRoute).fulfill(SERVER_ERROR_RESPONSE);
      await capture('sort-with-toast');
      await closeSheet(context);
      await page.getByRole('alert').waitFor({ state: 'detached' });
      await page.context().setOffline(true);
      await scrollToCenter(page.getByText('Total estimate'));
      await capture('offline');
      await page.context().setOffline(false);
      await page.getByRole('searchbox').fill('watches');
      await scrollToCenter(page.getByRole('searchbox'));
      await capture('search');
      await page.getByRole('searchbox').fill('umbrella');
      await capture('search-empty');
    },
  },
  {
    name: 'unavailable',
    prepare: ({ page }) => page.route(SYNC_URL_PATTERN, () => {}),
    async run({ page, pressButton, capture }) {
      await page.getByLabel('Loading').waitFor();
      await capture('loading');
      await page.getByText('Needs a connection').waitFor();
      await capture('load-offline');
      await page.route(SYNC_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await pressButton('Try again');
      await page.getByText("That didn't load").waitFor();
      await capture('load-failed');
      await pressButton('Add a piece');
      await pressButton(/^Enter by hand,/);
      await capture('form-before-load');
    },
  },
  {
    name: 'switcher',
    account: { membership: 'member' },
    prepare: ({ getAccount }) => getAccount().createPiece({ name: 'Air Max 1 Red' }),
    async run({ page, pressButton, capture }) {
      await pressButton(/, switch closet$/);
      await pressButton('New closet');
      await pressButton('Create closet');
      await capture('new-closet-error');
      await page.getByLabel('Closet name').fill('Watches from my grandfather');
      await capture('new-closet');
      await pressButton('Create closet');
      await pressButton(/^Watches.*, switch closet$/);
      await capture('switcher');
      await pressButton(/^Rename or delete/);
      await pressButton('Delete closet');
      await capture('delete-closet');
      await pressButton('Cancel');
      await page.context().setOffline(true);
      await capture('edit-closet-offline');
    },
  },
];
