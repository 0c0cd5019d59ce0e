import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Piece, Source } from '@worthrobe/contract';
import type { FakeApi } from '../fake-api';
import { pressButton } from './actions';
import { renderApp } from './render-app';

/** Launches the app with one piece, "Dunk", which cost $200, and opens it. */
export async function launchPieceDetail(
  api: FakeApi,
  fields: Partial<Piece> = {},
  sources: Partial<Source>[] = [],
): Promise<void> {
  api.addPiece({ name: 'Dunk', purchasePriceCents: 20_000, ...fields }, sources);
  await renderApp(api);
  if (fields.list) fireEvent.press(await screen.findByLabelText(/^(Sold|Wishlist), 1$/));
  fireEvent.press(await screen.findByLabelText(/^Dunk, /));
}

export async function chooseMenuAction(name: string | RegExp): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

export async function waitForSavedPiece(api: FakeApi, fields: object): Promise<void> {
  await waitFor(() => expect(api.state.pieces.at(-1)).toMatchObject(fields));
}
