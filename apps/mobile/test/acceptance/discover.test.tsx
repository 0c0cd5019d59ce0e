import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import type { Piece } from '@worthrobe/contract';
import {
  createServerAccount,
  enterText,
  openSetting,
  phoneState,
  pressButton,
  pressControl,
  renderAppWithServer,
  setOnline,
  waitForSheetsToClose,
  type ServerAccount,
} from '../support';

let owner: ServerAccount;
let viewer: ServerAccount;
let publicPiece: Piece;

beforeEach(async () => {
  [owner, viewer] = await Promise.all([createServerAccount(), createServerAccount()]);
  await owner.call('updateCloset', {
    params: { closetId: owner.closetId },
    body: { visibility: 'public', showPnlPublic: true },
  });
  const name = `Diver ${randomUUID().slice(0, 8)}`;
  publicPiece = await owner.createPiece({ name, category: 'watch', purchasePriceCents: 20_000 });
});

async function searchDiscover(): Promise<void> {
  await renderAppWithServer(viewer);
  await pressControl('tab', 'Discover');
  await enterText('Search public closets', publicPiece.name);
}

describe('Acceptance 10: Saving from Discover adds to the wishlist', () => {
  beforeEach(async () => {
    await searchDiscover();
    await screen.findByText('Newest matches');
    await pressButton(`Save ${publicPiece.name} to Wishlist`);
    await screen.findByText('Saved to your Wishlist.');
  });

  it('shows the piece in the Wishlist', async () => {
    await pressControl('tab', 'Closet');
    await pressControl('tab', /^Wishlist/);

    await screen.findByText('Wishlist estimate');
    expect(await screen.findByText(publicPiece.name)).toBeOnTheScreen();
  });

  it('stores savedFromPieceId and no purchase price', async () => {
    const request = { params: { closetId: viewer.closetId }, query: {} };

    expect((await viewer.call('listPieces', request)).pieces).toMatchObject([
      { list: 'wishlist', savedFromPieceId: publicPiece.id, purchasePriceCents: null },
    ]);
  });
});

describe('Acceptance 12: Deletion asks first', () => {
  async function openConfirmSheet(): Promise<void> {
    await renderAppWithServer(owner);
    await screen.findByText(publicPiece.name);
    await openSetting('Delete account');
  }

  async function deleteAccount(): Promise<void> {
    await pressButton('Delete permanently');
    await screen.findByText('Your account was deleted.');
  }

  function readPhoneStorage(): string {
    return JSON.stringify(phoneState.asyncStorage, (_key, value: unknown) =>
      value instanceof Map ? [...value] : value,
    );
  }

  it('changes nothing when cancelled', async () => {
    await openConfirmSheet();

    await pressButton('Cancel');
    await waitForSheetsToClose();

    expect(screen.getByText('Sign out')).toBeOnTheScreen();
    expect((await owner.send('getPiece', { params: { pieceId: publicPiece.id } })).status).toBe(
      200,
    );
  });

  it('signs the user out when repeated and confirmed', async () => {
    await openConfirmSheet();
    await pressButton('Cancel');
    await waitForSheetsToClose();
    await pressButton('Delete account');

    await deleteAccount();

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it("erases the phone's cache", async () => {
    await openConfirmSheet();
    await waitFor(() => expect(readPhoneStorage()).toContain(publicPiece.name));

    await deleteAccount();

    expect(readPhoneStorage()).not.toMatch(new RegExp(`${publicPiece.name}|${owner.email}`));
  });

  it("erases another phone's unsent changes", async () => {
    await renderAppWithServer(owner);
    await screen.findByText(publicPiece.name);
    setOnline(false);
    await openSetting(/^Edit display name/);
    await enterText('Display name', 'Unsent name');
    await pressButton('Save');
    await waitFor(() => expect(readPhoneStorage()).toContain('Unsent name'));
    await owner.call('deleteAccount');

    setOnline(true);

    await screen.findByText(/^Your account was deleted, and its data was removed/);
    await waitFor(() => expect(readPhoneStorage()).not.toContain('Unsent name'));
  });

  it('removes the public closet from Discover', async () => {
    const query = { search: publicPiece.name };
    expect((await viewer.call('listFeedPieces', { query })).pieces).toHaveLength(1);
    await openConfirmSheet();
    await deleteAccount();
    screen.unmount();

    await searchDiscover();

    expect(await screen.findByText('No public pieces match')).toBeOnTheScreen();
  });
});
