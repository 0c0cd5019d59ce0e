import type { FakeHandlers } from '../fake-handlers';

export const historyHandlers: FakeHandlers = {};
