import type { Page } from '@playwright/test';
import { fetchSignInCode } from '../support/server-account';
import type { ServerUrls } from '../support/server-process';

/** Signs in from the Welcome screen and waits for the tab bar. */
export async function signInPreview(page: Page, urls: ServerUrls, email: string): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  const codeField = page.getByLabel('Sign-in code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(urls, email));
  await page.getByText('Settings', { exact: true }).waitFor();
}
