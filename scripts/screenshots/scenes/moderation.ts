import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import { captureRequestStates } from '../request-states';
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
      await page.getByRole('tab', { name: 'Log' }).click();
      await page.getByText('No decisions yet').waitFor();
      await capture('log-empty');
    },
  },
];
