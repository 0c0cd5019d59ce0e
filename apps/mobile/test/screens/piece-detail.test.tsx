import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlatList, Image } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ImageViewProps } from '../../src/device';
import { buildCloset, createFakeApi, type FakeApi } from '../fake-api';
import { pressButton, renderApp, setAppState } from '../support';
import { chooseMenuAction, launchPieceDetail, waitForSavedPiece } from '../support/piece-actions';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

describe('piece detail', () => {
  it('shows the range and the basis of the estimate', async () => {
    await launchPieceDetail(
      api,
      {},
      [25_000, 30_000, 28_000].map((priceCents) => ({ priceCents })),
    );

    expect(await screen.findByText('Range $265–$290')).toBeOnTheScreen();
    expect(screen.getByText(/^Median of 3 completed sales/)).toBeOnTheScreen();
  });

  it('describes the price chart to screen readers', async () => {
    await launchPieceDetail(api, {}, [
      { priceCents: 25_000 },
      { priceCents: 30_000 },
      { status: 'pending', priceCents: 1 },
    ]);

    expect(
      await screen.findByLabelText(
        'Price chart of 2 prices, from $250 to $300, median $275, paid $200',
      ),
    ).toBeOnTheScreen();
  });

  it('shows no range and no price chart for a single price', async () => {
    await launchPieceDetail(api, {}, [{ priceCents: 18_000 }]);
    await screen.findByText(/^Based on 1 sale/);

    expect(screen.queryByText(/^Range/)).toBeNull();
    expect(screen.queryByLabelText(/^Price chart/)).toBeNull();
  });

  it('says that prices are being looked up until the first research ends', async () => {
    await launchPieceDetail(api, { estimate: null });

    expect(await screen.findByText(/^Looking for prices/)).toBeOnTheScreen();
  });

  it('does not judge the evidence until the first research ends', async () => {
    await launchPieceDetail(api, { estimate: null });
    await screen.findByText('Looking for prices');

    expect(screen.queryByText('Not enough evidence')).toBeNull();
  });

  it('leads back to the closet after another phone deletes the piece', async () => {
    await launchPieceDetail(api);
    api.state.pieces.length = 0;
    setAppState('background');
    setAppState('active');
    await pressButton('View closet');

    expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
  });

  it('shows the thumbnail when the full photo cannot be loaded', async () => {
    const ImageView = ({ source: { uri }, onError }: ImageViewProps) => (
      <Image testID={uri.split('/').at(-1)} source={{ uri }} onError={onError} />
    );
    api.addPiece({ name: 'Dunk', photoKeys: [randomUUID()] });
    await renderApp(api, { ImageView });
    await pressButton(/^Dunk, /);
    const photo = within(await screen.findByLabelText('Photo 1 of 1'));

    fireEvent(photo.getByTestId('full', { includeHiddenElements: true }), 'error');

    expect(
      await photo.findByTestId('thumbnail', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('duplicates a piece without its serial number', async () => {
    await launchPieceDetail(api, { serialNumber: 'A123' });
    await chooseMenuAction(/^Duplicate/);
    await pressButton('Save');

    await waitFor(() => expect(api.state.pieces).toHaveLength(2));
    expect(api.state.pieces[1]).toMatchObject({ name: 'Dunk', serialNumber: null });
  });

  it('moves a piece to the wishlist', async () => {
    await launchPieceDetail(api);
    await chooseMenuAction('Move to wishlist');

    await waitForSavedPiece(api, { list: 'wishlist' });
  });

  it('moves a wishlist piece to owned', async () => {
    await launchPieceDetail(api, { list: 'wishlist' });
    await pressButton('Move to owned');

    await waitForSavedPiece(api, { list: 'owned' });
  });

  it('moves a piece to another closet', async () => {
    api = createFakeApi({ membership: 'member' });
    const vault = buildCloset({
      ownerId: api.user.id,
      name: 'Vault',
      createdAt: '2026-02-01T00:00:00.000Z',
    });
    api.state.closets.push(vault);
    await launchPieceDetail(api);
    await chooseMenuAction('Move to another closet');
    await pressButton(/^Vault/);

    await waitForSavedPiece(api, { closetId: vault.id });
  });

  it('deletes a piece only after confirmation', async () => {
    await launchPieceDetail(api);
    await chooseMenuAction('Delete');
    await screen.findByText('Delete this piece?');
    expect(api.state.pieces).toHaveLength(1);

    await pressButton('Delete piece');

    await waitFor(() => expect(api.state.pieces).toEqual([]));
  });
});

describe('the photo viewer', () => {
  const photoKeys = [randomUUID(), randomUUID()];

  async function openSecondPhoto() {
    await launchPieceDetail(api, { photoKeys });
    await pressButton('Photo 2 of 2');
    await screen.findByRole('heading', { name: 'Photo 2 of 2' });
  }

  it('shows the pressed photo at its full size', async () => {
    await openSecondPhoto();

    expect(screen.getByLabelText('Photo 2 of 2').props.source.uri).toContain(
      `${photoKeys[1]}/full`,
    );
  });

  it('stops paging once a pinch has zoomed in', async () => {
    await openSecondPhoto();
    const getPager = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
    const [pinch] = screen
      .UNSAFE_getAllByType(GestureDetector)
      .at(-1)!
      .props.gesture.toGestureArray();
    expect(getPager()?.props.scrollEnabled).toBe(true);

    fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    await waitFor(() => expect(getPager()?.props.scrollEnabled).toBe(false));
  });
});
