import { screen, waitFor } from '@testing-library/react-native';
import {
  createServerAccount,
  enterText,
  phoneState,
  pressButton,
  renderAppWithServer,
  selectOption,
  type ServerAccount,
} from '../support';
import { openAddFromLink, readLink } from '../support/link-actions';

const PAGE_TIMEOUT = { timeout: 60_000 };

async function launchAddFromLink() {
  const account = await createServerAccount();
  await renderAppWithServer(account);
  await openAddFromLink();
  return account;
}

async function listPieces(account: ServerAccount) {
  const params = { closetId: account.closetId };
  return (await account.call('listPieces', { params, query: {} })).pieces;
}

describe('Acceptance 4: Bad link is caught', () => {
  it('shows a format message for "notaurl"', async () => {
    await launchAddFromLink();

    await readLink('notaurl');

    expect(
      await screen.findByText('Enter a full link that starts with http:// or https://.'),
    ).toBeOnTheScreen();
  });

  it('sends nothing to the server', async () => {
    await launchAddFromLink();

    await readLink('notaurl');
    await screen.findByText(/^Enter a full link/);

    expect(phoneState.requests.filter(({ url }) => url.endsWith('/link/extract'))).toEqual([]);
  });
});

describe('Adding a piece from a link', () => {
  it("saves the page's product with its photo, and the page as evidence", async () => {
    const account = await launchAddFromLink();
    const sourceUrl = `${account.shopUrl}/products/air-jordan-1-chicago-dz5485-612`;

    // The first page starts a worker thread, which can outlast the app's timeout on a busy machine.
    await account.call('extractLink', { body: { url: `${sourceUrl}-sale-1` } });

    await readLink(sourceUrl);
    await screen.findByText('Asking price', {}, PAGE_TIMEOUT);
    await pressButton('Continue');
    await enterText('Price paid', '200');
    await pressButton('Save');

    await waitFor(
      async () => {
        expect(await listPieces(account)).toMatchObject([
          {
            sourceUrl,
            styleCode: 'DZ5485-612',
            purchasePriceCents: 20_000,
            photoKeys: [expect.any(String)],
            estimate: { valueCents: expect.any(Number) },
          },
        ]);
      },
      { ...PAGE_TIMEOUT, interval: 500 },
    );
  });

  it('keeps a dead link as a pending source of the piece entered by hand', async () => {
    const account = await launchAddFromLink();
    const url = `${account.shopUrl}/products/omega-seamaster-diver`;

    await readLink(url);
    await screen.findByText(/That page no longer exists/, {}, PAGE_TIMEOUT);
    await pressButton('Enter by hand');
    await selectOption('Condition', 'good');
    await pressButton('Save');

    await waitFor(
      async () => {
        const [piece] = await listPieces(account);
        const { sources } = await account.call('listSources', {
          params: { pieceId: piece!.id },
        });
        expect(sources).toContainEqual(expect.objectContaining({ url, status: 'pending' }));
      },
      { ...PAGE_TIMEOUT, interval: 500 },
    );
  });
});
