import type { AuthorizationCases } from './authorization-case';

export const closetsCases: AuthorizationCases = {
  listClosets: { kind: 'caller-only' },
  createCloset: { kind: 'caller-only' },
  updateCloset: {
    kind: 'owner',
    buildRequest: ({ owner }) => ({
      params: { closetId: owner.closetId },
      body: { name: 'Shoes' },
    }),
  },
  deleteCloset: {
    kind: 'owner',
    async buildRequest({ owner }) {
      const closet = await owner.call('createCloset', { body: { name: 'Shoes' } });
      return { params: { closetId: closet.id } };
    },
  },
};
