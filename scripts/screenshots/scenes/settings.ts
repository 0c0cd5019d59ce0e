import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

export const scenes: Scene[] = [
  {
    name: 'settings',
    account: { email: 'alexandra.konstantinopoulos@collectors.example.com', role: 'moderator' },
    async run({ page, pressButton, capture }) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await capture('settings');
      await page.context().setOffline(true);
      await pressButton(/^Edit display name/);
      await page.getByLabel('Display name', { exact: true }).fill('');
      await pressButton('Save');
      await capture('display-name-invalid');
      await page.getByLabel('Display name', { exact: true }).fill('Sole Shelf');
      await pressButton('Save');
      await page.getByText('Delete account').scrollIntoViewIfNeeded();
      await capture('settings-end');
      await pressButton('Sign out');
      await capture('sign-out');
    },
  },
  {
    name: 'help',
    async run(context) {
      await openSetting(context, 'Help');
      await context.capture('help');
      await context.pressButton('How do I delete my account?');
      await context.page.getByText('Privacy policy').scrollIntoViewIfNeeded();
      await context.capture('help-end');
    },
  },
];
