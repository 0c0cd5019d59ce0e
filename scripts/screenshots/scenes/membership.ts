import { chooseImportFile } from '../choose-files';
import type { Scene, SceneContext } from '../scene';

const IMPORT_FILE_TEXT = [
  'Item;Brand;Type;Size;Condition;Cost;Bought on;Qty',
  'Air Jordan 4 White Cement;Jordan;Sneakers;10;DS;$215;03/04/2024;2',
  'Kelly 28 in burgundy Togo leather with gold hardware;Hermès;Handbag;28;Excellent;9.800,00 €;05/06/2023;1',
  'Black Bay 58 Blue;Tudor;Watch;39 mm;Used;$3,450;01/02/2022;1',
  'Green varsity jacket;Supreme;Jacket;L;Good;gift;;1',
  'Love ring;Cartier;Jewelry;52;Good;ask mum;;1',
].join('\n');

async function openSetting({ page, pressButton }: SceneContext, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(name);
}

export const scenes: Scene[] = [
  {
    name: 'closets',
    async run({ page, pressButton, capture }) {
      await pressButton(/, switch closet$/);
      await pressButton('New closet');
      await capture('paywall');
      await pressButton('Purchase');
      await page.getByLabel('Closet name').fill('Watches');
      await capture('new-closet');
      await pressButton('Create closet');
      await pressButton('Watches, switch closet');
      await capture('switcher');
      await pressButton(/^Rename or delete/);
      await capture('edit-closet');
    },
  },
  {
    name: 'import',
    account: { membership: 'member' },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Bulk import');
      await chooseImportFile(context, 'DUNK LOW,90\n10\n11\n12');
      await capture('file-error');
      await chooseImportFile(context, IMPORT_FILE_TEXT);
      await capture('date-question');
      await pressButton('Mar 4, 2024');
      await capture('preview');
      await page.getByRole('tab', { name: /^Errors/ }).click();
      await capture('errors');
      await page.getByRole('tab', { name: /^Columns/ }).click();
      await capture('columns');
      await pressButton('Import 5 pieces');
      await page.getByText('Imported 5 pieces').waitFor();
      await capture('result');
    },
  },
  {
    name: 'export',
    account: { membership: 'member' },
    async run(context) {
      await openSetting(context, 'Export');
      await context.capture('options');
    },
  },
];
