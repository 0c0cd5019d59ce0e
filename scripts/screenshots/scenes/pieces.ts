import type { NewPiece } from '@worthrobe/contract';
import { addApprovedSource } from '../../../apps/mobile/test/support/approved-sources';
import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import { renderProductPhoto } from '../../../apps/server/dev/seed/photos';
import { uploadPhotos } from '../../../apps/server/test/support/photo-upload';
import { closeSheet, scrollToCenter } from '../gestures';
import { SERVER_ERROR_RESPONSE } from '../request-states';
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

export const scenes: Scene[] = [
  {
    name: 'form',
    async run({ page, pressButton, capture }) {
      await pressButton('Enter by hand');
      await capture('form');
      await pressButton('Save');
      await capture('form-errors');
      await page.getByLabel('Name', { exact: true }).fill('jordan 1');
      await page
        .getByText(/^Air Jordan 1/)
        .first()
        .waitFor();
      await capture('form-suggestions');
      await pressButton(/^Air Jordan 1/);
      await pressButton('Model, serial number, link');
      await scrollToCenter(page.getByText('More details'));
      await capture('form-more');
      await pressButton('Back');
      await capture('discard');
    },
  },
  {
    name: 'detail',
    account: { email: SEED_ACCOUNTS.free.email },
    async run(context) {
      const { page, pressButton, capture } = context;
      const chartHeading = page.getByRole('heading', { name: 'Value history' });
      await pressButton(/^Air Jordan 1 Chicago/);
      await capture('good-evidence');
      await pressButton(/^Photo 1 of/);
      await capture('photo-viewer');
      await page.mouse.dblclick(160, 300);
      await capture('photo-zoomed');
      await pressButton('Back');
      await scrollToCenter(chartHeading);
      await capture('chart');
      await pressButton('More actions');
      await capture('menu');
      await pressButton('Delete');
      await page.getByText('Delete this piece?').waitFor();
      await capture('delete');
      await closeSheet(context);
      await pressButton('Back');

      await page.route('**/pieces/*/snapshots', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      await pressButton(/^Top-handle bag/);
      await capture('no-evidence');
      await scrollToCenter(page.getByText("The chart didn't load"));
      await capture('chart-failed');
      await pressButton('Back');
      await page.getByRole('tab', { name: /^Wishlist/ }).click();
      await pressButton(/, (Good|Limited) evidence/);
      await capture('wishlist-piece');
      await pressButton('Back');
      await page.getByRole('tab', { name: /^Sold/ }).click();
      await pressButton(/^Dunk Low Kentucky/);
      await capture('sold-piece');
    },
  },
  {
    name: 'long-text',
    prepare: createLongPiece,
    async run({ page, pressButton, capture }) {
      await page.getByText(/^Classic Double Flap/).waitFor();
      await capture('long-row');
      await page.context().setOffline(true);
      await pressButton(/^Classic Double Flap/);
      await capture('long-detail');
      await scrollToCenter(page.getByText(/^Open this piece once/));
      await capture('chart-offline');
      await scrollToCenter(page.getByText(/^Bought in Paris/));
      await capture('details');
      await pressButton('Edit');
      await page.getByLabel('Value in USD').focus();
      await capture('edit-euro');
      await pressButton('Back');
      await pressButton('Mark sold');
      await pressButton('Save sale');
      await capture('mark-sold-error');
      await page.getByLabel('Sale price').fill('129000');
      await page.getByLabel('Fees').fill('2450.50');
      await capture('mark-sold');
      await pressButton('Save sale');
      await capture('sold-offline');
    },
  },
  {
    name: 'new-piece',
    async run({ page, pressButton, capture }) {
      await pressButton('Enter by hand');
      await page.getByLabel('Name', { exact: true }).fill('Green suede runner');
      await page.getByLabel('Category').last().selectOption('sneakers');
      await page.getByLabel('Condition').selectOption('new');
      await page.getByLabel('Price paid').fill('120');
      await page.route('**/api/**', () => {});
      await pressButton('Save');
      await page.getByText(/^Looking for prices/).waitFor();
      await capture('looking-for-prices');
      await pressButton(/^Sources,/);
      await capture('sources-before-research');
      await pressButton('Back');
      await page.context().setOffline(true);
      await scrollToCenter(page.getByText(/^Prices are looked up/));
      await capture('new-piece-offline');
    },
  },
  {
    name: 'crash',
    deviceFault: 'image-crashing',
    async prepare({ getAccount }) {
      const photoKeys = await uploadPhotos(getAccount(), [await renderProductPhoto('mocha')]);
      await getAccount().createPiece({ name: 'Mocha high-top', photoKeys });
    },
    async run({ page, capture }) {
      await page.getByText('Something went wrong').waitFor();
      await capture('crash');
    },
  },
  {
    name: 'unavailable',
    async run({ page, getAccount, pressButton, capture }) {
      const account = getAccount();
      await page.route('**/media/**', (route) => route.fulfill(SERVER_ERROR_RESPONSE));
      const photoKeys = await uploadPhotos(account, [await renderProductPhoto('mocha')]);
      const { id: pieceId } = await account.createPiece({ name: 'Mocha high-top', photoKeys });
      await page.reload();
      await pressButton(/^Mocha high-top,/);
      await pressButton(/^Photo 1 of/);
      await page.getByText("This photo didn't load").waitFor();
      await capture('photo-failed');
      await pressButton('Back');
      await page.context().setOffline(true);
      await account.call('deletePiece', { params: { pieceId } });
      await page.context().setOffline(false);
      await page.getByText('This piece was deleted').waitFor();
      await capture('deleted-elsewhere');
    },
  },
];
