import type { FakeHandlers } from '../fake-handlers';

export const shareCardsHandlers: FakeHandlers = {};
