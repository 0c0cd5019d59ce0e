import sharp, { type OverlayOptions } from 'sharp';
import { drawText } from './label-photo';

interface Layout {
  screen: { width: number; height: number };
  isDark: boolean;
  frame: { left: number; top: number; width: number; height: number };
  /** How the picture fills its frame, as in CSS. */
  fit: 'contain' | 'cover';
  frameColor: string;
  text: { left: number; top: number };
}

const PHONE = { width: 1080, height: 2280 };

export const SCREENSHOT_LAYOUTS = {
  shop: {
    screen: PHONE,
    isDark: false,
    frame: { left: 0, top: 240, width: 1080, height: 1080 },
    fit: 'contain',
    frameColor: '#ffffff',
    text: { left: 48, top: 1380 },
  },
  darkCard: {
    screen: PHONE,
    isDark: true,
    frame: { left: 90, top: 620, width: 900, height: 900 },
    fit: 'contain',
    frameColor: '#f2f2f2',
    text: { left: 90, top: 300 },
  },
  feed: {
    screen: PHONE,
    isDark: false,
    frame: { left: 0, top: 180, width: 1080, height: 1080 },
    fit: 'cover',
    frameColor: '#ffffff',
    text: { left: 36, top: 1290 },
  },
  desktop: {
    screen: { width: 1920, height: 1080 },
    isDark: false,
    frame: { left: 140, top: 220, width: 640, height: 640 },
    fit: 'contain',
    frameColor: '#eeeeee',
    text: { left: 860, top: 260 },
  },
} satisfies Record<string, Layout>;

/** A PNG of a listing's page: a header, the picture, `lines` of text and a button. */
export async function drawScreenshot(
  picture: Uint8Array,
  lines: readonly string[],
  { screen, isDark, frame, fit, frameColor, text }: Layout,
): Promise<Buffer> {
  async function createTextOverlay(
    line: string,
    fontSize: number,
    left: number,
    top: number,
  ): Promise<OverlayOptions> {
    const input = await sharp(await drawText(line, fontSize))
      .negate(isDark && { alpha: false })
      .toBuffer();
    return { input, left, top };
  }

  const framed = await sharp(picture)
    .resize(frame.width, frame.height, { fit, background: frameColor })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const button = {
    create: { width: 800, height: 120, channels: 3, background: '#1a66ff' },
  } as const;
  const overlays = await Promise.all([
    createTextOverlay('9:41', 36, 60, 30),
    createTextOverlay('Search the marketplace', 40, 160, 110),
    ...lines.map((line, index) =>
      createTextOverlay(line, index === 0 ? 52 : 38, text.left, text.top + index * 90),
    ),
  ]);
  return sharp({ create: { ...screen, channels: 3, background: isDark ? '#121212' : '#ffffff' } })
    .composite([
      { input: framed, left: frame.left, top: frame.top },
      { input: button, left: text.left, top: screen.height - 240 },
      ...overlays,
    ])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
