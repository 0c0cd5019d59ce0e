import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent } from 'react';
import { Image, TextInput } from 'react-native';
import type {
  DatePickerProps,
  Device,
  DocumentPicker,
  FileSystem,
  ImagePicker,
  ImageViewProps,
  MembershipService,
  PickedDocument,
  PickedImage,
  ShareSheet,
  ViewCapture,
} from '../../src/device';
import { phoneState, readPhoneFile } from './fake-native/phone-state';

export const DATE_PICKER_LABEL = 'Date picker';
export const CAPTURED_IMAGE_URI = 'file:///cache/capture.png';

const getFileUri = (relativePath: string) => `file:///documents/${relativePath}`;

function writeCacheFile(fileName: string, content: Buffer | string): string {
  const uri = `file:///cache/${fileName}`;
  phoneState.files.set(uri, Buffer.from(content));
  return uri;
}

/** Puts an image where the system's picker would leave it. */
export function createPickedImage(
  bytes: Buffer = Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
): PickedImage {
  return { uri: writeCacheFile(randomUUID(), bytes), fileSizeBytes: bytes.length };
}

export function createPickedDocument(fileName: string, content: Buffer | string): PickedDocument {
  const uri = writeCacheFile(fileName, content);
  return { uri, fileName, fileSizeBytes: Buffer.byteLength(content) };
}

function createFileSystem(): FileSystem {
  return {
    getFileUri,
    async importFile(sourceUri, relativePath) {
      phoneState.files.set(getFileUri(relativePath), readPhoneFile(sourceUri));
    },
    hasFile: async (relativePath) => phoneState.files.has(getFileUri(relativePath)),
    async deletePath(relativePath) {
      [...phoneState.files.keys()]
        .filter((uri) => `${uri}/`.startsWith(`${getFileUri(relativePath)}/`))
        .forEach((uri) => phoneState.files.delete(uri));
    },
    appendImagePart(formData, fieldName, relativePath) {
      const part = { uri: getFileUri(relativePath), name: 'photo.jpg', type: 'image/jpeg' };
      formData.append(fieldName, part);
    },
    readBytes: async (uri) => new Uint8Array(readPhoneFile(uri)),
    writeTemporaryFile: async (fileName, text) => writeCacheFile(fileName, text),
    async downloadTemporaryFile({ url, headers, fileName }) {
      const response = await phoneState.handleRequest({
        method: 'GET',
        url,
        headers: Object.fromEntries(
          Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
        ),
        files: [],
      });
      return { statusCode: response.status, uri: writeCacheFile(fileName, response.body) };
    },
    async clearTemporaryFiles() {
      [...phoneState.files.keys()]
        .filter((uri) => uri.startsWith('file:///cache/'))
        .forEach((uri) => phoneState.files.delete(uri));
    },
  };
}

/** Select a date with `fireEvent.changeText(getByLabelText(DATE_PICKER_LABEL), 'YYYY-MM-DD')`. */
function TestDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput aria-label={DATE_PICKER_LABEL} value={value} onChangeText={onChange} />;
}

function TestImageView({ source, style, accessibilityLabel, onLoad }: ImageViewProps) {
  const notifyLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => notifyLoad(), [source.uri]);
  return (
    <Image
      source={source}
      style={style}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** The system's pickers and sheets are mock functions; the pickers cancel by default. */
export function createTestDevice(
  membershipService: MembershipService | null = null,
  ImageView: Device['ImageView'] = TestImageView,
) {
  return {
    secureStorage: {
      getItem: async (key) => phoneState.secureStorage.get(key) ?? null,
      setItem: async (key, value) => void phoneState.secureStorage.set(key, value),
      removeItem: async (key) => void phoneState.secureStorage.delete(key),
    },
    imagePicker: {
      pickImages: createMock<ImagePicker['pickImages']>(async () => ({ status: 'cancelled' })),
    },
    fileSystem: createFileSystem(),
    documentPicker: { pickCsvFile: createMock<DocumentPicker['pickCsvFile']>(async () => null) },
    shareSheet: { shareFile: createMock<ShareSheet['shareFile']>(async () => {}) },
    viewCapture: {
      capturePng: createMock<ViewCapture['capturePng']>(async () => CAPTURED_IMAGE_URI),
    },
    imageCache: { prefetchImage: jest.fn(async () => true), clearCache: jest.fn(async () => {}) },
    clipboard: {
      getText: async () => phoneState.clipboardText,
      setText: (text) => void (phoneState.clipboardText = text),
    },
    crashReporter: { reportError: jest.fn() },
    membershipService,
    DatePicker: TestDatePicker,
    ImageView,
    generateUuid: (): string => randomUUID(),
    getTimeZone: (): string => 'UTC',
    setAppearance: jest.fn(),
    hideSplashScreen: jest.fn(async () => {}),
  } satisfies Device;
}

function createMock<F extends (...args: never[]) => unknown>(implementation: F) {
  return jest.fn(implementation) as unknown as jest.MockedFunction<F>;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
