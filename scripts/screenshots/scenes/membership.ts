import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

const BILLING_FAULTS = ['no-billing', 'plans-loading', 'plans-failing'] as const;

export const scenes: Scene[] = [
  ...BILLING_FAULTS.map((deviceFault): Scene => ({
    name: deviceFault,
    deviceFault,
    async run(context) {
      await openSetting(context, 'Membership');
      await context.capture(`paywall-${deviceFault}`);
    },
  })),
  {
    name: 'closet-limit',
    async run({ pressButton, capture }) {
      await pressButton(/, switch closet$/);
      await pressButton('New closet');
      await capture('paywall');
    },
  },
  {
    name: 'purchase',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Membership');
      await page.context().setOffline(true);
      await capture('paywall-offline');
      await page.context().setOffline(false);
      await page.route('**/membership/receipts', (route) => route.fulfill(SERVER_ERROR_RESPONSE), {
        times: 1,
      });
      await pressButton('Purchase');
      await page.getByText(/^Your purchase is safe/).waitFor();
      await capture('paywall-failed');
      await pressButton('Restore');
      await openSetting(context, 'Membership');
      await capture('member');
    },
  },
  {
    name: 'export',
    account: { membership: 'member' },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Export');
      await capture('export');
      await page.route('**/exports/pieces*', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await pressButton('Export CSV');
      await page.getByRole('alert').waitFor();
      await capture('export-failed');
      await page.route('**/exports/insurance-report*', () => {});
      await pressButton('Export PDF');
      await capture('export-loading');
      await pressButton('Back');
      await page.context().setOffline(true);
      await openSetting(context, 'Export');
      await capture('export-offline');
    },
  },
];
