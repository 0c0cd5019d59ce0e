import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCloset, createFakeApi, type FakeApi } from '../fake-api';
import { buildClosetHistory, buildSnapshot, getFakeHistory } from '../fake-api/handlers/history';
import { phoneState, pressButton, pressControl, renderApp, setOnline } from '../support';

const MOVEMENT = {
  startDate: '2024-01-01',
  endDate: '2024-01-03',
  market: { cents: 3_001, pieceCount: 1 },
  added: { cents: 9_000, pieceCount: 2 },
  removed: { cents: -4_000, pieceCount: 1 },
};
const SNAPSHOTS = [
  buildSnapshot('2024-01-01', 21_000),
  buildSnapshot('2024-01-02', null),
  buildSnapshot('2024-01-03', 29_001, { limitedCount: 1 }),
];

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.addPiece({ name: 'Dunk', purchasePriceCents: 20_000 }, [{}]);
});

const findChart = () => screen.findByLabelText(/^Value history\. From/);

describe('the History tab', () => {
  async function openHistory(): ReturnType<typeof renderApp> {
    getFakeHistory(api.state).closetHistory = buildClosetHistory(SNAPSHOTS, MOVEMENT);
    const app = await renderApp(api);
    await pressControl('tab', 'History');
    await screen.findByText('What moved it');
    return app;
  }

  it('shows the three parts of the change and their sum', async () => {
    await openHistory();

    const amounts = screen.getAllByText(/^[+−]\$/).map((text) => text.props.children as string);
    expect(amounts).toEqual(['+$30.01', '+$90', '−$40', '+$80.01']);
  });

  it('reads the touched day', async () => {
    await openHistory();
    fireEvent(await findChart(), 'responderGrant', { nativeEvent: { locationX: 0 } });

    expect(await screen.findByText('$210')).toBeOnTheScreen();
  });

  it('tells a screen reader that a day had nothing valued', async () => {
    await openHistory();
    fireEvent(await findChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(await findChart()).toHaveAccessibilityValue({ text: 'Jan 2, 2024: nothing valued' });
  });

  it('is readable after a launch with no connection', async () => {
    const { restartApp } = await openHistory();
    setOnline(false);
    await restartApp();
    await pressControl('tab', 'History');

    expect(await screen.findByText('$290.01')).toBeOnTheScreen();
  });

  it('is stored for a closet that was never opened', async () => {
    const closet = buildCloset({ ownerId: api.user.id, createdAt: '2030-01-01T00:00:00.000Z' });
    api.state.closets.push(closet);
    await renderApp(api);

    await waitFor(() =>
      expect([...phoneState.asyncStorage.keys()]).toContainEqual(
        expect.stringMatching(`getClosetHistory.*${closet.id}`),
      ),
    );
  });

  it('shows the first snapshot once the refresh that takes it ends', async () => {
    await renderApp(api);
    await pressControl('tab', 'History');
    await screen.findByText('No history yet');
    getFakeHistory(api.state).closetHistory = buildClosetHistory(SNAPSHOTS.slice(0, 1));
    await pressButton('Take the first snapshot');

    expect(await screen.findByText(/^This is your first snapshot/)).toBeOnTheScreen();
  });
});

it('shows the progress of Refresh all until it is stopped', async () => {
  api.handlers.getClosetRefresh = () => ({
    status: api.getRequests('cancelClosetRefresh').length === 0 ? 'running' : 'cancelled',
    completedCount: 4,
    totalCount: 12,
  });
  await renderApp(api);
  await pressButton('Refresh all');
  expect(await screen.findByText('Refreshed 4 of 12 pieces')).toBeOnTheScreen();
  await pressButton('Stop refreshing');

  expect(await screen.findByText('Refresh stopped.')).toBeOnTheScreen();
});

it("says that a piece's history needs a connection when none is stored", async () => {
  await renderApp(api);
  await screen.findByText('Dunk');
  setOnline(false);
  await pressButton(/^Dunk, /);

  expect(await screen.findByText(/^Open this piece once while online/)).toBeOnTheScreen();
});
