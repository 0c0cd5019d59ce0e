import { buildBatchRequest } from '../support/import-batch';
import type { AuthorizationCases } from './authorization-case';

export const importsCases: AuthorizationCases = {
  saveImportBatch: {
    kind: 'owner',
    buildRequest: ({ owner }) => buildBatchRequest(owner.closetId),
  },
  listImports: { kind: 'caller-only' },
  undoImport: {
    kind: 'owner',
    async buildRequest({ owner }) {
      const request = buildBatchRequest(owner.closetId);
      await owner.call('saveImportBatch', request);
      return { params: request.params };
    },
  },
};
