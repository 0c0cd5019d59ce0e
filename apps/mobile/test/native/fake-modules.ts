import { registerNativeModule } from '../support/fake-native/install';

// Import this before an adapter: each library looks up its native module when it loads.
function registerFakeModule<Method extends string>(
  name: string,
  methods: Method[],
  constants = {},
) {
  const mocks = Object.fromEntries(methods.map((method) => [method, jest.fn()]));
  registerNativeModule(name, { ...mocks, getConstants: () => constants });
  return mocks as Record<Method, jest.Mock>;
}

export const keychainModule = registerFakeModule('RNKeychainManager', [
  'getGenericPasswordForOptions',
  'setGenericPasswordForOptions',
  'resetGenericPasswordForOptions',
]);
export const imagePickerModule = registerFakeModule('ImagePicker', [
  'launchCamera',
  'launchImageLibrary',
]);
export const permissionsModule = registerFakeModule('RNPermissions', ['request']);
export const documentPickerModule = registerFakeModule('RNDocumentPicker', ['pick', 'isKnownType']);
export const shareModule = registerFakeModule('RNShare', ['open', 'isBase64File']);
export const viewShotModule = registerFakeModule('RNViewShot', ['captureRef']);
export const datePickerModule = registerFakeModule('RNCDatePicker', ['open', 'dismiss']);
export const fileSystemModule = registerFakeModule(
  'ReactNativeFs',
  ['copyFile', 'downloadFile', 'exists', 'mkdir', 'readFile', 'unlink', 'writeFile'],
  { DocumentDirectoryPath: '/App Data/Documents', CachesDirectoryPath: '/App Data/Caches' },
);
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  registerFakeModule(name, []);
}
