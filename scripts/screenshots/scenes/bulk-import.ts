import type { Route } from '@playwright/test';
import { chooseImportFile } from '../choose-files';
import { SERVER_ERROR_RESPONSE } from '../request-states';
import type { Scene } from '../scene';
import { openSetting } from '../settings-tab';

const IMPORT_FILE_TEXT = [
  'Item;Brand;Type;Size;Condition;Cost;Bought on;Qty',
  'Air Jordan 4 White Cement;Jordan;Sneakers;10;DS;$215;03/04/2024;2',
  'Kelly 28 in burgundy Togo leather with gold hardware;Hermès;Handbag;28;Excellent;9.800,00 €;05/06/2023;1',
  'Black Bay 58 Blue;Tudor;Watch;39 mm;Used;$3,450;01/02/2022;1',
  'Green varsity jacket;Supreme;Jacket;L;Good;gift;;1',
  'Love ring;Cartier;Jewelry;52;Good;ask mum;;1',
].join('\n');
const SHORT_FILE_TEXT = 'name,price\nGreen varsity jacket,420';
const BATCH_URL_PATTERN = '**/imports/*/batches';

export const scenes: Scene[] = [
  {
    name: 'review',
    account: { membership: 'member' },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Bulk import');
      await capture('start');
      await chooseImportFile(context, 'DUNK LOW,90\n10\n11\n12');
      await capture('file-error');
      await chooseImportFile(context, IMPORT_FILE_TEXT);
      await capture('date-question');
      await pressButton('Mar 4, 2024');
      await capture('preview');
      await pressButton(/Correct the US dollar value of Kelly/);
      await capture('usd-correction');
      await pressButton('Done');
      await page.getByRole('tab', { name: /^Errors/ }).click();
      await capture('errors');
      await page.getByRole('tab', { name: /^Columns/ }).click();
      await capture('columns');
      await pressButton('Import 5 pieces');
      await page.getByText('Imported 5 pieces').waitFor();
      await capture('result');
      await pressButton(/^Undo the import/);
      await capture('undo');
    },
  },
  {
    name: 'states',
    account: { membership: 'member' },
    async run(context) {
      const { page, pressButton, capture } = context;
      await openSetting(context, 'Bulk import');
      await chooseImportFile(context, SHORT_FILE_TEXT);
      await page.getByRole('tab', { name: /^Errors/ }).click();
      await page.context().setOffline(true);
      await capture('no-errors-offline');
      await page.context().setOffline(false);

      const heldRoute = new Promise<Route>((resolve) => {
        void page.route(BATCH_URL_PATTERN, resolve, { times: 1 });
      });
      await pressButton('Import 1 piece');
      await capture('importing');
      await (await heldRoute).fulfill(SERVER_ERROR_RESPONSE);
      await page.getByText('Import stopped').waitFor();
      await capture('stopped');
      await pressButton('Continue');
      await pressButton('View closet');

      await openSetting(context, 'Bulk import');
      await page.getByText('Earlier imports').waitFor();
      await page.context().setOffline(true);
      await capture('start-offline');
      await page.context().setOffline(false);
      await chooseImportFile(context, SHORT_FILE_TEXT);
      await pressButton('Import 1 piece');
      await page.getByText("You've already imported this").waitFor();
      await capture('duplicate');
    },
  },
];
