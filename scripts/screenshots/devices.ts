import type { Page } from '@playwright/test';

interface DeviceMetrics {
  minWidth: number;
  height: number;
  insets: { top: number; bottom: number };
}

const SMALL_PHONE: DeviceMetrics = { minWidth: 0, height: 568, insets: { top: 20, bottom: 0 } };
/** Widest first: a small tablet, a large phone and a standard phone. */
const LARGER_DEVICES: DeviceMetrics[] = [
  { minWidth: 600, height: 1000, insets: { top: 24, bottom: 20 } },
  { minWidth: 414, height: 932, insets: { top: 59, bottom: 34 } },
  { minWidth: 360, height: 844, insets: { top: 47, bottom: 34 } },
];

export type SetDeviceWidth = (width: number) => Promise<void>;

/** The returned function also sets the height and safe area of a device of that width. */
export async function emulateDevice(page: Page): Promise<SetDeviceWidth> {
  const session = await page.context().newCDPSession(page);
  return async (width) => {
    const { height, insets } =
      LARGER_DEVICES.find(({ minWidth }) => width >= minWidth) ?? SMALL_PHONE;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
  };
}
