import type { PickedImage } from '../../src/device';
import { pressButton } from './actions';
import type { TestDevice } from './test-device';

/** Starts on an empty closet. */
export async function openAddFromPhoto(): Promise<void> {
  await pressButton('Photo');
}

export async function pickFromLibrary(
  device: TestDevice,
  images: PickedImage[],
  buttonName = 'From library',
): Promise<void> {
  device.imagePicker.pickImages.mockResolvedValueOnce({ status: 'picked', images });
  await pressButton(buttonName);
  await pressButton('Open library');
}
