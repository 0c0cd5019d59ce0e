import type { FakeHandlers } from '../fake-handlers';

export const accountDeletionHandlers: FakeHandlers = {};
