import type { FakeHandlers } from '../fake-handlers';

export const membershipHandlers: FakeHandlers = {};
