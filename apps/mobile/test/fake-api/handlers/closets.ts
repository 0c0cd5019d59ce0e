import { LIMITS } from '@worthrobe/contract';
import type { FakeHandlers } from '../fake-handlers';
import { FakeApiError, getOwnedCloset, listOwnedClosets } from '../fake-state';
import { buildCloset } from '../fixtures';

export const closetsHandlers: FakeHandlers = {
  listClosets: (_request, { state, user }) => ({ closets: listOwnedClosets(state, user) }),
  createCloset({ body }, { state, user }) {
    if (listOwnedClosets(state, user).length >= LIMITS.maxClosetCount[user.membership]) {
      const isFree = user.membership === 'free';
      throw new FakeApiError(isFree ? 'membership_required' : 'closet_limit_reached');
    }
    const closet = buildCloset({ ...body, ownerId: user.id, createdAt: new Date().toISOString() });
    state.closets.push(closet);
    return closet;
  },
  updateCloset: ({ params, body }, { state, user }) =>
    Object.assign(getOwnedCloset(state, user, params.closetId), body),
  deleteCloset({ params }, { state, user }) {
    const closet = getOwnedCloset(state, user, params.closetId);
    if (listOwnedClosets(state, user).length === 1) throw new FakeApiError('last_closet');
    state.closets = state.closets.filter((candidate) => candidate !== closet);
    state.pieces = state.pieces.filter((piece) => piece.closetId !== closet.id);
    return {};
  },
};
