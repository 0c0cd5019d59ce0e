import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi, type FakeApi } from '../fake-api';
import { buildIdentification, SIMILAR_CANDIDATE } from '../fake-api/handlers/identification';
import {
  createPickedImage,
  enterText,
  phoneState,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
  waitForSheetsToClose,
} from '../support';
import { selectOption } from '../support/form-actions';
import { openAddFromPhoto, pickFromLibrary } from '../support/photo-actions';

const CANDIDATES_HEADING = 'Is it one of these?';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

const createPhotos = (count: number) => Array.from({ length: count }, () => createPickedImage());
const listStoredPhotos = () =>
  [...phoneState.files.keys()].filter((uri) => uri.includes('/photos/'));
const neverRespond = () => new Promise<never>(() => {});

async function launchAddFromPhoto() {
  const app = await renderApp(api);
  await openAddFromPhoto();
  return app;
}

async function launchWithPhotos(images = createPhotos(1)) {
  const app = await launchAddFromPhoto();
  await pickFromLibrary(app.device, images);
  return app;
}

async function saveNewPiece() {
  await selectOption('Condition', 'new');
  await pressButton('Save');
  await waitFor(() => expect(api.state.pieces).toHaveLength(1));
  return api.state.pieces[0];
}

describe('limits', () => {
  it('refuses a fifth photo and keeps the first four', async () => {
    await launchWithPhotos(createPhotos(5));

    expect(await screen.findByText(/You can add up to 4 photos/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo 4 of 4')).toBeOnTheScreen();
  });

  it('refuses an 11 MB photo and keeps the other one', async () => {
    await launchWithPhotos([createPickedImage(Buffer.alloc(11 * 2 ** 20)), createPickedImage()]);

    expect(await screen.findByText(/A photo can be at most 10 MB/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('flags a non-image and identifies the other photo', async () => {
    await launchWithPhotos([createPickedImage(), createPickedImage(Buffer.from('not an image'))]);

    expect(await screen.findByText("Couldn't upload photo 2")).toBeOnTheScreen();
    expect(await screen.findByText(CANDIDATES_HEADING)).toBeOnTheScreen();
  });

  it('asks the picker only for the photos that still fit', async () => {
    const { device } = await launchWithPhotos(createPhotos(3));

    await pickFromLibrary(device, createPhotos(1), 'Add a photo');

    await waitFor(() =>
      expect(device.imagePicker.pickImages).toHaveBeenLastCalledWith('library', 1),
    );
  });

  it('offers Settings when camera access is denied', async () => {
    const { device } = await launchAddFromPhoto();
    device.imagePicker.pickImages.mockResolvedValueOnce({ status: 'permission_denied' });

    await pressButton('Take photo');
    await pressButton('Open camera');
    await screen.findByText('Camera access is off');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('uploads', () => {
  it('shows the fraction sent', async () => {
    api.handlers.uploadPhotos = neverRespond;

    await launchWithPhotos(createPhotos(2));

    expect(await screen.findByText('25% sent')).toBeOnTheScreen();
  });

  it('deletes the stored file when its upload is cancelled', async () => {
    api.handlers.uploadPhotos = neverRespond;
    await launchWithPhotos();
    await screen.findByText('50% sent');

    await pressButton('Cancel');

    await waitFor(() => expect(listStoredPhotos()).toEqual([]));
  });

  it('retries a refused upload from the stored file', async () => {
    const restoreEndpoint = api.failEndpoint('uploadPhotos', 'photo_quota_exceeded');
    await launchWithPhotos();
    await screen.findByText("Couldn't upload photo 1");
    restoreEndpoint();

    await pressButton('Try again with photo 1');

    expect(await screen.findByText(CANDIDATES_HEADING)).toBeOnTheScreen();
  });

  it('saves the photos in the order chosen', async () => {
    await launchWithPhotos(createPhotos(2));
    await screen.findByText(CANDIDATES_HEADING);
    const [firstKey, secondKey] = api.state.photosByKey.keys();

    await pressButton('Photo 2 of 2');
    await pressButton('Make it the cover');
    await waitForSheetsToClose();
    await pressButton('Use this one');

    expect((await saveNewPiece())?.photoKeys).toEqual([secondKey, firstKey]);
  });

  it('keeps the photos after one is viewed', async () => {
    await launchWithPhotos(createPhotos(2));
    await pressButton('Photo 2 of 2');
    await pressButton('View photo');
    await screen.findByRole('heading', { name: 'Photo 2 of 2' });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('asks before Back discards the photos', async () => {
    await launchWithPhotos();
    await screen.findByText(CANDIDATES_HEADING);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('candidates', () => {
  it('saves the candidate that the user selects', async () => {
    await launchWithPhotos();

    await pressControl('radio', /^Dunk High Spartan Green/);
    await pressButton('Use this one');

    expect(await saveNewPiece()).toMatchObject({ status: 'identified', model: 'Dunk High' });
  });

  it('does not preselect a candidate that only looks similar', async () => {
    api.handlers.identifyPhotos = () => buildIdentification({ candidates: [SIMILAR_CANDIDATE] });

    await launchWithPhotos();

    expect(await screen.findByLabelText('Use this one')).toBeDisabled();
  });

  it('repeats the request while the server is analyzing', async () => {
    api.handlers.identifyPhotos = jest
      .fn(() => buildIdentification())
      .mockReturnValueOnce(buildIdentification({ status: 'analyzing', candidates: [] }));

    await launchWithPhotos();

    expect(await screen.findByText(CANDIDATES_HEADING)).toBeOnTheScreen();
  });

  it('keeps the photos when identification is cancelled', async () => {
    api.handlers.identifyPhotos = neverRespond;
    await launchWithPhotos();
    await screen.findByText('Identifying');

    await pressButton('Cancel');

    expect(await screen.findByText('Identification stopped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('identifies again after a refusal', async () => {
    const restoreEndpoint = api.failEndpoint('identifyPhotos', 'rate_limited');
    await launchWithPhotos();
    await screen.findByText("Couldn't identify it");
    restoreEndpoint();

    await pressButton('Try again');

    expect(await screen.findByText(CANDIDATES_HEADING)).toBeOnTheScreen();
  });
});

describe('with no candidate', () => {
  beforeEach(() => {
    const recognized = { brand: null, styleCode: null, barcode: null, size: 'US 9', colors: [] };
    api.handlers.identifyPhotos = () => buildIdentification({ candidates: [], recognized });
  });

  it('reaches a catalog product in four taps, keeping the photo and the recognized size', async () => {
    await launchWithPhotos();

    for (const name of ['Sneakers', 'Nike', 'Dunk Low', /^Dunk Low Panda/]) await pressButton(name);

    expect(await saveNewPiece()).toMatchObject({
      colorway: 'Panda',
      size: 'US 9',
      photoKeys: [expect.any(String)],
    });
  });

  it('lists the products of a model without repeating its name', async () => {
    await launchWithPhotos();

    for (const name of ['Sneakers', 'Nike', 'Dunk Low']) await pressButton(name);

    expect(await screen.findByText('Panda')).toBeOnTheScreen();
  });

  it('searches the catalog by text', async () => {
    await launchWithPhotos();

    await pressButton('Search the catalog');
    await enterText('Search the catalog', 'speedmaster');

    expect(await screen.findByText('Speedmaster Moonwatch Black')).toBeOnTheScreen();
  });

  it('says where to find the label', async () => {
    await launchWithPhotos();

    await pressButton(/^Add a photo of the label/);

    expect(await screen.findByText(/size tag inside the tongue/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function saveOfflinePiece() {
    const app = await launchAddFromPhoto();
    setOnline(false);
    await pickFromLibrary(app.device, createPhotos(1));
    await pressButton('Save and identify later');
    await screen.findByText('Unidentified piece');
    return app;
  }

  it('sends the piece as pending_identification, with its photo, after a restart', async () => {
    const { restartApp } = await saveOfflinePiece();

    await restartApp();
    setOnline(true);

    await waitFor(() => expect(api.state.photosByKey.size).toBe(1));
    await waitFor(() =>
      expect(api.state.pieces).toMatchObject([
        { status: 'pending_identification', photoKeys: [...api.state.photosByKey.keys()] },
      ]),
    );
  });

  it('shows suggestions on the piece after reconnection', async () => {
    await saveOfflinePiece();
    await pressButton(/^Unidentified piece/);
    await screen.findByText("Suggestions appear here when you're back online.");

    setOnline(true);

    expect(await screen.findByText(CANDIDATES_HEADING)).toBeOnTheScreen();
  });

  it('fills only blank fields from a suggestion', async () => {
    const photoKey = '7b0e3f0c-5d0a-4c58-9f0e-0d6f5a1c2b3d';
    api.state.photosByKey.set(photoKey, Buffer.alloc(1));
    api.addPiece({
      name: 'Birthday pair',
      status: 'pending_identification',
      size: 'US 11',
      styleCode: null,
      photoKeys: [photoKey],
    });
    await renderApp(api);
    await pressButton(/^Birthday pair/);

    await pressButton(/Style code on label$/);
    await pressButton('Save');

    await waitFor(() =>
      expect(api.state.pieces).toMatchObject([
        { status: 'identified', name: 'Birthday pair', size: 'US 11', styleCode: 'DZ5485-612' },
      ]),
    );
  });
});
