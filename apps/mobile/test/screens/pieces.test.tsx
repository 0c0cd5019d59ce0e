import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Piece, Source } from '@worthrobe/contract';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import type { ImageViewProps } from '../../src/device';
import { buildCloset, createFakeApi, type FakeApi } from '../fake-api';
import {
  enterText,
  pressBackButton,
  pressButton,
  renderApp,
  selectOption,
  setAppState,
  setOnline,
  waitForSheetsToClose,
} from '../support';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
});

async function launchNewPieceForm() {
  await renderApp(api);
  await pressButton('Enter by hand');
}

async function launchDetail(fields: Partial<Piece> = {}, sources: Partial<Source>[] = []) {
  api.addPiece({ name: 'Dunk', purchasePriceCents: 20_000, ...fields }, sources);
  await renderApp(api);
  if (fields.list) fireEvent.press(await screen.findByLabelText(/^(Sold|Wishlist), 1$/));
  fireEvent.press(await screen.findByLabelText(/^Dunk, /));
}

async function launchEditForm(fields: Partial<Piece> = {}) {
  await launchDetail(fields);
  await pressButton('Edit');
}

async function fillRequiredFields() {
  await enterText('Name', 'Dunk');
  await selectOption('Category', 'sneakers');
  await selectOption('Condition', 'new');
}

async function chooseMenuAction(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

const waitForSavedPiece = (fields: object) =>
  waitFor(() => expect(api.state.pieces.at(-1)).toMatchObject(fields));

describe('the piece form', () => {
  it('refuses a negative price and keeps the input', async () => {
    await launchNewPieceForm();
    await fillRequiredFields();
    await enterText('Price paid', '-200');
    await pressButton('Save');

    expect(await screen.findByText("A price can't be negative.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dunk');
    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('-200');
    expect(api.state.pieces).toEqual([]);
  });

  it('announces an error to screen readers', async () => {
    await launchNewPieceForm();
    await pressButton('Save');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.'),
    );
  });

  it('starts an empty form after Save and add another', async () => {
    await launchNewPieceForm();
    await fillRequiredFields();
    await pressButton('Save and add another');

    await waitForSavedPiece({ name: 'Dunk' });
    await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  });

  it('fills the product from a catalog suggestion', async () => {
    await launchNewPieceForm();
    fireEvent(await screen.findByLabelText('Name'), 'focus');
    await enterText('Name', 'speedm');
    await pressButton(/^Speedmaster Moonwatch Black/);
    await selectOption('Condition', 'good');
    await pressButton('Save');

    await waitForSavedPiece({ brand: 'Omega', model: 'Speedmaster Moonwatch', category: 'watch' });
  });

  it('completes a brand', async () => {
    await launchNewPieceForm();
    fireEvent(await screen.findByLabelText('Brand'), 'focus');
    await enterText('Brand', 'ome');
    await pressButton('Omega');

    await waitFor(() => expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Omega'));
  });

  it('keeps the input when leaving is cancelled', async () => {
    await launchNewPieceForm();
    await enterText('Name', 'Dunk');
    await pressButton('Back');
    await pressButton('Keep editing');
    await waitForSheetsToClose();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dunk');
  });

  it('leaves once discarding is confirmed', async () => {
    await launchNewPieceForm();
    await enterText('Name', 'Dunk');
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('asks before the back button discards input', async () => {
      await launchNewPieceForm();
      await enterText('Name', 'Dunk');
      pressBackButton();

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  }

  it('keeps the input when another phone deletes the piece', async () => {
    await launchEditForm();
    await enterText('Notes', 'Boxed');
    api.state.pieces.length = 0;
    setAppState('background');
    setAppState('active');
    await screen.findByText('This piece was deleted', { includeHiddenElements: true });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Boxed');
  });

  it('sends only the edited field', async () => {
    await launchEditForm({ purchaseDate: '2022-02-14' });
    await enterText('Notes', 'Boxed');
    await pressButton('Save');

    await waitForSavedPiece({ notes: 'Boxed' });
    expect(api.getRequests('updatePiece').map(({ body }) => body)).toEqual([{ notes: 'Boxed' }]);
  });

  it('marks an offline edit as pending on its row', async () => {
    await launchEditForm();
    setOnline(false);
    await enterText('Notes', 'Boxed');
    await pressButton('Save');
    await screen.findByText(/Saved on this phone/);
    await pressButton('Back');

    expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  });

  it('prefills an approximate USD value with the date of its rate', async () => {
    await launchEditForm({ purchaseDate: '2022-02-14' });
    await selectOption('Currency', 'EUR');

    expect(await screen.findByText(/nearest rate, of Jan 5, 2026/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value in USD')).toHaveDisplayValue('220');
  });

  it("saves the owner's USD value", async () => {
    await launchEditForm();
    await selectOption('Currency', 'EUR');
    await enterText('Value in USD', '226.40');
    await pressButton('Save');

    await waitForSavedPiece({ paidUsd: { cents: 22_640, basis: 'owner' } });
  });

  it("drops the owner's USD value when the price changes", async () => {
    await launchEditForm({
      currency: 'EUR',
      paidUsd: { cents: 22_640, basis: 'owner', rateDate: null },
    });
    await enterText('Price paid', '2000');

    await waitFor(() => expect(screen.getByLabelText('Value in USD')).toHaveDisplayValue('2200'));
  });
});

describe('piece detail', () => {
  it('shows the range and the basis of the estimate', async () => {
    await launchDetail(
      {},
      [25_000, 30_000, 28_000].map((priceCents) => ({ priceCents })),
    );

    expect(await screen.findByText('Range $265–$290')).toBeOnTheScreen();
    expect(screen.getByText(/^Median of 3 completed sales/)).toBeOnTheScreen();
  });

  it('describes the price chart to screen readers', async () => {
    await launchDetail({}, [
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

  it('shows no range for a single price', async () => {
    await launchDetail({}, [{ priceCents: 18_000 }]);
    await screen.findByText(/^Based on 1 sale/);

    expect(screen.queryByText(/^Range/)).toBeNull();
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
    await launchDetail({ serialNumber: 'A123' });
    await chooseMenuAction(/^Duplicate/);
    await pressButton('Save');

    await waitFor(() => expect(api.state.pieces).toHaveLength(2));
    expect(api.state.pieces[1]).toMatchObject({ name: 'Dunk', serialNumber: null });
  });

  it('moves a piece to the wishlist', async () => {
    await launchDetail();
    await chooseMenuAction('Move to wishlist');

    await waitForSavedPiece({ list: 'wishlist' });
  });

  it('moves a wishlist piece to owned', async () => {
    await launchDetail({ list: 'wishlist' });
    await pressButton('Move to owned');

    await waitForSavedPiece({ list: 'owned' });
  });

  it('moves a piece to another closet', async () => {
    api = createFakeApi({ membership: 'member' });
    const vault = buildCloset({
      ownerId: api.user.id,
      name: 'Vault',
      createdAt: '2026-02-01T00:00:00.000Z',
    });
    api.state.closets.push(vault);
    await launchDetail();
    await chooseMenuAction('Move to another closet');
    await pressButton(/^Vault/);

    await waitForSavedPiece({ closetId: vault.id });
  });

  it('deletes a piece only after confirmation', async () => {
    await launchDetail();
    await chooseMenuAction('Delete');
    await screen.findByText('Delete this piece?');
    expect(api.state.pieces).toHaveLength(1);

    await pressButton('Delete piece');

    await waitFor(() => expect(api.state.pieces).toEqual([]));
  });
});

describe('sales', () => {
  const launchSoldDetail = () =>
    launchDetail({
      list: 'sold',
      sale: {
        pieceId: api.closet.id,
        salePriceCents: 25_000,
        feesCents: 1000,
        currency: 'USD',
        saleDate: '2026-01-02',
        netUsd: { cents: 24_000, basis: 'same_currency', rateDate: null },
      },
    });

  it('shows the realized result while typing', async () => {
    await launchDetail();
    await pressButton('Mark sold');
    await enterText('Sale price', '190');
    await enterText('Fees', '12.50');

    expect(await screen.findByText('−$22.50')).toBeOnTheScreen();
  });

  it('edits a sale', async () => {
    await launchSoldDetail();
    await pressButton('Edit sale');
    await enterText('Fees', '20');
    await pressButton('Save sale');

    await waitForSavedPiece({
      sale: { salePriceCents: 25_000, feesCents: 2000, saleDate: '2026-01-02' },
    });
  });

  it('undoes a sale', async () => {
    await launchSoldDetail();
    await chooseMenuAction('Undo sale');
    await screen.findByText('Undo this sale?');
    await pressButton('Undo sale');

    await waitForSavedPiece({ list: 'owned', sale: null });
  });
});
