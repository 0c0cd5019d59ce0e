import type { FakeHandlers } from '../fake-handlers';
import { listOwnedPieces } from '../fake-state';

export const accountDeletionHandlers: FakeHandlers = {
  deleteAccount(_request, { state, user }) {
    const ownedPieces = listOwnedPieces(state, user);
    state.pieces = state.pieces.filter((piece) => !ownedPieces.includes(piece));
    state.closets = state.closets.filter((closet) => closet.ownerId !== user.id);
    state.users = state.users.filter(({ id }) => id !== user.id);
    return {};
  },
};
