import type { FakeHandlers } from '../fake-handlers';

export const linkImportHandlers: FakeHandlers = {};
