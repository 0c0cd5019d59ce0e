import { screen } from '@testing-library/react-native';
import type { Source } from '@worthrobe/contract';
import { createFakeApi, type FakeApi } from '../fake-api';
import { enterText, openSetting, pressButton, pressControl, renderApp } from '../support';

const PENDING: Partial<Source> = { origin: 'user', status: 'pending' };

async function openModeration(...pieceSources: Partial<Source>[][]): Promise<FakeApi> {
  const api = createFakeApi({ role: 'moderator' });
  for (const sources of pieceSources) {
    api.addPiece(
      {},
      sources.map((source) => ({ ...PENDING, ...source })),
    );
  }
  await renderApp(api);
  await openSetting(/^Moderation/);
  return api;
}

const listStatuses = (api: FakeApi) => api.state.sources.map((source) => source.status);

describe('Moderation', () => {
  it("approves with the moderator's edits", async () => {
    const api = await openModeration([{ priceConfirmed: false }]);
    await pressButton('Edit');
    await enterText('Price', '199');
    await pressControl('radio', 'Ask');
    await pressButton('Apply');
    await pressControl('checkbox', 'Exact match');
    await pressControl('checkbox', 'I saw this price');
    await pressButton('Approve $199 · Ask');
    await screen.findByText('1 source approved.');
    expect(api.state.sources).toMatchObject([
      { priceCents: 19_900, priceType: 'ask', match: 'similar', isPriceSeen: true },
    ]);
  });

  it('withdraws "I saw this price" from a sale that is marked as a best offer', async () => {
    const api = await openModeration([{ priceConfirmed: false, priceType: 'sold' }]);
    await pressControl('checkbox', 'I saw this price');
    await pressControl('checkbox', 'Best offer accepted');
    expect(screen.queryByText('I saw this price')).toBeNull();
    await pressButton(/^Approve \$/);
    await screen.findByText('1 source approved.');
    expect(api.state.sources).toMatchObject([{ isBestOffer: true, isPriceSeen: false }]);
  });

  it('approves in one batch only the sources that agree with their page', async () => {
    const api = await openModeration(
      [{}, { priceConfirmed: false }],
      [{ matchReason: 'A replica' }, {}],
    );
    await pressButton('Approve these 2');
    await screen.findByText('2 sources approved.');
    expect(listStatuses(api)).toEqual(['active', 'pending', 'pending', 'active']);
  });

  it('rejects with a reason', async () => {
    const api = await openModeration([{}]);
    await pressButton('Reject');
    await pressButton('A different product');
    await pressButton('Reject source');
    await screen.findByText('1 source rejected.');
    expect(api.state.sources[0]?.rejectionReason).toBe('A different product');
  });

  it('returns a source to the queue on Undo', async () => {
    await openModeration([{}]);
    await pressButton(/^Approve \$280/);
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: /^Approve \$280/ })).toBeOnTheScreen();
  });

  it('keeps a source in the queue when the decision fails', async () => {
    const api = await openModeration([{}]);
    api.failEndpoint('decideSources', 'internal_error');
    await pressButton(/^Approve \$280/);
    await screen.findByText(/^Something went wrong on the server/);
    expect(screen.getByRole('button', { name: /^Approve \$280/ })).toBeOnTheScreen();
  });

  it('lists a decision in the log', async () => {
    await openModeration([{ title: 'Panda' }]);
    await pressButton(/^Approve \$280/);
    await screen.findByText('1 source approved.');
    await pressControl('tab', 'Log');
    expect(
      await screen.findByRole('button', { name: 'Undo the decision on Panda' }),
    ).toBeOnTheScreen();
  });
});
