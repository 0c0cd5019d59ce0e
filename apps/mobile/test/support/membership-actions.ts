import { openSetting, pressButton } from './actions';
import { createPickedDocument, type TestDevice } from './test-device';

export async function chooseClosetAction(name: string | RegExp): Promise<void> {
  await pressButton(/, switch closet$/);
  await pressButton(name);
}

export async function openImportFile(device: TestDevice, content: string | Buffer): Promise<void> {
  device.documentPicker.pickCsvFile.mockResolvedValueOnce(
    createPickedDocument('closet.csv', content),
  );
  await openSetting('Bulk import');
  await pressButton('Choose a file');
}
