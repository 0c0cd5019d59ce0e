import type { FakeHandlers } from '../fake-handlers';

export const importsHandlers: FakeHandlers = {};
