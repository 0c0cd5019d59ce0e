import { sendJsonRequest, sendMultipartRequest } from '../../src/api/http-transport';
import { buildRequestUrl } from '../../src/api/request-url';
import { emitNativeEvent } from '../support/fake-native/emit-event';
import { getLastRequestId } from '../support/fake-native/networking';
import { phoneState } from '../support/fake-native/phone-state';

const REQUEST = {
  method: 'POST',
  url: 'https://api.worthrobe.test/media',
  headers: {},
  timeoutMs: 10_000,
};

beforeEach(() => {
  jest.useFakeTimers();
  phoneState.handleRequest = () => new Promise(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
});

function startUpload(onProgress?: (fraction: number) => void): {
  onError: jest.Mock;
  reportProgress: () => void;
} {
  const onError = jest.fn();
  sendMultipartRequest({ ...REQUEST, body: new FormData() }, onProgress).catch(onError);
  const reportProgress = (): void =>
    emitNativeEvent('didSendNetworkData', [getLastRequestId(), 1, 4]);
  return { onError, reportProgress };
}

it('ends a request with no response at the timeout', async () => {
  const onError = jest.fn();
  sendJsonRequest({ ...REQUEST, body: {} }).catch(onError);
  await jest.advanceTimersByTimeAsync(10_100);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it('lets an upload that makes progress outlast the timeout', async () => {
  const { onError, reportProgress } = startUpload();
  for (let stepCount = 0; stepCount < 5; stepCount += 1) {
    await jest.advanceTimersByTimeAsync(9_000);
    reportProgress();
  }

  expect(onError).not.toHaveBeenCalled();
});

it('ends an upload that makes no progress for the timeout', async () => {
  const { onError, reportProgress } = startUpload();
  reportProgress();
  await jest.advanceTimersByTimeAsync(10_100);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

it("reports an upload's progress as a fraction", () => {
  const onProgress = jest.fn();
  startUpload(onProgress).reportProgress();

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it("encodes the user's text in a URL and omits undefined values", () => {
  const parts = { params: { id: 'a/b' }, query: { search: 'Tiffany & Co. #1', cursor: undefined } };

  expect(buildRequestUrl('https://api.worthrobe.test', '/pieces/{id}', parts)).toBe(
    'https://api.worthrobe.test/pieces/a%2Fb?search=Tiffany%20%26%20Co.%20%231',
  );
});
