import type { NewPiece } from '@worthrobe/contract';
import { addApprovedSource } from '../../../apps/mobile/test/support/approved-sources';
import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import type { Scene, SceneContext } from '../scene';

const LONG_PIECE: Partial<NewPiece> = {
  name: 'Classic Double Flap Medium in burgundy caviar leather with gold hardware, 2019',
  brand: 'Chanel',
  category: 'bag',
  condition: 'good',
  purchasePriceCents: 9_615_050,
  currency: 'EUR',
  purchaseDate: '2022-02-14',
  serialNumber: '28114455',
  notes: 'Bought in Paris. The receipt and the dust bag are in the box.',
};

async function createLongPiece({ getAccount, createAccount }: SceneContext): Promise<void> {
  const account = getAccount();
  const moderator = await createAccount({ role: 'moderator' });
  const { id: pieceId } = await account.createPiece(LONG_PIECE);
  const target = { account, moderator, pieceId };
  await addApprovedSource(target, { priceCents: 12_820_000 });
  await addApprovedSource(target, { priceCents: 13_910_050, priceType: 'ask', isPriceSeen: false });
}

const scrollDown = async ({ page }: SceneContext): Promise<void> => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
};

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    account: null,
    async run({ page, pressButton, capture }) {
      await page.getByLabel('E-mail').waitFor();
      await capture('welcome');
      await page.getByLabel('E-mail').fill('new.collector@example.com');
      await pressButton('Sign in');
      await page.getByLabel('Sign-in code').fill('000000');
      await page.getByText(/That code is wrong/).waitFor();
      await capture('wrong-code');
    },
  },
  {
    name: 'empty',
    async run(context) {
      const { page, pressButton, capture } = context;
      await page.getByText('Add your first piece').waitFor();
      await capture('empty');
      await page.getByRole('tab', { name: /^Wishlist/ }).click();
      await capture('empty-wishlist');
      await pressButton('Add a piece');
      await capture('add-menu');
      await pressButton(/^Enter by hand,/);
      await page.getByLabel('Name', { exact: true }).fill('jordan 1');
      await page
        .getByText(/^Air Jordan 1/)
        .first()
        .waitFor();
      await capture('form-suggestions');
      await page.getByLabel('Price paid').fill('-5');
      await pressButton('Save');
      await capture('form-errors');
      await pressButton('Back');
      await capture('discard');
    },
  },
  {
    name: 'pieces',
    account: { email: SEED_ACCOUNTS.free.email },
    async run({ page, pressButton, capture }) {
      await page.getByText('Air Jordan 1 Chicago').waitFor();
      await capture('owned');
      await page.getByRole('tab', { name: /^Sold/ }).click();
      await capture('sold');
      await page.getByRole('tab', { name: /^Wishlist/ }).click();
      await capture('wishlist');
      await page.getByRole('tab', { name: /^Owned/ }).click();
      await pressButton(/^Total estimate/);
      await capture('needs-attention');
      await pressButton('Back');
      await pressButton(/^Top-handle bag/);
      await capture('no-evidence');
      await pressButton('Back');
      await pressButton(/^Air Jordan 1 Chicago/);
      await capture('good-evidence');
      await pressButton('More actions');
      await capture('menu');
      await page.keyboard.press('Escape');
      await pressButton('Back');
      await page.getByRole('searchbox').fill('watches');
      await capture('search');
    },
  },
  {
    name: 'long-text',
    prepare: createLongPiece,
    async run(context) {
      const { page, pressButton, capture } = context;
      await page.getByText(/^Classic Double Flap/).waitFor();
      await page.context().setOffline(true);
      await capture('long-row');
      await pressButton(/^Classic Double Flap/);
      await capture('long-detail');
      await scrollDown(context);
      await capture('details');
      await pressButton('Edit');
      await page.getByLabel('Value in USD').focus();
      await capture('edit-euro');
      await pressButton('Back');
      await pressButton('Mark sold');
      await page.getByLabel('Sale price').fill('129000');
      await page.getByLabel('Fees').fill('2450.50');
      await capture('mark-sold');
      await pressButton('Save sale');
      await capture('sold-piece');
    },
  },
  {
    name: 'loading',
    prepare: ({ page }) => page.route('**/sync*', () => {}),
    async run({ page, capture }) {
      await page.getByLabel('Loading').waitFor();
      await capture('loading');
      await page.getByText('Try again').waitFor();
      await capture('load-failed');
    },
  },
  {
    name: 'settings',
    async run({ page, pressButton, capture }) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await capture('settings');
      await page.context().setOffline(true);
      await pressButton(/^Edit display name/);
      await page.getByLabel('Display name', { exact: true }).fill('Sole Shelf');
      await capture('display-name');
      await pressButton('Save');
      await pressButton('Sign out');
      await capture('sign-out');
    },
  },
];
