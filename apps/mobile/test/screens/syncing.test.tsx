import { screen, waitFor } from '@testing-library/react-native';
import type { Piece } from '@worthrobe/contract';
import { createFakeApi, type FakeApi } from '../fake-api';
import {
  enterText,
  phoneState,
  pressButton,
  renderApp,
  selectOption,
  setAppState,
  setOnline,
} from '../support';

let api: FakeApi;
let piece: Piece;

beforeEach(() => {
  api = createFakeApi();
  piece = api.addPiece({ name: 'Dunk', purchasePriceCents: 20_000 }, [{ title: 'Dunk Low, sold' }]);
});

describe('syncing', () => {
  it("shows a piece's sources after a launch with no connection", async () => {
    const { restartApp } = await renderApp(api);
    await screen.findByText('Dunk');
    setOnline(false);
    await restartApp();
    await pressButton(/^Dunk, /);
    await pressButton(/^Sources,/);

    expect(await screen.findByText('Dunk Low, sold')).toBeOnTheScreen();
  });

  it('notices a connection that returned while the app was in the background', async () => {
    await renderApp(api);
    await screen.findByText('Dunk');
    setOnline(false);
    setAppState('background');
    phoneState.isOnline = true;
    piece.name = 'Renamed on another phone';
    setAppState('active');

    expect(await screen.findByText('Renamed on another phone')).toBeOnTheScreen();
  });

  it('pulls on return to the foreground', async () => {
    await renderApp(api);
    await screen.findByText('Dunk');
    setAppState('background');
    piece.name = 'Renamed on another phone';
    setAppState('active');

    expect(await screen.findByText('Renamed on another phone')).toBeOnTheScreen();
  });

  describe('an edit to a piece that another phone deleted', () => {
    beforeEach(async () => {
      await renderApp(api);
      await pressButton(/^Dunk, /);
      setOnline(false);
      await pressButton('Edit');
      await enterText('Notes', 'Spare laces');
      await pressButton('Save');
      await screen.findByText('Spare laces');
      await pressButton('Back');
      api.state.pieces = [];
      setOnline(true);
      await pressButton('Review');
    });

    it('can be reopened in the form with its content', async () => {
      await pressButton('Edit: Editing “Dunk”');

      expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Spare laces');
    });

    it('is no longer listed once the form has saved it', async () => {
      await pressButton('Edit: Editing “Dunk”');
      await selectOption('Category', 'sneakers');
      await selectOption('Condition', 'good');
      await pressButton('Save');
      await screen.findByText('Spare laces');
      await pressButton('Back');

      expect(screen.queryByText("1 change wasn't saved")).not.toBeOnTheScreen();
    });

    it('is discarded after a confirmation', async () => {
      await pressButton(/^Discard:/);
      await pressButton(/^Discard for good:/);

      await waitFor(() =>
        expect(screen.queryByText("1 change wasn't saved")).not.toBeOnTheScreen(),
      );
    });
  });
});
