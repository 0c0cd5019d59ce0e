import type { SceneContext } from './scene';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function chooseFiles(
  { page, pressButton }: SceneContext,
  buttonName: string,
  files: ChosenFile[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
  await chooser.setFiles(files);
}

/** Continues from the photo limits sheet. */
export function choosePhotos(context: SceneContext, buffers: Buffer[]): Promise<void> {
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  return chooseFiles(context, 'Open library', files);
}

export function chooseImportFile(context: SceneContext, text: string): Promise<void> {
  const file = { name: 'collection.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  return chooseFiles(context, 'Choose a file', [file]);
}
