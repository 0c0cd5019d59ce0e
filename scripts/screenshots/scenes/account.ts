import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

const UNAUTHENTICATED_RESPONSE = {
  status: 401,
  json: { error: { code: 'unauthenticated', message: 'Injected by a scene' } },
};

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    account: null,
    async run({ page, pressButton, capture }) {
      const emailField = page.getByLabel('E-mail', { exact: true });
      await page.getByText('Privacy policy').waitFor();
      await capture('welcome');
      await emailField.fill('new.collector@example');
      await pressButton('Sign in');
      await capture('welcome-invalid');
      await emailField.fill('new.collector@example.com');
      await page.context().setOffline(true);
      await pressButton('Sign in');
      await capture('welcome-offline');
      await page.context().setOffline(false);
      await pressButton('Sign in');
      await page.getByLabel('Sign-in code').waitFor();
      await capture('code');
      await page.route('**/auth/sign-in', () => {}, { times: 1 });
      await page.getByLabel('Sign-in code').fill('111111');
      await capture('code-loading');
      await page.getByText(/took too long/).waitFor();
      await page.getByLabel('Sign-in code').fill('000000');
      await page.getByText(/That code is wrong/).waitFor();
      await capture('code-wrong');
    },
  },
  {
    name: 'expired',
    async run({ page, capture }) {
      await page.route(/\/(sync|auth\/refresh)/, (route) =>
        route.fulfill(UNAUTHENTICATED_RESPONSE),
      );
      await page.getByText(/^Your session expired/).waitFor();
      await capture('welcome-expired');
    },
  },
  {
    name: 'deleted-elsewhere',
    async run({ page, getAccount, capture }) {
      await getAccount().call('deleteAccount');
      await page.getByText(/^Your account was deleted/).waitFor();
      await capture('welcome-deleted');
    },
  },
  {
    name: 'deletion',
    account: { email: 'leaving@example.com', membership: 'member' },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Delete account');
      await capture('delete');
      await page.route('**/me', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await pressButton('Delete permanently');
      await page.getByRole('alert').waitFor();
      await capture('delete-failed');
      await page.context().setOffline(true);
      await capture('delete-offline');
    },
  },
];
