import { screen, waitFor } from '@testing-library/react-native';
import { createLocalMembershipService } from '../../dev/local-membership-service';
import {
  createServerAccount,
  enterText,
  openSetting,
  pressButton,
  readPhoneFile,
  renderAppWithServer,
} from '../support';
import { chooseClosetAction, openImportFile } from '../support/membership-actions';

const CSV_TEXT = 'Shoe Name;Cost\nSamba OG;89,90\nDunk Low;abc\nGazelle;120';

async function launchAsMember() {
  const account = await createServerAccount({ membership: 'member' });
  const listPieceNames = async () => {
    const { pieces } = await account.call('listPieces', {
      params: { closetId: account.closetId },
      query: {},
    });
    return pieces.map((piece) => piece.name).sort();
  };
  return { account, listPieceNames, ...(await renderAppWithServer(account)) };
}

describe('Acceptance 8: free users hit the closet limit', () => {
  beforeEach(async () => {
    await renderAppWithServer(await createServerAccount(), {
      membershipService: createLocalMembershipService(),
    });
    await chooseClosetAction('New closet');
  });

  it('shows the paywall instead of a second closet', async () => {
    expect(await screen.findByText('Add another closet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Closet name')).toBeNull();
  });

  it('creates the second closet after a purchase', async () => {
    await pressButton('Purchase');
    await enterText('Closet name', 'Watches');
    await pressButton('Create closet');

    expect(await screen.findByLabelText('Watches, switch closet')).toBeOnTheScreen();
  });
});

describe('Bulk import', () => {
  it('stores the valid rows of a file', async () => {
    const { device, listPieceNames } = await launchAsMember();
    await openImportFile(device, CSV_TEXT);
    await pressButton('Import 2 pieces');
    await screen.findByText('Imported 2 pieces');

    expect(await listPieceNames()).toEqual(['Gazelle', 'Samba OG']);
  });

  it('removes the imported pieces on undo', async () => {
    const { device, listPieceNames } = await launchAsMember();
    await openImportFile(device, CSV_TEXT);
    await pressButton('Import 2 pieces');
    await pressButton('Undo the import of closet.csv');
    await pressButton('Delete pieces');
    await screen.findByText('Removed 2 pieces.');

    expect(await listPieceNames()).toEqual([]);
  });
});

describe('Export', () => {
  it("passes the server's CSV to the share sheet", async () => {
    const { account, device } = await launchAsMember();
    await account.createPiece({ name: 'Birkin 30' });
    await openSetting('Export');
    await pressButton('Export CSV');
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());

    const [sharedFile] = device.shareSheet.shareFile.mock.calls[0]!;
    expect(readPhoneFile(sharedFile.uri).toString()).toContain('\r\nBirkin 30,');
  });
});
