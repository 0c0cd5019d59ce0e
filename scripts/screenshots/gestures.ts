import type { Locator } from '@playwright/test';
import type { SceneContext } from './scene';

export function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export async function closeSheet({ page }: SceneContext): Promise<void> {
  const backdrop = page.getByRole('button', { name: 'Close', exact: true });
  await backdrop.click({ position: { x: 10, y: 10 } });
  await backdrop.waitFor({ state: 'detached' });
}
