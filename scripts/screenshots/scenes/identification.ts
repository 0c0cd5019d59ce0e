import sharp from 'sharp';
import { drawLabelPhoto } from '../../../apps/server/test/support/label-photo';
import { choosePhotos } from '../choose-files';
import { IDENTIFICATION_WAIT, type Scene, type SceneContext } from '../scene';

const LABEL_LINES = ['NIKE DUNK LOW RETRO', 'DD1391-100', 'US 10'];

function drawPlainPhoto(background: string): Promise<Buffer> {
  return sharp({ create: { width: 600, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

async function openAddFromPhoto({ page, pressButton }: SceneContext): Promise<void> {
  await pressButton('Add a piece');
  await pressButton(/^Add from photo,/);
  await page.getByText('Show the piece and its label').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'candidates',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openAddFromPhoto(context);
      await capture('add-from-photo');
      await pressButton('From library');
      await capture('limits');
      await choosePhotos(context, [await drawLabelPhoto({ lines: LABEL_LINES })]);
      await page.getByText('Identification is not authentication.').waitFor(IDENTIFICATION_WAIT);
      await capture('candidates');
    },
  },
  {
    name: 'catalog',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openAddFromPhoto(context);
      await pressButton('From library');
      await choosePhotos(context, [await drawPlainPhoto('#8a6f52')]);
      await page.getByText('No match yet').waitFor(IDENTIFICATION_WAIT);
      await capture('no-match');
      await pressButton('Sneakers');
      await page.getByText('adidas').waitFor();
      await capture('brands');
      await page.getByRole('searchbox', { name: 'Search the catalog' }).fill('dunk low');
      await page.getByText(/Panda/).first().waitFor();
      await capture('search');
    },
  },
  {
    name: 'problems',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openAddFromPhoto(context);
      await page.route('**/identify', () => {});
      await pressButton('From library');
      const photos = await Promise.all(
        ['#8a6f52', '#3c5a78', '#5b7f55', '#999'].map(drawPlainPhoto),
      );
      await choosePhotos(context, [Buffer.from('not an image'), ...photos]);
      await page.getByText('Identifying').waitFor();
      await capture('problems');
    },
  },
  {
    name: 'offline',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openAddFromPhoto(context);
      await page.context().setOffline(true);
      await pressButton('From library');
      await choosePhotos(context, [await drawLabelPhoto({ lines: LABEL_LINES })]);
      await capture('offline');
      await pressButton('Save and identify later');
      await page.context().setOffline(false);
      await pressButton(/^Unidentified piece/);
      await page.getByText('Style code on label').waitFor(IDENTIFICATION_WAIT);
      await capture('suggestions');
    },
  },
];
