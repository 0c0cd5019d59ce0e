import sharp from 'sharp';
import { buildIdentification } from '../../../apps/mobile/test/fake-api/handlers/identification';
import { drawLabelPhoto } from '../../../apps/server/test/support/label-photo';
import { choosePhotos } from '../choose-files';
import { closeSheet } from '../gestures';
import { captureRequestStates } from '../request-states';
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
      await choosePhotos(context, [
        await drawLabelPhoto({ lines: LABEL_LINES }),
        await drawPlainPhoto('#f4f4f4'),
      ]);
      await page.getByText('Identification is not authentication.').waitFor(IDENTIFICATION_WAIT);
      await capture('candidates');
      await pressButton('Photo 1 of 2');
      await capture('photo-actions');
      await pressButton('View photo');
      await page.getByRole('heading', { name: 'Photo 1 of 2' }).waitFor();
      await capture('label-viewer');
      await pressButton('Back');
      await pressButton('Use this one');
      await capture('candidate-form');
      await page.getByLabel('Condition').selectOption('new');
      await pressButton('Save');
      await page.getByRole('button', { name: 'More actions' }).waitFor();
      await capture('saved-piece');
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
      await pressButton(/^Add a photo of the label/);
      await capture('label-locations');
      await closeSheet(context);
      await pressButton('Search the catalog');
      await capture('categories');
      await page.getByRole('searchbox').fill('jordan 4');
      await page
        .getByLabel(/Air Jordan 4/)
        .first()
        .waitFor();
      await capture('catalog-results');
      await page.getByRole('searchbox').clear();
      await captureRequestStates(context, {
        name: 'catalog',
        urlPattern: '**/catalog/brands*',
        openScreen: () => pressButton('Sneakers'),
      });
      await pressButton('Back');
      await pressButton('Sneakers');
      await page.getByText('adidas').waitFor();
      await capture('brands');
      await pressButton('Nike');
      await page.getByText('Air Force 1 Low').waitFor();
      await capture('models');
      await pressButton('Air Force 1 Low');
      await page
        .getByLabel(/^Nike Air Force 1 Low/)
        .first()
        .waitFor();
      await capture('products');
      await page.getByRole('searchbox', { name: 'Search the catalog' }).fill('umbrella');
      await page.getByText('No match here').waitFor();
      await capture('catalog-empty');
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
    name: 'progress',
    async run(context) {
      const { page, pressButton, capture } = context;
      const photos = [await drawLabelPhoto({ lines: LABEL_LINES })];
      await openAddFromPhoto(context);
      let resumeUpload = (): void => {};
      const resumed = new Promise<void>((resolve) => (resumeUpload = resolve));
      await page.route('**/media?*', (route) => resumed.then(() => route.continue()));
      await page.route('**/identify', () => {});
      await pressButton('From library');
      await choosePhotos(context, photos);
      await page.getByText('Uploading').waitFor();
      await capture('uploading');
      resumeUpload();
      await page.getByText('Identifying').waitFor();
      await capture('identifying');
      await pressButton('Cancel');
      await capture('cancelled');
      await pressButton('Try again');
      await page.getByText("Couldn't identify it").waitFor();
      await capture('failed');
      await page.route('**/identify', (route) => route.fulfill({ json: buildIdentification() }));
      await pressButton('Try again');
      await page.getByText('Is it one of these?').waitFor();
      await capture('several-candidates');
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
      await pressButton(/^Unidentified piece/);
      await capture('unidentified-offline');
      await page.context().setOffline(false);
      await page.getByText('Style code on label').waitFor(IDENTIFICATION_WAIT);
      await capture('suggestions');
    },
  },
  {
    name: 'permission-denied',
    deviceFault: 'permission-denied',
    async run(context) {
      const { page, pressButton, capture } = context;
      await openAddFromPhoto(context);
      await pressButton('Take photo');
      await pressButton('Open camera');
      await page.getByText('Camera access is off').waitFor();
      await capture('camera-denied');
      await pressButton('From library');
      await pressButton('Open library');
      await page.getByText('Photo access is off').waitFor();
      await capture('library-denied');
    },
  },
  {
    name: 'camera-unavailable',
    deviceFault: 'camera-unavailable',
    async run(context) {
      await openAddFromPhoto(context);
      await context.pressButton('Take photo');
      await context.pressButton('Open camera');
      await context.page.getByRole('alert').waitFor();
      await context.capture('camera-unavailable');
    },
  },
];
