import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'link',
    async run({ page, urls, pressButton, capture }) {
      async function readLink(url: string, expectedText: string | RegExp): Promise<void> {
        await page.getByLabel('Product link').fill(url);
        await pressButton('Read link');
        await page.getByText(expectedText).first().waitFor();
      }

      await pressButton('Add a piece');
      await pressButton(/^Add from link,/);
      await capture('add-from-link');
      await readLink('notaurl', /^Enter a full link/);
      await capture('invalid');
      await readLink(
        `${urls.shopUrl}/members/nike-air-max-90-infrared-ct1685-100`,
        "Couldn't read",
      );
      await capture('blocked');
      await readLink(
        `${urls.shopUrl}/products/nike-dunk-low-panda-dd1391-100-best-offer`,
        /^Sold for/,
      );
      await capture('unconfirmed');
      await readLink(`${urls.shopUrl}/products/air-jordan-1-chicago-dz5485-612`, 'Asking price');
      await capture('extracted');
      await pressButton('Continue');
      await capture('prefilled-form');
      await pressButton('Back');
      await page.route('**/link/extract', () => {});
      await readLink(`${urls.shopUrl}/products/omega-speedmaster-moonwatch`, /^Reading/);
      await capture('reading');
      await pressButton('Cancel');
      await page.route('**/link/extract', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await readLink(`${urls.shopUrl}/products/unavailable`, 'Try again');
      await capture('failed');
      await pressButton('Clear link');
      await page.context().setOffline(true);
      await capture('offline');
    },
  },
];
