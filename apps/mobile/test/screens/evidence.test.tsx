import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { ExtractedListing, Source } from '@worthrobe/contract';
import { Linking } from 'react-native';
import { createFakeApi, type FakeApi } from '../fake-api';
import {
  enterText,
  phoneState,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
  setOnline,
} from '../support';

const LISTING_URL = 'https://shop.example/listings/1';
const PAGE_LISTING: ExtractedListing = {
  ...{ title: 'Dunk Low Panda', priceCents: 25_000, currency: 'USD', priceConfirmed: true },
  ...{ brand: null, imageUrl: null, styleCode: null, barcode: null, colorway: null, size: null },
  ...{ condition: null, category: null, state: 'sold', saleDate: null },
};
const PENDING: Partial<Source> = { origin: 'user', status: 'pending' };

/** For the navigation that every test repeats: a query by label costs far less than one by role. */
async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

async function openSources(sources: Partial<Source>[], api = createFakeApi()): Promise<FakeApi> {
  api.addPiece({ name: 'Dunk Low', brand: 'Nike', styleCode: 'DD1391-100' }, sources);
  api.handlers.extractLink = () => ({ status: 'extracted', listing: PAGE_LISTING, photoKey: null });
  await renderApp(api);
  await pressLabel(/^Dunk Low,/);
  await pressLabel(/^Sources,/);
  await screen.findByText(/^An estimate is not an appraisal/);
  return api;
}

async function openSourceForm(sources: Partial<Source>[] = [], api?: FakeApi): Promise<FakeApi> {
  const openedApi = await openSources(sources, api);
  await pressLabel('Submit a source');
  return openedApi;
}

const listStatuses = (api: FakeApi) => api.state.sources.map((source) => source.status);

describe('Sources', () => {
  it('opens a source in the browser', async () => {
    await openSources([{ url: LISTING_URL, title: 'Panda' }]);
    await pressControl('link', /^Panda,/);
    expect(Linking.openURL).toHaveBeenLastCalledWith(LISTING_URL);
  });

  it("copies a source's link", async () => {
    await openSources([{ url: LISTING_URL, title: 'Panda' }]);
    await pressButton('Actions for Panda');
    await pressButton('Copy link');
    await waitFor(() => expect(phoneState.clipboardText).toBe(LISTING_URL));
  });

  it('moves a research source to Similar products', async () => {
    await openSources([{ title: 'Panda' }]);
    await pressButton('Actions for Panda');
    await pressButton('Not my piece');
    await pressButton('Move to Similar');
    expect(
      within(await screen.findByLabelText('Similar products')).getByText('Panda'),
    ).toBeOnTheScreen();
  });

  it('withdraws a submitted source', async () => {
    await openSources([{ ...PENDING, title: 'Panda' }]);
    await pressButton('Actions for Panda');
    await pressButton('Withdraw');
    await pressButton('Withdraw source');
    expect(await screen.findByText('No sources yet')).toBeOnTheScreen();
  });

  it('adds a price to a link that could not be read', async () => {
    await openSources([{ ...PENDING, priceCents: null }]);
    await pressButton('Add price');
    await enterText('Price', '310');
    await pressButton('Submit for review');
    expect(await screen.findByRole('link', { name: /\$310/ })).toBeOnTheScreen();
  });

  it('leads back to the list when another phone withdraws the edited source', async () => {
    const api = await openSources([{ ...PENDING, priceCents: null }]);
    await pressButton('Add price');
    api.state.sources.length = 0;
    setAppState('background');
    setAppState('active');
    await pressButton('View sources');
    expect(await screen.findByText('No sources yet')).toBeOnTheScreen();
  });

  it('stays readable offline, with Refresh disabled', async () => {
    await openSources([{ title: 'Panda' }]);
    setOnline(false);
    expect(
      await screen.findByRole('button', { name: 'Refresh, Needs a connection' }),
    ).toBeDisabled();
    expect(screen.getByText('Panda')).toBeOnTheScreen();
  });

  it('opens a marketplace search with the source form waiting', async () => {
    await openSources([]);
    await pressButton('Find listings');
    await pressButton(/^eBay sold/);
    expect(await screen.findByRole('button', { name: 'Paste' })).toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('Nike%20DD1391-100'));
  });
});

describe('Submit a source', () => {
  it('shows the extracted price beside the typed one', async () => {
    await openSourceForm();
    await enterText('Link', LISTING_URL);
    await enterText('Price', '260');
    expect(await screen.findByLabelText('On the page: $250, Sold')).toBeOnTheScreen();
    expect(screen.getByLabelText('You entered: $260')).toBeOnTheScreen();
  });

  it('shows only the extracted price until one is typed', async () => {
    await openSourceForm();
    await enterText('Link', LISTING_URL);
    await screen.findByLabelText('On the page: $250, Sold');
    expect(screen.queryByLabelText(/^You entered/)).toBeNull();
  });

  it('asks for the price when the site blocks the server', async () => {
    const api = await openSourceForm();
    const suggestion = { name: null, brand: null, category: null, styleCode: null };
    api.handlers.extractLink = () => ({ status: 'failed', errorCode: 'link_blocked', suggestion });
    await enterText('Link', LISTING_URL);
    expect(
      await screen.findByText(/Enter the price below, and say whether it sold/),
    ).toBeOnTheScreen();
  });

  it('refuses a duplicate source and keeps the input', async () => {
    await openSourceForm([{ url: LISTING_URL }]);
    await enterText('Link', LISTING_URL);
    await enterText('Price', '260');
    await pressButton('Submit for review');
    expect(
      await screen.findByText('That link is already a source for this piece.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('260');
  });

  it('refuses a negative price and keeps the input', async () => {
    const api = await openSourceForm();
    await enterText('Link', LISTING_URL);
    await enterText('Price', '-5');
    await pressButton('Submit for review');
    expect(await screen.findByText("A price can't be negative.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Link')).toHaveDisplayValue(LISTING_URL);
    expect(api.getRequests('submitSource')).toEqual([]);
  });

  it('asks before discarding a typed link', async () => {
    await openSourceForm();
    await enterText('Link', LISTING_URL);
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('takes a moderator from their submission to its approval', async () => {
    const api = await openSourceForm([], createFakeApi({ role: 'moderator' }));
    await enterText('Link', LISTING_URL);
    await enterText('Price', '250');
    await pressButton('Submit for review');

    await pressButton('Review it now');
    await pressButton(/^Approve \$250/);

    await waitFor(() => expect(listStatuses(api)).toEqual(['active']));
  });

  it('continues with the next piece that needs evidence', async () => {
    const api = createFakeApi();
    const nextPiece = api.addPiece({ name: 'Samba' }, []);
    await openSourceForm([], api);

    for (const nextButton of ['Next piece', 'Done']) {
      phoneState.clipboardText = LISTING_URL;
      await pressButton('Paste');
      await screen.findByDisplayValue(LISTING_URL);
      await pressButton('Submit for review');
      await pressButton(nextButton);
    }

    expect(api.state.sources[1]?.pieceId).toBe(nextPiece.id);
  });
});
