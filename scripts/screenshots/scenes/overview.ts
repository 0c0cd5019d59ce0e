import sharp from 'sharp';
import { SEED_ACCOUNTS } from '../../../apps/server/dev/seed/accounts';
import { renderProductPhoto } from '../../../apps/server/dev/seed/photos';
import { drawLabelPhoto } from '../../../apps/server/test/support/label-photo';
import { choosePhotos } from '../choose-files';
import { IDENTIFICATION_WAIT, type Scene } from '../scene';

async function drawSquareLabelPhoto(): Promise<Buffer> {
  const lines = ['AIR JORDAN 1 RETRO HIGH OG', '555088-134', 'US 10'];
  return sharp(await drawLabelPhoto({ lines, barcode: '2000000000008' }))
    .extend({ top: 195, bottom: 195, extendWith: 'copy' })
    .toBuffer();
}

/** The screens that the README shows. */
export const scenes: Scene[] = [
  {
    name: 'overview',
    account: { email: SEED_ACCOUNTS.free.email },
    async run(context) {
      const { page, pressButton, capture } = context;
      async function captureWithImages(name: string): Promise<void> {
        await page.waitForTimeout(2000);
        await capture(name);
      }

      await page.getByText('Air Jordan 1 Chicago').waitFor();
      await captureWithImages('closet');
      await pressButton(/^Air Jordan 1 Chicago,/);
      await captureWithImages('piece');
      await pressButton('Share card');
      await page.getByRole('radio', { name: 'Percent' }).click();
      await captureWithImages('share-card');
      await pressButton('Back');
      await pressButton('Back');
      await pressButton(/^Speedmaster Moonwatch,/);
      await pressButton(/^Sources,/);
      await page.getByRole('heading', { name: 'Exact matches' }).waitFor();
      await capture('sources');
      await pressButton('Back');
      await pressButton('Back');
      await pressButton('Add a piece');
      await pressButton(/^Add from photo,/);
      await pressButton('From library');
      await choosePhotos(context, [
        await renderProductPhoto('universityBlue'),
        await drawSquareLabelPhoto(),
      ]);
      await page.getByText('Style code on label').first().waitFor(IDENTIFICATION_WAIT);
      await captureWithImages('candidates');
    },
  },
];
