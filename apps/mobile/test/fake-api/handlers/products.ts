import type { FakeHandlers } from '../fake-handlers';

export const productsHandlers: FakeHandlers = {};
