import { runInThisContext } from 'node:vm';
import { screen, waitFor } from '@testing-library/react-native';
import type { NewPiece } from '@worthrobe/contract';
import {
  createServerAccount,
  enterText,
  generateEmail,
  pressButton,
  pressControl,
  renderAppWithServer,
  selectDate,
  selectOption,
  signIn,
} from '../support';
import { addApprovedSource } from '../support/approved-sources';

/** Launches the app with one piece named Dunk, valued by one approved sale if a price is given. */
async function launchWithPiece(fields: Partial<NewPiece>, estimateCents?: number) {
  const account = await createServerAccount();
  const { id: pieceId } = await account.createPiece({ name: 'Dunk', ...fields });
  if (estimateCents !== undefined) {
    const moderator = await createServerAccount({ role: 'moderator' });
    await addApprovedSource({ account, moderator, pieceId }, { priceCents: estimateCents });
  }
  await renderAppWithServer(account);
  await pressButton(/^Dunk, /);
  return () => account.call('getPiece', { params: { pieceId } });
}

describe('Acceptance 1: a new account shows the empty state', () => {
  beforeEach(async () => {
    await renderAppWithServer(null);
    await signIn(generateEmail());
  });

  it('opens My Closet with the empty state', async () => {
    expect(await screen.findByText('Add your first piece')).toBeOnTheScreen();
    expect(screen.getByText('My Closet')).toBeOnTheScreen();
  });

  it('totals 0 of 0 valued', async () => {
    expect(await screen.findByText('0 of 0 valued')).toBeOnTheScreen();
  });
});

describe('Acceptance 5: no evidence is stated plainly', () => {
  beforeEach(async () => {
    await launchWithPiece({ purchasePriceCents: 20_000 });
    await screen.findByText('Mark sold');
  });

  it('says Not enough evidence', () => {
    expect(screen.getByText('Not enough evidence')).toBeOnTheScreen();
  });

  it('shows no profit or loss', () => {
    expect(screen.getByLabelText('Paid: $200')).toBeOnTheScreen();
    expect(screen.queryByText(/Difference|[+−]\$|%/)).toBeNull();
  });
});

describe('Acceptance 7: selling moves the piece', () => {
  beforeEach(async () => {
    const fetchPiece = await launchWithPiece({ purchasePriceCents: 10_000 }, 12_000);
    await screen.findByLabelText('Estimate: $120');
    await pressButton('Mark sold');
    await enterText('Sale price', '150');
    await enterText('Fees', '10');
    await pressButton('Save sale');
    await waitFor(async () => expect((await fetchPiece()).list).toBe('sold'));
    await screen.findByText('Sold on');
    await pressButton('Back');
  });

  it('lists it under Sold with realized +$40', async () => {
    await pressControl('tab', 'Sold, 1');

    expect(await screen.findByLabelText(/^Dunk, /)).toHaveTextContent(/\+\$40 realized/);
  });

  it('removes it from the closet totals', async () => {
    expect(await screen.findByText('0 of 0 valued')).toBeOnTheScreen();
    expect(screen.queryByText('$120')).toBeNull();
  });
});

describe('closet totals', () => {
  it.each([
    {
      name: 'a gift',
      price: '0',
      estimateCents: 28_000,
      valued: '1 of 1',
      paid: '$0',
      difference: '+$280',
      change: '—',
    },
    {
      name: 'a blank price',
      price: '',
      estimateCents: 28_000,
      valued: '0 of 1',
      paid: '—',
      difference: '—',
      change: '—',
    },
    {
      name: 'a $30,000,000 piece',
      price: '30,000,000',
      estimateCents: 3_300_000_001,
      valued: '1 of 1',
      paid: '$30,000,000',
      difference: '+$3,000,000.01',
      change: '+10.0%',
    },
  ])(
    'are correct for $name',
    async ({ price, estimateCents, valued, paid, difference, change }) => {
      const fetchPiece = await launchWithPiece({ purchasePriceCents: 1 }, estimateCents);
      await pressButton('Edit');
      await enterText('Price paid', price);
      await pressButton('Save');
      await waitFor(async () => expect((await fetchPiece()).purchasePriceCents).not.toBe(1));
      await pressButton('Back');

      expect(await screen.findByText(`${valued} pieces valued`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Paid: ${paid}`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Difference: ${difference}`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Change: ${change}`)).toBeOnTheScreen();
    },
  );

  it('are correct for a euro purchase', async () => {
    const fetchPiece = await launchWithPiece(
      { purchasePriceCents: 100_000, purchaseDate: '2022-02-14' },
      150_000,
    );
    await pressButton('Edit');
    await selectOption('Currency', 'EUR');
    await pressButton('Save');
    await waitFor(async () => expect((await fetchPiece()).currency).toBe('EUR'));
    await pressButton('Back');

    expect(await screen.findByLabelText('Paid: $1,179.40, approx.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Difference: +$320.60')).toBeOnTheScreen();
  });
});

describe('a purchase date, with the server in Berlin', () => {
  // Jest's `process.env` is a copy; only the real one changes the time zone.
  const realEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  afterEach(() => {
    realEnvironment.TZ = originalTimeZone;
  });

  it.each([
    ['America/Los_Angeles', -8],
    ['Pacific/Auckland', 13],
  ])('is unchanged by repeated saves on a phone in %s', async (timeZone, utcOffsetHours) => {
    realEnvironment.TZ = timeZone;
    expect(new Date('2022-02-14').getTimezoneOffset()).toBe(utcOffsetHours * -60);
    const fetchPiece = await launchWithPiece({});

    for (const notes of ['First save', 'Second save']) {
      await pressButton('Edit');
      if (notes === 'First save') await selectDate('Purchase date', '2022-02-14');
      await enterText('Notes', notes);
      await pressButton('Save');
      await waitFor(async () => expect((await fetchPiece()).notes).toBe(notes));
    }

    expect((await fetchPiece()).purchaseDate).toBe('2022-02-14');
    expect(await screen.findByText(/Bought Feb 14, 2022/)).toBeOnTheScreen();
  });
});
