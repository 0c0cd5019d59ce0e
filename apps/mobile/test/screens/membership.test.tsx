import { screen, waitFor } from '@testing-library/react-native';
import { createLocalMembershipService } from '../../dev/local-membership-service';
import type { MembershipService } from '../../src/device';
import { buildCloset, createFakeApi } from '../fake-api';
import {
  enterText,
  openSetting,
  pressButton,
  pressControl,
  readPhoneFile,
  renderApp,
  selectOption,
} from '../support';
import { chooseClosetAction, openImportFile } from '../support/membership-actions';

async function openPaywall(overrides: Partial<MembershipService> = {}) {
  const api = createFakeApi();
  await renderApp(api, { membershipService: { ...createLocalMembershipService(), ...overrides } });
  await openSetting('Bulk import');
  return api;
}

async function launchWithTwoClosets(membership: 'free' | 'member') {
  const api = createFakeApi({ membership });
  const closet = buildCloset({
    ownerId: api.user.id,
    name: 'Watches',
    createdAt: new Date().toISOString(),
  });
  api.state.closets.push(closet);
  api.addPiece({ name: 'Speedmaster', closetId: closet.id });
  await renderApp(api);
  await pressButton('My Closet, switch closet');
  await pressControl('radio', /^Watches,/);
  await screen.findByText('Speedmaster');
  return api;
}

async function previewFile(content: string | Buffer) {
  const api = createFakeApi({ membership: 'member' });
  const { device } = await renderApp(api);
  await openImportFile(device, content);
  const importPieces = async (buttonName: string) => {
    await pressButton(buttonName);
    await screen.findByText(/^Imported \d/);
    return api.getRequests('saveImportBatch').map((request) => request.body);
  };
  return { api, device, importPieces };
}

describe('the paywall', () => {
  it('returns to the task after a restore', async () => {
    await openPaywall({ restore: () => Promise.resolve('receipt') });
    await pressButton('Restore');

    expect(await screen.findByText('Choose a file')).toBeOnTheScreen();
  });

  it('sends no receipt when the user cancels', async () => {
    const api = await openPaywall({ purchase: () => Promise.resolve(null) });
    await pressButton('Purchase');
    await screen.findByText('Purchase cancelled.');

    expect(api.getRequests('redeemReceipt')).toEqual([]);
  });

  it("reports the store's failure", async () => {
    await openPaywall({ purchase: () => Promise.reject(new Error('Billing is unavailable')) });
    await pressButton('Purchase');

    expect(await screen.findByText("The store couldn't finish that. Try again.")).toBeOnTheScreen();
  });

  it('offers no second purchase while a receipt is unverified', async () => {
    const api = await openPaywall();
    api.failEndpoint('redeemReceipt', 'internal_error');
    await pressButton('Purchase');
    await screen.findByText(/^Your purchase is safe/);

    expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  });

  it('names the loading plans for screen readers', async () => {
    await openPaywall({ getPlans: () => new Promise(() => {}) });

    expect(await screen.findByLabelText('Loading plans')).toBeOnTheScreen();
  });

  it('offers no empty plan choice after the plans fail', async () => {
    await openPaywall({ getPlans: () => Promise.reject(new Error('Billing is unavailable')) });
    await screen.findByText("The store's plans didn't load.");

    expect(screen.queryByLabelText('Plan')).toBeNull();
  });

  it('says that a build with no billing service cannot sell', async () => {
    await renderApp(createFakeApi());
    await openSetting(/^Membership/);

    expect(await screen.findByText('Purchases are not available')).toBeOnTheScreen();
  });
});

describe("a member's benefits", () => {
  it('open their features', async () => {
    await renderApp(createFakeApi({ membership: 'member' }));
    await openSetting(/^Membership/);
    await pressButton('Export, CSV or insurance report');

    expect(await screen.findByText('Export CSV')).toBeOnTheScreen();
  });
});

describe('closets', () => {
  it('says that an extra closet is read-only after a downgrade', async () => {
    await launchWithTwoClosets('free');

    expect(screen.getByText('This closet is read-only')).toBeOnTheScreen();
  });

  it('takes no source for a piece in a read-only closet', async () => {
    await launchWithTwoClosets('free');
    await pressButton(/^Speedmaster,/);

    expect(await screen.findByRole('button', { name: 'Submit a source' })).toBeDisabled();
  });

  it('renames a closet', async () => {
    const api = await launchWithTwoClosets('member');
    await chooseClosetAction(/^Rename or delete/);
    await enterText('Closet name', 'Vault');
    await pressButton('Save');

    await waitFor(() => expect(api.state.closets[1]?.name).toBe('Vault'));
  });

  it('returns to the remaining closet after a deletion', async () => {
    await launchWithTwoClosets('free');
    await chooseClosetAction(/^Rename or delete/);
    await pressButton('Delete closet');
    await pressButton('Delete');

    expect(await screen.findByLabelText('My Closet, switch closet')).toBeOnTheScreen();
  });
});

describe('the import preview', () => {
  it('says how to save a file that is not UTF-8', async () => {
    await previewFile(Buffer.from('name\nHermès Birkin', 'latin1'));

    expect(await screen.findByText(/choose Save As and "CSV UTF-8"/)).toBeOnTheScreen();
  });

  it('offers no import until an ambiguous date is answered', async () => {
    await previewFile('name,date\nSamba,01/02/2024\nDunk,');
    await screen.findByText('Which date is 01/02/2024?');

    expect(screen.queryByText(/^Import \d/)).toBeNull();
  });

  it('imports an ambiguous date as the user answers', async () => {
    const { importPieces } = await previewFile('name,date\nSamba,01/02/2024');
    await pressButton('Feb 1, 2024');

    expect(await importPieces('Import 1 piece')).toMatchObject([
      { pieces: [{ purchaseDate: '2024-02-01' }] },
    ]);
  });

  it("says that a row's price is for each of its pieces", async () => {
    await previewFile('name,price,qty\nSamba,90,2');

    expect(await screen.findByText('$90 each')).toBeOnTheScreen();
  });

  it('imports a column that the user maps', async () => {
    const { importPieces } = await previewFile('name,Damage\nSamba,90');
    await pressControl('tab', /^Columns/);
    await selectOption('Damage', 'price');

    expect(await importPieces('Import 1 piece')).toMatchObject([
      { pieces: [{ purchasePriceCents: 9000 }] },
    ]);
  });

  it("imports the owner's correction of a converted price", async () => {
    const { importPieces } = await previewFile('name,price\nBirkin,€100');
    await pressButton(/^approx\. \$110 at the rate of Jan 5, 2026/);
    await enterText('Paid in US dollars', '120');
    await pressButton('Done');

    expect(await importPieces('Import 1 piece')).toMatchObject([
      { pieces: [{ paidUsdOverrideCents: 12000 }] },
    ]);
  });

  it('saves the failed rows with their cause', async () => {
    const { device } = await previewFile('name,price\nSamba,-5');
    await pressControl('tab', /^Errors/);
    await pressButton('Save 1 row to fix');
    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled());

    const [sharedFile] = device.shareSheet.shareFile.mock.calls[0]!;
    expect(readPhoneFile(sharedFile.uri).toString()).toContain(
      "price: A price can't be negative.,Samba",
    );
  });
});

describe('a running import', () => {
  it('continues with the failed batch after an error', async () => {
    const { api, importPieces } = await previewFile('name,qty\nSamba,100\nDunk,100\nGazelle,1');
    const restoreEndpoint = api.failEndpoint('saveImportBatch', 'internal_error');
    await pressButton('Import 201 pieces');
    await screen.findByText('Import stopped');
    restoreEndpoint();

    expect(await importPieces('Continue')).toMatchObject([
      { batchIndex: 0 },
      { batchIndex: 0 },
      { batchIndex: 1 },
    ]);
  });

  it('imports a repeated file only after the user confirms', async () => {
    const { api, importPieces } = await previewFile('name\nSamba');
    const restoreEndpoint = api.failEndpoint('saveImportBatch', 'duplicate_import');
    await pressButton('Import 1 piece');
    await screen.findByText("You've already imported this");
    restoreEndpoint();

    expect(await importPieces('Import again')).toMatchObject([
      { onDuplicate: 'reject' },
      { onDuplicate: 'import' },
    ]);
  });
});
