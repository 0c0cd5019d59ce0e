import type { FakeHandlers } from '../fake-handlers';

export const exportsHandlers: FakeHandlers = {};
