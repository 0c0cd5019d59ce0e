import type { FakeHandlers } from '../fake-handlers';

export const importsHandlers: FakeHandlers = {
  saveImportBatch: ({ body }) => ({ importedCount: body.pieces.length }),
  listImports: () => ({ imports: [] }),
};
