import { signInPreview } from '../../../apps/mobile/test/preview/sign-in';
import { drawLabelPhoto } from '../../../apps/server/test/support/label-photo';
import { chooseImportFile, choosePhotos } from '../choose-files';
import { IDENTIFICATION_WAIT, type Scene, type SceneContext } from '../scene';
import { openSetting } from '../settings-tab';

const EMAIL = 'first.day@example.com';
const IMPORT_FILE_TEXT = [
  'name,brand,category,size,condition,price,date',
  'Black Bay 58 Blue,Tudor,watch,39 mm,good,3450,2022-02-01',
  'Green varsity jacket,Supreme,apparel,L,good,420,2023-10-14',
].join('\n');

async function savePiece({ page, pressButton }: SceneContext, price: string): Promise<void> {
  await page.getByLabel('Condition').selectOption('new');
  await page.getByLabel('Price paid').fill(price);
  await pressButton('Save');
  await page.getByRole('button', { name: 'Mark sold' }).waitFor();
}

async function addByLink(context: SceneContext): Promise<void> {
  const { page, urls, pressButton, capture } = context;
  await pressButton('Link');
  await page
    .getByLabel('Product link')
    .fill(`${urls.shopUrl}/products/air-jordan-1-chicago-dz5485-612`);
  await pressButton('Read link');
  await pressButton('Continue');
  await capture('link-form');
  await savePiece(context, '200');
  await page.getByText('Limited evidence').last().waitFor();
  await capture('link-researched');
  await pressButton('Back');
}

async function addByPhoto(context: SceneContext): Promise<void> {
  const { page, pressButton, capture } = context;
  await pressButton('Add a piece');
  await pressButton(/^Add from photo,/);
  await pressButton('From library');
  const lines = ['NIKE DUNK LOW RETRO', 'DD1391-100', 'US 9'];
  await choosePhotos(context, [await drawLabelPhoto({ lines })]);
  await page.getByText('Style code on label').waitFor(IDENTIFICATION_WAIT);
  await pressButton('Use this one');
  await capture('photo-form');
  await savePiece(context, '110');
  await capture('photo-saved');
  await pressButton('Back');
}

async function addByHand(context: SceneContext): Promise<void> {
  const { page, pressButton } = context;
  await pressButton('Add a piece');
  await pressButton(/^Enter by hand,/);
  await page.getByLabel('Name', { exact: true }).fill('Cartier Love Ring');
  await page.getByLabel('Category').last().selectOption('jewelry');
  await savePiece(context, '1400');
}

/** The only user of a new server is also its moderator. */
async function submitAndApprove({ page, urls, pressButton, capture }: SceneContext): Promise<void> {
  await pressButton('Submit a source');
  await page
    .getByLabel('Link', { exact: true })
    .fill(`${urls.shopUrl}/products/cartier-love-ring-b4084600`);
  await page.getByText('On the page').first().waitFor();
  await capture('source-read');
  await pressButton('Submit for review');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('source-submitted');
  await pressButton('Review it now');
  await page.getByRole('button', { name: /^Approve \$/ }).waitFor();
  await capture('source-in-queue');
  await pressButton(/^Approve \$/);
  await page.getByText('1 source approved.').waitFor();
  await capture('source-approved');
  await pressButton('Back');
  await page.getByText('$1,650').last().waitFor();
  await capture('estimate');
}

async function sellAndShare(context: SceneContext): Promise<void> {
  const { page, pressButton, capture, saveSharedFile } = context;
  await pressButton('Mark sold');
  await page.getByLabel('Sale price').fill('1700');
  await page.getByLabel('Fees').fill('85');
  await pressButton('Save sale');
  await capture('sold');
  await pressButton('Share card');
  await saveSharedFile('Share', 'exported-card.png');
  await capture('shared');
  await pressButton('Back');
  await pressButton('Back');
}

async function importFile(context: SceneContext): Promise<void> {
  const { pressButton, capture } = context;
  await openSetting(context, 'Bulk import');
  await capture('import-paywall');
  await pressButton('Purchase');
  await chooseImportFile(context, IMPORT_FILE_TEXT);
  await capture('import-preview');
  await pressButton('Import 2 pieces');
  await pressButton('View closet');
  await capture('imported');
}

async function goPublic(context: SceneContext): Promise<void> {
  const { page, pressButton, capture } = context;
  await openSetting(context, 'Privacy');
  await page.getByRole('switch', { name: /^Public closet/ }).click();
  await capture('public');
  await pressButton('Back');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByText('Recently added').waitFor();
  await capture('discover');
}

async function editOffline({ page, pressButton, capture }: SceneContext): Promise<void> {
  await page.context().setOffline(true);
  await capture('discover-offline');
  await page.getByRole('tab', { name: 'Closet' }).click();
  await pressButton(/^Black Bay 58 Blue,/);
  await pressButton('Edit');
  await page.getByLabel('Notes').fill('Serviced in March.');
  await pressButton('Save');
  await page.getByText(/^Saved on this phone/).waitFor();
  await pressButton('Back');
  await capture('closet-offline');
  await page.context().setOffline(false);
  await page.getByText('Not synced yet').waitFor({ state: 'detached' });
  await capture('closet-synced');
}

async function deleteAccount(context: SceneContext): Promise<void> {
  const { page, pressButton, capture } = context;
  await openSetting(context, 'Delete account');
  await capture('delete');
  await pressButton('Delete permanently');
  await page.getByText('Your account was deleted.').waitFor();
  await capture('deleted');
}

/** A collector's whole job, on a server with no seed data. */
export const scenes: Scene[] = [
  {
    name: 'first-day',
    account: null,
    prepare: ({ createAccount }) => createAccount({ email: EMAIL, role: 'moderator' }),
    async run(context) {
      await signInPreview(context.page, context.urls, EMAIL);
      await addByLink(context);
      await addByPhoto(context);
      await addByHand(context);
      await submitAndApprove(context);
      await sellAndShare(context);
      await importFile(context);
      await goPublic(context);
      await editOffline(context);
      await deleteAccount(context);
    },
  },
];
