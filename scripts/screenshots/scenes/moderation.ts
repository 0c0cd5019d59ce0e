import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import { captureRequestStates, SERVER_ERROR_RESPONSE } from '../request-states';
import { scrollToCenter } from '../gestures';
import { createPublicAccount } from '../sample-closets';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

const EMPTY_RESPONSE_BY_PATH = {
  sources: { groups: [], pendingCount: 0 },
  closets: { closets: [], totalCount: 0, nextCursor: null },
  'audit-log': { entries: [], nextCursor: null },
};

export const scenes: Scene[] = [
  {
    name: 'queues',
    account: { email: SEED_ACCOUNTS.moderator.email },
    async prepare(context) {
      const params = await createPublicAccount(context, 'Rail Room', []);
      for (const reason of ['Spam or advertising', 'These photos are from my own shop listing.']) {
        await (await context.createAccount()).call('reportCloset', { params, body: { reason } });
      }
    },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Moderation');
      await page.getByRole('button', { name: 'Edit', exact: true }).first().waitFor();
      await capture('sources');
      await page.getByRole('button', { name: 'Edit', exact: true }).first().click();
      await capture('edit');
      await pressButton('Cancel');
      await page.getByRole('button', { name: 'Reject', exact: true }).first().click();
      await capture('reject');
      await pressButton('Cancel');
      await page.getByRole('tab', { name: /^Reports/ }).click();
      await page.getByText('Rail Room').waitFor();
      await capture('reports');
      await pressButton('Hide closet of Rail Room');
      await pressButton('Stolen photos');
      await capture('hide');
      await page.route('**/hide', (route) => route.fulfill(SERVER_ERROR_RESPONSE), { times: 1 });
      await pressButton('Hide closet');
      await page.getByText(/^Something went wrong/).waitFor();
      await capture('hide-failed');
      await pressButton('Hide closet');
      await page.getByText('The closet is hidden.').waitFor();
      await page.getByRole('radio', { name: 'Hidden closets' }).click();
      await page.getByText('Hidden: Stolen photos').waitFor();
      await capture('hidden-closets');
      await page.getByRole('tab', { name: 'Log' }).click();
      await page.getByText('Approved').first().waitFor();
      await capture('log');
    },
  },
  {
    name: 'states',
    account: { role: 'moderator' },
    async run(context) {
      const { page, capture } = context;
      for (const [path, json] of Object.entries(EMPTY_RESPONSE_BY_PATH)) {
        await page.context().route(`**/moderation/${path}*`, (route) => route.fulfill({ json }));
      }
      await captureRequestStates(context, {
        name: 'sources',
        urlPattern: '**/moderation/*',
        openScreen: () => openSetting(context, 'Moderation'),
      });
      await page.getByText('No sources to review').waitFor();
      await capture('sources-empty');
      await page.getByRole('tab', { name: /^Reports/ }).click();
      await page.getByText('No open reports').waitFor();
      await capture('reports-empty');
      await captureRequestStates(context, {
        name: 'reports',
        urlPattern: '**/moderation/closets*',
        openScreen: () => page.getByRole('radio', { name: 'Hidden closets' }).click(),
      });
      await page.getByText('No hidden closets').waitFor();
      await capture('hidden-closets-empty');
      await captureRequestStates(context, {
        name: 'log',
        urlPattern: '**/moderation/audit-log*',
        openScreen: () => page.getByRole('tab', { name: 'Log' }).click(),
      });
      await page.getByText('No decisions yet').waitFor();
      await capture('log-empty');
    },
  },
  {
    name: 'best-offer',
    account: { role: 'moderator' },
    async prepare({ urls, getAccount }) {
      const { id: pieceId } = await getAccount().createPiece({ name: 'Air Max 90 Infrared' });
      await getAccount().call('submitSource', {
        params: { pieceId },
        body: {
          url: `${urls.shopUrl}/members/nike-air-max-90-infrared-ct1685-100`,
          priceCents: 18_500,
          currency: 'USD',
          priceType: 'sold',
        },
      });
    },
    async run(context) {
      const checkbox = context.page.getByRole('checkbox', { name: 'Best offer accepted' }).last();
      await openSetting(context, 'Moderation');
      await scrollToCenter(checkbox);
      await context.capture('best-offer');
      await checkbox.click();
      await context.capture('best-offer-checked');
    },
  },
];
