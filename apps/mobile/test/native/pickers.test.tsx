import {
  datePickerModule,
  documentPickerModule,
  imagePickerModule,
  permissionsModule,
} from './fake-modules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { documentPicker } from '../../src/native/document-picker';
import { imagePicker } from '../../src/native/image-picker';
import { NativeDatePicker } from '../../src/native/NativeDatePicker';

const isIos = Platform.OS === 'ios';

function respondWith(launch: jest.Mock, response: ImagePickerResponse): void {
  launch.mockImplementation((_options, callback) => callback(response));
}

describe('imagePicker', () => {
  it('requests images of at most 2,048 px, up to the selection limit', async () => {
    respondWith(imagePickerModule.launchImageLibrary, { didCancel: true });

    await imagePicker.pickImages('library', 3);

    expect(imagePickerModule.launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      selectionLimit: 3,
    });
  });

  it('returns the picked images', async () => {
    const assets = [{ uri: 'file:///tmp/a.jpg', fileSize: 120, type: 'image/jpg' }];
    respondWith(imagePickerModule.launchImageLibrary, { assets });

    expect(await imagePicker.pickImages('library', 4)).toEqual({
      status: 'picked',
      images: [{ uri: 'file:///tmp/a.jpg', fileSizeBytes: 120 }],
    });
  });

  it.each<[ImagePickerResponse, string]>([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permission_denied'],
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [] }, 'failed'],
    [{ assets: [{}] }, 'failed'],
  ])('converts the camera response %j to %s', async (response, status) => {
    permissionsModule.request.mockResolvedValue('granted');
    respondWith(imagePickerModule.launchCamera, response);

    expect(await imagePicker.pickImages('camera', 1)).toEqual({ status });
  });

  it('checks the camera permission on iOS only', async () => {
    permissionsModule.request.mockResolvedValue('blocked');
    respondWith(imagePickerModule.launchCamera, { didCancel: true });

    const { status } = await imagePicker.pickImages('camera', 1);

    expect(status).toBe(isIos ? 'permission_denied' : 'cancelled');
  });
});

describe('documentPicker', () => {
  const createError = (code: string) => Object.assign(new Error(code), { code });

  it('returns the picked file', async () => {
    const uri = 'content://documents/7';
    documentPickerModule.pick.mockResolvedValue([
      { uri, name: 'a.csv', size: 9, type: 'text/csv', nativeType: 'text/csv' },
    ]);

    expect(await documentPicker.pickCsvFile()).toEqual({
      uri,
      fileName: 'a.csv',
      fileSizeBytes: 9,
    });
  });

  it('returns null when the user cancels', async () => {
    documentPickerModule.pick.mockRejectedValue(createError('OPERATION_CANCELED'));

    expect(await documentPicker.pickCsvFile()).toBeNull();
  });

  it('rejects on any other error', async () => {
    documentPickerModule.pick.mockRejectedValue(createError('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(documentPicker.pickCsvFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });
});

describe('NativeDatePicker', () => {
  const props = {
    value: '2024-03-10',
    colorScheme: 'dark',
    accentColor: '#7148F0',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  } as const;

  it.each([0, 23])('reports the local calendar date at hour %i', async (hour) => {
    const timestamp = new Date(2023, 11, 31, hour, 30).getTime();
    datePickerModule.open.mockResolvedValue({ action: 'dateSetAction', timestamp });

    render(<NativeDatePicker {...props} />);
    if (isIos) fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });

    await waitFor(() => expect(props.onChange).toHaveBeenCalledWith('2023-12-31'));
  });

  if (!isIos) {
    it('reports a dismissed dialog', async () => {
      datePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });

      render(<NativeDatePicker {...props} />);

      await waitFor(() => expect(props.onDismiss).toHaveBeenCalled());
    });

    it('does not reopen the dialog on a render', () => {
      datePickerModule.open.mockReturnValue(new Promise(() => {}));
      render(<NativeDatePicker {...props} />);

      screen.rerender(<NativeDatePicker {...props} onChange={jest.fn()} />);

      expect(datePickerModule.open).toHaveBeenCalledTimes(1);
    });
  }
});
