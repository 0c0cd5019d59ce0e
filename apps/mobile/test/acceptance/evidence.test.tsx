import { screen, waitFor, within } from '@testing-library/react-native';
import { formatMoney } from '@worthrobe/valuation';
import { createSampleListingUrl } from '../../../server/dev/sample-shop/sample-listing';
import {
  createServerAccount,
  enterText,
  phoneState,
  pressButton,
  pressControl,
  renderAppWithServer,
  selectOption,
  type ServerAccount,
} from '../support';
import { addApprovedSource } from '../support/approved-sources';

/** The server is shared and so are approved listings, so each test has a product of its own. */
function generateStyleCode(): string {
  const digits = String(Math.floor(1_000_000 + Math.random() * 9_000_000));
  return `FZ${digits.slice(0, 4)}-${digits.slice(4)}`;
}

async function openSources(pieceName: string): Promise<void> {
  await pressButton(new RegExp(`^${pieceName},`));
  await pressButton(/^Sources,/);
}

describe('Acceptance 2: manual add feeds the totals', () => {
  type ClosetLabels = Record<'row' | 'difference' | 'change', string>;

  async function addPieceByHand(name: string, styleCode: string): Promise<void> {
    await pressButton('Add a piece');
    await pressButton(/^Enter by hand,/);
    await enterText('Name', name);
    await enterText('Style code', styleCode);
    await selectOption('Category', 'sneakers');
    await selectOption('Condition', 'new');
    await enterText('Price paid', '200');
    await pressButton('Save');
  }

  async function pasteSale(account: ServerAccount, styleCode: string, priceCents: number) {
    phoneState.clipboardText = createSampleListingUrl(account.shopUrl, {
      ...{ title: `Nike Cortez ${styleCode}`, brand: 'Nike', category: 'sneakers', styleCode },
      ...{ priceCents, currency: 'USD', state: 'sold' },
    });
    await pressButton('Paste');
    await screen.findByText('The page confirms this price.');
    await pressControl('radio', 'Exact match');
    await pressButton('Submit for review');
    await screen.findByText('Awaiting review');
  }

  /** Other tests' sources are in the same queue, so the group is found by its style code. */
  async function approveGroup(account: ServerAccount, styleCode: string): Promise<void> {
    await waitFor(async () => {
      const { groups } = await account.call('listPendingSources', {});
      const sources = groups.flatMap((group) => group.sources);
      const readSources = sources.filter(({ extracted }) => extracted?.styleCode === styleCode);
      expect(readSources).toHaveLength(3);
    });
    await pressControl('tab', 'Settings');
    await pressButton(/^Moderation/);
    await pressButton(`Approve all 3 for Cortez ${styleCode}`);
    await screen.findByText('3 sources approved.');
  }

  /** Returns the labels of the piece's row and the header once they show the server's estimate. */
  async function readClosetLabels(account: ServerAccount): Promise<ClosetLabels> {
    const params = { closetId: account.closetId };
    const { pieces } = await account.call('listPieces', { params, query: {} });
    const estimateText = formatMoney(pieces[0]!.estimate!.valueCents!);
    function getLabel(pattern: RegExp): string {
      const { props } = screen.getByLabelText(pattern);
      return props.accessibilityLabel ?? props['aria-label'];
    }

    await waitFor(() => expect(getLabel(/^Cortez/)).toContain(estimateText));
    return {
      row: getLabel(/^Cortez/),
      difference: getLabel(/^Difference:/),
      change: getLabel(/^Change:/),
    };
  }

  let labels: ClosetLabels;

  // The app is unmounted after each test, so one run of the flow serves all of them.
  beforeAll(async () => {
    const account = await createServerAccount({ role: 'moderator' });
    const styleCode = generateStyleCode();
    // The first page starts a worker thread, which can outlast the app's timeout on a busy machine.
    await account.call('extractLink', { body: { url: account.shopUrl } });
    await renderAppWithServer(account);

    await addPieceByHand(`Cortez ${styleCode}`, styleCode);
    await pressButton('Submit a source');
    await pasteSale(account, styleCode, 25_000);
    for (const priceCents of [30_000, 28_000]) {
      await pressButton('Add another source');
      await pasteSale(account, styleCode, priceCents);
    }
    await pressButton('Done');
    await pressButton('Back');
    await approveGroup(account, styleCode);
    await pressButton('Back');
    await pressControl('tab', 'Closet');
    labels = await readClosetLabels(account);
  }, 180_000);

  it('estimates $280 from sales at $250, $300 and $280', () => {
    expect(labels.row).toContain('$280');
  });

  it('labels the estimate as good evidence', () => {
    expect(labels.row).toContain('Good evidence');
  });

  it('shows a difference of +$80 from the $200 paid', () => {
    expect(labels.difference).toBe('Difference: +$80');
  });

  it('shows a change of +40.0%', () => {
    expect(labels.change).toBe('Change: +40.0%');
  });
});

describe('Acceptance 6: exact and similar are split', () => {
  let account: ServerAccount;

  beforeAll(async () => {
    account = await createServerAccount({ role: 'moderator' });
    const piece = await account.createPiece({
      name: 'Field jacket',
      category: 'apparel',
      styleCode: generateStyleCode(),
    });
    const target = { account, moderator: account, pieceId: piece.id };
    await addApprovedSource(target, { priceCents: 25_000 });
    await addApprovedSource(target, { priceCents: 30_000, isPriceSeen: false });
    await addApprovedSource(target, { priceCents: 18_000, match: 'similar' });
    await addApprovedSource(target, { priceCents: 19_000, match: 'similar' });
  });

  it.each([
    ['Exact matches', ['$250', '$300']],
    ['Similar products', ['$180', '$190']],
  ])('lists two prices under "%s"', async (heading, expectedPrices) => {
    await renderAppWithServer(account);
    await openSources('Field jacket');

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    const prices = within(screen.getByLabelText(heading)).getAllByText(/^\$/);
    expect(prices.map((price) => price.props.children).sort()).toEqual(expectedPrices);
  });

  it('labels the unconfirmed price and no other', async () => {
    await renderAppWithServer(account);
    await openSources('Field jacket');

    const row = await screen.findByRole('link', { name: /Unconfirmed price/ });
    expect(within(row).getByText('$300')).toBeOnTheScreen();
    expect(within(row).getByText('Unconfirmed price')).toBeOnTheScreen();
  });
});
