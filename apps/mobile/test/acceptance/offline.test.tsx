import { screen, waitFor } from '@testing-library/react-native';
import type { Piece } from '@worthrobe/contract';
import {
  createServerAccount,
  enterText,
  pressButton,
  renderAppWithServer,
  setOnline,
  type RenderedApp,
} from '../support';

const NOTES = 'Spare laces in the box';

describe('Acceptance 11: offline blocks research only', () => {
  let app: RenderedApp;
  let fetchServerPiece: () => Promise<Piece>;

  beforeEach(async () => {
    const account = await createServerAccount();
    const { id: pieceId } = await account.createPiece({ name: 'Dunk' });
    fetchServerPiece = () => account.call('getPiece', { params: { pieceId } });
    app = await renderAppWithServer(account);
    await screen.findByText('Dunk');
    setOnline(false);
    await pressButton(/^Dunk, /);
  });

  async function saveNotes(): Promise<void> {
    await pressButton('Edit');
    await enterText('Notes', NOTES);
    await pressButton('Save');
    await screen.findByText(NOTES);
  }

  it('disables Refresh with "Needs a connection"', async () => {
    const refreshButton = await screen.findByLabelText(/^Refresh, /);

    expect(refreshButton).toBeDisabled();
    expect(refreshButton).toHaveTextContent('Needs a connection');
  });

  it('saves edited notes on the phone, where they survive a restart', async () => {
    await saveNotes();
    await app.restartApp();
    await pressButton(/^Dunk, .*Not synced yet$/);

    expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  });

  it('sends the notes on reconnection', async () => {
    await saveNotes();
    expect(await fetchServerPiece()).toMatchObject({ notes: '' });
    setOnline(true);

    await waitFor(async () => expect(await fetchServerPiece()).toMatchObject({ notes: NOTES }));
  });
});
