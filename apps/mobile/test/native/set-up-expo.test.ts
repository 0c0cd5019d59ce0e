// The part of `expo` that replaces globals. The rest needs Expo's native runtime.
jest.mock('expo', () => jest.requireActual('expo/src/winter/runtime.native'));

const getFetchDescriptor = () => Object.getOwnPropertyDescriptor(globalThis, 'fetch');

describe('setting up Expo', () => {
  const reactNativeFetch = fetch;

  afterEach(() => {
    delete process.env.EXPO_PUBLIC_USE_RN_FETCH;
    Object.defineProperty(globalThis, 'fetch', { value: reactNativeFetch, configurable: true });
    jest.resetModules();
  });

  it("keeps React Native's fetch, which accepts { uri } parts", () => {
    jest.requireActual('../../src/native/set-up-expo');

    expect(getFetchDescriptor()?.value).toBe(reactNativeFetch);
  });

  it('is needed, because importing expo directly replaces fetch', () => {
    jest.requireMock('expo');

    expect(getFetchDescriptor()?.value).not.toBe(reactNativeFetch);
  });
});
