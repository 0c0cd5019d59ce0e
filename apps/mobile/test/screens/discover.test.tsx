import { screen, waitFor } from '@testing-library/react-native';
import type { Closet, User } from '@worthrobe/contract';
import { formatAge } from '../../src/features/discover/public-piece-text';
import { addAccount, createFakeApi, type FakeApi } from '../fake-api';
import { getDiscoverState } from '../fake-api/handlers/discover';
import {
  enterText,
  openSetting,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../support';

const PAID_200 = {
  purchasePriceCents: 20_000,
  paidUsd: { cents: 20_000, basis: 'same_currency', rateDate: null },
} as const;
const UNCONFIRMED_280 = [{ priceCents: 28_000, priceUsdCents: 28_000, priceConfirmed: false }];

let api: FakeApi;
let otherCloset: Closet;

function createApi(userOverrides?: Partial<User>): void {
  api = createFakeApi(userOverrides);
  otherCloset = addAccount(api.state, {
    displayName: 'Dial Days',
    email: 'dial@example.com',
  }).closet;
  otherCloset.visibility = 'public';
  const closetId = otherCloset.id;
  api.addPiece({ closetId, name: 'Green diver', category: 'watch', ...PAID_200 }, UNCONFIRMED_280);
  api.addPiece({ closetId, name: 'Flap bag', category: 'bag' });
}

beforeEach(() => createApi());

async function openDiscover(): Promise<void> {
  await renderApp(api);
  await pressControl('tab', 'Discover');
}

async function openPublicCloset(): Promise<void> {
  await openDiscover();
  await pressButton(/^Green diver,/);
}

async function launchSetting(name: string | RegExp): Promise<void> {
  await renderApp(api);
  await openSetting(name);
}

it.each([
  ['2026-03-31T11:59:30Z', 'now'],
  ['2026-03-31T11:01:00Z', '59m'],
  ['2026-03-30T12:00:01Z', '23h'],
  ['2026-03-01T12:00:00Z', '30d'],
  ['2026-01-15T12:00:00Z', expect.stringMatching(/^Jan 1[56]$/)],
])('formats the age of %s', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2026-03-31T12:00:00Z'))).toEqual(expected);
});

describe('Discover', () => {
  it('shows an estimate with its evidence labels', async () => {
    await openDiscover();

    expect(
      await screen.findByLabelText(
        /^Green diver, Dial Days.*\$280, Limited evidence, Unconfirmed price$/,
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['a category', () => pressButton('Bags')],
    ['a search', () => enterText('Search public closets', 'flap')],
  ])('narrows the feed by %s', async (_description, applyFilter) => {
    await openDiscover();
    await screen.findByText('Green diver');

    await applyFilter();

    await waitFor(() => expect(screen.queryAllByText('Green diver').length).toBe(0));
    expect(await screen.findByText('Flap bag')).toBeOnTheScreen();
  });

  it("labels the viewer's own piece as theirs", async () => {
    api.closet.visibility = 'public';
    api.addPiece({ name: 'Own watch' });

    await openDiscover();

    expect(await screen.findByLabelText(/^Own watch, You,/)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderApp(api);
    setOnline(false);

    await pressControl('tab', 'Discover');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('says so when a piece went private before it was saved', async () => {
    await openDiscover();
    await screen.findByText('Flap bag');
    otherCloset.visibility = 'private';

    await pressButton('Save Flap bag to Wishlist');

    expect(await screen.findByText('That piece is no longer public.')).toBeOnTheScreen();
  });
});

describe('a public closet', () => {
  it.each([true, false])('shows P&L only if its owner does: %s', async (showPnlPublic) => {
    otherCloset.showPnlPublic = showPnlPublic;

    await openPublicCloset();

    await screen.findByText('Pieces');
    expect(screen.queryByLabelText('Difference: +$80') !== null).toBe(showPnlPublic);
  });

  it('says so when it is no longer public', async () => {
    api.failEndpoint('getPublicCloset', 'not_found');

    await openPublicCloset();

    expect(await screen.findByText("This closet isn't public")).toBeOnTheScreen();
  });

  it('sends a typed report again after a failure', async () => {
    const restoreEndpoint = api.failEndpoint('reportCloset', 'internal_error');
    await openPublicCloset();
    await pressButton('Report or block');
    await pressButton(/^Report this closet/);
    await enterText('Reason', 'These are my photos');
    await pressButton('Send report');
    await screen.findByText('Something went wrong on the server. Try again.');
    restoreEndpoint();

    await pressButton('Send report');

    await screen.findByText(/A moderator will review/);
    const { reasonsByClosetId } = getDiscoverState(api.state);
    expect(reasonsByClosetId.get(otherCloset.id)).toBe('These are my photos');
  });

  it('leaves the feed when its owner is blocked', async () => {
    await openPublicCloset();
    await pressButton('Report or block');
    await pressButton(/^Block this collector/);

    await pressButton('Block');

    expect(await screen.findByText('No public closets yet')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('unblocks a collector', async () => {
    getDiscoverState(api.state).blockedUserIds.add(otherCloset.ownerId);
    await launchSetting('Blocked collectors');

    await pressButton('Unblock Dial Days');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  it('makes a closet public', async () => {
    await launchSetting('Privacy');

    await pressControl('switch', /^Public closet/);

    await waitFor(() =>
      expect(api.closet).toMatchObject({ visibility: 'public', showPnlPublic: false }),
    );
  });

  it('changes the name that others see', async () => {
    await launchSetting('Privacy');
    await pressButton(/^You appear as/);
    await enterText('Display name', 'Sole Shelf');

    await pressButton('Save');

    await waitFor(() => expect(api.state.users[0]?.displayName).toBe('Sole Shelf'));
  });

  it('does not describe a hidden closet as listed', async () => {
    Object.assign(api.closet, { visibility: 'public', hiddenReason: 'Stolen photos' });

    await launchSetting('Privacy');

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it('previews the owned pieces without what was paid', async () => {
    api.addPiece({ name: 'Owned watch', ...PAID_200 }, UNCONFIRMED_280);
    api.addPiece({ name: 'Wished watch', list: 'wishlist' });
    await launchSetting('Privacy');

    await pressButton(/^Preview what others see/);

    await screen.findByText('Preview');
    expect(await screen.findByText('Owned watch')).toBeOnTheScreen();
    expect(screen.queryByText(/Wished watch|\$200/)).toBeNull();
  });

  it('tells the owner why a moderator hid a closet', async () => {
    api.closet.hiddenReason = 'Stolen photos';

    await launchSetting('Privacy');

    expect(await screen.findByText(/Reason: Stolen photos/)).toBeOnTheScreen();
  });
});

describe('the moderation of reports', () => {
  beforeEach(() => {
    createApi({ role: 'moderator' });
    getDiscoverState(api.state).reasonsByClosetId.set(otherCloset.id, 'These are my photos');
  });

  async function openReports(): Promise<void> {
    await launchSetting(/^Moderation/);
    await pressControl('tab', /^Reports/);
  }

  it('hides a closet with a reason', async () => {
    await openReports();
    await pressButton('Hide closet of Dial Days');
    await pressButton('Stolen photos');

    await pressButton('Hide closet');

    await screen.findByText('No open reports');
    expect(otherCloset.hiddenReason).toBe('Stolen photos');
  });

  it('dismisses a report and leaves the closet public', async () => {
    await openReports();

    await pressButton('Dismiss the reports on Dial Days');

    await screen.findByText('No open reports');
    expect(otherCloset.hiddenReason).toBeNull();
  });

  it('unhides a closet', async () => {
    otherCloset.hiddenReason = 'Spam';
    await openReports();
    await pressControl('radio', 'Hidden closets');

    await pressButton('Unhide closet of Dial Days');

    expect(await screen.findByText('No hidden closets')).toBeOnTheScreen();
  });
});
