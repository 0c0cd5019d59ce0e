import type { SceneContext } from './scene';

/** Presses the Settings row whose accessible name starts with `title`. */
export async function openSetting(
  { page, pressButton }: SceneContext,
  title: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(new RegExp(`^${title}(,|$)`));
}
