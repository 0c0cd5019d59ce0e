import { fileSystemModule, keychainModule, shareModule, viewShotModule } from './fake-modules';
import { Platform, type View } from 'react-native';
import { fileSystem } from '../../src/native/file-system';
import { secureStorage } from '../../src/native/secure-storage';
import { shareSheet } from '../../src/native/share-sheet';
import { viewCapture } from '../../src/native/view-capture';

describe('secureStorage', () => {
  it('stores a value that never leaves this phone', async () => {
    keychainModule.setGenericPasswordForOptions.mockResolvedValue({ service: 'tokens' });

    await secureStorage.setItem('tokens', 'secret');

    expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service: 'tokens',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
      'tokens',
      'secret',
    );
  });

  it('rejects when the keychain stores nothing', async () => {
    keychainModule.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(secureStorage.setItem('tokens', 'secret')).rejects.toThrow('key tokens');
  });

  it.each([
    [{ username: 'tokens', password: 'secret' }, 'secret'],
    [false, null],
  ])('reads %j as %j', async (credentials, expected) => {
    keychainModule.getGenericPasswordForOptions.mockResolvedValue(credentials);

    expect(await secureStorage.getItem('tokens')).toBe(expected);
  });

  it('removes only the given key', async () => {
    await secureStorage.removeItem('tokens');

    expect(keychainModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
      service: 'tokens',
    });
  });
});

describe('fileSystem', () => {
  it.each([
    ['file:///tmp/My%20Photo.jpg', '/tmp/My Photo.jpg'],
    ['content://media/images%3A7', 'content://media/images%3A7'],
  ])('imports %s from %s', async (sourceUri, expectedSource) => {
    await fileSystem.importFile(sourceUri, 'photos/a.jpg');

    expect(fileSystemModule.copyFile).toHaveBeenCalledWith(
      expectedSource,
      '/App Data/Documents/photos/a.jpg',
      {},
    );
  });

  it('creates the parent directory of an imported file', async () => {
    await fileSystem.importFile('file:///tmp/a.jpg', 'photos/a.jpg');

    expect(fileSystemModule.mkdir).toHaveBeenCalledWith('/App Data/Documents/photos', {});
  });

  it('does not unlink a missing path', async () => {
    fileSystemModule.exists.mockResolvedValue(false);

    await fileSystem.deletePath('photos/a.jpg');

    expect(fileSystemModule.unlink).not.toHaveBeenCalled();
  });

  it('gives a multipart part an encoded URI and a type', () => {
    const append = jest.fn();

    fileSystem.appendImagePart({ append }, 'photos', 'photos/a.jpg');

    expect(append).toHaveBeenCalledWith('photos', {
      uri: 'file:///App%20Data/Documents/photos/a.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('reads every byte value unchanged', async () => {
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    fileSystemModule.readFile.mockResolvedValue(Buffer.from(bytes).toString('base64'));

    expect(await fileSystem.readBytes('content://documents/7')).toEqual(bytes);
  });

  it('writes temporary text as UTF-8', async () => {
    await fileSystem.writeTemporaryFile('rows.csv', 'Hermès');

    expect(fileSystemModule.writeFile.mock.calls[0].slice(0, 2)).toEqual([
      '/App Data/Caches/exports/rows.csv',
      Buffer.from('Hermès').toString('base64'),
    ]);
  });

  it('deletes the directory of the temporary files', async () => {
    fileSystemModule.exists.mockResolvedValue(true);

    await fileSystem.clearTemporaryFiles();

    expect(fileSystemModule.unlink).toHaveBeenCalledWith('/App Data/Caches/exports');
  });

  it('returns the status of a refused download', async () => {
    fileSystemModule.downloadFile.mockResolvedValue({ statusCode: 403 });
    const download = { url: 'https://api.worthrobe.test/export', headers: {}, fileName: 'a.csv' };

    expect(await fileSystem.downloadTemporaryFile(download)).toMatchObject({ statusCode: 403 });
  });
});

describe('shareSheet', () => {
  const file = { uri: 'file:///cache/card.png', mimeType: 'image/png', fileName: 'card.png' };

  it('passes the file and its type', async () => {
    shareModule.open.mockResolvedValue({ success: true });

    await shareSheet.shareFile(file);

    expect(shareModule.open.mock.calls[0][0]).toMatchObject({
      ...(Platform.OS === 'ios' ? { urls: [file.uri] } : { url: file.uri }),
      type: 'image/png',
    });
  });

  it('resolves when the user cancels', async () => {
    shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    shareModule.open.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.shareFile(file)).rejects.toThrow('not_available');
  });
});

describe('viewCapture', () => {
  const VIEW_TAG = 7;
  const capturePng = () =>
    viewCapture.capturePng(VIEW_TAG as unknown as View, { width: 1080, height: 1350 });

  it('requests a PNG 1,080 px wide, which is 360 points on a 3x iPhone', async () => {
    viewShotModule.captureRef.mockResolvedValue('/tmp/card.png');

    await capturePng();

    const size =
      Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
    expect(viewShotModule.captureRef).toHaveBeenCalledWith(
      VIEW_TAG,
      expect.objectContaining({ format: 'png', result: 'tmpfile', ...size }),
    );
  });

  it.each(['/tmp/card.png', 'file:///tmp/card.png'])(
    'returns a file URI for %s',
    async (location) => {
      viewShotModule.captureRef.mockResolvedValue(location);

      expect(await capturePng()).toBe('file:///tmp/card.png');
    },
  );
});
