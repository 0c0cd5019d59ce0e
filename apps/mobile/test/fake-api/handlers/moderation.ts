import type { FakeHandlers } from '../fake-handlers';

export const moderationHandlers: FakeHandlers = {};
