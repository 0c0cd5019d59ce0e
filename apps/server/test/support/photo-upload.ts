import sharp, { type Sharp } from 'sharp';
import type { TestClient } from './test-client';

export function createPlainImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Every file claims to be a JPEG, as with some pickers. */
export function createPhotoForm(files: readonly Uint8Array[]): FormData {
  const form = new FormData();
  for (const file of files)
    form.append('photos', new Blob([Buffer.from(file)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadPhotos(
  client: TestClient,
  files: readonly Uint8Array[],
  photoKey?: string,
): Promise<string[]> {
  const response = await client.send('uploadPhotos', {
    query: { photoKey },
    body: createPhotoForm(files),
  });
  if (!response.ok)
    throw new Error(`uploadPhotos returned ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { photoKeys: string[] }).photoKeys;
}
