import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { RefreshControl } from 'react-native';
import type { ImageViewProps } from '../../src/device';
import { buildEstimate, createFakeApi, type FakeApi } from '../fake-api';
import {
  enterText,
  findOpenSheet,
  pressButton,
  pressControl,
  renderApp,
  resetPhoneState,
  setOnline,
} from '../support';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

const findRow = (name: string) => screen.findByLabelText(new RegExp(`^${name}, `));

describe('the closet', () => {
  it('shows a retry and no totals when the first load fails', async () => {
    const restoreEndpoint = api.failEndpoint('pullChanges', 'internal_error');
    await renderApp(api);
    await screen.findByText("That didn't load");
    expect(screen.queryByText('0 of 0 valued')).toBeNull();

    restoreEndpoint();
    await pressButton('Try again');

    expect(await screen.findByText('0 of 0 valued')).toBeOnTheScreen();
  });

  it('labels weak evidence on the row and counts it in the totals', async () => {
    api.addPiece({ name: 'Diver', purchasePriceCents: 40_000 }, [
      { priceCents: 39_900, priceConfirmed: false },
    ]);
    await renderApp(api);

    expect(await findRow('Diver')).toHaveTextContent(/Limited evidence.*Unconfirmed price.*−0\.3%/);
    expect(screen.getByText('Limited evidence: 1')).toBeOnTheScreen();
    expect(screen.getByText('Unconfirmed price: 1')).toBeOnTheScreen();
  });

  it('shows a wishlist estimate without a price paid or a gain', async () => {
    api.addPiece({
      name: 'Ring',
      list: 'wishlist',
      purchasePriceCents: 100,
      estimate: buildEstimate(900),
    });
    await renderApp(api);
    await pressControl('tab', 'Wishlist, 1');

    expect(await findRow('Ring')).toHaveTextContent(/\$9/);
    expect(screen.queryByText(/Paid|%/)).toBeNull();
  });

  it('searches offline, ignoring diacritics', async () => {
    api.addPiece({ name: 'Birkin', brand: 'Hermès' });
    api.addPiece({ name: 'Dunk' });
    await renderApp(api);
    await findRow('Dunk');
    setOnline(false);
    await enterText('Search your closet', 'hermes');

    await waitFor(() => expect(screen.queryByText('Dunk')).toBeNull());
    expect(screen.getByText('Birkin')).toBeOnTheScreen();
  });

  it('shows a toast inside the sheet that is open when it arrives', async () => {
    let status: 'running' | 'finished' = 'running';
    api.handlers.getClosetRefresh = () => ({ status, completedCount: 1, totalCount: 1 });
    await renderApp(api);
    await pressButton('Refresh all');
    await pressButton('Add a piece');
    const sheet = within(await findOpenSheet());

    status = 'finished';

    expect(await sheet.findByText('Refreshed 1 piece.')).toBeOnTheScreen();
    expect(screen.getAllByText('Refreshed 1 piece.', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('keeps an earlier toast out of a sheet', async () => {
    await renderApp(api);
    await screen.findByText('Add your first piece');
    setOnline(false);
    await pressButton('Refresh all');
    await screen.findByText('Needs a connection');

    await pressButton('Add a piece');

    expect(within(await findOpenSheet()).queryByText('Needs a connection')).toBeNull();
  });

  it('loads changes on pull to refresh', async () => {
    await renderApp(api);
    await screen.findByText('Add your first piece');
    api.addPiece({ name: 'Dunk' });
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await findRow('Dunk')).toBeOnTheScreen();
  });

  it('leads from the valued count to the next step of an excluded piece', async () => {
    api.addPiece({ name: 'Dunk' });
    await renderApp(api);
    await pressButton(/0 of 1 pieces valued/);
    await pressButton(/Add the price$/);

    expect(await screen.findByText('Edit piece')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  /** A row renders its thumbnail whenever it renders, so the Profiler sits in the image adapter. */
  async function launchProfiledCloset(pieceCount: number) {
    const pieces = Array.from({ length: pieceCount }, (_, index) =>
      api.addPiece({
        name: `Piece ${index}`,
        photoKeys: [randomUUID()],
        createdAt: new Date(Date.UTC(2025, 0, 1) - index * 1000).toISOString(),
      }),
    );
    const renderedUris = new Set<string>();
    const ImageView = ({ source: { uri } }: ImageViewProps) => (
      <Profiler id={uri} onRender={() => renderedUris.add(uri)} />
    );
    await renderApp(api, { ImageView });
    await findRow('Piece 0');
    await waitFor(() => expect(renderedUris.size).toBeGreaterThan(5));
    return { pieces, renderedUris };
  }

  const countRows = () => screen.getAllByText(/^Piece \d+$/).length;

  it('renders no row for a keystroke in a form', async () => {
    const { renderedUris } = await launchProfiledCloset(8);
    await pressButton('Add a piece');
    await pressButton(/^Enter by hand/);
    await screen.findByLabelText('Name');
    renderedUris.clear();

    await enterText('Name', 'D');

    expect(await screen.findByDisplayValue('D')).toBeOnTheScreen();
    expect([...renderedUris]).toEqual([]);
  });

  it('renders one row for an edit', async () => {
    const { pieces, renderedUris } = await launchProfiledCloset(8);
    await pressButton(/^Piece 3, /);
    await pressButton('Edit');
    await enterText('Size', 'US 11');
    renderedUris.clear();

    await pressButton('Save');
    await waitFor(() => expect(api.getRequests('updatePiece')).toHaveLength(1));
    await screen.findByLabelText(/^Piece 3, US 11(?!.*Not synced)/, {
      includeHiddenElements: true,
    });

    expect([...renderedUris].filter((uri) => uri.endsWith('/thumbnail'))).toEqual([
      expect.stringContaining(pieces[3]!.photoKeys[0]!),
    ]);
  });

  it('mounts as many rows for 1,000 pieces as for 50', async () => {
    await launchProfiledCloset(50);
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    const smallRowCount = countRows();
    screen.unmount();
    resetPhoneState();
    api = createFakeApi();

    await launchProfiledCloset(1000);

    await waitFor(() => expect(countRows()).toBe(smallRowCount));
    expect(smallRowCount).toBeLessThan(50);
  });

  it('loads thumbnails only', async () => {
    const { renderedUris } = await launchProfiledCloset(8);

    expect([...renderedUris].filter((uri) => !uri.endsWith('/thumbnail'))).toEqual([]);
  });
});

it('reports a rendering error and offers a way back', async () => {
  api.addPiece({ name: 'Dunk', photoKeys: [randomUUID()] });
  const renderError = new Error('ImageView failed');
  let isBroken = true;
  const ImageView = () => {
    if (isBroken) throw renderError;
    return null;
  };
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await renderApp(api, { ImageView });
  await screen.findByText('Something went wrong');
  logError.mockRestore();
  expect(device.crashReporter.reportError).toHaveBeenCalledWith(renderError);

  isBroken = false;
  await pressButton('Back to my closet');

  expect(await findRow('Dunk')).toBeOnTheScreen();
});
