import type { RawRequest } from '../support/test-client';
import type { AuthorizationCases, AuthorizationFixture } from './authorization-case';

function buildClosetRequest({ owner }: AuthorizationFixture): RawRequest {
  return { params: { closetId: owner.closetId } };
}

export const historyCases: AuthorizationCases = {
  getClosetHistory: { kind: 'owner', buildRequest: buildClosetRequest },
  getPieceHistory: {
    kind: 'owner',
    buildRequest: ({ piece }) => ({ params: { pieceId: piece.id } }),
  },
  startClosetRefresh: { kind: 'owner', buildRequest: buildClosetRequest },
  cancelClosetRefresh: { kind: 'owner', buildRequest: buildClosetRequest },
  getClosetRefresh: {
    kind: 'owner',
    async buildRequest({ owner }) {
      const request = { params: { closetId: owner.closetId } };
      await owner.call('startClosetRefresh', request);
      return request;
    },
  },
};
