import { captureRef } from 'react-native-view-shot';
import type {
  Device,
  DocumentPicker,
  ImagePicker,
  ShareSheet,
  ViewCapture,
} from '../../src/device';
import { createLocalMembershipService } from '../local-membership-service';
import { createBrowserFileSystem } from './browser-file-system';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImageCache, BrowserImageView } from './BrowserImageView';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

const describeFile = (file: File) => ({ uri: URL.createObjectURL(file), fileSizeBytes: file.size });

const imagePicker: ImagePicker = {
  async pickImages(_source, selectionLimit) {
    const files = await chooseFiles('image/*,.heic', selectionLimit > 1);
    const images = files.map(describeFile);
    return images.length > 0 ? { status: 'picked', images } : { status: 'cancelled' };
  },
};

const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const [file] = await chooseFiles('.csv,.tsv,.txt', false);
    return file ? { ...describeFile(file), fileName: file.name } : null;
  },
};

const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

const viewCapture: ViewCapture = {
  // html2canvas garbles a view under a scaled ancestor, so it is given a copy outside the app.
  async capturePng(view, pixelSize) {
    const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
    Object.assign(copy.style, { position: 'fixed', top: '0', zIndex: '-1' });
    document.body.append(copy);
    try {
      return await captureRef(copy, { ...pixelSize, result: 'data-uri' });
    } finally {
      copy.remove();
    }
  },
};

export async function createBrowserDevice(): Promise<Device> {
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
    imagePicker,
    fileSystem: await createBrowserFileSystem(),
    documentPicker,
    shareSheet,
    viewCapture,
    imageCache: browserImageCache,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => void navigator.clipboard.writeText(text),
    },
    crashReporter: { reportError: (error) => window.reportError(error) },
    membershipService: createLocalMembershipService(),
    DatePicker: BrowserDatePicker,
    ImageView: BrowserImageView,
    generateUuid: () => crypto.randomUUID(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    hideSplashScreen: async () => {},
  };
}
