import { enterText, pressButton } from './actions';

export async function openAddFromLink(): Promise<void> {
  await pressButton('Add a piece');
  await pressButton(/^Add from link,/);
}

export async function readLink(text: string): Promise<void> {
  await enterText('Product link', text);
  await pressButton('Read link');
}
