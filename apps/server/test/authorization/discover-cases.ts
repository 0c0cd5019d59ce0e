import { createPublicAccount, storePhoto } from '../support/public-closet';
import type { AuthorizationCase, AuthorizationCases } from './authorization-case';

const privateClosetCase = {
  kind: 'public-closet',
  buildRequest: ({ owner }) => ({ params: { closetId: owner.closetId } }),
} satisfies AuthorizationCase;

export const discoverCases: AuthorizationCases = {
  listFeedPieces: { kind: 'caller-only' },
  listBlocks: { kind: 'caller-only' },
  getPublicCloset: privateClosetCase,
  listPublicPieces: privateClosetCase,
  saveToWishlist: {
    kind: 'public-closet',
    buildRequest: ({ piece }) => ({ params: { pieceId: piece.id }, body: {} }),
  },
  reportCloset: {
    kind: 'public-closet',
    buildRequest: ({ owner }) => ({
      params: { closetId: owner.closetId },
      body: { reason: 'Spam' },
    }),
  },
  blockCollector: {
    kind: 'public-closet',
    buildRequest: ({ owner }) => ({ body: { closetId: owner.closetId } }),
  },
  unblockCollector: {
    kind: 'owner',
    async buildRequest({ server, owner }) {
      const { closetId } = await createPublicAccount(server);
      await owner.call('blockCollector', { body: { closetId } });
      const { blocks } = await owner.call('listBlocks');
      return { params: { blockId: blocks[0]?.id } };
    },
  },
  getPhoto: {
    kind: 'owner',
    async buildRequest({ server, owner }) {
      const photoKey = await storePhoto(server, owner);
      await owner.createPiece({ photoKeys: [photoKey] });
      return { params: { photoKey, variant: 'full' } };
    },
  },
  listReportedClosets: { kind: 'moderator' },
  hideCloset: { kind: 'moderator' },
  unhideCloset: { kind: 'moderator' },
  dismissReports: { kind: 'moderator' },
};
