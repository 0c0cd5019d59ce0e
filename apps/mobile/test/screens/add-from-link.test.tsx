import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fake-api';
import { FAKE_LISTING } from '../fake-api/handlers/link-import';
import { phoneState, pressButton, renderApp, setOnline } from '../support';
import { openAddFromLink, readLink } from '../support/link-actions';

const LINK = 'https://shop.example.com/products/air-jordan-1';

async function launchAddFromLink(api = createFakeApi()) {
  await renderApp(api);
  await openAddFromLink();
  return api;
}

describe('Add from link', () => {
  it('reads the link inside pasted share text', async () => {
    const api = await launchAddFromLink();
    phoneState.clipboardText = `Look what I found: ${LINK}. Nice?`;

    await pressButton('Paste');
    await screen.findByText(FAKE_LISTING.title);

    expect(api.getRequests('extractLink')).toMatchObject([{ body: { url: LINK } }]);
  });

  it('refuses a 2,049-character link and keeps it in the field', async () => {
    await launchAddFromLink();
    const longLink = LINK.padEnd(2049, 'a');

    await readLink(longLink);

    expect(await screen.findByText('A link can have at most 2,048 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Product link')).toHaveDisplayValue(longLink);
  });

  it('removes the format error when the link is cleared', async () => {
    await launchAddFromLink();
    await readLink('notaurl');
    await screen.findByText(/^Enter a full link/);

    await pressButton('Clear link');

    await screen.findByLabelText('Paste');
    expect(screen.queryByText(/^Enter a full link/)).toBeNull();
  });

  it('labels a price that the page does not confirm', async () => {
    const api = createFakeApi();
    const listing = { ...FAKE_LISTING, priceConfirmed: false };
    api.handlers.extractLink = () => ({ status: 'extracted', listing, photoKey: null });
    await launchAddFromLink(api);

    await readLink(LINK);

    expect(await screen.findByText('Unconfirmed price')).toBeOnTheScreen();
  });

  it('fills the price paid only after a tap on the listed price', async () => {
    await launchAddFromLink();
    await readLink(LINK);
    await pressButton('Continue');
    expect(await screen.findByLabelText('Price paid')).toHaveDisplayValue('');

    await pressButton('Use the listed price, $320');

    expect(screen.getByLabelText('Price paid')).toHaveDisplayValue('320');
  });

  it("starts the form with the URL's suggestion when the site blocks the server", async () => {
    const api = createFakeApi();
    api.handlers.extractLink = () => ({
      status: 'failed',
      errorCode: 'link_blocked',
      suggestion: { name: 'Air Jordan 1', brand: 'Jordan', category: 'sneakers', styleCode: null },
    });
    await launchAddFromLink(api);
    await readLink(LINK);
    await screen.findByText("Couldn't read that page");

    await pressButton('Enter by hand');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Air Jordan 1');
  });

  it('says that reading needs a connection', async () => {
    await launchAddFromLink();
    setOnline(false);

    await readLink(LINK);

    await screen.findByText(/we keep the link as a source/);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('says that it is offline before a link is entered', async () => {
    await launchAddFromLink();

    setOnline(false);

    expect(await screen.findByText(/^Reconnect to read a link/)).toBeOnTheScreen();
  });
});
