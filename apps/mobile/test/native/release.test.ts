import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import { Image } from 'expo-image';
import { createCrashReporter } from '../../src/native/crash-reporter';
import { imageCache, NativeImageView } from '../../src/native/NativeImageView';
import { parseReleaseConfig } from '../../src/native/release-config';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const SENTRY_DSN = 'https://key@sentry.example/1';

describe('parseReleaseConfig', () => {
  it.each(['http://api.example', 'api.example', 'https://', ''])(
    'rejects serverUrl %j',
    (serverUrl) => {
      expect(() => parseReleaseConfig({ serverUrl, sentryDsn: null })).toThrow(
        'must be an https URL',
      );
    },
  );

  it('rejects a plain http DSN', () => {
    const config = { serverUrl: 'https://api.example', sentryDsn: 'http://key@sentry.example/1' };

    expect(() => parseReleaseConfig(config)).toThrow('sentryDsn');
  });

  it('removes a trailing slash from serverUrl', () => {
    const config = parseReleaseConfig({ serverUrl: 'https://api.example/v1/', sentryDsn: null });

    expect(config.serverUrl).toBe('https://api.example/v1');
  });
});

describe('createCrashReporter', () => {
  const frames = [{ function: 'savePiece', filename: 'app:///main.jsbundle', lineno: 1 }];
  const event: ErrorEvent = {
    type: undefined,
    message: 'PERSONAL',
    user: { id: 'PERSONAL', email: 'PERSONAL' },
    request: { url: 'PERSONAL', data: 'PERSONAL' },
    breadcrumbs: [{ message: 'PERSONAL' }],
    extra: { notes: 'PERSONAL' },
    tags: { closet: 'PERSONAL' },
    contexts: {
      device: { name: 'PERSONAL', model: 'Pixel 8' },
      app: { device_app_hash: 'PERSONAL' },
    },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'PERSONAL',
          mechanism: { type: 'onerror', data: { url: 'PERSONAL' } },
          stacktrace: { frames },
        },
      ],
    },
  };

  function getSentEvent() {
    createCrashReporter(SENTRY_DSN);
    return jest.mocked(init).mock.calls[0]![0].beforeSend!(event, {});
  }

  it('does not use Sentry without a DSN', () => {
    createCrashReporter(null).reportError(new Error('failure'));

    expect(init).not.toHaveBeenCalled();
    expect(captureException).not.toHaveBeenCalled();
  });

  it('reports an error with a DSN', () => {
    const error = new Error('failure');

    createCrashReporter(SENTRY_DSN).reportError(error);

    expect(captureException).toHaveBeenCalledWith(error);
  });

  it('sends no personal data', () => {
    expect(JSON.stringify(getSentEvent())).not.toContain('PERSONAL');
  });

  it("sends the error's type and stack", () => {
    expect(getSentEvent()).toMatchObject({
      exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] },
    });
  });
});

describe('expo-image adapter', () => {
  const source = { uri: 'https://api.example/media/a/thumbnail', headers: { Authorization: 'a' } };

  it('passes the source with its headers to the view', () => {
    expect(NativeImageView({ source }).props).toMatchObject({ source, cachePolicy: 'memory-disk' });
  });

  it('prefetches to disk with the headers', async () => {
    await imageCache.prefetchImage(source);

    expect(Image.prefetch).toHaveBeenCalledWith(source.uri, {
      headers: source.headers,
      cachePolicy: 'disk',
    });
  });

  it('clears the memory cache and the disk cache', async () => {
    await imageCache.clearCache();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
