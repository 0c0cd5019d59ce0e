import { renderIllustration } from '../illustrations/render-illustration';
import { SAMPLE_PRODUCTS, type ProductKey } from './products';

const photosByKey = new Map<ProductKey, Promise<Buffer>>();

function mixColors(color: string, baseColor: string, share: number): string {
  const baseChannels = Buffer.from(baseColor.slice(1), 'hex');
  const channels = Buffer.from(color.slice(1), 'hex').map(
    (channel, index) => channel * share + baseChannels.readUInt8(index) * (1 - share),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** The product's illustration on a dark gradient tinted with its main color. */
export function renderProductPhoto(productKey: ProductKey): Promise<Buffer> {
  const { category, colors } = SAMPLE_PRODUCTS[productKey];
  const backgroundColors = [
    mixColors(colors[0], '#4A4A56', 0.28),
    mixColors(colors[0], '#17171C', 0.12),
  ] as const;
  const photo =
    photosByKey.get(productKey) ?? renderIllustration(category, colors, backgroundColors);
  photosByKey.set(productKey, photo);
  return photo;
}
