import type { AuthorizationCase, AuthorizationCases } from './authorization-case';

const closetExportCase: AuthorizationCase = {
  kind: 'owner',
  buildRequest: ({ owner }) => ({ query: { closetId: owner.closetId } }),
};

export const exportsCases: AuthorizationCases = {
  exportPieces: closetExportCase,
  exportInsuranceReport: closetExportCase,
};
